import {
  isoNow,
  LIMITS,
  liveCards,
  mediaOf,
  Watchdog,
  type CardSize,
  type Session,
} from '@cardlark/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LinkStatus } from '../link/types';
import type { CorePlatform } from '../platform/platform';
import { updateChild, type ChildRow } from '../storage/children';
import { MediaStore } from '../storage/mediaStore';
import { readTaps } from '../storage/taps';
import type { ChildParts } from './childParts';
import { cardEdits } from './edits/cardEdits';
import { queueLatest, validText } from './edits/common';
import { draftEdits } from './edits/draftEdits';
import { sceneEdits } from './edits/sceneEdits';
import { Ledger } from './ledger/ledger';
import { MediaDemand } from './mediaDemand';
import { startSyncSession, type SyncSession } from './session/syncSession';
import type { CardEdits, Child, ChildMedia, ChildState, DraftEdits, SceneEdits } from './types';

/** Files are swept once changes pause, which keeps that work out of every edit. */
const SWEEP_AFTER_MS = 2000;
/** So that "Last seen" is right even if the app is killed while connected. */
const NOTE_SEEN_MS = 60_000;

/** Puts one child's storage, edits and sync together. */
export class PairedChild implements Child {
  readonly id: string;
  readonly store: StoreApi<ChildState>;
  readonly cards: CardEdits;
  readonly scenes: SceneEdits;
  readonly draft: DraftEdits;
  readonly media: ChildMedia;
  readonly parts: ChildParts;

  private readonly sweeper: Watchdog;
  private readonly seenTimer: Watchdog;
  private sync: SyncSession | null = null;

  static async open(row: ChildRow, deviceId: string, platform: CorePlatform): Promise<PairedChild> {
    const child = new PairedChild(row, deviceId, platform);
    await child.parts.media.open(child.parts.ledger.draft?.photo ?? null);
    child.sweeper.feed();
    return child;
  }

  private constructor({ id, ...profile }: ChildRow, deviceId: string, platform: CorePlatform) {
    const ledger = new Ledger(id, platform.database, () => {
      store.setState(ledger.view());
      this.sync?.wake();
      this.sweeper.feed();
    });
    const media = new MediaStore(id, platform, () => {
      store.setState(({ mediaRevision }) => ({ mediaRevision: mediaRevision + 1 }));
      this.sweeper.feed();
    });
    const store: StoreApi<ChildState> = createStore<ChildState>(() => ({
      ...profile,
      ...ledger.view(),
      taps: readTaps(platform.database, id),
      connection: 'away',
      needsPairing: false,
      recordProgress: null,
      mediaRevision: 0,
      phoneFull: false,
      deviceFull: false,
    }));
    const demand = new MediaDemand(media);

    this.id = id;
    this.store = store;
    this.parts = { childId: id, deviceId, platform, ledger, media, demand, store };
    this.cards = cardEdits(this.parts);
    this.scenes = sceneEdits(this.parts);
    this.draft = draftEdits(this.parts);
    this.media = {
      path: (hash) => media.path(hash),
      scratchPath: (kind) => media.scratchPath(kind),
      hurry: (hash) => demand.hurry(hash),
      progress: () => demand.progress(ledger.records),
      isFarBehind: () => demand.isFarBehind(ledger.records),
    };
    this.sweeper = new Watchdog(platform.clock, SWEEP_AFTER_MS, () => this.sweep());
    this.seenTimer = new Watchdog(platform.clock, NOTE_SEEN_MS, () => this.noteSeen());
  }

  rename(typed: string): void {
    const name = validText(typed, LIMITS.nameLength);
    this.parts.platform.database.write([updateChild(this.id, 'name', name)]);
    this.store.setState({ name });
  }

  setCardSize(cardSize: CardSize): void {
    queueLatest(this.parts, { op: 'settings.set', cardSize });
  }

  dismissNotice(id: string): void {
    // A newer notice about the same thing may have taken its place, and not be due yet.
    if (this.store.getState().notices.some((notice) => notice.id === id))
      this.parts.ledger.commit({ dropNoticeId: id });
  }

  setStatus(status: LinkStatus): void {
    const wasConnected = this.connected;
    this.store.setState(status);
    if (this.connected !== wasConnected) this.noteSeen();
  }

  attach(session: Session): void {
    this.sync = startSyncSession(session, this.parts);
  }

  stop(): void {
    this.sync?.stop();
    this.sweeper.stop();
    this.seenTimer.stop();
  }

  private get connected(): boolean {
    return this.store.getState().connection === 'connected';
  }

  private noteSeen(): void {
    const { clock, database } = this.parts.platform;
    const lastSeenAt = isoNow(clock);
    this.store.setState({ lastSeenAt });
    if (this.connected) this.seenTimer.feed();
    else this.seenTimer.stop();
    try {
      database.write([updateChild(this.id, 'last_seen_at', lastSeenAt)]);
    } catch {
      // On a full disk the stored time stays a little old, which must not cost the link.
    }
  }

  private sweep(): void {
    const { ledger, media } = this.parts;
    const named = (): Set<string> => {
      const edited = ledger.ops.flatMap(({ op }) =>
        op.op === 'card.upsert' ? [op.card, ledger.records.cards.get(op.card.id)] : []
      );
      const holders = [...liveCards(ledger.records), ...edited, ledger.draft];
      return new Set(holders.flatMap((holder) => (holder ? mediaOf(holder) : [])));
    };
    // What a failed sweep leaves, the next launch removes.
    media.sweep(named).catch(() => undefined);
  }
}

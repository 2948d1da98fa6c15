import { isoNow, liveCard, mediaOf, type Session } from '@cardlark/protocol';
import type { PendingOp } from '../../storage/pendingOps';
import type { ChildParts } from '../childParts';
import { abandoned, answered, requeued, sending } from '../ledger/entries';
import type { Jobs } from './jobs';
import { deleteThatMakesRoom, nextOp } from './sendingOrder';
import { Uploads } from './uploads';

/** Cards whose media is offered ahead, so that the radio never waits for a reply. */
const CARDS_AHEAD = 3;

/** Sends the queue: one op in flight, each after its media. */
export class Outbox {
  private readonly uploads: Uploads;
  private readonly offerMedia: () => void;
  private readonly sendOps: () => void;
  /** The files that the child's device said an op lacks. */
  private readonly missing = new WeakMap<PendingOp['op'], string[]>();

  constructor(
    private readonly session: Session,
    private readonly parts: ChildParts,
    jobs: Jobs,
    private readonly onVersion: (version: number) => void
  ) {
    this.uploads = new Uploads(session, parts, () => this.wake());
    this.offerMedia = jobs.add(() => this.uploads.send(this.mediaAhead()));
    this.sendOps = jobs.add(async () => {
      const pending = this.nextReady();
      if (pending) await this.send(pending);
    });
  }

  wake(): void {
    this.sendOps();
    this.offerMedia();
  }

  private nextReady(): PendingOp | undefined {
    const { ledger, store } = this.parts;
    const waiting = ledger.waiting();
    const device = ledger.acknowledged();
    const next = nextOp(waiting, device);
    const ready = !next || next.seq !== null || this.outstanding(next).length === 0;
    const deviceFull = !ready && this.uploads.refused;
    if (deviceFull !== store.getState().deviceFull) store.setState({ deviceFull });
    if (ready) return next;
    return deviceFull ? deleteThatMakesRoom(waiting, device) : undefined;
  }

  private mediaAhead(): string[][] {
    const { ledger } = this.parts;
    const waiting = ledger.waiting();
    const cards: string[][] = [];
    for (const pending of new Set([nextOp(waiting, ledger.acknowledged()), ...waiting])) {
      const hashes = pending ? this.outstanding(pending) : [];
      if (hashes.length > 0 && cards.push(hashes) === CARDS_AHEAD) return cards;
    }
    // The draft's files go early, so that Save has almost nothing left to send.
    return ledger.draft ? [...cards, mediaOf(ledger.draft)] : cards;
  }

  private outstanding({ op }: PendingOp): string[] {
    if (op.op !== 'card.upsert') return [];
    const known = liveCard(this.parts.ledger.records, op.card.id);
    const kinds = (['image', 'sound'] as const).filter(
      (kind) => !known || op.changed.includes(kind)
    );
    const hashes = new Set([
      ...kinds.flatMap((kind) => op.card[kind] ?? []),
      ...(this.missing.get(op) ?? []),
    ]);
    return [...hashes].filter((hash) => this.uploads.isOutstanding(hash));
  }

  private async send(pending: PendingOp): Promise<void> {
    const { ledger, platform } = this.parts;
    const { op, baseVersion, updatedAt } = pending;
    const seq = pending.seq ?? ledger.lastSeq + 1;
    if (pending.seq === null) ledger.commit(sending(pending, seq));

    const frame = {
      t: 'op',
      seq,
      ...op,
      baseVersion,
      updatedAt,
      sentAt: isoNow(platform.clock),
    } as const;
    const reply = await this.session.request(frame, 'ack', 'nack');
    if (reply.seq !== seq) throw new Error('A reply names another op');

    if (reply.t === 'ack' || reply.reason === 'conflict') {
      ledger.commit(answered(ledger, pending, reply));
      this.onVersion(reply.version);
      if (op.op === 'card.delete') this.uploads.retry();
    } else {
      this.supply(pending, reply.hashes);
    }
  }

  private supply(pending: PendingOp, hashes: string[]): void {
    const { op } = pending;
    if (op.op !== 'card.upsert') throw new Error('Only a card can lack media');
    const possible = hashes.every((hash) => this.uploads.canSupply(hash));
    this.uploads.forget(hashes);
    this.missing.set(op, hashes);
    this.parts.ledger.commit(possible ? requeued(pending) : abandoned(pending, op));
  }
}

import {
  isoNow,
  LIMITS,
  type Cancel,
  type Session,
  type SessionFrameOf,
  type Tap,
} from '@cardlark/protocol';
import { putTaps } from '../../storage/taps';
import type { ChildParts } from '../childParts';
import { Downloads } from './downloads';
import { Jobs } from './jobs';
import { Outbox } from './outbox';
import { pullRecords } from './pullRecords';

export interface SyncSession {
  /** Call after each change to the queue or the draft. */
  wake(): void;
  /** Stops syncing, and leaves the link open. */
  stop: Cancel;
}

/** Syncs one child over one link: records first, then the queue, with media alongside. */
export function startSyncSession(session: Session, parts: ChildParts): SyncSession {
  const { childId, demand, ledger, platform, store } = parts;
  const jobs = new Jobs(session, parts);
  const downloads = new Downloads(session, parts, jobs);
  const outbox = new Outbox(session, parts, jobs, learnVersion);
  const storeTaps = jobs.add(() =>
    platform.database.write(putTaps(childId, store.getState().taps))
  );
  let caughtUp = false;
  let latestVersion = 0;

  const pull = jobs.add(async () => {
    if (caughtUp && latestVersion <= ledger.mark.libraryVersion) return;
    await pullRecords(session, parts);
    caughtUp = true;
    demand.onHurry = downloads.wake;
    outbox.wake();
    downloads.recordsChanged();
  });

  function learnVersion(version: number): void {
    latestVersion = Math.max(latestVersion, version);
    pull();
  }

  function showTaps(taps: readonly Tap[]): void {
    store.setState({ taps: taps.slice(0, LIMITS.recentTaps) });
    storeTaps();
  }

  session.onFrame((frame) => {
    if (frame.t === 'changed') learnVersion(frame.version);
    if (frame.t === 'blob' || frame.t === 'gone') downloads.receive(frame);
    if (frame.t === 'tap')
      showTaps([{ cardId: frame.cardId, at: isoNow(platform.clock) }, ...store.getState().taps]);
    if (frame.t === 'recent' && frame.taps.length > 0)
      showTaps(byOurClock(frame, platform.clock.now()));
  });
  session.onClose(() => {
    jobs.stop();
    store.setState({ recordProgress: null, phoneFull: false, deviceFull: false });
  });
  pull();

  return { wake: () => caughtUp && outbox.wake(), stop: () => jobs.stop() };
}

function byOurClock({ now, taps }: SessionFrameOf<'recent'>, ourNow: number): Tap[] {
  return taps.map(({ cardId, at }) => {
    const age = Math.max(0, Date.parse(now) - Date.parse(at));
    return { cardId, at: new Date(ourNow - age).toISOString() };
  });
}

import {
  LIMITS,
  MediaReceiver,
  StorageFullError,
  type Session,
  type SessionFrameOf,
  type TransferOutcome,
} from '@cardlark/protocol';
import { dequal } from 'dequal';
import type { ChildParts } from '../childParts';
import type { Jobs } from './jobs';

/** Files asked for at once: enough that the child's device always has a next one. */
const FILES_AHEAD = 4;

/** Fetches the files that the records name and this phone lacks. */
export class Downloads {
  readonly wake: () => void;
  private readonly receiver: MediaReceiver;
  private readonly gone = new Set<string>();
  private asked: string[] = [];
  private ranOutOfSpace = false;
  private run: { since: number; bytes: number } | null = null;

  constructor(
    session: Session,
    private readonly parts: ChildParts,
    jobs: Jobs
  ) {
    this.receiver = new MediaReceiver(session, parts.media, (hash, outcome) =>
      this.end(hash, outcome)
    );
    this.wake = jobs.add(() => this.ask());
  }

  /** New records can name a file that was gone. */
  recordsChanged(): void {
    this.gone.clear();
    this.wake();
  }

  receive(frame: SessionFrameOf<'blob' | 'gone'>): void {
    // A `gone` must not wait behind pieces, or it could outlive the records that outdate it.
    if (frame.t === 'gone') this.end(frame.hash, 'gone');
    else this.receiver.receive(frame);
  }

  private async ask(): Promise<void> {
    const { demand, ledger, media, platform } = this.parts;
    const hashes = demand.next(ledger.records, FILES_AHEAD, this.gone);
    if (hashes.length === 0) {
      this.run = null;
      // A file that came another way never ends here.
      this.asked = [];
    }
    if (dequal(hashes, this.asked)) return;

    if (this.ranOutOfSpace || !(await media.hasRoom(LIMITS.mediaBytes.image))) {
      this.ranOutOfSpace = false;
      this.run = null;
      throw new StorageFullError();
    }
    this.run ??= { since: platform.clock.elapsed(), bytes: 0 };
    this.asked = hashes;
    this.receiver.want(hashes);
  }

  private end(hash: string, outcome: TransferOutcome): void {
    const { demand, media, platform } = this.parts;
    this.asked = this.asked.filter((other) => other !== hash);
    if (outcome === 'gone') this.gone.add(hash);
    if (outcome === 'full') this.ranOutOfSpace = true;
    if (outcome === 'done' && this.run) {
      this.run.bytes += media.find(hash)?.size ?? 0;
      demand.bytesPerSecond =
        (this.run.bytes * 1000) / Math.max(1, platform.clock.elapsed() - this.run.since);
    }
    this.wake();
  }
}

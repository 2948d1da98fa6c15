import { sleep, StorageFullError, type Session } from '@cardlark/protocol';
import type { ChildParts } from '../childParts';

const SPACE_RETRY_MS = 5000;

/** Runs a session's jobs. One that meets a full disk is tried again; any other fault ends the link. */
export class Jobs {
  private readonly waitingForSpace = new Set<unknown>();
  private stopped = false;

  constructor(
    private readonly session: Session,
    private readonly parts: ChildParts
  ) {}

  /** Returns the function that starts the job. Started while it runs, it runs once more after. */
  add(job: () => Promise<void> | void): () => void {
    let due = false;
    let running = false;
    const run = async (): Promise<void> => {
      running = true;
      // Lets the edit that started the job return first, and gathers the starts of one tick.
      await Promise.resolve();
      while (due && !this.stopped) {
        due = false;
        if (await this.foundRoom(job)) continue;
        due = true;
        await sleep(this.parts.platform.clock, SPACE_RETRY_MS);
      }
      running = false;
    };
    return () => {
      due = true;
      if (!running) void run();
    };
  }

  stop(): void {
    this.stopped = true;
  }

  private async foundRoom(job: () => Promise<void> | void): Promise<boolean> {
    try {
      await job();
      this.waitingForSpace.delete(job);
    } catch (error) {
      if (error instanceof StorageFullError) this.waitingForSpace.add(job);
      else if (!this.stopped) this.session.close(error);
    }
    const { store } = this.parts;
    const phoneFull = this.waitingForSpace.size > 0;
    if (!this.stopped && phoneFull !== store.getState().phoneFull) store.setState({ phoneFull });
    return !this.waitingForSpace.has(job);
  }
}

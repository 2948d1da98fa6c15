import { base64 } from '@scure/base';
import pLimit from 'p-limit';
import type { Session } from '../wire/session';
import type { SessionFrameOf } from '../wire/sessionFrames';
import { MAX_UNANSWERED_PIECES } from './sender';
import { StorageFullError, type MediaShelf, type TransferOutcome } from './shelf';

type Blob = SessionFrameOf<'blob'>;
type Answer = Pick<SessionFrameOf<'got'>, 'offset' | 'stop'>;

/** Asks for files and puts their pieces together. The phone and the child's device both use it. */
export class MediaReceiver {
  private readonly expected = new Set<string>();
  private readonly restarted = new Set<string>();
  /** Answers must leave in the order of their questions, and the shelf is asynchronous. */
  private readonly queue = pLimit(1);
  private unanswered = 0;

  constructor(
    private readonly session: Session,
    private readonly shelf: MediaShelf,
    private readonly onEnd?: (hash: string, outcome: TransferOutcome) => void
  ) {}

  /** Asks for those of these files that the shelf lacks, each from where it was cut. */
  want(hashes: readonly string[]): void {
    this.inTurn(() => this.sendWant(hashes));
  }

  receive(frame: SessionFrameOf<'offer' | 'blob'>): void {
    if (frame.t === 'offer') {
      this.inTurn(() => this.answerOffer(frame));
    } else if (++this.unanswered > MAX_UNANSWERED_PIECES) {
      this.session.close(new Error('Too many pieces at once'));
    } else {
      this.inTurn(() => this.answerBlob(frame));
    }
  }

  private inTurn(step: () => Promise<void> | void): void {
    this.queue(() => (this.session.closed ? undefined : step())).catch((error: unknown) =>
      this.session.close(error)
    );
  }

  private async sendWant(hashes: readonly string[]): Promise<void> {
    const lacking = hashes.filter((hash) => !this.shelf.find(hash));
    const items = await Promise.all(
      lacking.map(async (hash) => ({ hash, offset: await this.shelf.partSize(hash) }))
    );
    for (const hash of lacking) this.expected.add(hash);
    void this.session.send({ t: 'want', items });
  }

  private async answerOffer({ items }: SessionFrameOf<'offer'>): Promise<void> {
    let bytes = 0;
    for (const { hash, size } of items)
      if (!this.shelf.find(hash)) bytes += size - (await this.shelf.partSize(hash));
    if (bytes > 0 && !(await this.shelf.hasRoom(bytes))) void this.session.send({ t: 'full' });
    else await this.sendWant(items.map(({ hash }) => hash));
  }

  private async answerBlob(blob: Blob): Promise<void> {
    const answer = await this.store(blob).catch((error: unknown): Answer => {
      if (error instanceof StorageFullError) return { offset: 0, stop: 'full' };
      throw error;
    });
    this.unanswered--;
    void this.session.send({ t: 'got', hash: blob.hash, ...answer });
    if (answer.stop || answer.offset === blob.size) this.end(blob.hash, answer.stop ?? 'done');
  }

  private async store({ hash, kind, size, offset, bytes }: Blob): Promise<Answer> {
    if (this.shelf.find(hash)) return { offset: size };
    if (!this.expected.has(hash)) return { offset: 0, stop: 'gone' };

    const held = await this.shelf.writePart(hash, offset, base64.decode(bytes));
    if (held < size) return { offset: held };
    if (await this.shelf.finishPart({ hash, kind, size })) return { offset: size };

    if (this.restarted.has(hash)) return { offset: 0, stop: 'gone' };
    this.restarted.add(hash);
    return { offset: 0 };
  }

  private end(hash: string, outcome: TransferOutcome): void {
    this.restarted.delete(hash);
    if (this.expected.delete(hash)) this.onEnd?.(hash, outcome);
  }
}

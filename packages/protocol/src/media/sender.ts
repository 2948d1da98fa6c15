import { base64 } from '@scure/base';
import { LIMITS } from '../limits';
import type { Session } from '../wire/session';
import type { MediaItem, SessionFrameOf } from '../wire/sessionFrames';
import type { MediaShelf, TransferOutcome } from './shelf';

/** Enough to keep the radio busy, and few enough that a swipe or a tap never waits long. */
export const MAX_UNANSWERED_PIECES = 2;
const SMALL_CHUNK_BYTES = 100;
const SMALL_PIECE_BYTES = 1024;

interface Transfer {
  readonly item: MediaItem;
  readonly onEnd: (outcome: TransferOutcome) => void;
  /** Null once the last piece is out. */
  nextOffset: number | null;
  /** Rises when the receiver moves the offset, which outdates the answers still on their way. */
  run: number;
}

/** Sends files in pieces. The phone and the child's device both use it. */
export class MediaSender {
  private transfers: Transfer[] = [];
  private unanswered = 0;
  private reading = false;

  constructor(
    private readonly session: Session,
    private readonly shelf: Pick<MediaShelf, 'read'>
  ) {}

  /** A file that is already on its way carries on from where it is. */
  send(item: MediaItem, offset: number, onEnd: Transfer['onEnd']): void {
    if (this.transfers.some((transfer) => transfer.item.hash === item.hash)) return;
    this.transfers.push({ item, onEnd, nextOffset: Math.min(offset, item.size), run: 0 });
    this.pump();
  }

  /** Moves these files to the front, in this order. */
  prefer(hashes: readonly string[]): void {
    const first = hashes.flatMap((hash) => this.transfers.filter(({ item }) => item.hash === hash));
    this.transfers = [...new Set([...first, ...this.transfers])];
  }

  private pump(): void {
    if (this.reading || this.session.closed || this.unanswered >= MAX_UNANSWERED_PIECES) return;
    const transfer = this.transfers.find(({ nextOffset }) => nextOffset !== null);
    if (!transfer) return;
    this.sendPiece(transfer, transfer.nextOffset ?? 0).then(
      () => this.pump(),
      (error: unknown) => this.session.close(error)
    );
  }

  private async sendPiece(transfer: Transfer, offset: number): Promise<void> {
    const { item, run } = transfer;
    const isCurrent = (): boolean => transfer.run === run && this.transfers.includes(transfer);
    const small = this.session.chunkBytes < SMALL_CHUNK_BYTES;
    const end = Math.min(item.size, offset + (small ? SMALL_PIECE_BYTES : LIMITS.pieceBytes));

    this.reading = true;
    const bytes = await this.shelf.read(item, offset, end - offset);
    this.reading = false;
    if (!isCurrent()) return;
    if (bytes?.length !== end - offset) return this.end(transfer, 'gone');

    transfer.nextOffset = end < item.size ? end : null;
    this.unanswered++;
    const { hash, kind, size } = item;
    const answer = this.session.request(
      { t: 'blob', hash, kind, size, offset, bytes: base64.encode(bytes) },
      'got'
    );
    this.pump();
    const got = await answer;
    this.unanswered--;
    if (got.hash !== hash) throw new Error('A piece was answered out of turn');
    // An outdated offset means nothing, but a receiver that has stopped takes no further piece.
    if (got.stop ? this.transfers.includes(transfer) : isCurrent()) this.follow(transfer, got, end);
  }

  private follow(transfer: Transfer, got: SessionFrameOf<'got'>, expected: number): void {
    if (got.stop) {
      this.end(transfer, got.stop);
    } else if (got.offset >= transfer.item.size) {
      this.end(transfer, 'done');
    } else if (got.offset !== expected) {
      transfer.nextOffset = got.offset;
      transfer.run++;
    }
  }

  private end(transfer: Transfer, outcome: TransferOutcome): void {
    this.transfers = this.transfers.filter((other) => other !== transfer);
    transfer.onEnd(outcome);
  }
}

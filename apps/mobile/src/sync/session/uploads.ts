import {
  MediaSender,
  type Cancel,
  type MediaItem,
  type Session,
  type TransferOutcome,
} from '@cardlark/protocol';
import type { ChildParts } from '../childParts';

const FULL_RETRY_MS = 30_000;

/** Gets files onto the child's device, and remembers for one link which of them are there. */
export class Uploads {
  private readonly sender: MediaSender;
  private readonly states = new Map<string, 'sending' | 'done' | 'damaged'>();
  private cancelRetry: Cancel | null = null;
  private order: string[] = [];

  constructor(
    private readonly session: Session,
    private readonly parts: ChildParts,
    private readonly onChange: () => void
  ) {
    this.sender = new MediaSender(session, parts.media);
    session.onClose(() => this.cancelRetry?.());
  }

  /** The child's device has said that it has no room. */
  get refused(): boolean {
    return this.cancelRetry !== null;
  }

  canSupply(hash: string): boolean {
    return this.parts.media.find(hash) !== undefined && this.states.get(hash) !== 'damaged';
  }

  isOutstanding(hash: string): boolean {
    return this.canSupply(hash) && this.states.get(hash) !== 'done';
  }

  /** One offer for each card's files, so that a full device still takes the cards that fit. */
  send(cards: readonly (readonly string[])[]): void {
    this.order = cards.flat();
    this.sender.prefer(this.order);
    for (const hashes of this.refused ? [] : cards) {
      const items = hashes.flatMap((hash) =>
        this.states.has(hash) ? [] : (this.parts.media.find(hash) ?? [])
      );
      if (items.length > 0) this.offer(items).catch((error: unknown) => this.session.close(error));
    }
  }

  /** The child's device lacks these after all. */
  forget(hashes: readonly string[]): void {
    for (const hash of hashes) if (this.states.get(hash) !== 'sending') this.states.delete(hash);
  }

  retry(): void {
    this.cancelRetry?.();
    this.cancelRetry = null;
    this.onChange();
  }

  private async offer(items: MediaItem[]): Promise<void> {
    for (const { hash } of items) this.states.set(hash, 'sending');
    const answer = await this.session.request({ t: 'offer', items }, 'want', 'full');
    for (const item of items) {
      const end = (outcome: TransferOutcome): void => this.end(item.hash, outcome);
      const wanted = answer.t === 'want' && answer.items.find(({ hash }) => hash === item.hash);
      if (wanted) this.sender.send(item, wanted.offset, end);
      else end(answer.t === 'full' ? 'full' : 'done');
    }
    this.sender.prefer(this.order);
  }

  private end(hash: string, outcome: TransferOutcome): void {
    if (outcome === 'done') this.states.set(hash, 'done');
    else if (outcome === 'gone' && this.parts.media.find(hash)) this.states.set(hash, 'damaged');
    else this.states.delete(hash);
    if (outcome === 'full')
      this.cancelRetry ??= this.parts.platform.clock.after(FULL_RETRY_MS, () => this.retry());
    this.onChange();
  }
}

import {
  liveCards,
  liveScene,
  mediaOf,
  sceneCards,
  type Library,
  type MediaItem,
  type MediaKind,
} from '@cardlark/protocol';
import type { MediaStore } from '../storage/mediaStore';
import type { MediaProgress } from './types';

/** For the time left, until files of that kind have come. */
const USUAL_BYTES: Record<MediaKind, number> = { image: 40_000, sound: 16_000 };

const A_FEW_CARDS = 5;

/** Which of a child's files this phone lacks, which of them to fetch first, and how long it takes. */
export class MediaDemand {
  /** Set by the session that is fetching. */
  onHurry: (() => void) | null = null;
  bytesPerSecond: number | null = null;
  private readonly onScreen = new Set<{ hash: string }>();

  constructor(private readonly media: Pick<MediaStore, 'find'>) {}

  hurry(hash: string): () => void {
    const claim = { hash };
    this.onScreen.add(claim);
    this.onHurry?.();
    return () => this.onScreen.delete(claim);
  }

  next(library: Library, count: number, skip: ReadonlySet<string>): string[] {
    const hashes = new Set<string>();
    for (const hash of this.byUrgency(library)) {
      if (!this.media.find(hash) && !skip.has(hash) && hashes.add(hash).size === count) break;
    }
    return [...hashes];
  }

  progress(library: Library): MediaProgress {
    const cards = liveCards(library);
    let [received, total, bytesLeft] = [0, 0, 0];
    for (const kind of ['image', 'sound'] as const) {
      const hashes = new Set(cards.flatMap((card) => card[kind] ?? []));
      const held = [...hashes].flatMap((hash) => this.media.find(hash) ?? []);
      received += held.length;
      total += hashes.size;
      bytesLeft += (hashes.size - held.length) * (meanSize(held) || USUAL_BYTES[kind]);
    }
    return { received, total, secondsLeft: this.bytesPerSecond && bytesLeft / this.bytesPerSecond };
  }

  isFarBehind(library: Library): boolean {
    let lacking = 0;
    for (const card of library.cards.values()) {
      const whole = card.deleted || mediaOf(card).every((hash) => this.media.find(hash));
      if (!whole && ++lacking > A_FEW_CARDS) return true;
    }
    return false;
  }

  private *byUrgency(library: Library): Generator<string> {
    for (const { hash } of this.onScreen) yield hash;
    const scene = liveScene(library, library.settings.activeSceneId);
    for (const cards of [scene ? sceneCards(library, scene) : [], liveCards(library)]) {
      for (const card of cards) yield card.image;
      for (const card of cards) yield* mediaOf(card);
    }
  }
}

function meanSize(items: readonly MediaItem[]): number {
  return items.reduce((sum, { size }) => sum + size / items.length, 0);
}

import { LIMITS } from '@cardlark/protocol';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { SampleCard } from '../../child-device/fillLibrary';
import { hum } from '../../stand-ins/sound/hum';
import { cardPicture } from './pictures';
import { ICON_OF, SAMPLE_SCENES } from './things';

const SOUND_MS = 600;

export interface LibraryPlan {
  readonly scenes?: readonly string[];
  readonly cards?: readonly Pick<SampleCard, 'label' | 'scenes'>[];
  /** Gives every card a file of its own, so that a first sync has as many to fetch. */
  readonly distinctFiles?: boolean;
}

/** The sample cards, and beyond those numbered copies of them in numbered scenes. */
export function sampleLibrary(count: number): LibraryPlan {
  const labels = [...ICON_OF.keys()];
  const names = Object.keys(SAMPLE_SCENES);
  const numbered = (name: string, round: number): string =>
    round === 0 ? name : `${name} ${round + 1}`;
  const cards = Array.from({ length: count }, (_, index) => {
    const label = labels[index % labels.length] ?? '';
    const round = Math.floor(index / labels.length);
    const scenes = names.filter((name) => SAMPLE_SCENES[name]?.[label]);
    return {
      label: numbered(label, round),
      scenes: scenes.map((name) => numbered(name, round % (LIMITS.scenes / names.length))),
    };
  });
  return { scenes: count > 0 ? names : [], cards, distinctFiles: true };
}

export function withMedia({ cards = [], distinctFiles }: LibraryPlan): Promise<SampleCard[]> {
  const icons = [...ICON_OF.values()];
  const sound = hum(SOUND_MS, Math.random);
  return Promise.all(
    cards.map(async (card, index) => {
      const picture = await cardPicture(
        ICON_OF.get(card.label) ?? icons[index % icons.length] ?? ''
      );
      // A JPEG reader ignores what follows the end of the picture.
      return {
        ...card,
        sound,
        image: distinctFiles ? concatBytes(picture, utf8ToBytes(card.label)) : picture,
      };
    })
  );
}

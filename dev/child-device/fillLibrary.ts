import { isoNow, liveScenes, type Card, type MediaKind } from '@cardlark/protocol';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { ChildDevice } from './childDevice';
import { storePatch } from './referee';

export interface SampleCard {
  readonly label: string;
  readonly image: Uint8Array;
  readonly sound: Uint8Array | null;
  readonly scenes?: readonly string[];
}

/** Adds cards and scenes as if someone had made them earlier. With no active scene, the first is. */
export function fillLibrary(
  device: ChildDevice,
  sceneNames: readonly string[],
  samples: readonly SampleCard[]
): void {
  const { state, crypto } = device;
  const updatedAt = isoNow(device.clock);
  const store = (kind: MediaKind, bytes: Uint8Array): string => {
    const hash = bytesToHex(crypto.sha256(bytes));
    state.files.set(hash, { kind, bytes });
    return hash;
  };

  const places = new Map(sceneNames.map((name) => [name, [] as string[]]));
  for (const { label, image, sound, scenes = [] } of samples) {
    const card: Card = {
      id: crypto.randomUuid(),
      label,
      image: store('image', image),
      sound: sound && store('sound', sound),
      createdAt: updatedAt,
      updatedAt,
      updatedBy: state.id,
      deleted: false,
      place: state.library.cards.size,
    };
    storePatch(state, { cards: [card] });
    for (const name of scenes) places.set(name, [...(places.get(name) ?? []), card.id]);
  }

  for (const [name, added] of places) {
    const before = liveScenes(state.library).find((scene) => scene.name === name);
    const id = before?.id ?? crypto.randomUuid();
    const { cardSize, activeSceneId, sceneOrder } = state.library.settings;
    storePatch(state, {
      scenes: [
        { id, name, cardIds: [...(before?.cardIds ?? []), ...added], updatedAt, deleted: false },
      ],
      settings: {
        cardSize,
        activeSceneId: activeSceneId ?? id,
        sceneOrder: before ? sceneOrder : [...sceneOrder, id],
      },
    });
  }
  device.save();
}

import { CARD_FIELDS, isoNow, type Card, type OpOf } from '@cardlark/protocol';
import type { ChildParts } from '../childParts';

export function newCard(
  { platform, deviceId }: ChildParts,
  { label, image, sound }: Pick<Card, 'label' | 'image' | 'sound'>
): OpOf<'card.upsert'> {
  const now = isoNow(platform.clock);
  const id = platform.crypto.randomUuid();
  const card = {
    id,
    label,
    image,
    sound,
    createdAt: now,
    updatedAt: now,
    updatedBy: deviceId,
    deleted: false,
  };
  return { op: 'card.upsert', card, changed: [...CARD_FIELDS] };
}

export function newScene({ platform }: ChildParts, name: string): OpOf<'scene.upsert'> {
  return {
    op: 'scene.upsert',
    scene: { id: platform.crypto.randomUuid(), name },
    changed: ['name'],
  };
}

/** No op when there is nothing to add. */
export function additions(sceneId: string, add: string[]): OpOf<'scene.cards'>[] {
  return add.length > 0 ? [{ op: 'scene.cards', sceneId, add }] : [];
}

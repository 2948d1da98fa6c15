import { onlyOrdersScenes, type Op } from '@cardlark/protocol';

/** The id of the card or scene that an op edits, or a name for the setting. */
export function targetOf(op: Op): string {
  switch (op.op) {
    case 'card.upsert':
      return op.card.id;
    case 'card.delete':
      return op.cardId;
    case 'scene.upsert':
      return onlyOrdersScenes(op) ? 'sceneOrder' : op.scene.id;
    case 'scene.delete':
    case 'scene.cards':
      return op.sceneId;
    case 'settings.set':
    case 'scene.activate':
      return op.op;
  }
}

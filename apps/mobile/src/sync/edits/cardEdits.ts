import { isoNow, LIMITS, liveCard, type CardField } from '@cardlark/protocol';
import type { ChildParts } from '../childParts';
import type { CardEdits } from '../types';
import { existing, queue, validText, withFile } from './common';

export function cardEdits(parts: ChildParts): CardEdits {
  const { ledger, platform, deviceId } = parts;

  function change(cardId: string, field: CardField, value: string): void {
    const before = existing(liveCard(ledger.library, cardId));
    if (before[field] === value) return;
    const card = {
      ...before,
      [field]: value,
      updatedAt: isoNow(platform.clock),
      updatedBy: deviceId,
    };
    queue(parts, [{ op: 'card.upsert', card, changed: [field] }]);
  }

  return {
    rename: (cardId, label) => change(cardId, 'label', validText(label, LIMITS.labelLength)),
    replaceMedia: (cardId, kind, path) =>
      withFile(parts, kind, path, (hash) => change(cardId, kind, hash)),
    remove(cardId) {
      if (liveCard(ledger.library, cardId)) queue(parts, [{ op: 'card.delete', cardId }]);
    },
  };
}

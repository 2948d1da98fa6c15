import { LIMITS, liveCards, liveScene } from '@cardlark/protocol';
import type { ChildParts } from '../childParts';
import type { Draft, DraftEdits } from '../types';
import { existing, queue, validText, withFile } from './common';
import { EditError } from './editError';
import { additions, newCard } from './newRecords';

export function draftEdits(parts: ChildParts): DraftEdits {
  const { ledger, platform } = parts;

  function checkRoom(): void {
    if (liveCards(ledger.library).length >= LIMITS.cards) throw new EditError('tooManyCards');
  }

  function droppingOldPhoto(change: () => void): void {
    const photo = ledger.draft?.photo;
    change();
    // If this fails, the next launch removes it.
    if (photo && photo !== ledger.draft?.photo) platform.files.remove(photo).catch(() => undefined);
  }

  function put(draft: Draft | null): void {
    droppingOldPhoto(() => ledger.commit({ draft }));
  }

  function update(change: Partial<Draft>): void {
    put({ ...existing(ledger.draft), ...change });
  }

  return {
    begin(sceneIds = []) {
      checkRoom();
      put({ step: 'photo', photo: null, image: null, sound: null, label: '', sceneIds });
    },
    update,
    attach: (kind, path) => withFile(parts, kind, path, (hash) => update({ [kind]: hash })),
    save() {
      const { draft, library } = ledger;
      if (!draft?.image) return null;
      checkRoom();
      const label = validText(draft.label, LIMITS.labelLength);
      const upsert = newCard(parts, { label, image: draft.image, sound: draft.sound });
      const sceneIds = [...new Set(draft.sceneIds)].filter((id) => liveScene(library, id));
      const places = sceneIds.flatMap((sceneId) => additions(sceneId, [upsert.card.id]));
      droppingOldPhoto(() => queue(parts, [upsert, ...places], { draft: null }));
      return upsert.card.id;
    },
    discard: () => put(null),
  };
}

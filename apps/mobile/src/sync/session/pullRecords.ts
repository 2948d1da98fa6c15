import type { Session } from '@cardlark/protocol';
import type { ChildParts } from '../childParts';
import { pulled } from '../ledger/entries';

/** Stores page after page, so that a cut pull carries on where it stopped. */
export async function pullRecords(session: Session, { ledger, store }: ChildParts): Promise<void> {
  let received = 0;
  for (let more = true; more;) {
    const since = ledger.mark.cursor;
    const page = await session.request({ t: 'pull', since }, 'changes');
    more = page.more;
    if (page.upTo < since + Number(more)) throw new Error('A page of records does not move on');
    ledger.commit(pulled(ledger, page));

    const total = received + page.total;
    received += page.cards.length + page.scenes.length;
    if (more || store.getState().recordProgress)
      store.setState({ recordProgress: more ? { received, total } : null });
  }
}

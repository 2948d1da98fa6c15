import { hasCards, isEmptyLibrary } from '@cardlark/protocol';
import type { Child } from '../../../sync/types';
import { useCompanionState } from '../../common/hooks/useApp';
import { useChild, useChildState } from '../../common/hooks/useChild';

/** While the current child has no cards: the other libraries on this phone. */
export function useRestoreSources(): Child[] {
  const current = useChild();
  const children = useCompanionState((state) => state.children);
  const noCards = useChildState(({ hasRecords, library }) => hasRecords && !hasCards(library));
  return children.filter(
    (child) => noCards && child !== current && !isEmptyLibrary(child.store.getState().library)
  );
}

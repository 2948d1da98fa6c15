import { hasCards } from '@cardlark/protocol';
import type { Child } from '../../../sync/types';
import { useCompanionState } from '../../common/hooks/useApp';
import { useChildState } from '../../common/hooks/useChild';

/** While the current child has no cards: the children on this phone who have some. */
export function useRestoreSources(): Child[] {
  const children = useCompanionState((state) => state.children);
  const noCards = useChildState(({ hasRecords, library }) => hasRecords && !hasCards(library));
  return children.filter(({ store }) => noCards && hasCards(store.getState().library));
}

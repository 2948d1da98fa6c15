import type { Card, Scene } from '@cardlark/protocol';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useScenes } from '../../common/hooks/useChild';

export interface CardFilter {
  readonly id: string;
  readonly title: string;
  /** Absent for the filter that keeps every card. */
  readonly keeps?: (cards: readonly Card[]) => Card[];
}

function byMembership(scenes: readonly Scene[], isMember: boolean): CardFilter['keeps'] {
  return (cards) => {
    const members = new Set(scenes.flatMap(({ cardIds }) => cardIds));
    return cards.filter(({ id }) => members.has(id) === isMember);
  };
}

export function useCardFilters(): [all: CardFilter, ...others: CardFilter[]] {
  const { t } = useTranslation();
  const scenes = useScenes();
  return useMemo(
    () => [
      { id: 'all', title: t('library.all') },
      { id: 'none', title: t('library.inNoScene'), keeps: byMembership(scenes, false) },
      ...scenes.map((scene) => ({
        id: scene.id,
        title: scene.name,
        keeps: byMembership([scene], true),
      })),
    ],
    [t, scenes]
  );
}

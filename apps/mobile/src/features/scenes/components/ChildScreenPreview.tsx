import { CARD_COLUMNS, type Card } from '@cardlark/protocol';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Direction, Stack, Text } from '../../../components/ui';
import { CardGrid, SmallCardGrid } from '../../common/components/CardGrid';
import { CardPicture } from '../../common/components/CardPicture';
import { useChildState } from '../../common/hooks/useChild';

const PreviewCard = memo(function PreviewCard({ card }: { card: Card }): ReactNode {
  return (
    <Stack gap="xs" testID="preview-card">
      <CardPicture hash={card.image} />
      <Text variant="caption" centred numberOfLines={1}>
        {card.label}
      </Text>
    </Stack>
  );
});

interface PreviewProps {
  cards: readonly Card[];
  /** Shows only so many rows, and does not scroll. */
  rows?: number;
  empty?: ReactElement;
}

/** Cards as the child's device lays them out. That does not turn with this phone's language. */
export function ChildScreenPreview({ cards, rows, empty }: PreviewProps): ReactNode {
  const columns = useChildState(({ library }) => CARD_COLUMNS[library.settings.cardSize]);
  return rows ? (
    <Direction way="ltr" style={null}>
      <SmallCardGrid cards={cards.slice(0, rows * columns)} columns={columns} Cell={PreviewCard} />
    </Direction>
  ) : (
    <Direction way="ltr">
      <CardGrid cards={cards} columns={columns} Cell={PreviewCard} empty={empty} />
    </Direction>
  );
}

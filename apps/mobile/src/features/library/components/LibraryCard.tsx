import type { Card } from '@cardlark/protocol';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Described, IconTile, Stack, Text, Touchable } from '../../../components/ui';
import { radius, space, themedStyles } from '../../../theme';
import { CardPicture } from '../../common/components/CardPicture';
import { useChildState } from '../../common/hooks/useChild';

const MARK = 26;

export const LibraryCard = memo(function LibraryCard({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const unsent = useChildState(({ unsentCardIds }) => unsentCardIds.has(card.id));
  const marks = [
    !card.sound && ({ name: 'silent', tone: 'warning', text: t('card.noSound') } as const),
    unsent && ({ name: 'clock', tone: 'info', text: t('card.unsent') } as const),
  ].filter((mark) => mark !== false);
  return (
    <Touchable
      testID="library-card"
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
      style={styles.card}
    >
      <CardPicture hash={card.image} />
      <Text variant="label" centred style={styles.label}>
        {card.label}
      </Text>
      {marks.length > 0 && (
        <Stack row gap="xs" style={styles.marks}>
          {marks.map(({ text, ...icon }) => (
            <Described key={icon.name} text={text}>
              <IconTile {...icon} size={MARK} />
            </Described>
          ))}
        </Stack>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  card: {
    flexGrow: 1,
    padding: space.xs,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radius.card,
    backgroundColor: colours.surface,
  },
  label: { paddingVertical: 6 },
  marks: { position: 'absolute', top: space.sm, end: space.sm },
}));

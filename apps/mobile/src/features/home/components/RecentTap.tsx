import { LIMITS, type Tap } from '@cardlark/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconTile, showToast, Text, Touchable } from '../../../components/ui';
import { timeAgo } from '../../../localization/times';
import { size, space } from '../../../theme';
import { CardPicture } from '../../common/components/CardPicture';
import { useChildState, useMediaPath } from '../../common/hooks/useChild';
import { usePlay } from '../../common/hooks/usePlay';
import { TickingText } from './TickingText';

export function RecentTap({ tap, greyed }: { tap: Tap; greyed: boolean }): ReactNode {
  const { t, i18n } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const share = (Math.min(width, size.column) - 2 * space.lg) / LIMITS.recentTaps;
  const side = share - space.sm;
  const record = useChildState(({ library }) => library.cards.get(tap.cardId));
  const card = record?.deleted ? undefined : record;
  const sound = useMediaPath(card?.sound);
  const play = usePlay();

  function press(): void {
    if (!record || card?.sound) play(sound);
    else showToast({ tone: 'info', text: card ? t('card.noSound') : t('card.gone') });
  }

  return (
    <Touchable
      testID="recent-tap"
      onPress={press}
      style={[styles.tap, { width: share * Math.max(1, fontScale) }]}
    >
      <View style={[styles.picture, greyed && styles.greyed]}>
        {record?.deleted ? (
          <IconTile name="trash" tone="neutral" size={side} />
        ) : (
          <CardPicture hash={card?.image} width={side} />
        )}
      </View>
      <Text variant="label" colour={greyed ? 'hint' : 'text'} centred numberOfLines={1}>
        {card?.label ?? (record ? t('taps.deletedCard') : t('taps.unknownCard'))}
      </Text>
      <TickingText variant="caption" at={(now) => timeAgo(i18n, tap.at, now)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tap: { alignItems: 'center', paddingHorizontal: 2 },
  picture: { marginBottom: space.xs },
  greyed: { opacity: 0.45, filter: 'grayscale(1)' },
});

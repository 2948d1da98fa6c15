import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Panel, SectionTitle, Stack, Text } from '../../../components/ui';
import { lastSeen } from '../../../localization/times';
import { space } from '../../../theme';
import { useApp } from '../../common/hooks/useApp';
import { useChildState } from '../../common/hooks/useChild';
import { RecentTap } from './RecentTap';
import { TickingText } from './TickingText';

export function RecentTaps(): ReactNode {
  const { t, i18n } = useTranslation();
  const { locale } = useApp().platform;
  const taps = useChildState((state) => state.taps);
  const awaySince = useChildState(({ connection, lastSeenAt }) =>
    connection === 'connected' ? null : lastSeenAt
  );
  return (
    <Stack gap="sm">
      <SectionTitle title={t('taps.title')}>
        {awaySince && (
          <TickingText
            variant="label"
            at={(now) => lastSeen(i18n, awaySince, now, locale.uses24HourClock())}
          />
        )}
      </SectionTitle>
      {taps.length === 0 ? (
        <Panel centred style={styles.area}>
          <Text colour="hint">{t('taps.none')}</Text>
        </Panel>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={[styles.area, styles.strip]}
          contentContainerStyle={styles.taps}
        >
          {taps.map((tap, place) => (
            <RecentTap key={place} tap={tap} greyed={awaySince !== null} />
          ))}
        </ScrollView>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // As high with no taps as with some, so that the first tap does not move the carousel.
  area: { minHeight: 118 },
  strip: { marginHorizontal: -space.gutter },
  taps: { paddingHorizontal: space.lg },
});

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  Panel,
  ProgressBar,
  Screen,
  Text,
} from '../../../components/ui';
import { duration } from '../../../localization/times';
import type { ScreenProps } from '../../../navigation/routes';
import { BluetoothBanner } from '../../common/components/PermissionBanners';
import { useChild, useChildName, useChildState } from '../../common/hooks/useChild';

export function InitialSyncScreen({ navigation }: ScreenProps<'InitialSync'>): ReactNode {
  const { t, i18n } = useTranslation();
  const { media } = useChild();
  const child = useChildName();
  const { hasRecords, phoneFull, away } = useChildState(
    ({ hasRecords, phoneFull, connection }) => ({
      hasRecords,
      phoneFull,
      away: connection !== 'connected',
    })
  );
  const { received, total, secondsLeft } = useChildState(({ library, recordProgress }) => {
    const files = media.progress();
    const records = library.cards.size + library.scenes.size;
    // Each record that is still to come is likely to name a picture and a sound.
    const coming = recordProgress ? (recordProgress.total - recordProgress.received) * 3 : 0;
    return { ...files, received: records + files.received, total: records + files.total + coming };
  });

  const done = hasRecords && received === total;
  useEffect(() => {
    if (done) navigation.popToTop();
  }, [done, navigation]);

  const moving = !away && !phoneFull;
  const leave = hasRecords
    ? { title: t('common.continue') }
    : ({ title: t('firstSync.later'), variant: 'plain' } as const);
  return (
    <Screen
      header={<Header title={t('firstSync.title')} start={null} />}
      footer={<Button {...leave} onPress={navigation.popToTop} />}
    >
      <BluetoothBanner />
      {phoneFull && <Banner text={t('status.phoneFull')} />}
      {away && <Banner icon="away" text={t('firstSync.away')} />}
      <EmptyState
        icon="photos"
        title={t('firstSync.heading', { child })}
        text={t('firstSync.keepClose')}
      />
      <Panel>
        <ProgressBar label={t('firstSync.title')} share={total === 0 ? 0 : received / total} />
        <Text variant="strong" centred>
          {total === 0 ? t('firstSync.starting') : t('firstSync.items', { received, total })}
        </Text>
        {secondsLeft !== null && moving && (
          <Text colour="secondary" centred>
            {t('firstSync.timeLeft', { time: duration(i18n, secondsLeft) })}
          </Text>
        )}
      </Panel>
      {hasRecords && moving && <Banner tone="brand" text={t('firstSync.goOn')} />}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { BluetoothBanner } from '../../common/components/PermissionBanners';
import { useChildName, useChildState } from '../../common/hooks/useChild';

/** Whatever needs the caregiver's attention. */
export function HomeBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useChildName();
  const state = useChildState(({ needsPairing, phoneFull, deviceFull, hasRecords, draft }) => ({
    needsPairing,
    phoneFull,
    deviceFull,
    hasRecords,
    hasDraft: Boolean(draft?.photo),
  }));
  return (
    <>
      <BluetoothBanner />
      {state.needsPairing && (
        <Banner
          text={t('status.needsPairing', { child })}
          action={{ title: t('status.pairAgain'), onPress: () => navigation.navigate('Pairing') }}
        />
      )}
      {state.phoneFull && <Banner text={t('status.phoneFull')} />}
      {state.deviceFull && <Banner text={t('status.deviceFull', { child })} />}
      {!state.hasRecords && (
        <Banner
          tone="info"
          text={t('status.incomplete', { child })}
          action={{
            title: t('status.showProgress'),
            onPress: () => navigation.navigate('InitialSync'),
          }}
        />
      )}
      {state.hasDraft && (
        <Banner
          tone="info"
          text={t('wizard.unfinished')}
          action={{ title: t('wizard.resume'), onPress: () => navigation.navigate('NewCard') }}
        />
      )}
    </>
  );
}

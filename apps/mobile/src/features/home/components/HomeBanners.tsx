import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { BluetoothBanner } from '../../common/components/PermissionBanners';
import { useChild, useChildName, useChildState } from '../../common/hooks/useChild';
import { useRestoreSources } from '../../settings/hooks/useRestoreSources';

/** Whatever needs the caregiver's attention. */
export function HomeBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useChildName();
  const { media } = useChild();
  const canRestore = useRestoreSources().length > 0;
  const state = useChildState(({ needsPairing, phoneFull, deviceFull, hasRecords, draft }) => ({
    needsPairing,
    phoneFull,
    deviceFull,
    incomplete: !hasRecords || media.isFarBehind(),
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
      {state.incomplete && (
        <Banner
          tone="info"
          text={t('status.incomplete', { child })}
          action={{
            title: t('status.showProgress'),
            onPress: () => navigation.navigate('InitialSync'),
          }}
        />
      )}
      {canRestore && (
        <Banner
          tone="info"
          text={t('restore.text')}
          action={{
            title: t('restore.title'),
            onPress: () => navigation.navigate('ChildSettings'),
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

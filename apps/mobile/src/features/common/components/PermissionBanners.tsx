import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useApp, useCompanionState } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';

export function DeniedBanner({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useApp().platform;
  const attempt = useAttempt();
  return (
    <Banner
      text={text}
      action={{
        title: t('common.openSettings'),
        onPress: () => attempt(() => permissions.openSettings()),
      }}
    />
  );
}

/** Says what keeps Bluetooth from working, if anything does. */
export function BluetoothBanner(): ReactNode {
  const { t } = useTranslation();
  const { companion } = useApp();
  const attempt = useAttempt();
  const state = useCompanionState(({ bluetooth }) => bluetooth);
  if (state === 'on' || state === 'unknown') return null;
  if (state === 'denied') return <DeniedBanner text={t('bluetooth.permission')} />;
  if (state !== 'askable') return <Banner icon="away" text={t(`bluetooth.${state}`)} />;
  const action = {
    title: t('bluetooth.allow'),
    onPress: () => attempt(companion.requestBluetooth),
  };
  return <Banner tone="info" icon="bluetooth" text={t('bluetooth.permission')} action={action} />;
}

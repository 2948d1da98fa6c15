import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, Segments, showToast } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { BluetoothBanner, DeniedBanner } from '../../common/components/PermissionBanners';
import { useApp, useCompanionState } from '../../common/hooks/useApp';
import { usePermission } from '../../common/hooks/usePermission';
import { CaregiverNameForm } from '../components/CaregiverNameForm';
import { CodeTab } from '../components/CodeTab';
import { PairingStatus } from '../components/PairingStatus';
import { ScanTab } from '../components/ScanTab';
import { usePairing } from '../hooks/usePairing';

type Tab = 'scan' | 'code';

export function PairingScreen({ navigation }: ScreenProps<'Pairing'>): ReactNode {
  const { t } = useTranslation();
  const { companion, platform } = useApp();
  const { granted: cameraGranted, ask: askForCamera } = usePermission('camera');
  const [cameraFailed, setCameraFailed] = useState(false);
  const [chosenTab, setChosenTab] = useState<Tab>('scan');
  const [name, setName] = useState(useCompanionState((state) => state.caregiverName));
  const [code, setCode] = useState('');
  const noCamera = cameraGranted === false || cameraFailed;
  const tab = noCamera ? 'code' : chosenTab;

  const { busy, found, problem, ...pairing } = usePairing((kind) => {
    platform.haptics.play('success');
    if (kind === 'new') return navigation.replace('InitialSync');
    showToast({ tone: 'info', text: t('pairing.alreadyPaired') });
    navigation.popToTop();
  });

  useEffect(() => {
    // One after the other: Android refuses a request that is made while another is showing.
    void companion.requestBluetooth().then(askForCamera);
  }, [companion, askForCamera]);

  function changeTab(next: Tab): void {
    pairing.reset();
    setCode('');
    setCameraFailed(false);
    setChosenTab(next);
  }

  const status = (
    <PairingStatus
      busy={busy}
      problem={problem}
      onRetry={tab === 'scan' ? pairing.reset : undefined}
    />
  );
  const tabs = (['scan', 'code'] as const).map((value) => ({
    value,
    title: t(`pairing.${value}Tab`),
  }));
  return (
    <Screen header={<Header title={t('pairing.title')} />}>
      <BluetoothBanner />
      {found ? (
        <CaregiverNameForm
          child={found.childName}
          name={name}
          busy={busy}
          onChange={setName}
          onSubmit={() => pairing.join(name)}
        />
      ) : (
        <>
          <Segments
            role="tab"
            label={t('pairing.title')}
            options={tabs}
            value={tab}
            onChange={changeTab}
          />
          {tab === 'scan' ? (
            <ScanTab
              live={cameraGranted === true}
              status={status}
              onRead={pairing.scan}
              onUnavailable={() => setCameraFailed(true)}
            />
          ) : (
            <CodeTab
              code={code}
              busy={busy}
              status={status}
              onChange={setCode}
              onSubmit={(typed) => pairing.search({ code: typed })}
            />
          )}
          {noCamera && <DeniedBanner text={t('pairing.cameraDenied')} />}
        </>
      )}
    </Screen>
  );
}

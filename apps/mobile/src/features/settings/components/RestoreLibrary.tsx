import { isEmptyLibrary } from '@cardlark/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Dialog,
  IconTile,
  Panel,
  Row,
  SectionTitle,
  showToast,
  Stack,
  Text,
} from '../../../components/ui';
import { restorable } from '../../../sync/edits/restore';
import type { Child } from '../../../sync/types';
import { ConfirmForm } from '../../common/components/DialogForms';
import { useApp } from '../../common/hooks/useApp';
import { useChild, useChildName, useChildState, useStateOf } from '../../common/hooks/useChild';
import { useRestoreSources } from '../hooks/useRestoreSources';

/** For a device that replaces a lost or reset one. It shows only while that has no cards. */
export function RestoreLibrary(): ReactNode {
  const { t } = useTranslation();
  const empty = useChildState(({ library }) => isEmptyLibrary(library));
  const sources = useRestoreSources();
  if (sources.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionTitle title={t('restore.title')} />
      <Text colour="secondary">{t('restore.text')}</Text>
      {empty ? (
        <Panel flush>
          {sources.map((source) => (
            <Source key={source.id} source={source} />
          ))}
        </Panel>
      ) : (
        <Banner tone="info" text={t('restore.scenesFirst')} />
      )}
    </Stack>
  );
}

function Source({ source }: { source: Child }): ReactNode {
  const { t } = useTranslation();
  const { companion } = useApp();
  const target = useChild();
  const names = { source: useStateOf(source, (state) => state.name), child: useChildName() };
  const { restored, withoutPicture, withoutSound } = useStateOf(source, ({ library }) =>
    restorable(library, source.media.path)
  );
  const warnings = [
    withoutPicture > 0 &&
      t('restore.partial', { missing: withoutPicture, total: restored + withoutPicture }),
    withoutSound > 0 && t('restore.withoutSound', { count: withoutSound }),
  ];
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  async function restore(): Promise<void> {
    const report = await companion.restore(source.id, target.id);
    showToast({ tone: 'success', text: t('restore.done', { count: report.restored }) });
  }

  return (
    <>
      <Row
        title={t('restore.from', names)}
        detail={t('common.cards', { count: restored })}
        leading={<IconTile name="restore" />}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog title={t('restore.confirmTitle', names)} onClose={close}>
          <ConfirmForm
            variant="primary"
            text={t('restore.confirmText', names)}
            warnings={warnings}
            disabled={restored === 0}
            confirmTitle={t('restore.confirm')}
            onConfirm={restore}
            onClose={close}
          />
        </Dialog>
      )}
    </>
  );
}

import { isEmptyLibrary, liveCards } from '@cardlark/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Dialog,
  IconTile,
  Panel,
  Row,
  SectionTitle,
  showToast,
  Stack,
  Text,
} from '../../../components/ui';
import type { Child } from '../../../sync/types';
import { ConfirmForm } from '../../common/components/DialogForms';
import { useApp, useCompanionState } from '../../common/hooks/useApp';
import { useChild, useChildName, useChildState, useStateOf } from '../../common/hooks/useChild';

/** For a device that replaces a lost or reset one. It shows only while the library is empty. */
export function RestoreLibrary(): ReactNode {
  const { t } = useTranslation();
  const empty = useChildState(({ hasRecords, library }) => hasRecords && isEmptyLibrary(library));
  const sources = useCompanionState((state) => state.children).filter(
    ({ store }) => !isEmptyLibrary(store.getState().library)
  );
  if (!empty || sources.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionTitle title={t('restore.title')} />
      <Text colour="secondary">{t('restore.text')}</Text>
      <Panel flush>
        {sources.map((source) => (
          <Source key={source.id} source={source} />
        ))}
      </Panel>
    </Stack>
  );
}

function Source({ source }: { source: Child }): ReactNode {
  const { t } = useTranslation();
  const { companion } = useApp();
  const target = useChild();
  const names = { source: useStateOf(source, (state) => state.name), child: useChildName() };
  const count = useStateOf(source, ({ library }) => liveCards(library).length);
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  async function restore(): Promise<void> {
    const report = await companion.restore(source.id, target.id);
    showToast({ tone: 'success', text: t('restore.done', { count: report.restored }) });
    for (const gap of ['withoutSound', 'withoutPicture'] as const) {
      if (report[gap] > 0)
        showToast({ tone: 'warning', text: t(`restore.${gap}`, { count: report[gap] }) });
    }
  }

  return (
    <>
      <Row
        title={t('restore.from', names)}
        detail={t('common.cards', { count })}
        leading={<IconTile name="restore" />}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog title={t('restore.confirmTitle', names)} onClose={close}>
          <ConfirmForm
            variant="primary"
            text={t('restore.confirmText', names)}
            confirmTitle={t('restore.confirm')}
            onConfirm={restore}
            onClose={close}
          />
        </Dialog>
      )}
    </>
  );
}

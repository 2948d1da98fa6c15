import { hasCards } from '@cardlark/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Menu } from '../../../components/ui';
import type { Child } from '../../../sync/types';
import { ConfirmForm, NameForm } from '../../common/components/DialogForms';
import { useApp } from '../../common/hooks/useApp';
import { useStateOf } from '../../common/hooks/useChild';

export type ChildTask = 'menu' | 'rename' | 'unpair';

export function ChildDialog({
  child,
  start,
  onClose,
}: {
  child: Child;
  start: ChildTask;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { companion } = useApp();
  const [task, setTask] = useState(start);
  const name = useStateOf(child, (state) => state.name);
  const count = useStateOf(child, (state) => state.waitingCount);
  const maybeLost = useStateOf(
    child,
    ({ connection, library }) => connection !== 'connected' && hasCards(library)
  );
  const titles = {
    menu: name,
    rename: t('common.rename'),
    unpair: t('children.unpairTitle', { child: name }),
  };
  return (
    <Dialog title={titles[task]} onClose={onClose}>
      {task === 'menu' && (
        <Menu
          onClose={onClose}
          items={[
            { icon: 'rename', title: t('common.rename'), onPress: () => setTask('rename') },
            {
              icon: 'unpair',
              title: t('children.unpair'),
              danger: true,
              onPress: () => setTask('unpair'),
            },
          ]}
        />
      )}
      {task === 'rename' && (
        <NameForm
          label={t('children.name')}
          initial={name}
          hintFor={() => t('children.nameHint')}
          onSubmit={(typed) => child.rename(typed)}
          onClose={onClose}
        />
      )}
      {task === 'unpair' && (
        <ConfirmForm
          text={t('children.unpairText', { child: name })}
          warnings={[
            count > 0 && t('children.unpairLoses', { count }),
            maybeLost && t('children.unpairOnlyCopy'),
          ]}
          confirmTitle={t('children.unpair')}
          onConfirm={() => companion.unpair(child.id)}
          onClose={onClose}
        />
      )}
    </Dialog>
  );
}

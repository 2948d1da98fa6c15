import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  EmptyState,
  IconButton,
  IconTile,
  RowWithButtons,
  SearchField,
  Sheet,
  Stack,
  Text,
} from '../../../components/ui';
import { searchIn } from '../../../localization/search';
import type { Child } from '../../../sync/types';
import { useApp, useCompanionState } from '../../common/hooks/useApp';
import { useChild, useStateOf } from '../../common/hooks/useChild';
import { CONNECTION_LOOKS } from '../connectionLooks';
import { ChildDialog } from './ChildDialog';

export function ChildPicker({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { companion } = useApp();
  const children = useCompanionState((state) => state.children);
  const [query, setQuery] = useState('');
  const [managed, setManaged] = useState<Child | null>(null);

  const closeDialog = (): void => setManaged(null);

  function select({ id }: Child): void {
    onClose();
    companion.selectChild(id);
  }

  function pairAnother(): void {
    onClose();
    navigation.navigate('Pairing');
  }

  return (
    <Sheet
      title={t('children.title')}
      // Android's Back reaches only the sheet, also while the dialog is on top.
      onClose={managed ? closeDialog : onClose}
      top={<SearchField label={t('children.search')} onSearch={setQuery} />}
      items={searchIn(children, ({ store }) => store.getState().name)(query)}
      renderItem={(child) => (
        <ChildRow
          child={child}
          onSelect={() => select(child)}
          onOptions={() => setManaged(child)}
        />
      )}
      empty={<EmptyState icon="search" title={t('common.noMatch', { query })} />}
      footer={
        <Button
          variant="outline"
          icon="plus"
          title={t('children.pairAnother')}
          onPress={pairAnother}
        />
      }
      dialog={managed && <ChildDialog child={managed} start="menu" onClose={closeDialog} />}
    />
  );
}

function ChildRow({
  child,
  onSelect,
  onOptions,
}: {
  child: Child;
  onSelect: () => void;
  onOptions: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { name, connection, count } = useStateOf(child, ({ name, connection, waitingCount }) => ({
    name,
    connection,
    count: waitingCount,
  }));
  const current = useChild() === child;
  return (
    <RowWithButtons
      title={name}
      accessibilityState={{ selected: current }}
      onPress={onSelect}
      onLongPress={onOptions}
      leading={
        <IconTile name={current ? 'check' : 'person'} tone={current ? 'brand' : 'neutral'} />
      }
      after={
        <IconButton icon="more" title={t('common.optionsFor', { name })} onPress={onOptions} />
      }
    >
      <Stack wrap gap="sm">
        <Badge text={t(`status.${connection}`)} {...CONNECTION_LOOKS[connection]} />
        {count > 0 && (
          <Text variant="label" colour="secondary">
            {t('status.waiting', { count })}
          </Text>
        )}
      </Stack>
    </RowWithButtons>
  );
}

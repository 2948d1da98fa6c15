import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  Icon,
  Panel,
  Row,
  Screen,
  SectionTitle,
  Stack,
  Text,
} from '../../../components/ui';
import { ChildDialog, type ChildTask } from '../../children/components/ChildDialog';
import { useChild, useChildName, useChildState } from '../../common/hooks/useChild';
import { CardSizePicker } from '../components/CardSizePicker';
import { RestoreLibrary } from '../components/RestoreLibrary';

export function ChildSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const child = useChild();
  const name = useChildName();
  const caregivers = useChildState((state) => state.otherCaregivers);
  const [task, setTask] = useState<ChildTask | null>(null);
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <RestoreLibrary />
      <CardSizePicker />
      <Stack gap="sm">
        <SectionTitle title={t('children.name')} />
        <Panel flush>
          <Row
            title={name}
            detail={t('common.rename')}
            trailing={<Icon name="rename" colour="primary" />}
            onPress={() => setTask('rename')}
          />
        </Panel>
      </Stack>
      <Stack gap="sm">
        <SectionTitle title={t('settings.caregivers')} />
        <Panel>
          {caregivers.length === 0 && (
            <Text colour="secondary">{t('settings.noCaregivers', { child: name })}</Text>
          )}
          {caregivers.map((caregiver, index) => (
            <Stack row key={index}>
              <Icon name="person" />
              <Text>{caregiver}</Text>
            </Stack>
          ))}
        </Panel>
      </Stack>
      <Button
        variant="plainDanger"
        icon="unpair"
        title={t('children.unpair')}
        onPress={() => setTask('unpair')}
      />
      {task && <ChildDialog child={child} start={task} onClose={() => setTask(null)} />}
    </Screen>
  );
}

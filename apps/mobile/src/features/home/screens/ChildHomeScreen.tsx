import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, Screen, Stack } from '../../../components/ui';
import { useNewCard } from '../../cards/hooks/useNewCard';
import { ChildSwitcher } from '../../children/components/ChildSwitcher';
import { SceneSwitcher } from '../../scenes/components/SceneSwitcher';
import { HomeBanners } from '../components/HomeBanners';
import { RecentTaps } from '../components/RecentTaps';
import { StatusStrip } from '../components/StatusStrip';

export function ChildHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = (
    <Header
      start={{ icon: 'info', title: t('about.title'), onPress: () => navigation.navigate('About') }}
      end={{
        icon: 'settings',
        title: t('settings.title'),
        onPress: () => navigation.navigate('ChildSettings'),
      }}
    >
      <ChildSwitcher />
    </Header>
  );
  return (
    <Screen header={header} footer={<Button {...useNewCard()} />}>
      <StatusStrip />
      <HomeBanners />
      <RecentTaps />
      <SceneSwitcher />
      <Stack wrap>
        <Button
          grow
          variant="outline"
          icon="photos"
          title={t('library.title')}
          onPress={() => navigation.navigate('Library')}
        />
        <Button
          grow
          variant="outline"
          icon="scenes"
          title={t('scenes.title')}
          onPress={() => navigation.navigate('Scenes')}
        />
      </Stack>
    </Screen>
  );
}

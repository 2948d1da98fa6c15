import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarButton, Button, Header, Screen, Stack } from '../../../components/ui';
import { useCramped } from '../../../theme';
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
  const places = [
    { icon: 'photos', title: t('library.title'), onPress: () => navigation.navigate('Library') },
    { icon: 'scenes', title: t('scenes.title'), onPress: () => navigation.navigate('Scenes') },
  ] as const;
  const cramped = useCramped();
  const footer = (
    <Stack wrap>
      {!cramped && places.map((place) => <BarButton key={place.icon} {...place} />)}
      <Button grow {...useNewCard()} />
    </Stack>
  );
  return (
    <Screen header={header} footer={footer}>
      <StatusStrip />
      <HomeBanners />
      <RecentTaps />
      <SceneSwitcher />
      {cramped && places.map((place) => <Button key={place.icon} variant="outline" {...place} />)}
    </Screen>
  );
}

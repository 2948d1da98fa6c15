import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Header, IconTile, Panel, Screen, Stack, Text } from '../../../components/ui';
import { Logo } from '../../common/components/Logo';
import { BluetoothBanner } from '../../common/components/PermissionBanners';

const STEPS = [
  { icon: 'camera', key: 'photo', tone: 'brand' },
  { icon: 'mic', key: 'voice', tone: 'warning' },
  { icon: 'device', key: 'send', tone: 'info' },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const about = {
    icon: 'info',
    title: t('about.title'),
    onPress: () => navigation.navigate('About'),
  } as const;
  return (
    <Screen
      header={<Header title={t('app.name')} start={about} />}
      footer={<Button title={t('welcome.pair')} onPress={() => navigation.navigate('Pairing')} />}
    >
      <BluetoothBanner />
      <Stack centred style={styles.hero}>
        <Logo size={112} />
        <Text role="heading" variant="display" centred>
          {t('welcome.title')}
        </Text>
        <Text colour="secondary" centred>
          {t('welcome.text')}
        </Text>
      </Stack>
      <Panel>
        {STEPS.map(({ icon, key, tone }) => (
          <Stack row key={key}>
            <IconTile name={icon} tone={tone} />
            <Text>{t(`welcome.${key}`)}</Text>
          </Stack>
        ))}
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { flexGrow: 1 } });

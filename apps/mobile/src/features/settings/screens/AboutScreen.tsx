import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import {
  Button,
  Header,
  IconTile,
  Panel,
  Screen,
  Stack,
  Text,
  type IconName,
} from '../../../components/ui';
import { Logo } from '../../common/components/Logo';
import { useApp } from '../../common/hooks/useApp';
import { useAttempt } from '../../common/hooks/useAttempt';

function Topic({
  icon,
  title,
  text,
  children,
}: {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Panel>
      <Stack row>
        <IconTile name={icon} />
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </Stack>
      <Text colour="secondary">{text}</Text>
      {children}
    </Panel>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useApp().platform;
  const attempt = useAttempt();
  return (
    <Screen header={<Header title={t('about.title')} />}>
      <Stack centred gap="xs">
        <Logo size={80} />
        <Text variant="display">{t('app.name')}</Text>
        <Text colour="secondary">{t('about.version', { version })}</Text>
      </Stack>
      <Topic icon="privacy" title={t('about.privacyTitle')} text={t('about.privacyText')} />
      <Topic icon="language" title={t('about.language')} text={t('about.languageText')}>
        <Button
          variant="outline"
          title={t('about.changeLanguage')}
          onPress={() => attempt(() => locale.openLanguageSettings())}
        />
      </Topic>
    </Screen>
  );
}

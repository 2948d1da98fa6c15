import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, LiveText, Stack, TintedArea } from '../../../components/ui';
import { CONNECTION_LOOKS } from '../../children/connectionLooks';
import { useChildState } from '../../common/hooks/useChild';

export function StatusStrip(): ReactNode {
  const { t } = useTranslation();
  const connection = useChildState((state) => state.connection);
  const count = useChildState((state) => state.waitingCount);
  const { icon, tone } = CONNECTION_LOOKS[connection];
  return (
    <TintedArea wrap spread tone={tone}>
      <Stack row gap="sm">
        <Icon name={icon} tone={tone} size={18} />
        <LiveText variant="label" tone={tone}>
          {t(`status.${connection}`)}
        </LiveText>
      </Stack>
      <LiveText variant="label" tone={tone}>
        {t('status.waiting', { count })}
      </LiveText>
    </TintedArea>
  );
}

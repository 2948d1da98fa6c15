import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../../../components/ui';
import { Mosaic } from '../components/Mosaic';
import { SceneBadge } from '../components/SceneBadge';
import { useSceneSummary } from './useSceneSummary';

/** What a row shows of a scene. */
export function useSceneRow(sceneId: string): {
  title: string;
  leading: ReactNode;
  children: ReactNode;
} {
  const { t } = useTranslation();
  const { name, count, status } = useSceneSummary(sceneId);
  return {
    title: name,
    leading: <Mosaic small sceneId={sceneId} />,
    children: (
      <Stack wrap gap="sm">
        <Text variant="small" colour="secondary">
          {t('common.cards', { count })}
        </Text>
        <SceneBadge status={status} />
      </Stack>
    ),
  };
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui';
import type { SceneStatus } from '../hooks/useSceneSummary';

const LOOKS = {
  active: { icon: 'done', tone: 'brand' },
  sending: { icon: 'send', tone: 'info' },
  waiting: { icon: 'clock', tone: 'warning' },
} as const;

export function SceneBadge({ status }: { status: SceneStatus | null }): ReactNode {
  const { t } = useTranslation();
  return status && <Badge text={t(`switcher.${status}`)} {...LOOKS[status]} />;
}

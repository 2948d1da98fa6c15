import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, withdrawToast } from '../../../components/ui';
import type { Child, Notice } from '../../../sync/types';
import { useCompanionState, useForeground } from '../../common/hooks/useApp';
import { useAttempt } from '../../common/hooks/useAttempt';
import { useStateOf } from '../../common/hooks/useChild';

/** Tells the user of every edit of theirs that did not hold, for whichever child. */
export function NoticeToasts(): ReactNode {
  const children = useCompanionState((state) => state.children);
  return useForeground() && children.map((child) => <NoticesOf key={child.id} child={child} />);
}

function NoticesOf({ child }: { child: Child }): ReactNode {
  const notices = useStateOf(child, (state) => state.notices);
  return notices.map((notice) => <NoticeToast key={notice.id} child={child} notice={notice} />);
}

function NoticeToast({ child, notice }: { child: Child; notice: Notice }): null {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const childName = useStateOf(child, (state) => state.name);
  const isCurrent = useCompanionState(({ currentChildId }) => currentChildId === child.id);
  const { id, version, reason, name, subject } = notice;
  const message = t(`notice.${reason}`, { name: name ?? t(`notice.${subject.kind}`) });
  const text = isCurrent ? message : t('notice.forChild', { child: childName, message });

  useEffect(() => {
    const key = `${child.id} ${id} ${version}`;
    showToast({ key, tone: 'warning', text, onSeen: () => attempt(() => child.dismissNotice(id)) });
    return () => withdrawToast(key);
  }, [attempt, child, id, version, text]);
  return null;
}

import { LIMITS, StorageFullError } from '@cardlark/protocol';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, withdrawToast } from '../../../components/ui';
import { PhotoError } from '../../../platform/photos';
import { EditError } from '../../../sync/edits/editError';
import type { Undo } from '../../../sync/types';

type Attempt = (action: () => unknown) => void;

const UNDO_TOAST = 'undo';

export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof StorageFullError) return t('problem.full');
  if (!(error instanceof EditError || error instanceof PhotoError)) return t('problem.failed');
  return t(`problem.${error.reason}`, { cards: LIMITS.cards, scenes: LIMITS.scenes });
}

/** Runs a user's action at once, and says why if it fails. */
export function useAttempt(): Attempt {
  const { t } = useTranslation();
  return useCallback(
    (action) => {
      new Promise((resolve) => resolve(action())).catch((error: unknown) =>
        showToast({ tone: 'danger', text: describeError(t, error) })
      );
    },
    [t]
  );
}

/** Says what was done, with a way to take it back. */
export function useOfferUndo(): (text: string, undo: Undo) => void {
  const { t } = useTranslation();
  const attempt = useAttempt();
  return useCallback(
    (text, undo) =>
      showToast({
        key: UNDO_TOAST,
        tone: 'info',
        text,
        action: { title: t('common.undo'), onPress: () => attempt(undo) },
      }),
    [t, attempt]
  );
}

export function withdrawUndo(): void {
  withdrawToast(UNDO_TOAST);
}

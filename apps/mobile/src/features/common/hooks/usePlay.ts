import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useApp } from './useApp';

/** Plays a sound on this phone. A null path is a sound that has not arrived. */
export function usePlay(): (path: string | null) => void {
  const { t } = useTranslation();
  const { audio } = useApp().platform;
  return (path) => {
    if (path)
      audio.play(path).catch(() => showToast({ tone: 'danger', text: t('card.playFailed') }));
    else showToast({ tone: 'info', text: t('card.soundComing') });
  };
}

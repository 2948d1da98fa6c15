import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../components/ui';
import { useAttempt } from '../../common/hooks/useAttempt';
import { useChild } from '../../common/hooks/useChild';

/** Opens the wizard, with a scene ticked if one is given. */
export function useNewCard(sceneId?: string): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const child = useChild();

  function open(): void {
    const { draft } = child.store.getState();
    const ticked = sceneId ? [sceneId] : [];
    if (draft?.photo) return navigation.navigate('NewCard', { newIn: ticked });
    child.draft.begin(ticked);
    navigation.navigate('NewCard');
  }

  return { icon: 'plus', title: t('wizard.title'), onPress: () => attempt(open) };
}

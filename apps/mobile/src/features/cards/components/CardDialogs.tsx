import { LIMITS, type Card } from '@cardlark/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/ui';
import { ConfirmForm, NameForm } from '../../common/components/DialogForms';
import { useChild, useChildName } from '../../common/hooks/useChild';
import { useDuplicateHint } from '../hooks/useDuplicateHint';

interface CardDialogProps {
  card: Card;
  onClose: () => void;
}

export function RenameCardDialog({ card, onClose }: CardDialogProps): ReactNode {
  const { t } = useTranslation();
  const { cards } = useChild();
  return (
    <Dialog title={t('common.rename')} onClose={onClose}>
      <NameForm
        label={t('card.label')}
        initial={card.label}
        max={LIMITS.labelLength}
        hintFor={useDuplicateHint(card.id)}
        onSubmit={(label) => cards.rename(card.id, label)}
        onClose={onClose}
      />
    </Dialog>
  );
}

export function DeleteCardDialog({ card, onClose }: CardDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cards } = useChild();

  function remove(): void {
    cards.remove(card.id);
    navigation.goBack();
  }

  return (
    <Dialog title={t('card.deleteTitle', { name: card.label })} onClose={onClose}>
      <ConfirmForm
        text={t('card.deleteText', { child: useChildName() })}
        confirmTitle={t('common.delete')}
        onConfirm={remove}
        onClose={onClose}
      />
    </Dialog>
  );
}

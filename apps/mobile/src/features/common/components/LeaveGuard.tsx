import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/ui';
import { ConfirmForm } from './DialogForms';

interface LeaveGuardProps {
  unsaved: boolean;
  /** The work has been saved or discarded. */
  done: boolean;
  title: string;
  text: string;
  onDiscard: () => void;
}

/** Asks before a screen with unsaved work is left, and closes the screen once the work is done. */
export function LeaveGuard({ unsaved, done, title, text, onDiscard }: LeaveGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const stay = (): void => setAsking(false);

  usePreventRemove(unsaved && !done, () => setAsking(true));
  useEffect(() => {
    if (done && navigation.isFocused()) navigation.goBack();
  }, [done, navigation]);

  return (
    asking && (
      <Dialog title={title} onClose={stay}>
        <ConfirmForm
          text={text}
          confirmTitle={t('wizard.discard')}
          cancelTitle={t('wizard.keep')}
          onConfirm={onDiscard}
          onClose={stay}
        />
      </Dialog>
    )
  );
}

import { LIMITS } from '@cardlark/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, TextField } from '../../../components/ui';
import { useTextRule } from '../../common/hooks/useTextRule';

interface CaregiverNameFormProps {
  child: string;
  name: string;
  busy?: boolean;
  onChange: (name: string) => void;
  onSubmit: () => void;
}

export function CaregiverNameForm({
  child,
  name,
  busy,
  onChange,
  onSubmit,
}: CaregiverNameFormProps): ReactNode {
  const { t } = useTranslation();
  const { error, check } = useTextRule(name, LIMITS.nameLength);
  const submit = (): void => {
    if (check()) onSubmit();
  };
  return (
    <>
      <Banner tone="success" text={t('pairing.found', { child })} />
      <TextField
        autoFocus
        autoCapitalize="words"
        label={t('pairing.nameLabel')}
        hint={t('pairing.nameHint')}
        error={error}
        value={name}
        onChangeText={onChange}
        onSubmitEditing={submit}
      />
      <Button title={t('common.continue')} busy={busy} onPress={submit} />
    </>
  );
}

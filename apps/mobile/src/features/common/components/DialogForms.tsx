import { LIMITS } from '@cardlark/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Stack, Text, TextField } from '../../../components/ui';
import { useSubmit } from '../hooks/useSubmit';
import { useTextRule } from '../hooks/useTextRule';

interface ConfirmFormProps {
  text: string;
  /** What will be lost. */
  warnings?: (string | false | undefined)[];
  confirmTitle: string;
  cancelTitle?: string;
  variant?: 'primary' | 'danger';
  disabled?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
}

/** The children of a dialog that asks before doing something. */
export function ConfirmForm({
  text,
  warnings = [],
  confirmTitle,
  cancelTitle,
  variant = 'danger',
  disabled,
  onConfirm,
  onClose,
}: ConfirmFormProps): ReactNode {
  const { t } = useTranslation();
  const { submit, busy, failure } = useSubmit(onConfirm, onClose);
  return (
    <>
      <Text colour="secondary">{text}</Text>
      {warnings.map((warning) => warning && <Banner key={warning} text={warning} />)}
      {failure && <Banner tone="danger" text={failure} />}
      <Stack wrap>
        <Button
          grow
          variant="outline"
          title={cancelTitle ?? t('common.cancel')}
          disabled={busy}
          onPress={onClose}
        />
        <Button
          grow
          variant={variant}
          title={confirmTitle}
          disabled={disabled}
          busy={busy}
          onPress={submit}
        />
      </Stack>
    </>
  );
}

interface NameFormProps {
  label: string;
  initial?: string;
  max?: number;
  submitTitle?: string;
  isTaken?: (text: string) => boolean;
  hintFor?: (text: string) => string | undefined;
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

/** The children of a dialog that asks for a name or a label. A failure keeps what was typed. */
export function NameForm({
  label,
  initial = '',
  max = LIMITS.nameLength,
  submitTitle,
  isTaken,
  hintFor,
  onSubmit,
  onClose,
}: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  // Saving the text as it was would take back another caregiver's change from meanwhile.
  const [untouched] = useState(initial);
  const { submit, busy, failure } = useSubmit(() => text === untouched || onSubmit(text), onClose);
  const { error, check } = useTextRule(text, max, !busy && isTaken?.(text));
  const save = (): void => {
    if (check()) submit();
  };
  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        error={error ?? failure}
        hint={hintFor?.(text)}
      />
      <Stack wrap>
        <Button grow variant="outline" title={t('common.cancel')} onPress={onClose} />
        <Button grow title={submitTitle ?? t('common.save')} onPress={save} />
      </Stack>
    </>
  );
}

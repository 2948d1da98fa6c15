import { PAIRING_CODE } from '@cardlark/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../../components/ui';
import { CodeBoxes } from './CodeBoxes';

interface CodeTabProps {
  code: string;
  busy?: boolean;
  status: ReactNode;
  onChange: (code: string) => void;
  onSubmit: (code: string) => void;
}

export function CodeTab({ code, busy, status, onChange, onSubmit }: CodeTabProps): ReactNode {
  const { t } = useTranslation();

  function change(typed: string): void {
    onChange(typed);
    // Only on filling the last box: typing over a full code would spend a try on every digit.
    if (typed.length === PAIRING_CODE.digits && code.length < typed.length) onSubmit(typed);
  }

  return (
    <>
      <Text colour="secondary" centred>
        {t('pairing.codeHint')}
      </Text>
      <CodeBoxes initial={code} onChange={change} />
      {status}
      <Button
        title={t('pairing.submit')}
        busy={busy}
        disabled={code.length < PAIRING_CODE.digits}
        onPress={() => onSubmit(code)}
      />
    </>
  );
}

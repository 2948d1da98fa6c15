import { textProblem } from '@cardlark/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface TextRule {
  readonly error: string | undefined;
  /** Call on submitting. From then on an empty field is an error too. */
  check(): boolean;
}

/** Checks a name or a label as it is typed. */
export function useTextRule(text: string, max: number, taken = false): TextRule {
  const { t } = useTranslation();
  const [submitted, setSubmitted] = useState(false);
  const problem = textProblem(text, max) ?? (taken ? 'taken' : null);
  const errors = {
    empty: submitted ? t('problem.empty') : undefined,
    tooLong: t('problem.overLength', { max }),
    taken: t('problem.taken'),
  };
  return {
    error: problem ? errors[problem] : undefined,
    check() {
      setSubmitted(true);
      return problem === null;
    },
  };
}

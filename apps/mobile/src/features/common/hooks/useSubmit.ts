import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from './useAttempt';

interface Submission<Args extends unknown[]> {
  submit(...args: Args): void;
  readonly busy: boolean;
  /** Why the last try failed. */
  readonly failure: string | undefined;
}

/** Runs an action that must not run twice at once, however fast the taps come. */
export function useSubmit<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  onDone?: () => void
): Submission<Args> {
  const { t } = useTranslation();
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; failure?: string }>({ busy: false });

  async function run(args: Args): Promise<void> {
    running.current = true;
    setState({ busy: true });
    try {
      await action(...args);
      setState({ busy: false });
      onDone?.();
    } catch (error) {
      setState({ busy: false, failure: describeError(t, error) });
    }
    running.current = false;
  }

  return {
    submit: (...args) => void (running.current || run(args)),
    busy: state.busy,
    failure: state.failure,
  };
}

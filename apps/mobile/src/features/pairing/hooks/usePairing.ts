import { readQrPayload, type PairingRequest } from '@cardlark/protocol';
import { useEffect, useRef, useState } from 'react';
import { PairingError, type PairingFailure } from '../../../link/types';
import type { Pairing } from '../../../sync/types';
import { useApp } from '../../common/hooks/useApp';

export type PairingProblem = Exclude<PairingFailure, 'cancelled'> | 'foreign' | { error: unknown };

interface PairingState {
  readonly busy?: boolean;
  readonly found?: Extract<Pairing, { kind: 'new' }>;
  readonly problem?: PairingProblem;
}

interface PairingFlow extends PairingState {
  search(request: PairingRequest): void;
  scan(text: string): void;
  join(caregiverName: string): void;
  reset(): void;
}

export function usePairing(onPaired: (kind: Pairing['kind']) => void): PairingFlow {
  const { companion } = useApp();
  const [state, setState] = useState<PairingState>({});
  const attempt = useRef<AbortController | null>(null);
  const lastScanned = useRef<string | null>(null);
  useEffect(() => () => attempt.current?.abort(), []);

  /** Follows a step to its end, unless the user has moved on by then. */
  function follow<Result>(step: Promise<Result>, onDone: (result: Result) => void): void {
    const signal = attempt.current?.signal;
    step.then(
      (result) => signal?.aborted || onDone(result),
      (error: unknown) => {
        const problem = error instanceof PairingError ? error.reason : { error };
        if (!signal?.aborted && problem !== 'cancelled') setState({ problem });
      }
    );
  }

  function search(request: PairingRequest): void {
    attempt.current?.abort();
    attempt.current = new AbortController();
    setState({ busy: true });
    follow(companion.pair(request, attempt.current.signal), (found) =>
      found.kind === 'new' ? setState({ found }) : onPaired('known')
    );
  }

  return {
    ...state,
    search,
    scan(text) {
      // The camera reads a code many times a second, and each try uses up one of its ten.
      if (state.busy || text === lastScanned.current) return;
      lastScanned.current = text;
      const payload = readQrPayload(text);
      if (typeof payload === 'string') setState({ problem: payload });
      else search(payload);
    },
    join(caregiverName) {
      if (!state.found || state.busy) return;
      setState({ found: state.found, busy: true });
      follow(state.found.join(caregiverName), () => onPaired('new'));
    },
    reset() {
      attempt.current?.abort();
      lastScanned.current = null;
      setState({});
    },
  };
}

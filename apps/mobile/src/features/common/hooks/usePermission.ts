import { useCallback, useEffect, useState } from 'react';
import type { PermissionName } from '../../../platform/permissions';
import { useApp, useForeground } from './useApp';

interface Permission {
  /** Null until it has been asked for. */
  readonly granted: boolean | null;
  ask(): Promise<boolean>;
}

/** A refusal ends by itself when the user comes back from allowing it in the settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useApp().platform;
  const [granted, setGranted] = useState<boolean | null>(null);
  const foreground = useForeground();

  useEffect(() => {
    if (!foreground || granted !== false) return;
    permissions.check(name).then(
      (state) => setGranted(state === 'granted'),
      () => undefined
    );
  }, [permissions, name, foreground, granted]);

  const ask = useCallback(async () => {
    const answer = (await permissions.request(name).catch(() => null)) === 'granted';
    setGranted(answer);
    return answer;
  }, [permissions, name]);

  return { granted, ask };
}

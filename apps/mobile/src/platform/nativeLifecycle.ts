import type { AppState, AppStateStatus, NativeEventSubscription } from 'react-native';
import type { Lifecycle } from './lifecycle';

export interface AppStateLibrary extends Pick<AppState, 'currentState'> {
  addEventListener(
    type: 'change',
    listener: (state: AppStateStatus) => void
  ): Pick<NativeEventSubscription, 'remove'>;
}

/** iOS's `inactive` is not the foreground: a call or Siri takes the microphone in that state. */
export function createLifecycle(appState: AppStateLibrary): Lifecycle {
  const isForeground = (): boolean => appState.currentState === 'active';

  return {
    isForeground,
    onChange(listener) {
      let foreground = isForeground();
      const subscription = appState.addEventListener('change', (state) => {
        if (foreground === (state === 'active')) return;
        foreground = !foreground;
        listener(foreground);
      });
      return () => subscription.remove();
    },
  };
}

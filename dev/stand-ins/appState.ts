import type { AppStateLibrary } from '@cardlark/mobile/src/platform/nativeLifecycle';
import type { AppStateStatus } from 'react-native';
import type { AppProcess } from './appProcess';
import { Listeners } from './listeners';

/** A look-alike of React Native's `AppState`. */
export function standInAppState(app: AppProcess): AppStateLibrary {
  const changes = new Listeners<AppStateStatus>();
  const appState: AppStateLibrary = {
    currentState: app.foreground.active ? 'active' : 'background',
    addEventListener: (_, listener) => ({
      remove: changes.add((state) => app.killed || listener(state)),
    }),
  };

  function enter(state: AppStateStatus): void {
    appState.currentState = state;
    changes.emit(state);
  }

  const stopFollowing = app.foreground.changes.add((active) => {
    if (app.os === 'ios' && !active) enter('inactive');
    enter(active ? 'active' : 'background');
  });
  app.onKilled(stopFollowing);
  return appState;
}

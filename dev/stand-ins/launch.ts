import type { FileSystemLibrary } from '@cardlark/mobile/src/platform/appFolder';
import { createDatabase } from '@cardlark/mobile/src/platform/nativeDatabase';
import { createFiles } from '@cardlark/mobile/src/platform/nativeFiles';
import { createKeystore } from '@cardlark/mobile/src/platform/nativeKeystore';
import { createLifecycle } from '@cardlark/mobile/src/platform/nativeLifecycle';
import { createPermissions } from '@cardlark/mobile/src/platform/nativePermissions';
import type { CorePlatform } from '@cardlark/mobile/src/platform/platform';
import type { Cancel } from '@cardlark/protocol';
import { AppProcess } from './appProcess';
import { standInAppState } from './appState';
import { standInFileSystem } from './fileSystem';
import { standInKeychain } from './keychain';
import { standInPermissions } from './permissions';
import type { PhoneHardware } from './phoneHardware';
import { standInSqlite } from './sqlite';

export interface Launch {
  readonly platform: Omit<CorePlatform, 'radio'>;
  readonly killed: boolean;
  /** From now on its timers never fire, its async calls never settle and its database throws. */
  kill(): void;
  /** Lets this many more durable writes through, and kills the app as it tries the next. */
  killAfterWrites(count: number): void;
  onKilled(listener: () => void): Cancel;
  /** For building further look-alikes and adapters on this launch. */
  readonly app: AppProcess;
  readonly fs: FileSystemLibrary;
}

/** The app's real adapters, over look-alikes of their libraries. */
export function launchOn(phone: PhoneHardware): Launch {
  const { disk, folders } = phone;
  const app = new AppProcess(phone.os, phone.foreground, phone.clock);
  const onChange = (): void => phone.changes.emit();
  const onOpenSettings = (): void => phone.settingsOpened.emit();

  const fs = standInFileSystem(app, disk, folders);
  const sqlite = standInSqlite(app, disk, folders.DocumentDirectoryPath, phone.sqlite);
  const permissions = standInPermissions(app, phone.permissions, { onChange, onOpenSettings });

  return {
    platform: {
      clock: app.clock,
      crypto: phone.crypto,
      database: createDatabase(sqlite),
      files: createFiles(fs),
      keystore: createKeystore(standInKeychain(app, phone.keychain, onChange)),
      lifecycle: createLifecycle(standInAppState(app)),
      permissions: createPermissions(permissions, phone.system),
    },
    get killed() {
      return app.killed;
    },
    kill: () => app.kill(),
    killAfterWrites: (count) => app.killAfterWrites(count),
    onKilled: (listener) => app.onKilled(listener),
    app,
    fs,
  };
}

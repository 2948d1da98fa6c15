import type { Clock, Crypto } from '@cardlark/protocol';
import type { ComponentType } from 'react';
import type { Audio } from './audio';
import type { Database } from './database';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Keystore } from './keystore';
import type { Lifecycle } from './lifecycle';
import type { Locale } from './locale';
import type { Permissions } from './permissions';
import type { Photos } from './photos';
import type { QrViewProps } from './qrView';
import type { Radio } from './radio';

/** What storage, the link and sync need. */
export interface CorePlatform {
  readonly clock: Clock;
  readonly crypto: Crypto;
  readonly database: Database;
  readonly files: Files;
  readonly keystore: Keystore;
  readonly lifecycle: Lifecycle;
  readonly permissions: Permissions;
  readonly radio: Radio;
}

/** All that the app takes from the device. An entry point hands it in. */
export interface Platform extends CorePlatform {
  readonly audio: Audio;
  readonly haptics: Haptics;
  readonly locale: Locale;
  readonly photos: Photos;
  /** A live camera view that fills its parent. */
  readonly QrView: ComponentType<QrViewProps>;
}

import {
  EMPTY_LIBRARY,
  type Crypto,
  type Library,
  type MediaKind,
  type SessionFrameOf,
  type Subject,
  type Tap,
} from '@cardlark/protocol';

export type Reply = SessionFrameOf<'ack' | 'nack'>;

export interface Stamp {
  readonly who: string;
  /** When the edit was made, by this device's clock. */
  readonly date: number;
  readonly version: number;
}

export interface StoredFile {
  readonly kind: MediaKind;
  readonly bytes: Uint8Array;
}

/** All that a child's device keeps across a restart. Its id, keys and library go together. */
export interface DeviceState {
  readonly id: string;
  readonly name: string;
  readonly beaconKey: Uint8Array;
  readonly caregivers: Map<string, { id: string; name: string; sessionKey: Uint8Array }>;
  readonly lastReplies: Map<string, { updatedAt: string; reply: Reply }>;
  library: Library;
  version: number;
  /** When each card, each scene and `settings` last changed, oldest first. */
  readonly recordVersions: Map<string, number>;
  /** For each cell, who wrote its present value. */
  readonly stamps: Map<string, Stamp[]>;
  readonly lost: { who: string; version: number; subject: Subject }[];
  readonly files: Map<string, StoredFile>;
  readonly parts: Map<string, Uint8Array>;
  taps: Tap[];
}

export function newDeviceState(name: string, crypto: Crypto): DeviceState {
  return {
    id: crypto.randomUuid(),
    name,
    beaconKey: crypto.randomBytes(32),
    caregivers: new Map(),
    lastReplies: new Map(),
    library: EMPTY_LIBRARY,
    version: 0,
    recordVersions: new Map(),
    stamps: new Map(),
    lost: [],
    files: new Map(),
    parts: new Map(),
    taps: [],
  };
}

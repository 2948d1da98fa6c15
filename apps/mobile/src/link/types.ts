import type { Caregiver, Session } from '@cardlark/protocol';
import type { RadioState } from '../platform/radio';

export type ConnectionState = 'away' | 'inRange' | 'connecting' | 'connected';

/** `unknown` lasts until the first answer. `askable`: the permission can still be asked for. */
export type BluetoothState = RadioState | 'askable' | 'unknown';

export interface LinkStatus {
  readonly connection: ConnectionState;
  /** The device refused this phone's key, or the key is gone: offer "Pair again". */
  readonly needsPairing: boolean;
}

export interface LinkCandidate {
  readonly id: string;
  readonly isCurrent: boolean;
  readonly hasWaiting: boolean;
}

/** What the link needs from the layer above it. */
export interface LinkHost {
  children(): LinkCandidate[];
  onBluetooth(state: BluetoothState): void;
  onStatus(childId: string, status: LinkStatus): void;
  /** The child's previous session has always closed before this is called. */
  onSession(childId: string, session: Session): void;
}

export type PairingFailure =
  'notFound' | 'expired' | 'version' | 'bluetooth' | 'dropped' | 'cancelled';

export class PairingError extends Error {
  constructor(readonly reason: PairingFailure) {
    super(`Pairing failed: ${reason}`);
  }
}

/** A device that accepted the code and waits for the caregiver's name. */
export interface FoundDevice {
  readonly dev: string;
  readonly name: string;
  /** Stores the new keys, awaits `adopt` so that the host knows the child, then hands it the session. */
  join(caregiver: Caregiver, adopt?: () => Promise<unknown>): Promise<void>;
}

import type { Session } from '@cardlark/protocol';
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

export interface PairingRequest {
  /** Four ASCII digits. */
  readonly code: string;
  /** Known when the code came from a QR code. */
  readonly dev?: string;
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
  join(caregiver: { deviceId: string; name: string }, adopt: () => Promise<void>): Promise<void>;
}

export interface Links {
  /** Call when the answer of `LinkHost.children` has changed. */
  refresh(): void;
  /** Asks for the permission if the system still allows that, and resolves with the new state. */
  requestBluetooth(): Promise<BluetoothState>;
  /** Rejects with `PairingError`. Aborting also drops a found device that has not been joined. */
  findDevice(request: PairingRequest, signal: AbortSignal): Promise<FoundDevice>;
  /** For a child that the host no longer lists: sends `unpair` if connected and removes its keys. */
  forget(childId: string): Promise<void>;
  stop(): void;
}

import type { Pipe } from '@cardlark/protocol';

export interface Broadcast {
  readonly pairing: boolean;
  readonly beacon: string;
}

/** The Bluetooth of a child's device. */
export interface Peripheral {
  start(onConnection: (pipe: Pipe) => void): void;
  advertise(broadcast: Broadcast): void;
  /** Stops advertising and ends every link. */
  stop(): void;
}

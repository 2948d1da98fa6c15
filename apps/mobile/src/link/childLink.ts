import { Channel, type Cancel } from '@cardlark/protocol';
import type { CorePlatform } from '../platform/platform';
import type { ScanListener } from '../platform/radio';

/** The way to children's devices. The channel that `connect` gives has `send` and `onFrame`. */
export interface ChildLink {
  scan(listener: ScanListener): Cancel;
  connect(deviceId: string): Promise<Channel>;
}

export function bluetoothChildLink({ radio, clock, crypto }: CorePlatform): ChildLink {
  return {
    scan: (listener) => radio.scan(listener),
    connect: async (deviceId) => new Channel(await radio.connect(deviceId), clock, crypto),
  };
}

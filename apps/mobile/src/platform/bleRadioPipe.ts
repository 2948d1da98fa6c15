import { BLE_UUIDS, chunkBytesFor, type Clock, type Pipe } from '@cardlark/protocol';
import { base64 } from '@scure/base';
import type { ConnectionPriority, Subscription } from 'react-native-ble-plx';
import type { BleLibrary } from './bleRadioLibrary';
import { TrafficMeter } from './bleRadioPriority';

const BALANCED: ConnectionPriority.Balanced = 0;
const HIGH: ConnectionPriority.High = 1;

export interface BleConnection {
  readonly deviceId: string;
  readonly mtu: number;
  disconnect(): void;
}

export function blePipe(
  ble: BleLibrary,
  clock: Clock,
  { deviceId, mtu, disconnect }: BleConnection
): Pipe {
  const { service, write, notify } = BLE_UUIDS;
  let subscriptions: Subscription[] = [];
  const traffic = new TrafficMeter(clock, (busy) => {
    // Only a wish: the link works at whatever priority it has.
    ble.requestConnectionPriorityForDevice(deviceId, busy ? HIGH : BALANCED).catch(() => undefined);
  });

  return {
    chunkBytes: chunkBytesFor(mtu),
    async write(chunk) {
      traffic.count();
      await ble.writeCharacteristicWithoutResponseForDevice(
        deviceId,
        service,
        write,
        base64.encode(chunk)
      );
    },
    listen({ onChunk, onEnd }) {
      subscriptions = [
        ble.onDeviceDisconnected(deviceId, onEnd),
        ble.monitorCharacteristicForDevice(deviceId, service, notify, (error, characteristic) => {
          if (error) return onEnd();
          traffic.count();
          onChunk(base64.decode(characteristic?.value ?? ''));
        }),
      ];
    },
    close() {
      traffic.stop();
      for (const subscription of subscriptions.splice(0)) subscription.remove();
      disconnect();
    },
  };
}

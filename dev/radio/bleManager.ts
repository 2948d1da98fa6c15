import { createBleRadio } from '@cardlark/mobile/src/platform/bleRadio';
import type { BleLibrary } from '@cardlark/mobile/src/platform/bleRadioLibrary';
import type { Radio } from '@cardlark/mobile/src/platform/radio';
import { BLE_UUIDS, sleep, type Clock } from '@cardlark/protocol';
import { base64 } from '@scure/base';
import type { State } from 'react-native-ble-plx';
import type { AppProcess } from '../stand-ins/appProcess';
import { Listeners } from '../stand-ins/listeners';
import type { AirLink } from './airLink';
import { standInScanner } from './bleScanner';
import type { PhoneBluetooth } from './phoneBluetooth';

const LATE_SUBSCRIPTION_MS = 1000;

interface Connection {
  readonly link: AirLink;
  readonly notifications: Listeners<Uint8Array>;
  writing: boolean;
}

/** The app's real radio adapter, over the simulated air. */
export function simulatedRadio(
  phone: PhoneBluetooth,
  app: Pick<AppProcess, 'clock'> & Partial<AppProcess>
): Radio {
  app.onKilled?.(() => phone.dropLinks());
  return createBleRadio(() => standInBleManager(phone, app.clock, () => !app.killed), app.clock);
}

/** A look-alike of react-native-ble-plx's manager, with each system's quirks. */
function standInBleManager(phone: PhoneBluetooth, clock: Clock, alive: () => boolean): BleLibrary {
  const { air, os } = phone;
  const connections = new Map<string, Connection>();
  const disconnections = new Listeners<string>();
  const state = (): State => (phone.on ? 'PoweredOn' : 'PoweredOff') as State;

  function connected(id: string): Connection {
    const connection = connections.get(id);
    if (!connection) throw new Error(`Device ${id} is not connected`);
    return connection;
  }

  return {
    ...standInScanner(phone, clock),
    state: async () => state(),
    onStateChange: (listener) => ({
      remove: phone.switched.add(() => alive() && listener(state())),
    }),
    onDeviceDisconnected: (id, listener) => ({
      remove: disconnections.add((ended) => alive() && ended === id && listener()),
    }),

    async connectToDevice(id) {
      if (os === 'ios' && connections.has(id)) throw new Error(`Device ${id} is already connected`);
      connections.get(id)?.link.end();
      const station = air.heardBy(phone.name).find(({ address }) => address === id);
      await sleep(clock, air.profile.connectMs);
      // Neither system gives up in any time that a person would wait.
      if (!station || !air.heardBy(phone.name).includes(station))
        return new Promise(() => undefined);
      if (!phone.on || phone.failingConnects > 0) {
        phone.failingConnects = Math.max(0, phone.failingConnects - 1);
        disconnections.emit(id);
        throw new Error(`Device ${id} was disconnected (status 133)`);
      }

      const link = air.connect(phone.name, os, station);
      const notifications = new Listeners<Uint8Array>();
      connections.set(id, { link, notifications, writing: false });
      link.pipe('phone').listen({
        onChunk: (chunk) => notifications.emit(chunk),
        onEnd() {
          connections.delete(id);
          disconnections.emit(id);
        },
      });
    },

    async discoverAllServicesAndCharacteristicsForDevice(id) {
      const { link } = connected(id);
      if (os === 'ios') link.negotiateMtu();
    },

    async requestMTUForDevice(id) {
      const { link } = connected(id);
      if (os === 'android' && phone.refusesMtu) throw new Error('The MTU could not be changed');
      if (os === 'android') link.negotiateMtu();
      return { mtu: link.mtu };
    },

    async requestConnectionPriorityForDevice(_id, priority) {
      phone.highPriority = os === 'android' && priority === 1;
    },

    monitorCharacteristicForDevice(id, _service, characteristic, listener) {
      const late = phone.lateSubscriptions > 0 && phone.lateSubscriptions-- > 0;
      const liveAt = clock.elapsed() + (late ? LATE_SUBSCRIPTION_MS : 0);
      const stop = connections.get(id)?.notifications.add((chunk) => {
        const live = characteristic === BLE_UUIDS.notify && clock.elapsed() >= liveAt;
        if (live && alive()) listener(null, { value: base64.encode(chunk) });
      });
      return {
        remove() {
          stop?.();
          listener({ errorCode: 2 }, null);
        },
      };
    },

    async writeCharacteristicWithoutResponseForDevice(id, _service, characteristic, value) {
      const connection = connected(id);
      // iOS drops a write that overlaps another, or that the characteristic does not allow.
      if (connection.writing || characteristic !== BLE_UUIDS.write) return;
      connection.writing = true;
      await connection.link.pipe('phone').write(base64.decode(value));
      connection.writing = false;
    },

    cancelDeviceConnection: async (id) => connected(id).link.end(),
  };
}

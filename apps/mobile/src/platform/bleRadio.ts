import { BLE_UUIDS, sleep, type Clock } from '@cardlark/protocol';
import type { BleErrorCode, ScanMode, State } from 'react-native-ble-plx';
import { readAdvertisement } from './bleRadioAdvertisement';
import type { BleLibrary } from './bleRadioLibrary';
import { blePipe } from './bleRadioPipe';
import type { Radio, RadioState } from './radio';

const LOW_LATENCY: ScanMode.LowLatency = 2;
const CONNECT_MS = 10_000;
const DISCONNECT_MS = 3000;
const DEFAULT_MTU = 23;
const WANTED_MTU = 185;

const STATES: Record<`${State}`, RadioState | null> = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Resetting: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
  Unknown: null,
};

/** Android reports these two only as the failure of a scan. */
const OBSTACLES: Partial<Record<BleErrorCode, RadioState>> = { 101: 'denied', 601: 'locationOff' };

/** The manager is made at first use, because making it is what prompts for the permission on iOS. */
export function createBleRadio(makeManager: () => BleLibrary, clock: Clock): Radio {
  let manager: BleLibrary | undefined;
  const ble = (): BleLibrary => (manager ??= makeManager());
  // The end of an old link would also end a new one to the same device, so a new one waits for it.
  const disconnecting = new Map<string, Promise<unknown>>();

  function disconnect(deviceId: string): void {
    const cancelled = ble()
      .cancelDeviceConnection(deviceId)
      .catch(() => undefined);
    const over = Promise.race([cancelled, sleep(clock, DISCONNECT_MS)]);
    disconnecting.set(
      deviceId,
      over.then(() => disconnecting.delete(deviceId))
    );
  }

  async function negotiate(deviceId: string): Promise<number> {
    await ble().connectToDevice(deviceId, {});
    await ble().discoverAllServicesAndCharacteristicsForDevice(deviceId);
    // Asked apart from connecting, where a refusal would fail the whole link.
    return ble()
      .requestMTUForDevice(deviceId, WANTED_MTU)
      .then(
        ({ mtu }) => mtu,
        () => DEFAULT_MTU
      );
  }

  return {
    watch(listener) {
      let stale = false;
      const report = (state: State): void => {
        const known = STATES[state];
        stale ||= known !== null;
        if (known) listener(known);
      };
      const subscription = ble().onStateChange(report, false);
      ble()
        .state()
        .then(
          (state) => stale || report(state),
          () => undefined
        );
      return () => {
        stale = true;
        subscription.remove();
      };
    },

    scan({ onAdvertisement, onFailure }) {
      const options = { allowDuplicates: true, scanMode: LOW_LATENCY };
      ble()
        .startDeviceScan([BLE_UUIDS.pairing, BLE_UUIDS.paired], options, (error, result) => {
          if (error) return onFailure(OBSTACLES[error.errorCode] ?? null);
          const advertisement = result && readAdvertisement(result);
          if (advertisement) onAdvertisement(advertisement);
        })
        .catch(() => onFailure(null));
      return () =>
        void ble()
          .stopDeviceScan()
          .catch(() => undefined);
    },

    async connect(deviceId) {
      await disconnecting.get(deviceId);
      try {
        // One limit for all three steps: the library's own covers only the first.
        const mtu = await Promise.race([negotiate(deviceId), sleep(clock, CONNECT_MS)]);
        if (!mtu) throw new Error('Connecting took too long');
        return blePipe(ble(), clock, { deviceId, mtu, disconnect: () => disconnect(deviceId) });
      } catch (error) {
        disconnect(deviceId);
        throw error;
      }
    },
  };
}

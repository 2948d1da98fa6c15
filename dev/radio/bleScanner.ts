import type { BleLibrary, ScanResult } from '@cardlark/mobile/src/platform/bleRadioLibrary';
import { BLE_UUIDS, type Cancel, type Clock } from '@cardlark/protocol';
import type { Station } from './air';
import type { PhoneBluetooth } from './phoneBluetooth';
import { ADVERTISING_MS } from './profiles';

const POWERED_OFF = 102;
const SCAN_START_FAILED = 600;
const LOCATION_OFF = 601;
/** One result in so many comes without its scan response. */
const BARE_EVERY = 4;

function scanResult({ address, os, rssi, broadcast }: Station, bare: boolean): ScanResult {
  const service = broadcast?.pairing ? BLE_UUIDS.pairing : BLE_UUIDS.paired;
  const beacon = bare ? undefined : broadcast?.beacon;
  return {
    id: address,
    rssi,
    serviceUUIDs: [service],
    overflowServiceUUIDs: null,
    localName: beacon && os === 'ios' ? beacon : null,
    serviceData: beacon && os === 'android' ? { [service]: btoa(beacon) } : null,
  };
}

/** The scanning half of react-native-ble-plx's manager. */
export function standInScanner(
  phone: PhoneBluetooth,
  clock: Clock
): Pick<BleLibrary, 'startDeviceScan' | 'stopDeviceScan'> {
  let latest: { cancel?: Cancel } = {};

  function refusal(): number | null {
    if (!phone.on) return POWERED_OFF;
    if (phone.os === 'ios') return null;
    if (!phone.locationOn) return LOCATION_OFF;
    if (phone.scanStarts.filter((at) => clock.elapsed() - at < 30_000).length < 5) return null;
    phone.refusedScans++;
    return SCAN_START_FAILED;
  }

  return {
    // As in the library, a second start without a stop leaves the first scan running.
    async startDeviceScan(uuids, { allowDuplicates }, listener) {
      const scan: typeof latest = (latest = {});
      const errorCode = refusal();
      if (errorCode) {
        scan.cancel = clock.after(0, () => listener({ errorCode }, null));
        return;
      }
      phone.scanStarts.push(clock.elapsed());
      const reported = new Set<string>();
      const listen = (round: number): void => {
        scan.cancel = clock.after(ADVERTISING_MS, () => {
          listen(round + 1);
          for (const station of phone.on ? phone.air.heardBy(phone.name) : []) {
            const result = scanResult(station, round % BARE_EVERY === 0);
            const repeat = phone.os === 'ios' && !allowDuplicates && reported.has(result.id);
            reported.add(result.id);
            if (!repeat && result.serviceUUIDs?.some((uuid) => uuids.includes(uuid)))
              listener(null, result);
          }
        });
      };
      listen(1);
    },
    stopDeviceScan: async () => latest.cancel?.(),
  };
}

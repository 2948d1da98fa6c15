import { BLE_UUIDS, isBeacon } from '@cardlark/protocol';
import { base64 } from '@scure/base';
import type { ScanResult } from './bleRadioLibrary';
import type { Advertisement } from './radio';

const EIGHT_BYTES_IN_BASE64 = /^[A-Za-z0-9+/]{10}[AEIMQUYcgkosw048]=$/;

/** Null when the result is not from a child's device. */
export function readAdvertisement(result: ScanResult): Advertisement | null {
  const services = [...(result.serviceUUIDs ?? []), ...(result.overflowServiceUUIDs ?? [])];
  const service = [BLE_UUIDS.pairing, BLE_UUIDS.paired].find((ours) =>
    services.some((uuid) => uuid.toLowerCase() === ours)
  );
  if (!service) return null;

  // An Android child sends its beacon as service data, and an iOS child as its local name.
  const data = result.serviceData?.[service] ?? '';
  const text = EIGHT_BYTES_IN_BASE64.test(data)
    ? String.fromCharCode(...base64.decode(data))
    : result.localName;
  return {
    deviceId: result.id,
    rssi: result.rssi ?? -127,
    pairing: service === BLE_UUIDS.pairing,
    beacon: text && isBeacon(text) ? text : null,
  };
}

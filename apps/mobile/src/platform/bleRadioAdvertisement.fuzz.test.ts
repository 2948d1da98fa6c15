import { FUZZING } from '@cardlark/dev/simulation/fuzzing';
import { World } from '@cardlark/dev/world/world';
import { beaconMatches, BLE_UUIDS, makeBeacon } from '@cardlark/protocol';
import fc from 'fast-check';
import { readAdvertisement } from './bleRadioAdvertisement';

const { crypto } = new World();
const key = crypto.randomBytes(32);
const OURS = [BLE_UUIDS.pairing, BLE_UUIDS.paired];

test("any scan result is read as a child's device only if it names one of our services", () => {
  const uuid = fc.constantFrom(
    ...OURS,
    BLE_UUIDS.paired.toUpperCase(),
    BLE_UUIDS.service,
    '180d',
    ''
  );
  const uuids = fc.option(fc.array(uuid, { maxLength: 2 }));
  const name = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'aZ09_-+'), minLength: 7, maxLength: 9 })
  );
  const data = fc.oneof(
    name,
    name.map((text) => Buffer.from(text).toString('base64'))
  );
  const results = fc.record({
    id: fc.constant('address'),
    rssi: fc.option(fc.integer()),
    localName: fc.option(name),
    serviceData: fc.option(fc.dictionary(uuid, data, { maxKeys: 2 })),
    serviceUUIDs: uuids,
    overflowServiceUUIDs: uuids,
  });
  fc.assert(
    fc.property(results, (result) => {
      const read = readAdvertisement(result);
      const ours = [result.serviceUUIDs, result.overflowServiceUUIDs]
        .flat()
        .some((each) => OURS.includes(each?.toLowerCase()));
      if (!ours) return read === null;
      if (read.beacon === null) return Number.isFinite(read.rssi);
      return (
        read.beacon.length === 8 && typeof beaconMatches(crypto, key, read.beacon) === 'boolean'
      );
    }),
    FUZZING
  );
});

test('a beacon matches its key only while no character of it is changed', () => {
  const beacon = makeBeacon(crypto, key);
  const characters = fc.oneof(
    fc.string({ maxLength: 1 }),
    fc.string({ maxLength: 1, unit: 'binary' })
  );
  fc.assert(
    fc.property(fc.nat(8), fc.nat(1), characters, (from, cut, added) => {
      const heard = [...beacon].toSpliced(from, cut, added).join('');
      return beaconMatches(crypto, key, heard) === (heard === beacon);
    }),
    FUZZING
  );
});

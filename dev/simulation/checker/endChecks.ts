import { liveCards } from '@cardlark/protocol';
import { bodyOf, readInClear } from '../../radio/airRecording';
import type { SimulatedPhone } from '../../world/simulatedPhone';
import type { Stage } from '../stage';
import { hashOf, type DeviceWatch } from './deviceWatch';
import { difference, filesOf, pictureOf, shown } from './facts';
import type { ScreenWatch } from './screenWatch';
import type { Check, Journal } from '../journal';

export const BYSTANDER = 'Bystander';

/** All that the handshakes say before there are keys. */
const PUBLIC_FIELDS = ['t', 'v', 'nonce', 'mac', 'sid', 'share', 'dev', 'reason'];

/** Why a phone is not yet in step with a child's device, or null once it is. */
export function lagOf({ child, phone, home }: ScreenWatch): [Check, string] | null {
  if (!child) return null;
  const { library, connection, waitingCount, hasRecords, phoneFull, deviceFull, ...rest } =
    child.store.getState();
  if (connection !== 'connected' || waitingCount > 0 || !hasRecords || phoneFull || deviceFull)
    return [
      'the queue drains',
      JSON.stringify({ connection, waitingCount, hasRecords, phoneFull, deviceFull }),
    ];

  const check = 'promise 3: all show the same';
  const truth = home.device.state;
  const others = [...truth.caregivers.values()]
    .map(({ name }) => name)
    .filter((name) => name !== phone.name);
  const expected = [
    pictureOf(truth.library),
    truth.library.settings.activeSceneId,
    truth.taps.map(({ cardId }) => cardId),
    others,
  ].join('\n');
  const actual = [
    pictureOf(library),
    rest.shownSceneId,
    rest.taps.map(({ cardId }) => cardId),
    rest.otherCaregivers,
  ].join('\n');
  if (expected !== actual) return [check, difference(expected, actual)];

  // The device's table is in the order of arrival, which is what the child sees with no scene.
  const [arrived, listed] = [shown(truth.library.cards), liveCards(library)];
  if (arrived.some(({ id }, index) => listed[index]?.id !== id))
    return [check, 'the order of all cards differs'];

  const lacking = filesOf(shown(library.cards)).find((hash) => {
    const path = child.media.path(hash);
    const bytes = path && phone.hardware.readFile(path);
    return !bytes || hashOf(bytes) !== hash;
  });
  return lacking ? [check, `the file ${lacking} is missing or damaged`] : null;
}

/** Scratch files, and what a failed pairing left, may stay until the next launch. */
export function checkPhoneFiles(stage: Stage, phone: SimulatedPhone, justLaunched: boolean): void {
  const { children } = phone.app.store.getState();
  const named = children.flatMap((child) => {
    const { library, draft } = child.store.getState();
    const hashes = filesOf([...shown(library.cards), ...(draft ? [draft] : [])]);
    return [draft?.photo, ...hashes.map((hash) => child.media.path(hash))];
  });
  for (const path of phone.hardware.listFiles())
    if (!named.includes(path) && (justLaunched || !path.includes('/scratch/')))
      stage.journal.fail('no orphan remains', `${phone.name} keeps ${path}`);
  for (const service of justLaunched ? phone.hardware.keychain.entries.keys() : [])
    if (!children.some(({ id }) => service.endsWith(id)))
      stage.journal.fail('no orphan remains', `${phone.name} keeps the key ${service}`);
}

export function checkDeviceFiles(home: DeviceWatch, journal: Journal): void {
  const { library, files, parts, name } = home.device.state;
  const named = filesOf(shown(library.cards));
  const [orphan] = [...parts.keys(), ...[...files.keys()].filter((hash) => !named.includes(hash))];
  if (orphan) journal.fail('no orphan remains', `${name} keeps ${orphan}`);
  home.checkState();
}

export function checkAir({ recording, codes, files, homes, journal }: Stage): void {
  const check = 'promise 5: a bystander gets nothing';
  const clear = recording.map(readInClear).filter((frame) => frame !== null);
  for (const frame of clear)
    if (Object.keys(frame).some((field) => !PUBLIC_FIELDS.includes(field)))
      journal.fail(check, `a ${String(frame.t)} frame can be read`);
  for (const frame of recording.filter(({ link }) => link.names.phone === BYSTANDER))
    if (readInClear(frame)?.t === 'welcome')
      journal.fail(check, 'a replayed handshake was welcomed');

  const values = clear.flatMap((frame) => Object.values(frame).map(String));
  const heard = Buffer.concat([
    ...recording.map(bodyOf),
    ...values.map((value) => Buffer.from(value, 'base64')),
  ]);
  const keys = homes.flatMap(({ device: { state } }) => [
    state.beaconKey,
    ...[...state.caregivers.values()].map(({ sessionKey }) => sessionKey),
  ]);
  for (const secret of [...keys, ...files.image, ...files.sound])
    if (heard.includes(Buffer.from(secret.subarray(0, 12))))
      journal.fail(check, 'a key or a file is on the air');
  if (codes.some((code) => values.includes(code))) journal.fail(check, 'a code is on the air');
}

import { SYSTEMS, testPhone } from '@cardlark/dev/stand-ins/testPhone';
import { createPermissions } from './nativePermissions';

const answering = (status) =>
  jest.fn(async (names) => Object.fromEntries(names.map((name) => [name, status])));

describe.each(SYSTEMS)('on %s', (os) => {
  test.each(['bluetooth', 'camera', 'microphone'])(
    'a refused %s stays blocked until the settings allow it',
    async (name) => {
      const { permissions, hardware } = await testPhone(os);
      hardware.setPermission(name, false, { asked: false });
      expect(await permissions.check(name)).toBe('askable');
      expect(await permissions.request(name)).toBe('blocked');
      expect(await permissions.check(name)).toBe('blocked');
      hardware.setPermission(name, true);
      expect(await permissions.check(name)).toBe('granted');
    }
  );
});

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('Bluetooth on Android API %i asks for %j', async (Version, expected) => {
  const library = { checkMultiple: answering('granted'), requestMultiple: answering('granted') };
  await createPermissions(library, { OS: 'android', Version }).request('bluetooth');
  expect(library.requestMultiple).toHaveBeenCalledWith(expected);
});

test('Bluetooth that is switched off on iOS is not a refusal', async () => {
  const library = {
    checkMultiple: answering('granted'),
    requestMultiple: answering('unavailable'),
  };
  expect(await createPermissions(library, { OS: 'ios' }).request('bluetooth')).toBe('granted');
});

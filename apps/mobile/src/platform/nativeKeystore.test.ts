import { SYSTEMS, testPhone } from '@cardlark/dev/stand-ins/testPhone';

const keysOf = (byte) => ({
  sessionKey: new Uint8Array(32).fill(byte),
  beaconKey: new Uint8Array(32).fill(255 - byte),
});

describe.each(SYSTEMS)('the keystore on %s', (os) => {
  test("keeps each child's keys apart, and lists only its own entries", async () => {
    const { keystore, hardware } = await testPhone(os);
    hardware.keychain.entries.set('another.service', { username: 'a', password: 'b' });
    await keystore.save('mia', keysOf(1));
    await keystore.save('leo', keysOf(2));
    await keystore.remove('leo');
    expect(await keystore.load('mia')).toEqual(keysOf(1));
    expect(await keystore.load('leo')).toBeNull();
    expect(await keystore.childIds()).toEqual(['mia']);
  });

  test('keeps keys on this device', async () => {
    const { keystore, hardware } = await testPhone(os);
    await keystore.save('mia', keysOf(1));
    expect([...hardware.keychain.entries.values()]).toMatchObject([{ leavesDevice: false }]);
  });

  test('does not report a failure as a missing key', async () => {
    const { keystore, hardware } = await testPhone(os);
    await keystore.save('mia', keysOf(1));
    hardware.setKeychainFailing(true);
    await expect(keystore.load('mia')).rejects.toThrow();
    await expect(keystore.childIds()).rejects.toThrow();
    hardware.setKeychainFailing(false);
    expect(await keystore.load('mia')).toEqual(keysOf(1));
  });
});

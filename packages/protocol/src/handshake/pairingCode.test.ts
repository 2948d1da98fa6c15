import { readQrPayload, writeQrPayload } from './pairingCode';

const dev = '0b0e7c52-6f0a-4c1d-9b57-3f1f6a2d9e10';

test('a QR payload reads back, also with its id in capitals', () => {
  expect(writeQrPayload({ dev, code: '0421' })).toBe(`{"v":1,"dev":"${dev}","code":"0421"}`);
  expect(readQrPayload(writeQrPayload({ dev: dev.toUpperCase(), code: '0421' }))).toEqual({
    dev,
    code: '0421',
  });
});

test.each([
  ['https://example.org', 'foreign'],
  ['{"v":1,"dev":"../x","code":"4821"}', 'foreign'],
  [`{"v":1,"dev":"${dev}","code":"48210"}`, 'foreign'],
  [`{"v":2,"dev":"${dev}","code":"482100"}`, 'version'],
])('%s is %s', (text, verdict) => {
  expect(readQrPayload(text)).toBe(verdict);
});

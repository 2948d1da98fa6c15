import { FUZZING } from '@cardlark/dev/simulation/fuzzing';
import fc from 'fast-check';
import { readQrPayload, writeQrPayload } from './pairingCode';

function isRefusedOrSound(text) {
  const read = readQrPayload(text);
  if (read === 'foreign' || read === 'version') return true;
  return (
    Object.keys(read).join() === 'dev,code' &&
    /^[0-9a-f-]{36}$/.test(read.dev) &&
    /^[0-9]{4}$/.test(read.code)
  );
}

test('any text in a QR code is refused, or gives an id and four digits', () => {
  const valid = [...writeQrPayload({ dev: '00000000-0000-4000-8000-000000000001', code: '4821' })];
  const text = fc.string({ unit: 'binary' });
  const damaged = fc
    .tuple(fc.nat(valid.length), fc.nat(2), fc.oneof(text, fc.string({ maxLength: 2 })))
    .map((splice) => valid.toSpliced(...splice).join(''));
  fc.assert(
    fc.property(fc.oneof(text, damaged, fc.json({ maxDepth: 2 })), isRefusedOrSound),
    FUZZING
  );
});

test('any values in its fields are refused, or give an id and four digits', () => {
  const or = (usual) => fc.oneof(usual, usual, fc.jsonValue({ maxDepth: 1 }));
  const digits = fc.string({
    unit: fc.constantFrom(...'0123456789٤\n'),
    minLength: 3,
    maxLength: 5,
  });
  const payloads = fc.record({ v: or(fc.constant(1)), dev: or(fc.uuid()), code: or(digits) });
  fc.assert(
    fc.property(payloads, (payload) => isRefusedOrSound(JSON.stringify(payload))),
    FUZZING
  );
});

import { World } from '@cardlark/dev/world/world';
import { hex } from '@scure/base';
import { MediaStore } from './mediaStore';

async function setUp() {
  const { hardware, launch } = await new World().addPhone('Mum');
  const open = async (childId) => {
    const store = new MediaStore(childId, launch.platform, () => undefined);
    await store.open(null);
    return store;
  };
  const hashOf = (bytes) => hex.encode(hardware.crypto.sha256(bytes));
  const adopt = async (store, bytes) => {
    const path = store.scratchPath('image');
    hardware.writeFile(path, bytes);
    await store.adopt(path, 'image', () => undefined);
    return hashOf(bytes);
  };
  return { hardware, open, adopt, hashOf };
}

test('a part file goes once the whole file has come another way', async () => {
  const { hardware, open, adopt, hashOf } = await setUp();
  const store = await open('sam');
  const bytes = Uint8Array.of(1, 2, 3);
  await store.writePart(hashOf(bytes), 0, bytes.slice(0, 1));
  const hash = await adopt(store, bytes);
  await store.sweep(() => new Set([hash]));
  expect(hardware.listFiles()).toEqual([store.path(hash)]);
});

test('files that are being copied to another child outlast a sweep, and go with the next', async () => {
  const { hardware, open, adopt } = await setUp();
  const [from, to] = [await open('sam'), await open('ali')];
  const hashes = [await adopt(from, Uint8Array.of(1)), await adopt(from, Uint8Array.of(2))];
  await Promise.all([to.copyFrom(from, hashes, () => undefined), from.sweep(() => new Set())]);
  await from.sweep(() => new Set());
  expect(hardware.listFiles()).toEqual(hashes.map((hash) => to.path(hash)).sort());
});

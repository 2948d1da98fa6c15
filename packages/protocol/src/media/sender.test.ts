import { MediaSender } from './sender';

test('`full` ends a transfer as full, even in answer to a piece from before the offset moved', async () => {
  const item = { hash: 'a'.repeat(64), kind: 'image', size: 9000 };
  const answers = [{ offset: 1024 }, { offset: 0, stop: 'full' }];
  const unwanted = { offset: 0, stop: 'gone' };
  const session = {
    chunkBytes: 180,
    request: () =>
      new Promise((answer) =>
        setImmediate(answer, { hash: item.hash, ...(answers.shift() ?? unwanted) })
      ),
  };
  const sender = new MediaSender(session, {
    read: async (_, __, length) => new Uint8Array(length),
  });
  expect(await new Promise((onEnd) => sender.send(item, 0, onEnd))).toBe('full');
});

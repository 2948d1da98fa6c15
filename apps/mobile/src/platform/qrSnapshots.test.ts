import { SimulatedClock } from '@cardlark/dev/stand-ins/simulatedClock';
import { qrPicture } from '@cardlark/dev/stand-ins/qrPicture';
import { readQrPixels, watchSnapshots } from './qrSnapshots';

const text = '{"v":1,"dev":"0b9d7c1e-52f3-4a47-9d0e-6f1a2b3c4d5e","code":"4821"}';

function cameraSeeing(seen) {
  const camera = { ready: true, undisposed: 0 };
  const snapshot = (width, height) => {
    camera.undisposed += 1;
    return {
      width,
      height,
      resizeAsync: async (...size) => snapshot(...size),
      async toRawPixelDataAsync() {
        camera.decodedSize = [width, height];
        return { buffer: qrPicture(seen, width, height).data.buffer, width, height };
      },
      dispose: () => (camera.undisposed -= 1),
    };
  };
  camera.takeSnapshot = () => {
    if (!camera.ready) throw new Error('Camera Preview is not yet ready!');
    return Promise.resolve(snapshot(1080, 1620));
  };
  return camera;
}

test('pixels give the text of a code, or null', () => {
  const picture = qrPicture(text, 320, 320);
  expect(readQrPixels(picture)).toBe(text);
  picture.data.fill(128);
  expect(readQrPixels(picture)).toBeNull();
});

test('snapshots are read small once the preview is ready, and freed, until cancelled', async () => {
  const [clock, camera, onRead] = [new SimulatedClock(), cameraSeeing(text), jest.fn()];
  camera.ready = false;
  const cancel = watchSnapshots(camera, clock, onRead);
  await clock.advance(1000);
  camera.ready = true;
  await clock.advance(400);
  cancel();
  await clock.advance(1000);
  expect(onRead.mock.calls).toEqual([[text], [text]]);
  expect(camera).toMatchObject({ decodedSize: [400, 600], undisposed: 0 });
});

test('a snapshot that was under way at the cancel is not reported', async () => {
  const [clock, camera, onRead] = [new SimulatedClock(), cameraSeeing(text), jest.fn()];
  const takeSnapshot = () => camera.takeSnapshot().finally(cancel);
  const cancel = watchSnapshots({ takeSnapshot }, clock, onRead);
  await clock.advance(1000);
  expect(onRead).not.toHaveBeenCalled();
  expect(camera.undisposed).toBe(0);
});

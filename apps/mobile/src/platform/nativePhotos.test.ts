import { standInPhotos } from '@cardlark/dev/stand-ins/photos/standInPhotos';
import { SYSTEMS, testPhone } from '@cardlark/dev/stand-ins/testPhone';
import { StorageFullError } from '@cardlark/protocol';
import { utf8 } from '@scure/base';

// A picture here is its format's first bytes, then a description of it.
const STARTS = { jpeg: [0xff, 0xd8, 0xff], png: [0x89, 0x50, 0x4e], webp: [0x52, 0x49, 0x46] };
const encode = (picture, format = 'jpeg') =>
  Uint8Array.of(...STARTS[format], ...utf8.decode(JSON.stringify(picture)));
const decode = (file) => JSON.parse(utf8.encode(file.subarray(3)));
const photoOf = (subject) => encode({ subject, size: { width: 4000, height: 3000 } });
const codec = {
  measure: async (file) => decode(file).size ?? null,
  async encode(file, { format, size, quality, ground = 'black' }) {
    const picture = { ...decode(file), size, quality };
    if (format === 'jpeg' && picture.ground === 'transparent') picture.ground = ground;
    return encode(picture, format);
  },
};
const texts = { title: 'Zuschneiden', choose: 'Wählen', cancel: 'Abbrechen' };
const square = { x: 0, y: 0, width: 900, height: 900 };
const cardOf = (subject) => ({ subject, size: { width: 512, height: 512 }, quality: 0.8 });

describe.each(SYSTEMS)('photos on %s', (os) => {
  let phone, hardware, photographer, photos;
  const pick = (source, to = 'photo.jpg') => phone.clock.finish(photos.pick(source, to));
  const crop = (from = 'photo.jpg') => phone.clock.finish(photos.crop(from, 'card.jpg', texts));
  const stored = (path) => decode(hardware.readFile(path));
  const allFiles = () => [...hardware.listFiles(), ...hardware.listLeftovers()];

  beforeEach(async () => {
    phone = await testPhone(os);
    hardware = phone.hardware;
    photographer = {
      choose: jest.fn(async () => photoOf('cup')),
      frame: jest.fn(async () => square),
    };
    photos = standInPhotos(hardware, phone.launch, { codec, photographer });
  });

  test.each(['camera', 'library'])(
    'from the %s are cropped straight away, with no leftovers',
    async (source) => {
      expect(await pick(source)).toBe(true);
      expect(await crop()).toBe(true);
      expect(stored('photo.jpg').size).toEqual({ width: 2048, height: 1536 });
      expect(stored('card.jpg')).toEqual(cardOf('cup'));
      expect(allFiles()).toEqual(['card.jpg', 'photo.jpg']);
      expect(photographer.frame.mock.calls[0][1]).toMatchObject({
        cropperToolbarTitle: texts.title,
        cropperChooseText: texts.choose,
        cropperCancelText: texts.cancel,
      });
    }
  );

  test('are 512 pixels square when the crop comes out at 511', async () => {
    photographer.frame.mockResolvedValue({ ...square, height: 899 });
    await pick('library');
    await crop();
    expect(stored('card.jpg')).toEqual(cardOf('cup'));
  });

  test.each([
    ['png', 1000],
    ['png', 2500],
    ['webp', 1000],
  ])('that are a transparent %s of %i pixels get a white ground', async (format, side) => {
    const symbol = { subject: 'more', size: { width: side, height: side }, ground: 'transparent' };
    photographer.choose.mockResolvedValue(encode(symbol, format));
    await pick('library');
    await crop();
    expect(stored('card.jpg')).toEqual({ ...cardOf('more'), ground: 'rgb(255 255 255)' });
    expect(allFiles()).toEqual(['card.jpg', 'photo.jpg']);
  });

  if (os === 'android') {
    test('that are screenshots still make cards on Android 7', async () => {
      hardware.system.Version = 24;
      const size = { width: 1080, height: 1920 };
      photographer.choose.mockResolvedValue(encode({ subject: 'bus', size }, 'png'));
      await pick('library');
      await crop();
      expect(stored('card.jpg')).toEqual(cardOf('bus'));
    });
  }

  test('stay apart when the picker reuses a name, and a new crop replaces the old', async () => {
    await pick('library', 'first.jpg');
    photographer.choose.mockResolvedValue(photoOf('ball'));
    await pick('library', 'second.jpg');
    await crop('first.jpg');
    expect(stored('card.jpg')).toEqual(cardOf('cup'));
    await crop('second.jpg');
    expect(stored('card.jpg')).toEqual(cardOf('ball'));
  });

  test('arrive although Android goes to the background for each screen', async () => {
    const changes = [];
    phone.lifecycle.onChange((foreground) => changes.push(foreground));
    await pick('camera');
    await phone.clock.advance(1000);
    expect(await crop()).toBe(true);
    await phone.clock.advance(1000);
    expect(changes).toEqual(os === 'android' ? [false, true, false, true] : []);
  });

  test('stay as they were when the user cancels', async () => {
    await pick('library');
    photographer.choose.mockResolvedValue(null);
    photographer.frame.mockResolvedValue(null);
    expect(await pick('camera')).toBe(false);
    expect(await crop()).toBe(false);
    expect(allFiles()).toEqual(['photo.jpg']);
  });

  test('that are not pictures are refused and deleted', async () => {
    photographer.choose.mockResolvedValue(encode({ text: 'a shopping list' }));
    await expect(pick('library')).rejects.toMatchObject({ reason: 'notAPicture' });
    expect(allFiles()).toEqual([]);
    await expect(crop()).rejects.toMatchObject({ reason: 'failed' });
  });

  test('still come from the library when the camera is missing or denied', async () => {
    hardware.hasCamera = false;
    await expect(pick('camera')).rejects.toMatchObject({ reason: 'noCamera' });
    hardware.hasCamera = true;
    hardware.setPermission('camera', false, { asked: false });
    await expect(pick('camera')).rejects.toMatchObject({ reason: 'denied' });
    expect(await pick('library')).toBe(true);
  });

  test('name a full disk, and the photo from before is kept', async () => {
    await pick('library');
    hardware.setStorage('full');
    await expect(pick('camera')).rejects.toBeInstanceOf(StorageFullError);
    await expect(crop()).rejects.toBeInstanceOf(StorageFullError);
    expect(allFiles()).toEqual(['photo.jpg']);
  });

  test.each([
    ['picker', () => photos.pick('camera', 'other.jpg')],
    ['cropper', () => photos.crop('photo.jpg', 'card.jpg', texts)],
  ])('that the %s left when the app was killed are swept, and nothing else', async (_, begin) => {
    await pick('library');
    phone.launch.killAfterWrites(1);
    begin();
    await phone.clock.until(() => phone.launch.killed, 5000);
    expect(hardware.listLeftovers()).not.toEqual([]);

    hardware.disk.put(`${hardware.folders.TemporaryDirectoryPath}/unrelated.jpg`, photoOf('sky'));
    await standInPhotos(hardware, hardware.launch(), { codec, photographer }).sweep();
    expect(hardware.listLeftovers()).toEqual([expect.stringContaining('unrelated.jpg')]);
  });
});

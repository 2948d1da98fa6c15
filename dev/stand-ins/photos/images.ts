import type { Bitmap, ImagesLibrary } from '@cardlark/mobile/src/platform/imagesLibrary';
import type { PhotoWorld, Size } from './types';

/** What is drawn once a bitmap is saved. */
interface Layers {
  readonly file?: Uint8Array;
  readonly ground?: string;
}

/** A look-alike of react-native-nitro-image, as far as files go. */
export function standInImages({ app, hardware, codec }: PhotoWorld): ImagesLibrary {
  const { disk, system } = hardware;

  function bitmap(size: Size, { file, ground }: Layers): Bitmap & Layers {
    return {
      ...size,
      file,
      resizeAsync: async (width, height) => bitmap({ width, height }, { file, ground }),
      renderIntoAsync: async (top: Bitmap & Layers) => bitmap(size, { file: top.file, ground }),
      async saveToFileAsync(to, _format, percent = 100) {
        if (!file) throw new Error('The stand-in cannot save a blank bitmap');
        const jpeg = await codec.encode(file, {
          format: 'jpeg',
          size,
          quality: percent / 100,
          ground,
        });
        await app.write(() => disk.put(to, jpeg));
      },
    };
  }

  return {
    async loadFromFileAsync(from) {
      const file = await app.call(() => disk.file(from));
      const size = file && (await codec.measure(file));
      if (!file || !size) throw new Error(`Failed to read image from file "${from}"!`);
      return bitmap(size, { file });
    },
    async createBlankImageAsync(width, height, _alpha, { r, g, b }) {
      if (system.OS === 'android' && Number(system.Version) < 26)
        throw new Error('NoSuchMethodError');
      return bitmap({ width, height }, { ground: `rgb(${r * 255} ${g * 255} ${b * 255})` });
    },
  };
}

import type { ImagesLibrary } from '@cardlark/mobile/src/platform/cropPhoto';
import type { PhotoWorld } from './types';

/** A look-alike of react-native-nitro-image, as far as files go. */
export function standInImages({ app, hardware: { disk }, codec }: PhotoWorld): ImagesLibrary {
  return {
    async loadFromFileAsync(from) {
      const file = await app.call(() => disk.file(from));
      if (!file) throw new Error(`Failed to read image from file "${from}"!`);
      return {
        resizeAsync: async (width, height) => ({
          async saveToFileAsync(to, _format, percent = 100) {
            const jpeg = await codec.toJpeg(file, { width, height }, percent / 100);
            await app.write(() => disk.put(to, jpeg));
          },
        }),
      };
    },
  };
}

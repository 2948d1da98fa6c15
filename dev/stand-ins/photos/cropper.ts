import type { CropperLibrary } from '@cardlark/mobile/src/platform/cropPhoto';
import type { Image } from 'react-native-image-crop-picker';
import { withoutScheme } from '../fileSystem';
import { nativeError } from '../nativeError';
import type { CropperOptions, PhotoWorld, Size } from './types';

/** As iOS does it. An area that is a pixel off square gives a side of 511. */
function fitted(area: Size, wanted: Size): Size {
  const scale = Math.min(wanted.width / area.width, wanted.height / area.height);
  const side = (length: number): number => Math.floor(Math.fround(length * scale));
  return { width: side(area.width), height: side(area.height) };
}

/** A look-alike of react-native-image-crop-picker. */
export function standInCropper(world: PhotoWorld): CropperLibrary {
  const { app, hardware, screens, codec, photographer } = world;
  const { disk, folders } = hardware;
  const ios = app.os === 'ios';
  const ownFolder = `${folders.TemporaryDirectoryPath}/react-native-image-crop-picker`;
  const pictures = `${folders.ExternalDirectoryPath}/Pictures`;
  let saves = 0;

  /** Gives the last file that it wrote. Android writes one for each step, and deletes none. */
  function save(jpeg: Uint8Array): string {
    let path = '';
    try {
      for (const folder of ios ? [ownFolder] : [ownFolder, pictures, pictures]) {
        path = `${folder}/${++saves}.jpg`;
        disk.makeFolder(folder);
        disk.put(path, jpeg);
      }
    } catch (error) {
      throw nativeError(ios ? 'E_CANNOT_SAVE_IMAGE' : 'E_NO_IMAGE_DATA_FOUND', String(error));
    }
    return ios ? path : `file://${path}`;
  }

  async function crop(options: CropperOptions): Promise<Image> {
    const file = disk.file(withoutScheme(options.path));
    if (!file || !(await codec.measure(file))) {
      throw nativeError(ios ? 'E_CROPPER_IMAGE_NOT_FOUND' : 'E_NO_IMAGE_DATA_FOUND', 'No image');
    }
    const area = await screens.show('cropper', () => photographer.frame(file, options));
    if (!area) throw nativeError('E_PICKER_CANCELLED', 'User cancelled image selection');

    const { width = area.width, height = area.height } = options;
    const size = ios ? fitted(area, { width, height }) : { width, height };
    const quality = options.compressImageQuality ?? (ios ? 0.8 : 1);
    const jpeg = await codec.encode(file, { format: 'jpeg', size, quality, area });
    const path = await app.write(() => save(jpeg));
    return { ...size, path, size: jpeg.length, mime: 'image/jpeg', cropRect: area };
  }

  return { openCropper: (options) => app.call(() => crop(options)) };
}

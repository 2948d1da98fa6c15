import type { PhotoSource } from '@cardlark/mobile/src/platform/photos';
import type { PickerLibrary } from '@cardlark/mobile/src/platform/pickPhoto';
import type { ImagePickerResponse, OptionsCommon } from 'react-native-image-picker';
import type { PhotoWorld, Size } from './types';

/** The worst case: every photo gets the same name. */
const TEMP_NAME = {
  ios: '00000000-0000-4000-8000-00000000000A.jpg',
  android: '/rn_image_picker_lib_temp_photo.jpg',
};

const PNG_START = 0x89;

function shrunk(size: Size, { maxWidth = Infinity, maxHeight = Infinity }: OptionsCommon): Size {
  const scale = Math.min(1, maxWidth / size.width, maxHeight / size.height);
  return { width: Math.ceil(size.width * scale), height: Math.ceil(size.height * scale) };
}

/** A look-alike of react-native-image-picker. */
export function standInPicker(world: PhotoWorld): PickerLibrary {
  const { app, hardware, screens, codec, photographer } = world;
  const android = app.os === 'android';
  const path = hardware.folders.TemporaryDirectoryPath + TEMP_NAME[app.os];

  async function pick(source: PhotoSource, options: OptionsCommon): Promise<ImagePickerResponse> {
    if (source === 'camera' && !hardware.hasCamera) return { errorCode: 'camera_unavailable' };
    if (source === 'camera' && android && !hardware.permissions.camera.allowed) {
      return { errorCode: 'others', errorMessage: 'The camera permission is not granted' };
    }
    const chosen = await screens.show('picker', () => photographer.choose(source));
    if (!chosen) return { didCancel: true };

    const original = await codec.measure(chosen);
    const size = original && shrunk(original, options);
    const { quality = 1 } = options;
    const format = chosen[0] === PNG_START ? 'png' : 'jpeg';
    const untouched = !size || (size.width === original.width && quality === 1);
    const file = untouched ? chosen : await codec.encode(chosen, { format, size, quality });
    try {
      await app.write(() => hardware.disk.put(path, file));
    } catch (error) {
      // iOS does not check that its write worked.
      if (android) return { errorCode: 'others', errorMessage: String(error) };
    }
    const noSide = android ? -1 : 0;
    return { assets: [{ uri: `file://${path}`, width: noSide, height: noSide, ...size }] };
  }

  return {
    launchCamera: (options) => app.call(() => pick('camera', options)),
    launchImageLibrary: (options) => app.call(() => pick('library', options)),
  };
}

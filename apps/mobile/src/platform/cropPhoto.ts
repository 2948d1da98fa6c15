import { LIMITS } from '@cardlark/protocol';
import type { ImageCropPicker, PickerErrorCode } from 'react-native-image-crop-picker';
import { plainPath } from './appFolder';
import type { ImagesLibrary } from './imagesLibrary';
import { PhotoError, type CropperTexts } from './photos';

export type CropperLibrary = Pick<ImageCropPicker, 'openCropper'>;

const SIDE = LIMITS.imageSide;
const QUALITY = 0.8;

/** Resolves with a temporary file, or with null when the user cancels. */
export async function cropPhoto(
  cropper: CropperLibrary,
  images: ImagesLibrary,
  uri: string,
  texts: CropperTexts
): Promise<string | null> {
  try {
    const { path, width, height } = await cropper.openCropper({
      path: uri,
      mediaType: 'photo',
      width: SIDE,
      height: SIDE,
      compressImageQuality: QUALITY,
      cropperToolbarTitle: texts.title,
      cropperChooseText: texts.choose,
      cropperCancelText: texts.cancel,
    });
    // iOS fits the crop and rounds down, so a side can be a pixel or two short.
    if (width !== SIDE || height !== SIDE) {
      const cropped = await images.loadFromFileAsync(plainPath(path));
      const square = await cropped.resizeAsync(SIDE, SIDE);
      await square.saveToFileAsync(plainPath(path), 'jpg', QUALITY * 100);
    }
    return path;
  } catch (error) {
    switch ((error as { code?: PickerErrorCode }).code) {
      case 'E_PICKER_CANCELLED':
        return null;
      case 'E_NO_LIBRARY_PERMISSION':
        throw new PhotoError('denied');
      default:
        // Android's "no image data" is not told apart here: it stands for a failed save too.
        throw error;
    }
  }
}

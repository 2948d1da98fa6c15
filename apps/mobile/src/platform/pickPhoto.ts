import type * as ImagePicker from 'react-native-image-picker';
import type { Permissions } from './permissions';
import { PhotoError, type PhotoSource } from './photos';

export type PickerLibrary = Pick<typeof ImagePicker, 'launchCamera' | 'launchImageLibrary'>;

const OPTIONS: ImagePicker.OptionsCommon = { mediaType: 'photo', maxWidth: 2048, maxHeight: 2048 };

/** Resolves with a temporary file, or with null when the user cancels. */
export async function pickPhoto(
  picker: PickerLibrary,
  permissions: Permissions,
  source: PhotoSource,
  quality: ImagePicker.PhotoQuality
): Promise<string | null> {
  // The library neither asks for the camera nor says when it is denied.
  if (source === 'camera' && (await permissions.request('camera')) !== 'granted') {
    throw new PhotoError('denied');
  }
  const launch = source === 'camera' ? picker.launchCamera : picker.launchImageLibrary;
  const { didCancel, errorCode, errorMessage, assets } = await launch({ ...OPTIONS, quality });

  if (didCancel) return null;
  if (errorCode === 'camera_unavailable') throw new PhotoError('noCamera');
  if (errorCode === 'permission') throw new PhotoError('denied');
  if (errorMessage === 'Unsupported file type') throw new PhotoError('notAPicture');
  if (errorCode) throw new Error(errorMessage);

  // A file that could not be decoded comes back as a success with no width.
  const { uri, width = 0 } = assets?.[0] ?? {};
  if (!uri || width <= 0) throw new PhotoError('notAPicture');
  return uri;
}

import type { FileSystemLibrary } from './appFolder';
import { removePath, unlessMissing } from './diskOperations';

const CROPPER_FOLDER = /^react-native-image-crop-picker$/;
const PICKED_ON_ANDROID = /^rn_image_picker_lib_temp_/;
const PICKED_ON_IOS = /^[0-9A-F-]{36}\.\w+$/;

/** Neither library deletes its copies of a photo, and the cropper's own `clean` misses some. */
export async function removePhotoLeftovers(fs: FileSystemLibrary): Promise<void> {
  // On Android the temporary folder is the cache.
  const entries = (await unlessMissing(fs, fs.TemporaryDirectoryPath, fs.readDir)) ?? [];
  for (const { name, path } of entries) {
    const isLeftover = [CROPPER_FOLDER, PICKED_ON_ANDROID, PICKED_ON_IOS].some((pattern) =>
      pattern.test(name)
    );
    if (isLeftover) await removePath(fs, path);
  }
  // The app's own folder on shared storage, which only Android has.
  if (fs.ExternalDirectoryPath) await removePath(fs, `${fs.ExternalDirectoryPath}/Pictures`);
}

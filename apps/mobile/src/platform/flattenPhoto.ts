import type { FileSystemLibrary } from './appFolder';
import type { ImagesLibrary } from './imagesLibrary';
import { isAndroidFrom, type System } from './system';

/** The first three bytes of a JPEG, in base64. */
const JPEG_START = '/9j/';

/** The library fills and draws with calls that Android 7 lacks. */
export function canFlatten(system: System): boolean {
  return system.OS !== 'android' || isAndroidFrom(system, 26);
}

/**
 * Turns any other picture into a JPEG on white. Android's cropper makes transparency black, which
 * hides a symbol's outlines, and it cannot read WebP.
 */
export async function flattenPhoto(
  fs: FileSystemLibrary,
  images: ImagesLibrary,
  path: string
): Promise<void> {
  // The picker's `type` goes by the name. A JPEG is left alone, since Android would not turn it upright.
  if ((await fs.read(path, 3, 0, 'base64')) === JPEG_START) return;
  const picture = await images.loadFromFileAsync(path);
  const { width, height } = picture;
  const white = await images.createBlankImageAsync(width, height, true, { r: 1, g: 1, b: 1 });
  const flat = await white.renderIntoAsync(picture, 0, 0, width, height);
  await flat.saveToFileAsync(path, 'jpg', 95);
}

import { sleep, StorageFullError, type Clock } from '@cardlark/protocol';
import pLimit from 'p-limit';
import { absolutePath, fileUri, plainPath, type FileSystemLibrary } from './appFolder';
import { cropPhoto, type CropperLibrary } from './cropPhoto';
import { hasRoom, replaceFile } from './diskOperations';
import { canFlatten, flattenPhoto } from './flattenPhoto';
import type { ImagesLibrary } from './imagesLibrary';
import type { Permissions } from './permissions';
import { removePhotoLeftovers } from './photoLeftovers';
import { PhotoError, type Photos, type PhotoSource } from './photos';
import { pickPhoto, type PickerLibrary } from './pickPhoto';
import type { System } from './system';

interface PhotoParts {
  readonly picker: PickerLibrary;
  readonly cropper: CropperLibrary;
  readonly images: ImagesLibrary;
  readonly fs: FileSystemLibrary;
  readonly permissions: Permissions;
  readonly clock: Clock;
  readonly system: System;
}

/** iOS's picker answers while it is still closing, and a cropper opened meanwhile never appears. */
const PICKER_CLOSING_MS = 600;

export function createPhotos(parts: PhotoParts): Photos {
  const { picker, cropper, images, fs, permissions, clock, system } = parts;
  // A sweep must not take the file that an open camera is writing.
  const inTurn = pLimit(1);
  let pickerClosed = Promise.resolve();

  async function pickForCropper(source: PhotoSource): Promise<string | null> {
    // Below a quality of 1 the picker converts WebP itself, but on black.
    if (!canFlatten(system)) return pickPhoto(picker, permissions, source, 0.9);
    const uri = await pickPhoto(picker, permissions, source, 1);
    if (uri) await flattenPhoto(fs, images, plainPath(uri));
    return uri;
  }

  async function keep(making: Promise<string | null>, to: string): Promise<boolean> {
    try {
      const made = await making;
      if (made) await replaceFile(fs, 'moveFile', plainPath(made), absolutePath(fs, to));
      return made !== null;
    } catch (cause) {
      if (cause instanceof PhotoError) throw cause;
      if (await hasRoom(fs, 0)) throw new PhotoError('failed');
      throw new StorageFullError('No room for the photo', { cause });
    } finally {
      // The photo is not given up for this: the next sweep tries again.
      await removePhotoLeftovers(fs).catch(() => undefined);
    }
  }

  return {
    pick: (source, to) =>
      inTurn(() =>
        keep(pickForCropper(source), to).finally(() => {
          // Android needs no pause, and may still be holding its timers.
          if (system.OS === 'ios') pickerClosed = sleep(clock, PICKER_CLOSING_MS);
        })
      ),
    crop: (from, to, texts) =>
      inTurn(async () => {
        await pickerClosed;
        return keep(cropPhoto(cropper, images, fileUri(absolutePath(fs, from)), texts), to);
      }),
    sweep: () => inTurn(() => removePhotoLeftovers(fs)),
  };
}

import { createPhotos } from '@cardlark/mobile/src/platform/nativePhotos';
import type { Photos } from '@cardlark/mobile/src/platform/photos';
import type { Launch } from '../launch';
import type { PhoneHardware } from '../phoneHardware';
import { standInCropper } from './cropper';
import { standInImages } from './images';
import { standInPicker } from './picker';
import { SystemScreens } from './systemScreens';
import type { PhotoWorld } from './types';

/** The app's adapter over look-alikes of the three photo libraries. */
export function standInPhotos(
  hardware: PhoneHardware,
  { app, fs, platform }: Launch,
  outside: Pick<PhotoWorld, 'codec' | 'photographer'>
): Photos {
  const world: PhotoWorld = {
    ...outside,
    app,
    hardware,
    screens: new SystemScreens(hardware, app),
  };
  return createPhotos({
    picker: standInPicker(world),
    cropper: standInCropper(world),
    images: standInImages(world),
    fs,
    permissions: platform.permissions,
    clock: platform.clock,
    system: hardware.system,
  });
}

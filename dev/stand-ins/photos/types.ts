import type { CropperLibrary } from '@cardlark/mobile/src/platform/cropPhoto';
import type { PhotoSource } from '@cardlark/mobile/src/platform/photos';
import type { CropRect } from 'react-native-image-crop-picker';
import type { AppProcess } from '../appProcess';
import type { PhoneHardware } from '../phoneHardware';
import type { SystemScreens } from './systemScreens';

export type Size = Pick<CropRect, 'width' | 'height'>;
export type CropperOptions = Parameters<CropperLibrary['openCropper']>[0];

/** The system's image decoder and JPEG encoder. */
export interface Codec {
  /** Null for what is not a picture. */
  measure(file: Uint8Array): Promise<Size | null>;
  /** Draws `area`, or else the whole picture, at `size`. `quality` is from 0 to 1. */
  toJpeg(file: Uint8Array, size: Size, quality: number, area?: CropRect): Promise<Uint8Array>;
}

/** The person in front of the system's screens. Null means that they cancelled. */
export interface Photographer {
  choose(source: PhotoSource): Promise<Uint8Array | null>;
  frame(file: Uint8Array, options: CropperOptions): Promise<CropRect | null>;
}

export interface PhotoWorld {
  readonly app: AppProcess;
  readonly hardware: PhoneHardware;
  readonly screens: SystemScreens;
  readonly codec: Codec;
  readonly photographer: Photographer;
}

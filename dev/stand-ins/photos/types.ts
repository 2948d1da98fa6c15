import type { CropperLibrary } from '@cardlark/mobile/src/platform/cropPhoto';
import type { PhotoSource } from '@cardlark/mobile/src/platform/photos';
import type { CropRect } from 'react-native-image-crop-picker';
import type { AppProcess } from '../appProcess';
import type { PhoneHardware } from '../phoneHardware';
import type { SystemScreens } from './systemScreens';

export type Size = Pick<CropRect, 'width' | 'height'>;
export type CropperOptions = Parameters<CropperLibrary['openCropper']>[0];

interface Encoding {
  readonly format: 'jpeg' | 'png';
  readonly size: Size;
  /** From 0 to 1. */
  readonly quality: number;
  /** The whole picture, unless given. */
  readonly area?: CropRect;
  /** A CSS colour to draw on. Without one, a JPEG is black where the picture was transparent. */
  readonly ground?: string;
}

/** The system's image decoder and encoder. */
export interface Codec {
  /** Null for what is not a picture. */
  measure(file: Uint8Array): Promise<Size | null>;
  encode(file: Uint8Array, encoding: Encoding): Promise<Uint8Array>;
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

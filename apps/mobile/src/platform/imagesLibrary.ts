import type { Image } from 'react-native-nitro-image';

/** Each from 0 to 1. */
type Colour = Record<'r' | 'g' | 'b', number>;

export interface Bitmap extends Pick<Image, 'width' | 'height' | 'saveToFileAsync'> {
  resizeAsync(width: number, height: number): Promise<Bitmap>;
  renderIntoAsync(
    top: Bitmap,
    x: number,
    y: number,
    width: number,
    height: number
  ): Promise<Bitmap>;
}

/** The part of react-native-nitro-image that photos need. */
export interface ImagesLibrary {
  loadFromFileAsync(path: string): Promise<Bitmap>;
  createBlankImageAsync(
    width: number,
    height: number,
    alpha: boolean,
    fill: Colour
  ): Promise<Bitmap>;
}

import type { CropRect } from 'react-native-image-crop-picker';
import type { Codec, Size } from '../photos/types';
import { toBlob, toBytes } from './blobs';

export function draw(
  source: CanvasImageSource,
  { width, height }: Size,
  { area, ground = 'white' }: { area?: CropRect; ground?: string } = {}
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser cannot draw off screen');
  context.fillStyle = ground;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  if (area) context.drawImage(source, area.x, area.y, area.width, area.height, 0, 0, width, height);
  else context.drawImage(source, 0, 0, width, height);
  return context;
}

export async function encodeJpeg(
  { canvas }: OffscreenCanvasRenderingContext2D,
  quality: number
): Promise<Uint8Array> {
  return toBytes(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

async function decoded<Result>(
  file: Uint8Array,
  read: (picture: ImageBitmap) => Result
): Promise<Result> {
  const picture = await createImageBitmap(toBlob(file), { imageOrientation: 'from-image' });
  try {
    return read(picture);
  } finally {
    picture.close();
  }
}

export const canvasCodec: Codec = {
  measure: (file) => decoded(file, ({ width, height }) => ({ width, height })).catch(() => null),
  async encode(file, { format, size, quality, area, ground = 'transparent' }) {
    const { canvas } = await decoded(file, (picture) => draw(picture, size, { area, ground }));
    return toBytes(await canvas.convertToBlob({ type: `image/${format}`, quality }));
  },
};

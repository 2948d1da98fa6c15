import { create } from 'qrcode';

/** What a camera sees of a QR code that fills the middle half of its view. */
export function qrPicture(
  text: string,
  width: number,
  height: number
): Pick<ImageData, 'data' | 'width' | 'height'> {
  const { modules } = create(text);
  const side = Math.floor(Math.min(width, height) / 2);
  const corner = Math.floor((height - side) / 2) * width + Math.floor((width - side) / 2);
  const cell = (offset: number): number => Math.floor((offset * modules.size) / side);

  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const red = (corner + y * width + x) * 4;
      if (modules.get(cell(y), cell(x))) data.fill(0, red, red + 3);
    }
  }
  return { data, width, height };
}

import iconsUrl from '@iconify-json/fluent-emoji-flat/icons.json?url';
import { toBlob } from '../../stand-ins/browser/blobs';
import type { SamplePhoto } from '../../stand-ins/browser/CameraScreen';
import { draw, encodeJpeg } from '../../stand-ins/browser/canvas';
import { CAMERA_THINGS } from './things';

const GROUNDS = ['#FEF3C7', '#DBEAFE', '#DCFCE7', '#FCE7F3', '#EDE9FE', '#FFEDD5'];

let iconSet: Promise<{ icons: Record<string, { body: string }> }> | undefined;
const pictures = new Map<string, Promise<Uint8Array>>();
let photos: Promise<SamplePhoto[]> | undefined;

async function paint(icon: string, width: number, height: number): Promise<Uint8Array> {
  const { icons } = await (iconSet ??= fetch(iconsUrl).then((response) => response.json()));
  const body = icons[icon]?.body;
  if (!body) throw new Error(`There is no picture named ${icon}`);
  const ground = `<rect x="-50" y="-50" width="150" height="150" fill="${GROUNDS[body.length % GROUNDS.length]}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="-6 -6 44 44">${ground}${body}</svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return encodeJpeg(draw(image, { width, height }), 0.8);
}

export function cardPicture(icon: string): Promise<Uint8Array> {
  const picture = pictures.get(icon) ?? paint(icon, 512, 512);
  pictures.set(icon, picture);
  return picture;
}

export function samplePhotos(): Promise<SamplePhoto[]> {
  return (photos ??= Promise.all(
    Object.entries(CAMERA_THINGS).map(async ([name, icon]) => ({
      name,
      url: URL.createObjectURL(toBlob(await paint(icon, 900, 1200))),
    }))
  ));
}

import type { Cancel, Clock } from '@cardlark/protocol';
import jsQR from 'jsqr';
import type { Image } from 'react-native-nitro-image';

export interface Snapshot extends Pick<
  Image,
  'dispose' | 'height' | 'toRawPixelDataAsync' | 'width'
> {
  resizeAsync(width: number, height: number): Promise<Snapshot>;
}

export interface SnapshotSource {
  takeSnapshot(): Promise<Snapshot>;
}

// Decoding runs on the JavaScript thread, so pictures are small and leave it time between them.
const SHORT_SIDE = 400;
const PAUSE_MS = 200;

/** Takes RGBA pixels, such as an `ImageData`. */
export function readQrPixels(pixels: {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}): string | null {
  const code = jsQR(pixels.data, pixels.width, pixels.height, { inversionAttempts: 'dontInvert' });
  // Noise sometimes decodes as a code with no text.
  return code?.data || null;
}

async function readSnapshot(camera: SnapshotSource): Promise<string | null> {
  const full = await camera.takeSnapshot();
  let small: Snapshot | undefined;
  try {
    const scale = Math.min(1, SHORT_SIDE / Math.min(full.width, full.height));
    small = await full.resizeAsync(Math.round(full.width * scale), Math.round(full.height * scale));
    const { buffer, width, height } = await small.toRawPixelDataAsync();
    return readQrPixels({ data: new Uint8ClampedArray(buffer), width, height });
  } finally {
    // Each holds megabytes, which would otherwise wait for the garbage collector.
    small?.dispose();
    full.dispose();
  }
}

export function watchSnapshots(
  camera: SnapshotSource,
  clock: Clock,
  onRead: (text: string) => void
): Cancel {
  let watching = true;

  async function look(): Promise<void> {
    // A snapshot throws until the preview is ready.
    const text = await readSnapshot(camera).catch(() => null);
    if (!watching) return;
    cancelPause = clock.after(PAUSE_MS, () => void look());
    if (text) onRead(text);
  }

  let cancelPause = clock.after(PAUSE_MS, () => void look());
  return () => {
    watching = false;
    cancelPause();
  };
}

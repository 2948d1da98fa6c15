/** As long as a person takes to aim, which leaves time to choose the other tab. */
const AIMING_MS = 4000;
const CLOSED_AFTER_MS = 1000;

/** What a phone's camera sees: the pixels of the last QR code on the page, once it has been aimed. */
export function qrCamera(): () => ImageData | null {
  let openedAt = 0;
  let lastFrameAt = -Infinity;
  return () => {
    const now = performance.now();
    if (now - lastFrameAt > CLOSED_AFTER_MS) openedAt = now;
    lastFrameAt = now;
    const canvas = [...document.querySelectorAll<HTMLCanvasElement>('canvas.qr')].at(-1);
    if (!canvas || now - openedAt < AIMING_MS) return null;
    return canvas.getContext('2d')?.getImageData(0, 0, canvas.width, canvas.height) ?? null;
  };
}

/** A grainy 512-pixel JPEG that weighs at least `bytes`, as a real photo does. */
export async function photoFile(page, { bytes = 0, colour = 'teal' } = {}) {
  const data = await page.evaluate(
    async ([least, fill]) => {
      const canvas = new OffscreenCanvas(512, 512);
      const context = canvas.getContext('2d');
      context.fillStyle = fill;
      context.fillRect(0, 0, 512, 512);
      for (let speck = 0; ;) {
        const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
        if (jpeg.size >= least) return [...new Uint8Array(await jpeg.arrayBuffer())];
        for (const end = speck + 40; speck < end; speck++) {
          context.fillStyle = `hsl(${speck * 37} 70% 60%)`;
          context.fillRect((speck * 197) % 509, (speck * speck * 31) % 503, 5, 5);
        }
      }
    },
    [bytes, colour]
  );
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(data) };
}

/** Which of red, green and blue is strongest in the middle of an image. */
export async function mainColour(image) {
  const [r, g, b] = await pixelAt(image, 256, 256);
  return r > g && r > b ? 'red' : g > b ? 'green' : 'blue';
}

/** A black square on a transparent ground, as a symbol set draws its outlines. */
export async function symbolFile(page, format) {
  const data = await page.evaluate(async (type) => {
    const canvas = new OffscreenCanvas(512, 512);
    canvas.getContext('2d').fillRect(156, 156, 200, 200);
    return [...new Uint8Array(await (await canvas.convertToBlob({ type })).arrayBuffer())];
  }, `image/${format}`);
  return { name: `symbol.${format}`, mimeType: `image/${format}`, buffer: Buffer.from(data) };
}

export function pixelAt(image, x, y) {
  return image.evaluate(
    async (element, spot) => {
      await element.decode();
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(element, -spot.x, -spot.y);
      return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    },
    { x, y }
  );
}

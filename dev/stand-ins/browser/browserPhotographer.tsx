import type { Area } from 'react-easy-crop';
import type { Launch } from '../launch';
import type { Photographer } from '../photos/types';
import { toBlob, toBytes } from './blobs';
import { CameraScreen, type SamplePhoto } from './CameraScreen';
import { CropperScreen } from './CropperScreen';
import { showScreen } from './showScreen';

async function chooseFile(): Promise<Uint8Array | null> {
  const input = document.body.appendChild(document.createElement('input'));
  Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? toBytes(file) : null;
}

/** Puts the choice of a photo, and of its crop, to whoever is at the browser. */
export function browserPhotographer(
  launch: Launch,
  samplePhotos: () => Promise<SamplePhoto[]>
): Photographer {
  return {
    async choose(source) {
      if (source === 'library') return chooseFile();
      const samples = await launch.app.call(samplePhotos);
      return await showScreen<Promise<Uint8Array>>(launch, 'Camera', (answer) => (
        <CameraScreen samples={samples} onDone={answer} />
      ));
    },
    frame(file, options) {
      const url = URL.createObjectURL(toBlob(file));
      return showScreen<Area>(launch, options.cropperToolbarTitle ?? 'Crop', (answer) => (
        <CropperScreen url={url} options={options} onDone={answer} />
      )).finally(() => URL.revokeObjectURL(url));
    },
  };
}

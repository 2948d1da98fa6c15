import { useState, type ReactNode } from 'react';
import Cropper, { type Area } from 'react-easy-crop';
import type { CropperOptions } from '../photos/types';

interface CropperScreenProps {
  readonly url: string;
  readonly options: CropperOptions;
  readonly onDone: (area: Area | null) => void;
}

const MAX_ZOOM = 5;

export function CropperScreen({ url, options, onDone }: CropperScreenProps): ReactNode {
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const [zoom, setZoom] = useState(1);
  const [area, setArea] = useState<Area | null>(null);
  const {
    width = 1,
    height = 1,
    cropperCancelText = 'Cancel',
    cropperChooseText = 'Choose',
  } = options;

  return (
    <>
      <h1>{options.cropperToolbarTitle}</h1>
      <div className="stage" dir="ltr">
        <Cropper
          image={url}
          aspect={width / height}
          crop={offset}
          zoom={zoom}
          maxZoom={MAX_ZOOM}
          cropperProps={{ role: 'group', 'aria-label': 'Crop area. The arrow keys move it.' }}
          onCropChange={setOffset}
          onZoomChange={setZoom}
          onCropAreaChange={(_, pixels) => setArea(pixels)}
        />
      </div>
      <div className="tools">
        <input
          type="range"
          aria-label="Zoom"
          min={1}
          max={MAX_ZOOM}
          step={0.05}
          value={zoom}
          onChange={(event) => setZoom(event.target.valueAsNumber)}
        />
      </div>
      <div className="actions">
        <button onClick={() => onDone(null)}>{cropperCancelText}</button>
        <button className="confirm" disabled={!area} onClick={() => onDone(area)}>
          {cropperChooseText}
        </button>
      </div>
    </>
  );
}

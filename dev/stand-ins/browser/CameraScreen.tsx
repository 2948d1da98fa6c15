import { useCallback, useRef, useState, type ReactNode } from 'react';
import { draw, encodeJpeg } from './canvas';
import { useWebcam } from './useWebcam';

export interface SamplePhoto {
  readonly name: string;
  readonly url: string;
}

interface CameraScreenProps {
  readonly samples: readonly SamplePhoto[];
  readonly onDone: (photo: Promise<Uint8Array> | null) => void;
}

const QUALITY = 0.92;
/** A sample may be a drawing, whose own size says nothing. */
const LEAST_SIDE = 1024;

async function photograph(subject: HTMLVideoElement | HTMLImageElement): Promise<Uint8Array> {
  if (subject instanceof HTMLVideoElement) {
    const size = { width: subject.videoWidth, height: subject.videoHeight };
    return encodeJpeg(draw(subject, size), QUALITY);
  }
  await subject.decode();
  const { naturalWidth: width, naturalHeight: height } = subject;
  const scale = Math.ceil(LEAST_SIDE / Math.max(width, height));
  return encodeJpeg(draw(subject, { width: width * scale, height: height * scale }), QUALITY);
}

/** Like the system's camera, it takes two taps: the shutter, then a confirmation. */
export function CameraScreen({ samples, onDone }: CameraScreenProps): ReactNode {
  const webcam = useWebcam();
  const [webcamLive, setWebcamLive] = useState(false);
  const [chosen, setChosen] = useState<SamplePhoto>();
  const [taken, setTaken] = useState<Promise<Uint8Array> | null>(null);
  const video = useRef<HTMLVideoElement>(null);
  const image = useRef<HTMLImageElement>(null);
  const sample = chosen ?? (webcamLive ? undefined : samples[0]);

  const attachWebcam = useCallback(
    (element: HTMLVideoElement | null) => {
      video.current = element;
      if (element) element.srcObject = webcam;
    },
    [webcam]
  );

  function shoot(): void {
    const subject = sample ? image.current : video.current;
    if (!sample) video.current?.pause();
    // A webcam that opens late must not replace the picture under review.
    setChosen(sample);
    if (subject) setTaken(photograph(subject));
  }

  function retake(): void {
    if (!sample) void video.current?.play();
    setTaken(null);
  }

  return (
    <>
      <h1>Camera</h1>
      <div className="stage">
        {webcam && (
          <video
            ref={attachWebcam}
            aria-label="Webcam view"
            autoPlay
            muted
            playsInline
            onPlaying={() => setWebcamLive(true)}
          />
        )}
        {sample && <img ref={image} src={sample.url} alt={`In view: ${sample.name}`} />}
      </div>
      <div className="tools" role="group" aria-label="What to photograph">
        {!taken && webcamLive && (
          <button aria-pressed={!sample} onClick={() => setChosen(undefined)}>
            Webcam
          </button>
        )}
        {!taken &&
          samples.map((each) => (
            <button key={each.url} aria-pressed={each === sample} onClick={() => setChosen(each)}>
              <img src={each.url} alt={each.name} />
            </button>
          ))}
      </div>
      {taken ? (
        <div className="actions">
          <button onClick={retake}>Retake</button>
          <button className="confirm" onClick={() => onDone(taken)}>
            Use photo
          </button>
        </div>
      ) : (
        <div className="actions">
          <button onClick={() => onDone(null)}>Cancel</button>
          <button
            className="shutter"
            aria-label="Shutter"
            disabled={!sample && !webcamLive}
            onClick={shoot}
          />
        </div>
      )}
    </>
  );
}

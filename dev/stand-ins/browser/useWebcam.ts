import { useEffect, useState } from 'react';
import { closeStream, openStream } from './mediaStreams';

/** Null until it has opened, and for good where there is none. */
export function useWebcam(): MediaStream | null {
  const [stream, setStream] = useState<MediaStream | null>(null);

  useEffect(() => {
    const opening = openStream({ video: { facingMode: 'environment', width: 1280 } });
    void opening.then(setStream);
    return () => void opening.then(closeStream);
  }, []);

  return stream;
}

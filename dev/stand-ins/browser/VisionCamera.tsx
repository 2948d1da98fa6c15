import type { Snapshot } from '@cardlark/mobile/src/platform/qrSnapshots';
import type { SnapshotCameraProps } from '@cardlark/mobile/src/platform/SnapshotQrView';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import type { PhoneHardware } from '../phoneHardware';
import type { Size } from '../photos/types';
import { draw } from './canvas';

const FRAME_MS = 100;
const PICTURE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: '20%',
  width: '60%',
  height: '60%',
  objectFit: 'contain',
};

function snapshotOf(source: CanvasImageSource, { width, height }: Size): Snapshot {
  const context = draw(source, { width, height });
  return {
    width,
    height,
    resizeAsync: async (width, height) => snapshotOf(context.canvas, { width, height }),
    async toRawPixelDataAsync() {
      const { buffer } = context.getImageData(0, 0, width, height).data;
      return { buffer, width, height, pixelFormat: 'RGBA' };
    },
    dispose() {
      context.canvas.width = 0;
    },
  };
}

function show(canvas: HTMLCanvasElement, picture: ImageData | null): void {
  canvas.width = picture?.width ?? 1;
  canvas.height = picture?.height ?? 1;
  if (picture) canvas.getContext('2d')?.putImageData(picture, 0, 0);
}

/** A look-alike of react-native-vision-camera's view on Android, pointed at `inView()`. */
export function standInCamera(
  hardware: PhoneHardware,
  inView: () => ImageData | null
): (props: SnapshotCameraProps) => ReactNode {
  return function Camera({ ref, isActive, onError, style }) {
    const preview = useRef<HTMLCanvasElement>(null);
    const fail = useEffectEvent(() => onError?.(new Error('The camera could not be opened')));

    useEffect(() => {
      const canvas = preview.current;
      if (!canvas || !isActive) return;
      if (!hardware.hasCamera || !hardware.permissions.camera.allowed) return void fail();
      const frames = setInterval(() => show(canvas, inView()), FRAME_MS);
      return () => clearInterval(frames);
    }, [isActive]);

    useImperativeHandle(
      ref,
      () => ({
        async takeSnapshot() {
          const canvas = preview.current;
          if (!canvas?.width)
            throw new Error("Cannot take snapshot - PreviewView isn't ready yet!");
          return snapshotOf(canvas, canvas);
        },
      }),
      []
    );

    return (
      <View style={[style, { backgroundColor: '#26282b' }]}>
        <canvas ref={preview} width={0} style={PICTURE_STYLE} aria-hidden />
      </View>
    );
  };
}

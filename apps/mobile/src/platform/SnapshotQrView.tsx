import type { Clock } from '@cardlark/protocol';
import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ComponentType,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import type { CameraViewProps } from 'react-native-vision-camera';
import type { Lifecycle } from './lifecycle';
import { watchSnapshots, type SnapshotSource } from './qrSnapshots';
import type { QrViewProps } from './qrView';

export interface SnapshotCameraProps extends Pick<
  CameraViewProps,
  'device' | 'implementationMode' | 'isActive' | 'onError' | 'style'
> {
  readonly ref: (camera: SnapshotSource | null) => void;
}

/** For Android, where the only ready-made scanner is ML Kit, which reports to Google. */
export function createSnapshotQrView(
  Camera: (props: SnapshotCameraProps) => ReactNode,
  clock: Clock,
  lifecycle: Lifecycle
): ComponentType<QrViewProps> {
  return function SnapshotQrView({ onRead, onUnavailable }) {
    const [camera, setCamera] = useState<SnapshotSource | null>(null);
    const active = useSyncExternalStore(lifecycle.onChange, lifecycle.isForeground);
    const read = useEffectEvent(onRead);

    useEffect(() => {
      if (camera && active) return watchSnapshots(camera, clock, (text) => read(text));
    }, [camera, active]);

    return (
      <Camera
        ref={setCamera}
        device="back"
        // The default surface cannot be clipped to a frame with round corners.
        implementationMode="compatible"
        isActive={active}
        onError={onUnavailable}
        style={StyleSheet.absoluteFill}
      />
    );
  };
}

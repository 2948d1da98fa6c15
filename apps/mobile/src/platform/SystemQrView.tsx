import { useSyncExternalStore, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type * as VisionCamera from 'react-native-vision-camera';
import type { Lifecycle } from './lifecycle';
import type { QrViewProps } from './qrView';

type ScannerLibrary = Pick<typeof VisionCamera, 'Camera' | 'isScannedCode' | 'useObjectOutput'>;

/** A new array would make the library build a new scanner. */
const TYPES: VisionCamera.ScannedObjectType[] = ['qr'];

/** For iOS, which has a scanner of its own. */
export function createSystemQrView(
  { Camera, isScannedCode, useObjectOutput }: ScannerLibrary,
  lifecycle: Lifecycle
): ComponentType<QrViewProps> {
  return function SystemQrView({ onRead, onUnavailable }) {
    const active = useSyncExternalStore(lifecycle.onChange, lifecycle.isForeground);
    const scanner = useObjectOutput({
      types: TYPES,
      onObjectsScanned(objects) {
        for (const { value } of objects.filter(isScannedCode)) if (value) onRead(value);
      },
    });

    return (
      <Camera
        device="back"
        isActive={active}
        onError={onUnavailable}
        // The default throws on a simulator, which has no accelerometer. A code reads any way up.
        orientationSource="custom"
        outputs={[scanner]}
        style={StyleSheet.absoluteFill}
      />
    );
  };
}

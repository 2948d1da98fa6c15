import type { Cancel } from '@cardlark/protocol';

/** On Android the app also leaves the foreground whenever the camera or the cropper opens. */
export interface Lifecycle {
  isForeground(): boolean;
  onChange(listener: (foreground: boolean) => void): Cancel;
}

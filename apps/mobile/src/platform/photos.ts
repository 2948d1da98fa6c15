export type PhotoSource = 'camera' | 'library';

export class PhotoError extends Error {
  constructor(readonly reason: 'notAPicture' | 'noCamera' | 'denied' | 'failed') {
    super(`No photo: ${reason}`);
  }
}

export interface CropperTexts {
  readonly title: string;
  readonly choose: string;
  readonly cancel: string;
}

/**
 * Both calls leave their result at `to`, a path in `Files`, and no copy anywhere else. They resolve
 * false when the user cancels, and reject with `PhotoError` or `StorageFullError`.
 */
export interface Photos {
  pick(source: PhotoSource, to: string): Promise<boolean>;
  /** Makes a card's square JPEG. Safe to call straight after `pick`. */
  crop(from: string, to: string, texts: CropperTexts): Promise<boolean>;
  /** Deletes what the picker and the cropper left behind when the app was killed. */
  sweep(): Promise<void>;
}

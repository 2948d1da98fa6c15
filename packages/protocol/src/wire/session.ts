import type { SessionFrame, SessionFrameOf } from './sessionFrames';

export class LinkClosedError extends Error {}

/** An authenticated link, as either side sees it. Pings and silence are handled below it. */
export interface Session {
  /** The most that one chunk carries, header included. */
  readonly chunkBytes: number;
  readonly closed: boolean;
  /**
   * Queues a frame; control frames go ahead of `blob` frames. Resolves when its last chunk is
   * written or the link has ended, and never rejects.
   */
  send(frame: SessionFrame): Promise<void>;
  /**
   * Sends a frame and resolves with the next frame of one of the `answers` types. Requests that
   * wait for the same type are answered in the order made. The reply timer starts at the frame's
   * last chunk and ends the link. Rejects with `LinkClosedError` when the link ends.
   */
  request<T extends SessionFrame['t']>(
    frame: SessionFrame,
    ...answers: T[]
  ): Promise<SessionFrameOf<T>>;
  /** Gets every frame that answers no request. Frames wait here until there is a listener. */
  onFrame(listener: (frame: SessionFrame) => void): void;
  /** Called once, and at once if the link has already ended. */
  onClose(listener: (cause: unknown) => void): void;
  close(cause?: unknown): void;
}

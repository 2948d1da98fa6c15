export interface Recording {
  /**
   * Resolves with the clip's length in milliseconds once its file is whole, or with 0 and no file
   * if the microphone had not started. Safe to call early or twice. Rejects if recording failed.
   */
  stop(): Promise<number>;
}

export interface RecordingProgress {
  readonly ms: number;
  /** From 0 to 1. */
  readonly level: number;
}

/** One thing sounds or records at a time: each call first ends the last. Paths are in `Files`. */
export interface Audio {
  /** Use a new path for each take. */
  record(to: string, onProgress: (progress: RecordingProgress) => void): Recording;
  /** Resolves when the sound ends or is stopped. */
  play(path: string): Promise<void>;
  stopPlaying(): Promise<void>;
}

export interface RadioProfile {
  readonly intervalMs: number;
  /** Each way, in each connection interval. */
  readonly packets: number;
  readonly packetBytes: number;
  readonly connectMs: number;
}

/** Modelled on published figures for phones, and not measured between two of them. */
export const PROFILES = {
  tiny: { intervalMs: 45, packets: 5, packetBytes: 20, connectMs: 1000 },
  slow: { intervalMs: 30, packets: 1, packetBytes: 180, connectMs: 1000 },
  typical: { intervalMs: 30, packets: 3, packetBytes: 180, connectMs: 1000 },
  fast: { intervalMs: 15, packets: 4, packetBytes: 180, connectMs: 1000 },
  instant: { intervalMs: 0, packets: Infinity, packetBytes: 180, connectMs: 0 },
} as const satisfies Record<string, RadioProfile>;

export type ProfileName = keyof typeof PROFILES;

export const ADVERTISING_MS = 200;

export function bytesPerSecond({ intervalMs, packets, packetBytes }: RadioProfile): number {
  return (packets * packetBytes * 1000) / intervalMs;
}

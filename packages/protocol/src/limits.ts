const KIB = 1024;

/** Lengths count what a person sees as one character. */
export const LIMITS = {
  cards: 2000,
  scenes: 50,
  labelLength: 40,
  nameLength: 30,
  recentTaps: 5,
  imageSide: 512,
  soundMs: 10_000,
  mediaBytes: { image: 1024 * KIB, sound: 512 * KIB },
  /** Files in one `offer` or `want`. */
  mediaItems: 32,
  pieceBytes: 3 * KIB,
} as const;

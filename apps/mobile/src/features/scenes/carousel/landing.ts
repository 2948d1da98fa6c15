/** In points. A shorter drag is a slip of the thumb, however fast it was. */
const LEAST_DRAG = 48;
/** A throw carries on for this long, but never so far that one swipe skips a scene by surprise. */
const THROW = { seconds: 0.2, mostTiles: 0.35 };

/** A finger's release. Distances are in points, and positive towards later tiles. */
interface Release {
  /** Where the carousel was when the finger took it, in tiles. */
  readonly from: number;
  readonly distance: number;
  readonly velocity: number;
  /** The finger's last movement. */
  readonly lastMove: number;
  readonly tileStep: number;
  readonly tileCount: number;
}

/** The tile that a release chooses, or null if it chooses none. */
export function landingTile({
  from,
  distance,
  velocity,
  lastMove,
  tileStep,
  tileCount,
}: Release): number | null {
  'worklet';
  if (Math.abs(distance) < LEAST_DRAG) return null;
  // The velocity comes from a fitted curve, which after a stall can point the wrong way.
  const speed = velocity * lastMove > 0 ? velocity : 0;
  const thrown = Math.max(
    -THROW.mostTiles,
    Math.min(THROW.mostTiles, (speed * THROW.seconds) / tileStep)
  );
  const tile = Math.max(
    0,
    Math.min(tileCount - 1, Math.round(from + distance / tileStep + thrown))
  );
  return tile === Math.round(from) ? null : tile;
}

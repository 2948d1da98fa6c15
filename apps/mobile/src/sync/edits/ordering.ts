function inserted(ids: readonly string[], id: string, at: number): string[] {
  const others = ids.filter((other) => other !== id);
  return [...others.slice(0, at), id, ...others.slice(at)];
}

/** `ids` also holds the places of deleted records, while `to` counts only the shown ones. */
export function moved(
  ids: readonly string[],
  shown: readonly { id: string }[],
  id: string,
  to: number
): string[] | null {
  const displaced = shown[to]?.id;
  if (displaced === undefined || displaced === id || !ids.includes(id)) return null;
  return inserted(ids, id, ids.indexOf(displaced));
}

/** Puts an id back behind the nearest of its earlier neighbours that is still there. */
export function putBack(ids: readonly string[], before: readonly string[], id: string): string[] {
  const others = ids.filter((other) => other !== id);
  const present = new Set(others);
  const neighbour = before
    .slice(0, before.indexOf(id))
    .reverse()
    .find((other) => present.has(other));
  return inserted(ids, id, neighbour === undefined ? 0 : others.indexOf(neighbour) + 1);
}

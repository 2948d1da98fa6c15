import type { SessionFrameOf } from '@cardlark/protocol';
import type { DeviceState } from './deviceState';
import { distinct } from './referee';

/** The answer to a caregiver's `pull`. A page ends at the first version boundary past its size. */
export function pageOfChanges(
  state: DeviceState,
  who: string,
  since: number,
  pageBytes: number
): SessionFrameOf<'changes'> {
  const { cards, scenes, settings } = state.library;
  const keys: string[] = [];
  let [total, bytes, lastVersion, more] = [0, 0, since, false];
  state.recordVersions.forEach((version, key) => {
    if (version <= since) return;
    if (key !== 'settings') total++;
    more = bytes > pageBytes && version > lastVersion;
    if (more) return;
    keys.push(key);
    bytes += JSON.stringify(cards.get(key) ?? scenes.get(key) ?? settings).length;
    lastVersion = version;
  });

  const upTo = more ? lastVersion : state.version;
  const lost = state.lost.filter(
    (entry) => entry.who === who && entry.version > since && entry.version <= upTo
  );
  return {
    t: 'changes',
    upTo,
    more,
    total,
    cards: keys.flatMap((id) => cards.get(id) ?? []),
    scenes: keys.flatMap((id) => scenes.get(id) ?? []),
    settings: keys.includes('settings') ? settings : undefined,
    caregivers: [...state.caregivers.values()]
      .filter(({ id }) => id !== who)
      .map(({ name }) => name),
    lost: distinct(lost.map(({ subject }) => subject)),
  };
}

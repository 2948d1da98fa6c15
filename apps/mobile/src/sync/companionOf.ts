import type { CorePlatform } from '../platform/platform';
import { openCompanion } from './companion';
import type { Companion } from './types';

const opened = new WeakMap<CorePlatform, Promise<Companion>>();

/** Opens it once, since Android mounts the app afresh in the same runtime when the language changes. */
export function companionOf(platform: CorePlatform): Promise<Companion> {
  const companion = opened.get(platform) ?? openCompanion(platform);
  opened.set(platform, companion);
  companion.catch(() => opened.delete(platform));
  return companion;
}

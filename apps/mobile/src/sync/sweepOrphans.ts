import type { CorePlatform } from '../platform/platform';
import { CHILDREN_FOLDER } from '../storage/mediaFolder';

/**
 * Removes the files and keys of children who have no row. An unpairing that was cut short leaves
 * them, and iOS keeps keys even after the app is uninstalled.
 */
export async function sweepOrphans(
  { files, keystore }: CorePlatform,
  childIds: readonly string[]
): Promise<void> {
  await files.makeFolder(CHILDREN_FOLDER);
  for (const { name } of await files.list(CHILDREN_FOLDER)) {
    if (!childIds.includes(name)) await files.remove(`${CHILDREN_FOLDER}/${name}`);
  }
  try {
    for (const id of await keystore.childIds())
      if (!childIds.includes(id)) await keystore.remove(id);
  } catch {
    // A keystore that cannot be read just now must not keep the app shut. The next launch tries again.
  }
}

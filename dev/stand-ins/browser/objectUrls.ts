import type { Files } from '@cardlark/mobile/src/platform/files';
import type { Launch } from '../launch';
import type { PhoneHardware } from '../phoneHardware';
import { toBlob } from './blobs';

const RELEASE_EVERY_MS = 5000;
/** Fails to load as a picture, as the address of a missing file does. */
const NO_FILE = 'data:,';

/** A page cannot load `file://` addresses, so each file gets an object URL while it is unchanged. */
export function objectUrls(hardware: PhoneHardware, launch: Launch): Files['uri'] {
  const issued = new Map<Uint8Array, { url: string; paths: Set<string> }>();

  function releaseUnused(): void {
    for (const [bytes, { url, paths }] of issued) {
      if (!launch.killed && [...paths].some((path) => hardware.readFile(path) === bytes)) continue;
      URL.revokeObjectURL(url);
      issued.delete(bytes);
    }
  }

  const releasing = setInterval(releaseUnused, RELEASE_EVERY_MS);
  launch.onKilled(() => {
    clearInterval(releasing);
    releaseUnused();
  });

  return (path) => {
    const bytes = hardware.readFile(path);
    if (!bytes || launch.killed) return NO_FILE;
    const entry = issued.get(bytes) ?? {
      url: URL.createObjectURL(toBlob(bytes)),
      paths: new Set(),
    };
    issued.set(bytes, entry);
    entry.paths.add(path);
    return entry.url;
  };
}

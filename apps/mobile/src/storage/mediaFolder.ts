import type { MediaItem, MediaKind } from '@cardlark/protocol';
import type { FileEntry } from '../platform/files';

export const CHILDREN_FOLDER = 'children';

/** The phones' players and image views go by a file's extension. */
const EXTENSIONS: Record<MediaKind, string> = { image: 'jpg', sound: 'm4a' };

/** Where one child's files are. Every name comes from an id or a hash, never from typed text. */
export class MediaFolder {
  readonly root: string;
  readonly media: string;
  readonly parts: string;
  readonly scratch: string;

  constructor(childId: string) {
    this.root = `${CHILDREN_FOLDER}/${childId}`;
    this.media = `${this.root}/media`;
    this.parts = `${this.root}/parts`;
    this.scratch = `${this.root}/scratch`;
  }

  file({ hash, kind }: MediaItem): string {
    return `${this.media}/${hash}.${EXTENSIONS[kind]}`;
  }

  part(hash: string): string {
    return `${this.parts}/${hash}`;
  }

  scratchFile(id: string, kind: MediaKind): string {
    return `${this.scratch}/${id}.${EXTENSIONS[kind]}`;
  }
}

export function mediaItemOf({ name, size }: FileEntry): MediaItem {
  const [hash = '', extension] = name.split('.');
  return { hash, kind: extension === EXTENSIONS.image ? 'image' : 'sound', size };
}

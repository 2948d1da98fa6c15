import type { Library, Subject } from '@cardlark/protocol';
import type { Notice } from '../../storage/notices';

/** A second notice about the same thing takes the place of the first. */
export function newNotice(
  reason: Notice['reason'],
  subject: Subject,
  version: number,
  name: string | null = null
): Notice {
  return {
    id: `${reason} ${'id' in subject ? subject.id : subject.kind}`,
    reason,
    subject,
    name,
    version,
  };
}

/** The notices whose cause the phone can now show, under the names that the user will find. */
export function dueNotices(
  notices: readonly Notice[],
  library: Library,
  version: number
): Notice[] {
  return notices
    .filter((notice) => notice.version <= version)
    .map((notice) => ({ ...notice, name: notice.name ?? nameOf(notice.subject, library) ?? null }));
}

function nameOf(subject: Subject, { cards, scenes }: Library): string | undefined {
  if (subject.kind === 'card') return cards.get(subject.id)?.label;
  return subject.kind === 'scene' ? scenes.get(subject.id)?.name : undefined;
}

import {
  applyEdits,
  cleanText,
  isoNow,
  textProblem,
  type MediaKind,
  type Op,
  type OpOf,
} from '@cardlark/protocol';
import { dequal } from 'dequal';
import { MediaSizeError } from '../../storage/mediaStore';
import type { ChildParts } from '../childParts';
import { queued } from '../ledger/entries';
import type { Entry } from '../ledger/ledger';
import { EditError } from './editError';

/** Stores the ops, and whatever else is given, in one transaction. */
export function queue({ ledger, platform }: ChildParts, ops: readonly Op[], also?: Entry): void {
  ledger.commit({ ...also, ...queued(ledger, ops, isoNow(platform.clock)) });
}

/**
 * Takes the place of the waiting op of its type. If it then changes nothing, it is left out too.
 * The ops that it `needs` go before it, in the same transaction.
 */
export function queueLatest(
  parts: ChildParts,
  op: OpOf<'scene.activate' | 'settings.set'>,
  needs: readonly Op[] = []
): void {
  const { library, records, ops } = parts.ledger;
  const updatedAt = isoNow(parts.platform.clock);
  const edits = [...needs, op].map((each) => ({ op: each, updatedAt }));
  const changes = (before: typeof library): boolean =>
    !dequal(applyEdits(before, edits).settings, applyEdits(before, edits.slice(0, -1)).settings);
  if (!changes(library)) return;

  const dropOps = ops.filter((pending) => pending.op.op === op.op && pending.state === 'queued');
  const takesBack =
    dropOps.length > 0 &&
    !changes(
      applyEdits(
        records,
        ops.filter((pending) => !dropOps.includes(pending))
      )
    );
  queue(parts, takesBack ? needs : [...needs, op], { dropOps });
}

export function existing<Item>(item: Item | null | undefined): Item {
  if (!item) throw new EditError('gone');
  return item;
}

export function validText(typed: string, maxLength: number): string {
  const problem = textProblem(typed, maxLength);
  if (problem) throw new EditError(problem);
  return cleanText(typed);
}

/** The file is durable before `name` stores the edit that names it. */
export async function withFile(
  { media }: ChildParts,
  kind: MediaKind,
  scratchPath: string,
  name: (hash: string) => void
): Promise<void> {
  try {
    await media.adopt(scratchPath, kind, name);
  } catch (error) {
    throw error instanceof MediaSizeError ? new EditError('tooLarge') : error;
  }
}

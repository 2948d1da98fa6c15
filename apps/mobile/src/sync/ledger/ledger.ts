import { applyEdits, applyPatch, blankSceneId, type Library, type Patch } from '@cardlark/protocol';
import { dequal } from 'dequal';
import type { Database, Statement } from '../../platform/database';
import { updateChild } from '../../storage/children';
import { putDraft, readDraft, type Draft } from '../../storage/drafts';
import { deleteNotice, putNotice, readNotices, type Notice } from '../../storage/notices';
import {
  deletePendingOp,
  putPendingOp,
  readLastSeq,
  readPendingOps,
  type PendingOp,
} from '../../storage/pendingOps';
import {
  putPullMark,
  putRecords,
  readLibrary,
  readPullMark,
  type PullMark,
} from '../../storage/records';
import type { ChildState } from '../types';
import { dueNotices } from './noticeRules';
import { project } from './projection';
import { tallyUnsent, type Unsent } from './unsent';

export type LedgerView = Pick<
  ChildState,
  | 'library'
  | 'shownSceneId'
  | 'shownSceneIsBlank'
  | 'waitingCount'
  | 'unsentCardIds'
  | 'notices'
  | 'draft'
  | 'hasRecords'
  | 'otherCaregivers'
>;

/** What one transaction changes. */
export interface Entry {
  readonly records?: Patch;
  readonly mark?: PullMark;
  readonly lastSeq?: number;
  readonly addOps?: readonly PendingOp[];
  readonly updateOp?: PendingOp;
  readonly dropOps?: readonly PendingOp[];
  readonly addNotices?: readonly Notice[];
  readonly dropNoticeId?: string;
  readonly draft?: Draft | null;
}

/**
 * One child's records, queue, notices and draft. `commit` is the only way to change them, and it
 * stores a change before anything can see it.
 */
export class Ledger {
  /** The child's library as last pulled. */
  records: Library;
  /** What the screens show: `records` with the unsettled ops on top. */
  library: Library;
  mark: PullMark;
  lastSeq: number;
  ops: readonly PendingOp[];
  draft: Draft | null;
  private notices: Map<string, Notice>;
  private unsent: Unsent;
  private due: readonly Notice[] = [];

  constructor(
    private readonly childId: string,
    private readonly database: Database,
    private readonly onCommit: () => void
  ) {
    this.records = readLibrary(database, childId);
    this.mark = readPullMark(database, childId);
    this.lastSeq = readLastSeq(database, childId);
    this.ops = readPendingOps(database, childId);
    this.draft = readDraft(database, childId);
    this.notices = new Map(readNotices(database, childId).map((notice) => [notice.id, notice]));
    this.library = applyEdits(this.records, this.ops);
    this.unsent = tallyUnsent(this.waiting());
  }

  /** The ops that the child's device has not answered. */
  waiting(): PendingOp[] {
    return this.ops.filter(({ version }) => version === null);
  }

  /** The library as the child's device has acknowledged it. */
  acknowledged(): Library {
    return applyEdits(
      this.records,
      this.ops.filter(({ state }) => state === 'acked')
    );
  }

  view(): LedgerView {
    const due = dueNotices([...this.notices.values()], this.records, this.mark.libraryVersion);
    if (!dequal(due, this.due)) this.due = due;
    const device = this.acknowledged();
    return {
      library: this.library,
      shownSceneId: device.settings.activeSceneId,
      shownSceneIsBlank: blankSceneId(device) !== null,
      ...this.unsent,
      notices: this.due,
      draft: this.draft,
      hasRecords: this.mark.hasRecords,
      otherCaregivers: this.mark.otherCaregivers,
    };
  }

  commit(entry: Entry): void {
    this.database.write(this.statementsFor(entry));

    const {
      records,
      addOps = [],
      updateOp,
      addNotices = [],
      dropNoticeId,
      draft = this.draft,
    } = entry;
    const dropped = new Set(entry.dropOps?.map(({ id }) => id));
    if (dropped.size > 0) this.ops = this.ops.filter(({ id }) => !dropped.has(id));
    if (updateOp) this.ops = this.ops.map((old) => (old.id === updateOp.id ? updateOp : old));
    this.ops = this.ops.concat(addOps);
    this.unsent =
      dropped.size > 0 || updateOp ? tallyUnsent(this.waiting()) : tallyUnsent(addOps, this.unsent);
    this.mark = entry.mark ?? this.mark;
    this.lastSeq = entry.lastSeq ?? this.lastSeq;
    this.draft = draft;
    for (const notice of addNotices) this.notices.set(notice.id, notice);
    if (dropNoticeId) this.notices.delete(dropNoticeId);
    if (records) this.records = applyPatch(this.records, records);
    this.library =
      records || dropped.size > 0
        ? project(this.records, this.ops, this.library)
        : addOps.length > 0
          ? applyEdits(this.library, addOps)
          : this.library;
    this.onCommit();
  }

  private statementsFor(entry: Entry): Statement[] {
    const { childId } = this;
    const {
      records = {},
      mark,
      lastSeq,
      addOps = [],
      updateOp,
      dropOps = [],
      addNotices = [],
      dropNoticeId,
      draft,
    } = entry;
    return [
      ...putRecords(childId, records),
      ...dropOps.map((pending) => deletePendingOp(childId, pending)),
      ...addOps.map((pending) => putPendingOp(childId, pending)),
      ...addNotices.map((notice) => putNotice(childId, notice)),
      mark && putPullMark(childId, mark),
      updateOp && putPendingOp(childId, updateOp),
      lastSeq === undefined ? undefined : updateChild(childId, 'last_seq', lastSeq),
      dropNoticeId === undefined ? undefined : deleteNotice(childId, dropNoticeId),
      draft === undefined ? undefined : putDraft(childId, draft),
    ].filter((statement) => statement !== undefined);
  }
}

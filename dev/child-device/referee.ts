import {
  applyPatch,
  effectOf,
  mediaOf,
  type Op,
  type Patch,
  type SessionFrameOf,
  type Subject,
} from '@cardlark/protocol';
import { ACTIVE_SCENE_CELL, writesOf, type Write } from './cells';
import type { DeviceState, Reply, Stamp } from './deviceState';

type OpFrame = SessionFrameOf<'op'>;

/** Judges an op, and stores its change together with its reply. A repeat gets the same reply. */
export function referee(state: DeviceState, who: string, frame: OpFrame, now: number): Reply {
  const last = state.lastReplies.get(who);
  if (last?.reply.seq === frame.seq && last.updatedAt === frame.updatedAt) return last.reply;
  const reply = judge(state, who, frame, now);
  if ('version' in reply) state.lastReplies.set(who, { updatedAt: frame.updatedAt, reply });
  return reply;
}

/** Stores records under the next version. */
export function storePatch(state: DeviceState, patch: Patch): void {
  state.version++;
  state.library = applyPatch(state.library, patch);
  const ids = [...(patch.cards ?? []), ...(patch.scenes ?? [])].map(({ id }) => id);
  for (const key of patch.settings ? [...ids, 'settings'] : ids) {
    state.recordVersions.delete(key);
    state.recordVersions.set(key, state.version);
  }
}

function judge(state: DeviceState, who: string, frame: OpFrame, now: number): Reply {
  const { seq, updatedAt, baseVersion } = frame;
  // Only the edit's age comes from the phone, so a phone with the wrong date gains nothing by it.
  const date = now - Math.max(0, Date.parse(frame.sentAt) - Date.parse(updatedAt));
  const unseen = ({ cell, differs }: Write): Stamp[] =>
    differs
      ? (state.stamps.get(cell) ?? []).filter(
          (stamp) => stamp.who !== who && stamp.version > baseVersion
        )
      : [];

  const writes = writesOf(state.library, frame);
  const losers = writes.filter(
    (write) => write.impossible || unseen(write).some((stamp) => stamp.date > date)
  );
  const fatal = losers.find(({ without }) => !without);
  if (fatal)
    return { t: 'nack', seq, reason: 'conflict', version: state.version, lost: [fatal.subject] };

  const op = losers.reduce<Op>((rest, { without }) => without?.(rest) ?? rest, frame);
  const patch = effectOf(state.library, { op, updatedAt });
  const hashes = (patch.cards ?? [])
    .flatMap((card) => (card.deleted ? [] : mediaOf(card)))
    .filter((hash) => !state.files.has(hash));
  if (hashes.length > 0) return { t: 'nack', seq, reason: 'missing', hashes };

  storePatch(state, patch);
  const { version } = state;
  for (const write of writes.filter((other) => !losers.includes(other))) {
    for (const stamp of unseen(write))
      state.lost.push({ who: stamp.who, version, subject: write.subject });
    const kept = write.differs ? [] : (state.stamps.get(write.cell) ?? []);
    // A swipe can overtake an older op, which must not take its author's stamp back in time.
    const latest = Math.max(date, kept.find((stamp) => stamp.who === who)?.date ?? date);
    state.stamps.set(write.cell, [
      ...kept.filter((stamp) => stamp.who !== who),
      { who, date: latest, version },
    ]);
  }
  if (op.op === 'scene.delete' && patch.settings) state.stamps.delete(ACTIVE_SCENE_CELL);

  const lost = distinct(losers.map(({ subject }) => subject));
  return lost.length > 0
    ? { t: 'nack', seq, reason: 'conflict', version, lost }
    : { t: 'ack', seq, version };
}

export function distinct(subjects: readonly Subject[]): Subject[] {
  return [...new Map(subjects.map((subject) => [JSON.stringify(subject), subject])).values()];
}

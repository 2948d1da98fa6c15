import { createHash } from 'node:crypto';
import type { ChildDevice } from '../../child-device/childDevice';
import type { Ruling } from '../../child-device/serveCaregiver';
import type { Journal } from '../journal';
import { Claims } from './claims';
import { carrierOf, filesOf, shown } from './facts';

const hashes = new WeakMap<Uint8Array, string>();

export function hashOf(bytes: Uint8Array): string {
  const hash = hashes.get(bytes) ?? createHash('sha256').update(bytes).digest('hex');
  hashes.set(bytes, hash);
  return hash;
}

/** Checks a child's device after each of its writes. */
export class DeviceWatch {
  readonly claims: Claims;
  /** Every card and scene that was made for this child. */
  readonly ownIds: Set<string>;
  private readonly answered = new Map<string, number>();
  private version: number;

  constructor(
    readonly device: ChildDevice,
    /** The only caregiver who edits this child, if there is just one. */
    readonly loneEditor: string | null,
    private readonly phoneNames: ReadonlyMap<string, string>,
    private readonly journal: Journal
  ) {
    const { library, version } = device.state;
    this.claims = new Claims(journal);
    this.ownIds = new Set([...library.cards.keys(), ...library.scenes.keys()]);
    this.version = version;
    device.onChange((ruling) => {
      if (ruling) this.checkRuling(ruling);
      this.version = device.state.version;
      this.checkState();
    });
  }

  checkState(): void {
    const { library, files, caregivers, name } = this.device.state;
    for (const hash of filesOf(shown(library.cards))) {
      const file = files.get(hash);
      if (!file || hashOf(file.bytes) !== hash)
        this.journal.fail('promise 4: no card lacks its media', `${name} lacks ${hash}`);
    }
    if ([...caregivers.keys()].some((id) => !this.phoneNames.has(id)))
      this.journal.fail('promise 5: a bystander gets nothing', `${name} let a stranger in`);
  }

  private checkRuling(ruling: Ruling): void {
    const { frame, reply } = ruling;
    const { library, version, name } = this.device.state;
    const who = this.phoneNames.get(ruling.who) ?? ruling.who;
    const op = `${who}'s ${frame.op} ${carrierOf(frame)}`;
    const key = JSON.stringify({ ...frame, who, seq: null, sentAt: null, baseVersion: null });
    // A clock that jumps back can give a second, like edit the very date of the first.
    const seq = this.answered.get(key);
    const repeat = seq === frame.seq || (seq !== undefined && !this.claims.madeAt(who, frame));
    const answer = repeat ? 'repeat' : reply.t === 'ack' ? 'ack' : reply.reason;
    this.journal.note(
      `  ${name} answers ${op} (base ${frame.baseVersion}): ${answer}, v${version}`
    );
    this.journal.count(`replies: ${answer}`);

    if (repeat && version !== this.version) this.journal.fail('promise 2: no op applies twice', op);
    if (repeat || answer === 'missing') return;
    this.answered.set(key, frame.seq);
    this.journal.count(`ops: ${frame.op}`);
    this.claims.judged(who, ruling, library, version);
  }
}

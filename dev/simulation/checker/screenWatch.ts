import type { Child, ChildState } from '@cardlark/mobile/src/sync/types';
import type { Library } from '@cardlark/protocol';
import type { SimulatedPhone } from '../../world/simulatedPhone';
import type { Check, Journal } from '../journal';
import type { DeviceWatch } from './deviceWatch';
import { difference, filesOf, isShown, pictureOf, shown, type Fact } from './facts';

/** Checks each state that one phone shows of one child, across restarts of the app. */
export class ScreenWatch {
  /** Null while the app is not running or the child is not paired. */
  child: Child | null = null;
  /** The facts of the edit whose files are being stored. */
  expected: ((library: Library) => Fact[]) | null = null;
  private last: ChildState | null = null;
  private heldFiles: string[] = [];
  private editing = false;
  private unsubscribe?: () => void;

  constructor(
    readonly phone: SimulatedPhone,
    readonly home: DeviceWatch,
    private readonly journal: Journal
  ) {}

  get name(): string {
    return `${this.phone.name} (${this.home.device.state.name})`;
  }

  follow(child: Child | null): void {
    if (!child && this.last && !this.phone.launch.killed)
      this.fail('promise 6: nothing vanishes', 'the child is gone');
    if (child === this.child) return;
    this.unsubscribe?.();
    this.child = child;
    this.unsubscribe = child?.store.subscribe((state, before) => {
      if (this.expected && state.waitingCount > before.waitingCount)
        this.saved(this.expected(state.library), before, state);
      else if (!this.editing) this.check(state);
    });
    if (child) this.check(child.store.getState());
  }

  /** Makes an edit, which returns what it was meant to do. If it throws, nothing may have changed. */
  edit(child: Child, act: () => Fact[]): void {
    const before = child.store.getState();
    this.editing = true;
    try {
      const facts = act();
      if (
        !facts.every((fact) => fact.holds(before.library)) ||
        child.store.getState().waitingCount !== before.waitingCount
      )
        this.saved(facts, before, child.store.getState());
    } finally {
      this.editing = false;
      if (this.child) this.check(child.store.getState());
    }
  }

  unpaired(): void {
    this.home.claims.unpaired(this.phone.name);
    this.last = null;
    this.heldFiles = [];
  }

  fail(check: Check, detail: string): void {
    this.journal.fail(check, `${this.name}: ${detail}`);
  }

  private saved(facts: Fact[], before: ChildState, after: ChildState): void {
    const updatedAt = new Date(this.phone.clock.now()).toISOString();
    for (const fact of facts) {
      this.journal.note(`    ${fact.cell} = ${fact.value}`);
      this.home.ownIds.add(fact.carrier);
      if (!fact.holds(after.library)) this.fail('no edit flickers', `${fact.cell} is not shown`);
    }
    this.home.claims.saved(this.phone.name, updatedAt, facts, before, after);
    this.check(after, true);
  }

  private check(state: ChildState, edited = false): void {
    const { last } = this;
    const { library, notices, draft, mediaRevision } = state;
    this.last = state;
    const same = library === last?.library && notices === last.notices;
    if (!same || draft !== last.draft || mediaRevision !== last.mediaRevision)
      this.checkFiles(state);
    if (same) return;
    this.home.claims.showing(this.phone.name, library, notices);
    this.checkRecords(state, last);

    if (this.home.loneEditor !== this.phone.name) return;
    const check = 'a lone caregiver gets what they saw';
    if (notices[0]) this.fail(check, `a notice came: ${notices[0].id}`);
    if (edited || !last?.hasRecords) return;
    const [before, after] = [pictureOf(last.library), pictureOf(library)];
    if (before !== after) this.fail(check, difference(before, after));
  }

  private checkRecords({ library, notices, taps }: ChildState, last: ChildState | null): void {
    const { claims, ownIds } = this.home;
    const tapped = taps.map(({ cardId }) => cardId);
    for (const id of [...library.cards.keys(), ...library.scenes.keys(), ...tapped])
      if (!ownIds.has(id)) this.fail('children stay apart', `${id} was never made for this child`);

    for (const { id } of last ? [...shown(last.library.cards), ...shown(last.library.scenes)] : [])
      if (!isShown(library, id) && !claims.wasDeleted(id))
        this.fail('promise 6: nothing vanishes', `nobody deleted ${id}`);

    // No fault here damages a stored file, so only a deleted card's files can be gone for good.
    for (const { reason, subject } of notices)
      if (reason === 'mediaNeeded' && 'id' in subject && !claims.wasDeleted(subject.id))
        this.fail('promise 6: nothing vanishes', `the files of ${subject.id} were given up`);
  }

  private checkFiles({ library, draft }: ChildState): void {
    const named = filesOf([...shown(library.cards), ...(draft ? [draft] : [])]);
    const held = named.filter((hash) => this.child?.media.path(hash));
    for (const hash of this.heldFiles)
      if (!held.includes(hash) && named.includes(hash))
        this.fail('promise 6: nothing vanishes', `the file ${hash} is gone`);
    this.heldFiles = held;
  }
}

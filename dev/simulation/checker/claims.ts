import type { ChildState, Notice } from '@cardlark/mobile/src/sync/types';
import type { Library, Subject } from '@cardlark/protocol';
import type { Ruling } from '../../child-device/serveCaregiver';
import type { Journal } from '../journal';
import { carrierOf, isShown, type Fact } from './facts';

/** Of these, only the latest waiting edit is sent. */
const REPLACEABLE = ['cardSize', 'activeScene'];

/** One cell of an edit that a screen showed as saved. */
interface Claim {
  readonly who: string;
  readonly fact: Fact;
  readonly madeAt: number;
  readonly updatedAt: string;
  /** When each caregiver first had it on screen. */
  readonly seenAt: Map<string, number>;
  state: 'waiting' | 'takenBack' | 'undone' | 'standing' | 'replaced' | 'overruled';
  /** When another's edit met it. Only a notice from then on tells its author. */
  contested?: { version: number; moment: number };
  /** Its author has since edited it away. */
  covered?: boolean;
}

function keyOf(subject: Subject): string {
  return 'id' in subject ? subject.id : subject.kind;
}

function describe({ who, fact }: Claim): string {
  return `${who}'s "${fact.cell} = ${fact.value}"`;
}

/**
 * Promise 1 for one child, cell by cell. It knows nothing of stamps, dates or base versions: only
 * what each caregiver meant, what their screen held, and what the device's library became.
 */
export class Claims {
  private claims: Claim[] = [];
  private readonly notices = new Map<
    string,
    { who: string; notice: Notice; firstAt: number; lastAt: number }
  >();
  private readonly unpairedAt = new Map<string, number>();

  constructor(private readonly journal: Journal) {}

  saved(who: string, updatedAt: string, facts: Fact[], was: ChildState, now: ChildState): void {
    const [before, after] = [was.library, now.library];
    const madeAt = this.journal.moment();
    for (const claim of this.claims) {
      const { fact, seenAt, state } = claim;
      if (state === 'standing' && !seenAt.has(who) && fact.holds(before)) seenAt.set(who, madeAt);
      if (claim.who === who)
        claim.covered ||= !fact.holds(after) || facts.some(({ cell }) => cell === fact.cell);
    }
    const [first] = facts;
    if (first && !REPLACEABLE.includes(first.cell) && now.waitingCount < was.waitingCount)
      return this.undoneUnsent(who, first);
    // Swiping back to where a waiting swipe began takes that one out of the queue, and adds none.
    const ops = new Set(facts.map(({ carrier }) => carrier)).size;
    const tookBack = now.waitingCount - was.waitingCount <= ops - 2;
    for (const fact of facts) {
      const seenAt = new Map([[who, madeAt]]);
      const state = tookBack && REPLACEABLE.includes(fact.cell) ? 'takenBack' : 'waiting';
      this.claims.push({ who, fact, madeAt, updatedAt, seenAt, state });
    }
  }

  /** The moment of the edit that an op carries, unless that has been judged already. */
  madeAt(who: string, frame: Ruling['frame']): number | undefined {
    return this.unsent(frame).find(
      (claim) => claim.who === who && claim.updatedAt === frame.updatedAt
    )?.madeAt;
  }

  /** The device has given its first final answer to an op, and now holds `library`. */
  judged(who: string, { frame, reply }: Ruling, library: Library, version: number): void {
    const madeAt = this.madeAt(who, frame);
    const carried = this.unsent(frame).filter((claim) => claim.madeAt === madeAt);
    if (!madeAt) return this.journal.fail('children stay apart', `${who} made no such edit here`);

    const contested = { version, moment: this.journal.moment() };
    const lost = 'lost' in reply ? reply.lost.map(keyOf) : [];
    const landed = carried.filter(
      ({ fact }) => fact.holds(library) && !fact.subjects.some((key) => lost.includes(key))
    );
    for (const claim of this.claims.filter(({ state }) => state === 'standing')) {
      const broken = !claim.fact.holds(library);
      claim.fact.narrow?.(library);
      if (!broken && !landed.some(({ fact }) => fact.cell === claim.fact.cell)) continue;
      claim.contested ??= contested;
      if ((claim.seenAt.get(who) ?? Infinity) <= madeAt) claim.state = 'replaced';
      else if (broken) claim.state = 'overruled';
    }
    for (const claim of carried) {
      claim.fact.narrow?.(library);
      claim.state = landed.includes(claim) ? 'standing' : 'overruled';
      if (claim.state === 'overruled') claim.contested = contested;
    }
  }

  /** An edit stays on its author's screen for as long as nothing has happened to it. */
  showing(who: string, library: Library, notices: readonly Notice[]): void {
    const lastAt = this.journal.moment();
    for (const notice of notices) {
      const key = `${who} ${notice.id} ${notice.version}`;
      if (!this.notices.has(key)) this.journal.count(`notices: ${notice.reason}`);
      this.notices.set(key, {
        who,
        notice,
        firstAt: this.notices.get(key)?.firstAt ?? lastAt,
        lastAt,
      });
    }
    for (const claim of this.claims) {
      if (claim.who !== who || claim.covered || !this.isOpen(claim)) continue;
      if (claim.fact.holds(library) || this.isTold(claim)) continue;
      const undermined = claim.fact.subjects.some(
        (id) => this.wasDeleted(id, who) && (claim.state === 'waiting' || !isShown(library, id))
      );
      if (!undermined) this.journal.fail('no edit flickers', `${describe(claim)} left the screen`);
    }
  }

  /** Unpairing gives up the queue and the notices. */
  unpaired(who: string): void {
    this.unpairedAt.set(who, this.journal.moment());
  }

  wasDeleted(id: string, exceptBy?: string): boolean {
    return this.claims.some(
      ({ who, fact }) => who !== exceptBy && fact.value === false && fact.carrier === id
    );
  }

  finish(): void {
    for (const claim of this.claims) {
      const outcome = this.outcomeOf(claim);
      if (outcome) this.journal.count(`cells: ${outcome}`);
      else
        this.journal.fail(
          'promise 1: a saved edit stays',
          `${describe(claim)} is ${claim.state}, and nobody said so`
        );
    }
  }

  /** An edit that shortens the queue claims nothing, and ends the claims of the op that it undoes. */
  private undoneUnsent(who: string, { cell, carrier }: Fact): void {
    const slip = this.claims.findLast(
      (claim) => claim.who === who && claim.state === 'waiting' && claim.fact.cell === cell
    );
    for (const claim of this.claims)
      if (claim.madeAt === slip?.madeAt && claim.fact.carrier === carrier) claim.state = 'undone';
    if (!slip)
      this.journal.fail('promise 1: a saved edit stays', `${who} took back a sent ${cell}`);
  }

  private unsent(frame: Ruling['frame']): Claim[] {
    const carrier = carrierOf(frame);
    return this.claims.filter(
      ({ state, fact }) =>
        (state === 'waiting' || state === 'takenBack') && fact.carrier === carrier
    );
  }

  private outcomeOf(claim: Claim): string | null {
    if (claim.state === 'standing') return 'stayed';
    if (claim.state === 'undone') return 'undone unsent';
    if (claim.state === 'replaced') return 'changed by someone who had seen them';
    if (this.isTold(claim)) return 'lost and told';
    if (this.isGivenUp(claim)) return 'given up by unpairing';
    const replaced =
      claim.state === 'waiting' &&
      REPLACEABLE.includes(claim.fact.cell) &&
      this.claims.some(
        ({ who, fact, madeAt }) =>
          who === claim.who && fact.cell === claim.fact.cell && madeAt > claim.madeAt
      );
    return replaced || claim.state === 'takenBack' ? 'replaced or taken back unsent' : null;
  }

  private isOpen(claim: Claim): boolean {
    return (claim.state === 'waiting' || claim.state === 'standing') && !this.isGivenUp(claim);
  }

  private isGivenUp({ who, madeAt }: Claim): boolean {
    return madeAt < (this.unpairedAt.get(who) ?? 0);
  }

  private isTold({ who, fact, madeAt, contested }: Claim): boolean {
    return [...this.notices.values()].some(
      ({ notice, ...showing }) =>
        showing.who === who &&
        showing.lastAt > madeAt &&
        fact.subjects.includes(keyOf(notice.subject)) &&
        (notice.reason === 'mediaNeeded' ||
          (contested &&
            (notice.version >= contested.version || showing.firstAt > contested.moment)))
    );
  }
}

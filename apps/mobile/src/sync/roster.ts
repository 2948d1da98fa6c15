import { cleanText, freeName, isoNow, nameKey } from '@cardlark/protocol';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CorePlatform } from '../platform/platform';
import { deleteChild, insertChild, readChildren } from '../storage/children';
import { migrate } from '../storage/migrations';
import { openPrefs, putCaregiverName, putCurrentChild } from '../storage/prefs';
import { PairedChild } from './pairedChild';
import { sweepOrphans } from './sweepOrphans';
import type { CompanionState } from './types';

interface RosterState extends CompanionState {
  readonly children: readonly PairedChild[];
}

/** The children on this phone, and which of them is the current one. */
export class Roster {
  /** A child who is paired again waits until their old files are gone. */
  private readonly inTurn = pLimit(1);

  static async open(platform: CorePlatform): Promise<Roster> {
    const { crypto, database, files } = platform;
    await files.prepare();
    migrate(database);
    const { deviceId, currentChildId, caregiverName } = openPrefs(database, () =>
      crypto.randomUuid()
    );
    const rows = readChildren(database);
    await sweepOrphans(
      platform,
      rows.map(({ id }) => id)
    );
    const children = await Promise.all(
      rows.map((row) => PairedChild.open(row, deviceId, platform))
    );
    const state: RosterState = {
      children,
      currentChildId: currentChildId ?? children[0]?.id ?? null,
      caregiverName,
      bluetooth: 'unknown',
    };
    return new Roster(
      platform,
      deviceId,
      createStore(() => state)
    );
  }

  private constructor(
    private readonly platform: CorePlatform,
    readonly deviceId: string,
    readonly store: StoreApi<RosterState>
  ) {}

  get children(): readonly PairedChild[] {
    return this.store.getState().children;
  }

  find(childId: string | undefined): PairedChild | undefined {
    return this.children.find(({ id }) => id === childId);
  }

  select(childId: string): void {
    if (!this.find(childId)) return;
    this.store.setState({ currentChildId: childId });
    try {
      this.platform.database.write([putCurrentChild(childId)]);
    } catch {
      // A full disk must not keep a caregiver from a child. The choice then lasts until a restart.
    }
  }

  add(id: string, deviceName: string, caregiverName: string): Promise<PairedChild> {
    return this.inTurn(async () => {
      const { clock, database } = this.platform;
      // A reset device has its child's name again, and unpairing the wrong one would lose the library.
      const taken = new Set(this.children.map(({ store }) => nameKey(store.getState().name)));
      const name = freeName(cleanText(deviceName), (candidate) => taken.has(nameKey(candidate)));
      const row = { id, name, caregiverName, lastSeenAt: null };
      database.write([
        insertChild(row, isoNow(clock)),
        putCurrentChild(id),
        putCaregiverName(caregiverName),
      ]);
      const child = await PairedChild.open(row, this.deviceId, this.platform);
      this.store.setState({
        children: [...this.children, child],
        currentChildId: id,
        caregiverName,
      });
      return child;
    });
  }

  /** The rows go first, in one transaction. If the rest is cut short, the next launch ends it. */
  async remove(child: PairedChild, unlink: () => Promise<void>): Promise<void> {
    this.platform.database.write([deleteChild(child.id)]);
    child.stop();
    const children = this.children.filter((other) => other !== child);
    const { currentChildId } = this.store.getState();
    this.store.setState({
      children,
      currentChildId: currentChildId === child.id ? (children[0]?.id ?? null) : currentChildId,
    });
    const unlinked = unlink().catch(() => undefined);
    await this.inTurn(() => unlinked.then(() => child.parts.media.erase()));
  }
}

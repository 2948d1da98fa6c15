import type { StoreApi } from 'zustand/vanilla';
import type { CorePlatform } from '../platform/platform';
import type { MediaStore } from '../storage/mediaStore';
import type { Ledger } from './ledger/ledger';
import type { MediaDemand } from './mediaDemand';
import type { ChildState } from './types';

/** What one child's edits and sessions work on. */
export interface ChildParts {
  readonly childId: string;
  /** This phone's id. */
  readonly deviceId: string;
  readonly platform: CorePlatform;
  readonly ledger: Ledger;
  readonly media: MediaStore;
  readonly demand: MediaDemand;
  readonly store: StoreApi<ChildState>;
}

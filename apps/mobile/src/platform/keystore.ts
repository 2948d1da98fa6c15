export interface ChildKeys {
  readonly sessionKey: Uint8Array;
  readonly beaconKey: Uint8Array;
}

export interface Keystore {
  /** Null means that there is no entry. A rejection means only that it cannot be read just now. */
  load(childId: string): Promise<ChildKeys | null>;
  save(childId: string, keys: ChildKeys): Promise<void>;
  remove(childId: string): Promise<void>;
  childIds(): Promise<string[]>;
}

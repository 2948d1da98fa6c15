import type { CardSize, Library, MediaKind, PairingRequest, Tap } from '@cardlark/protocol';
import type { StoreApi } from 'zustand/vanilla';
import type { BluetoothState, LinkStatus } from '../link/types';
import type { Draft } from '../storage/drafts';
import type { Notice } from '../storage/notices';

export type { Draft, Notice };

export type ReadStore<State> = Omit<StoreApi<State>, 'setState'>;

/** All that the screens use of storage, the link and sync. `openCompanion(platform)` makes it. */
export interface Companion {
  readonly store: ReadStore<CompanionState>;
  selectChild(childId: string): void;
  requestBluetooth(): Promise<BluetoothState>;
  /** Rejects with `PairingError`. Either result ends with that child as the current one. */
  pair(request: PairingRequest, signal: AbortSignal): Promise<Pairing>;
  unpair(childId: string): Promise<void>;
  /** Queues a copy of one child's library for another, whose library must be empty. */
  restore(fromId: string, toId: string): Promise<RestoreReport>;
  stop(): void;
}

export interface CompanionState {
  /** In the order paired. */
  readonly children: readonly Child[];
  readonly currentChildId: string | null;
  /** The name given at the last pairing, or empty. */
  readonly caregiverName: string;
  readonly bluetooth: BluetoothState;
}

export type Pairing =
  | { readonly kind: 'known'; readonly child: Child }
  | {
      readonly kind: 'new';
      readonly childName: string;
      join(caregiverName: string): Promise<Child>;
    };

export interface RestoreReport {
  readonly restored: number;
  /** Cards left out, because their picture never reached this phone. */
  readonly withoutPicture: number;
  /** Cards restored silent, because their sound never reached this phone. */
  readonly withoutSound: number;
}

/**
 * Every change is durable, and then in `store`, when its call returns or resolves. A call that
 * throws has changed nothing: `EditError` names a rule, `StorageFullError` a full disk.
 */
export interface Child {
  readonly id: string;
  readonly store: ReadStore<ChildState>;
  readonly cards: CardEdits;
  readonly scenes: SceneEdits;
  readonly draft: DraftEdits;
  readonly media: ChildMedia;
  rename(name: string): void;
  setCardSize(size: CardSize): void;
  /** Call once a notice has been shown. */
  dismissNotice(id: string): void;
}

export interface ChildState extends LinkStatus {
  readonly name: string;
  readonly caregiverName: string;
  readonly lastSeenAt: string | null;
  readonly otherCaregivers: readonly string[];
  /** The child's last-known records with this phone's unsettled edits on top. */
  readonly library: Library;
  /** The scene that the child's device last said it shows. */
  readonly shownSceneId: string | null;
  /** That scene has no cards there, whatever is waiting to be sent. */
  readonly shownSceneIsBlank: boolean;
  readonly waitingCount: number;
  /** It can grow in place, so select what it has, not the set. */
  readonly unsentCardIds: ReadonlySet<string>;
  /** Newest first, by this phone's clock. A tap can name a deleted or unknown card. */
  readonly taps: readonly Tap[];
  readonly notices: readonly Notice[];
  readonly draft: Draft | null;
  /** False until the first pull has brought every record. */
  readonly hasRecords: boolean;
  /** Of the pull that is under way. */
  readonly recordProgress: { readonly received: number; readonly total: number } | null;
  /** Rises whenever a file comes or goes, so that selectors ask `media` again. */
  readonly mediaRevision: number;
  /** Sync waits for space on this phone. */
  readonly phoneFull: boolean;
  /** Sync waits for space on the child's device. */
  readonly deviceFull: boolean;
}

export interface CardEdits {
  rename(cardId: string, label: string): void;
  /** Takes the file at a scratch path as the card's new picture or sound. */
  replaceMedia(cardId: string, kind: MediaKind, scratchPath: string): Promise<void>;
  remove(cardId: string): void;
}

/** Takes a change back: out of the queue if it is unsent, or else by a new edit. */
export type Undo = () => void;

export interface SceneEdits extends SceneCardEdits {
  /** Returns the new scene's id. */
  create(name: string): string;
  rename(sceneId: string, name: string): void;
  /** The copy gets a numbered name and goes to the end. Returns its id. */
  duplicate(sceneId: string): string;
  remove(sceneId: string): Undo;
  /** `to` is an index among the scenes that are shown. Null if the scene stays put. */
  move(sceneId: string, to: number): Undo | null;
  /** Queues one op at most, and takes a waiting switch back if this returns to where it began. */
  activate(sceneId: string | null): void;
}

export interface SceneCardEdits {
  /** One change. The cards go to the end, in this order. */
  addCards(sceneId: string, cardIds: readonly string[]): void;
  removeCard(sceneId: string, cardId: string): Undo;
  /** If this phone has just taken the card out, puts it back in its place and returns true. */
  returnCard(sceneId: string, cardId: string): boolean;
  /** `to` is an index among the scene's cards that are shown. Null if the card stays put. */
  moveCard(sceneId: string, cardId: string, to: number): Undo | null;
}

export interface DraftEdits {
  /** Starts an empty draft in place of any other. Throws `EditError` at the limit of cards. */
  begin(sceneIds?: readonly string[]): void;
  /** A photo that this replaces is deleted. */
  update(change: Partial<Draft>): void;
  /** Takes the file at a scratch path as the picture or sound, and starts sending it. */
  attach(kind: MediaKind, scratchPath: string): Promise<void>;
  /** Turns the draft into a card and returns its id. With no draft it returns null. */
  save(): string | null;
  discard(): void;
}

export interface MediaProgress {
  /** Pictures and sounds. */
  readonly received: number;
  readonly total: number;
  /** Null until the link's speed is known. */
  readonly secondsLeft: number | null;
}

export interface ChildMedia {
  /** The file's path in `Files`, or null while it is on its way. */
  path(hash: string): string | null;
  /** A fresh path for the picker, the cropper or the recorder. Leftovers go at the next launch. */
  scratchPath(kind: MediaKind): string;
  /** Fetches this file ahead of the rest, until the returned function is called. */
  hurry(hash: string): () => void;
  progress(): MediaProgress;
  /** More files are missing than a few new cards account for. */
  isFarBehind(): boolean;
}

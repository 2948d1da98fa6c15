import type { ChildLink } from '@cardlark/mobile/src/link/childLink';
import { openCompanion } from '@cardlark/mobile/src/sync/companion';
import type { Child, Companion } from '@cardlark/mobile/src/sync/types';
import type { MediaKind, PairingRequest } from '@cardlark/protocol';
import type { ChildDevice } from '../child-device/childDevice';
import { simulatedRadio } from '../radio/bleManager';
import type { PhoneBluetooth } from '../radio/phoneBluetooth';
import type { Launch } from '../stand-ins/launch';
import type { PhoneHardware } from '../stand-ins/phoneHardware';
import type { SkewedClock } from '../stand-ins/simulatedClock';
import { slowFiles } from './slowFiles';

export interface NewCard {
  readonly label: string;
  readonly image: Uint8Array;
  readonly sound?: Uint8Array | null;
  readonly sceneIds?: readonly string[];
}

/** The shipped storage, link and sync on stand-in hardware, used as the screens use them. */
export class SimulatedPhone {
  launch!: Launch;
  app!: Companion;
  /** How long each call on the files takes. Once it is set, such calls need the clock to run. */
  fileDelayMs: (() => number) | null = null;

  constructor(
    readonly hardware: PhoneHardware,
    readonly bluetooth: PhoneBluetooth,
    readonly clock: SkewedClock
  ) {}

  get name(): string {
    return this.bluetooth.name;
  }

  /** Kills the app first, if it is running. */
  async start(link?: ChildLink): Promise<void> {
    this.launch = this.hardware.launch();
    const { platform, app } = this.launch;
    const files = this.fileDelayMs
      ? slowFiles(platform.files, this.clock, this.fileDelayMs)
      : platform.files;
    this.app = await openCompanion(
      { ...platform, files, radio: simulatedRadio(this.bluetooth, app) },
      link
    );
  }

  /** Ask again after each `start`. */
  child({ state }: ChildDevice): Child {
    const child = this.app.store.getState().children.find(({ id }) => id === state.id);
    if (!child) throw new Error(`${this.name} is not paired with ${state.name}`);
    return child;
  }

  async pair(request: PairingRequest): Promise<Child> {
    const pairing = await this.app.pair(request, new AbortController().signal);
    return pairing.kind === 'known' ? pairing.child : pairing.join(this.name);
  }

  /** As the cropper or the recorder leaves a file. */
  scratch(child: Child, kind: MediaKind, bytes: Uint8Array): string {
    const path = child.media.scratchPath(kind);
    this.hardware.writeFile(path, bytes);
    return path;
  }

  async makeCard(child: Child, { label, image, sound, sceneIds }: NewCard): Promise<string> {
    child.draft.begin(sceneIds);
    await child.draft.attach('image', this.scratch(child, 'image', image));
    if (sound) await child.draft.attach('sound', this.scratch(child, 'sound', sound));
    child.draft.update({ label });
    const id = child.draft.save();
    if (!id) throw new Error('The draft is gone');
    return id;
  }
}

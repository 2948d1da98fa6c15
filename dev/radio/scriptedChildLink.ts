import type { ChildLink } from '@cardlark/mobile/src/link/childLink';
import type { ScanListener } from '@cardlark/mobile/src/platform/radio';
import {
  admitPhone,
  Channel,
  makeBeacon,
  type Cancel,
  type Clock,
  type Crypto,
  type Gate,
  type SessionFrame,
  type SessionFrameOf,
} from '@cardlark/protocol';
import { directLink } from './directLink';
import { ADVERTISING_MS } from './profiles';

/** The frames with which to answer each type of frame from the phone. */
type Script = { [T in SessionFrame['t']]?: (frame: SessionFrameOf<T>) => SessionFrame[] };

/** A `ChildLink` with no referee behind it. After a real handshake it only replays its script. */
export class ScriptedChildLink implements ChildLink {
  readonly code = '4821';
  readonly received: SessionFrame[] = [];
  private readonly gate: Gate;
  private channel: Channel | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly crypto: Crypto,
    public script: Script
  ) {
    const caregivers: { id: string; sessionKey: Uint8Array }[] = [];
    this.gate = {
      dev: crypto.randomUuid(),
      name: 'Sam',
      beaconKey: crypto.randomBytes(32),
      caregivers: () => caregivers,
      beginTry: () => ({
        code: this.code,
        enrol: ({ deviceId }, sessionKey) => caregivers.push({ id: deviceId, sessionKey }) > 0,
      }),
    };
  }

  /** Sends a frame that answers nothing, such as a tap. */
  push(frame: SessionFrame): void {
    void this.channel?.send(frame);
  }

  scan({ onAdvertisement }: ScanListener): Cancel {
    const beacon = makeBeacon(this.crypto, this.gate.beaconKey);
    const advertise = (): void => {
      cancel = this.clock.after(ADVERTISING_MS, advertise);
      onAdvertisement({ deviceId: 'scripted', rssi: -50, pairing: true, beacon });
    };
    let cancel = this.clock.after(ADVERTISING_MS, advertise);
    return () => cancel();
  }

  async connect(): Promise<Channel> {
    const link = directLink(this.clock);
    this.channel = new Channel(link.pipe('child'), this.clock, this.crypto);
    this.channel.onFrame((frame) => this.answer(frame));
    admitPhone(this.channel, this.gate).catch(() => link.end());
    return new Channel(link.pipe('phone'), this.clock, this.crypto);
  }

  private answer(frame: SessionFrame): void {
    this.received.push(frame);
    const rule = this.script[frame.t] as ((frame: SessionFrame) => SessionFrame[]) | undefined;
    for (const reply of rule?.(frame) ?? []) this.push(reply);
  }
}

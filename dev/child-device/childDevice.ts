import {
  admitPhone,
  Channel,
  isoNow,
  LIMITS,
  makeBeacon,
  type Cancel,
  type Clock,
  type Crypto,
  type Gate,
  type PairingTry,
  type Pipe,
  type SessionFrame,
} from '@cardlark/protocol';
import { DeviceShelf } from './deviceShelf';
import type { DeviceState } from './deviceState';
import { PairingScreen } from './pairingScreen';
import type { Peripheral } from './peripheral';
import { serveCaregiver, type Host, type Ruling } from './serveCaregiver';

const NEW_BEACON_MS = 15 * 60_000;
const SWEEP_MS = 60_000;

/** The child's app, simulated: it holds the library, referees edits and reports taps. */
export class ChildDevice implements Host {
  readonly shelf: DeviceShelf;
  pairing: PairingScreen | null = null;
  pageBytes = 8 * 1024;

  private readonly sessions = new Map<string, Channel>();
  private readonly listeners = new Set<(ruling?: Ruling) => void>();
  private readonly timers = new Map<number, Cancel>();
  private beacon = '';
  private announced = 0;

  constructor(
    readonly state: DeviceState,
    private readonly peripheral: Peripheral,
    readonly clock: Clock,
    readonly crypto: Crypto
  ) {
    this.shelf = new DeviceShelf(state, clock, crypto, () => this.save());
    this.start();
  }

  start(): void {
    this.shelf.halted = false;
    this.peripheral.start((pipe) => void this.admit(pipe));
    this.every(SWEEP_MS, () => this.shelf.sweep());
    this.every(NEW_BEACON_MS, () => {
      this.beacon = makeBeacon(this.crypto, this.state.beaconKey);
      this.setPairing(this.pairing);
    });
  }

  /** As when the app is killed: only `state` is left. */
  stop(): void {
    this.shelf.halted = true;
    this.pairing = null;
    for (const cancel of this.timers.values()) cancel();
    this.peripheral.stop();
  }

  /** Called after each durable write, and when the pairing screen changes. An op brings its ruling. */
  onChange(listener: (ruling?: Ruling) => void): Cancel {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  showCode(code?: string): string {
    const screen = new PairingScreen(this.clock, this.crypto, code);
    this.setPairing(screen);
    return screen.code;
  }

  hideCode(): void {
    this.setPairing(null);
  }

  tap(cardId: string): void {
    const tap = { cardId, at: isoNow(this.clock) };
    this.state.taps = [tap, ...this.state.taps].slice(0, LIMITS.recentTaps);
    this.save();
    this.tellAll({ t: 'tap', ...tap });
  }

  save(ruling?: Ruling): void {
    for (const listener of [...this.listeners]) listener(ruling);
    if (this.announced === this.state.version) return;
    this.announced = this.state.version;
    this.tellAll({ t: 'changed', version: this.announced });
  }

  forgetCaregiver(id: string): void {
    this.state.caregivers.delete(id);
    this.state.version++;
    this.sessions.get(id)?.close();
    this.save();
  }

  private async admit(pipe: Pipe): Promise<void> {
    const { id: dev, name, beaconKey, caregivers } = this.state;
    const gate: Gate = {
      dev,
      name,
      beaconKey,
      caregivers: () => caregivers.values(),
      beginTry: () => this.beginTry(),
    };
    const channel = new Channel(pipe, this.clock, this.crypto);
    try {
      const who = await admitPhone(channel, gate);
      // One link for each caregiver, so that a late op on an old one can never follow a newer op.
      this.sessions.get(who)?.close();
      this.sessions.set(who, channel);
      channel.onClose(() => this.sessions.delete(who));
      serveCaregiver(channel, who, this);
    } catch (error) {
      channel.close(error);
    }
  }

  private beginTry(): PairingTry | null {
    const screen = this.pairing;
    if (!screen?.takeTry()) return null;
    return {
      code: screen.code,
      enrol: ({ deviceId: id, name }, sessionKey) => {
        if (this.pairing !== screen) return false;
        this.state.caregivers.set(id, { id, name, sessionKey });
        this.state.version++;
        this.hideCode();
        return true;
      },
    };
  }

  private setPairing(screen: PairingScreen | null): void {
    this.pairing = screen;
    this.peripheral.advertise({ pairing: screen !== null, beacon: this.beacon });
    this.save();
  }

  private tellAll(frame: SessionFrame): void {
    for (const session of this.sessions.values()) void session.send(frame);
  }

  private every(ms: number, run: () => void): void {
    this.timers.get(ms)?.();
    this.timers.set(
      ms,
      this.clock.after(ms, () => this.every(ms, run))
    );
    run();
  }
}

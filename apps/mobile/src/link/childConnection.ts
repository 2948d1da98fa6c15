import {
  beaconMatches,
  HandshakeError,
  proveKey,
  SILENCE_MS,
  SilenceError,
  Watchdog,
  type Channel,
} from '@cardlark/protocol';
import type { ChildKeys } from '../platform/keystore';
import type { CorePlatform } from '../platform/platform';
import type { Advertisement } from '../platform/radio';
import type { ChildLink } from './childLink';
import type { ConnectionState, LinkHost } from './types';

const BACK_OFF = { firstMs: 500, mostMs: 10_000 };
const KEYSTORE_RETRY_MS = 5000;

/** One child's connection state, and its link while there is one. */
export class ChildConnection {
  /** Set once the handshake has succeeded. */
  session: Channel | null = null;
  /** While above 0, a pairing is using this device and reconnecting stays out of its way. */
  holds = 0;

  private keys: ChildKeys | null = null;
  private needsPairing = false;
  private last: Pick<Advertisement, 'deviceId' | 'beacon'> | null = null;
  private readonly nearby: Watchdog;
  private attempt: { channel?: Channel; ended?: Promise<void>; dropped?: boolean } | null = null;
  private failures = 0;
  private retryAt = 0;

  constructor(
    readonly id: string,
    private readonly platform: CorePlatform,
    private readonly link: ChildLink,
    private readonly host: Pick<LinkHost, 'onStatus' | 'onSession'>
  ) {
    this.nearby = new Watchdog(platform.clock, SILENCE_MS, () => this.report());
    void this.loadKeys();
  }

  get linked(): boolean {
    return this.session !== null || (this.attempt !== null && !this.attempt.dropped);
  }

  get ready(): boolean {
    return (
      !this.session &&
      !this.attempt &&
      this.holds === 0 &&
      this.platform.clock.elapsed() >= this.retryAt
    );
  }

  sent({ deviceId, beacon }: Advertisement): boolean {
    if (beacon === null) return deviceId === this.last?.deviceId;
    if (beacon === this.last?.beacon) return true;
    return this.keys !== null && beaconMatches(this.platform.crypto, this.keys.beaconKey, beacon);
  }

  heard(advertisement: Advertisement): void {
    const wasAway = this.nearby.starved;
    this.last = advertisement;
    this.nearby.feed();
    if (wasAway) this.report();
  }

  connect(deviceId: string): void {
    if (!this.keys) return;
    const { sessionKey } = this.keys;
    const attempt: typeof this.attempt = (this.attempt = {});
    const open = async (): Promise<Channel> => {
      const channel = (attempt.channel = await this.link.connect(deviceId));
      if (attempt.dropped) channel.close();
      await proveKey(channel, sessionKey);
      return channel;
    };
    attempt.ended = open()
      .finally(() => (this.attempt = null))
      .then(
        (channel) => this.begin(channel),
        (error: unknown) => {
          // A refusal is not authenticated, so it deletes nothing and the phone keeps trying.
          this.needsPairing ||= error instanceof HandshakeError && error.reason !== 'unproven';
          attempt.channel?.close();
          this.backOff();
        }
      );
    this.report();
  }

  /** Takes over the link on which a pairing has just ended. */
  adopt(channel: Channel, keys: ChildKeys, advertisement: Advertisement): void {
    this.keys = keys;
    this.heard(advertisement);
    this.begin(channel);
  }

  /** Resolves once the radio is no longer connecting to this device either. */
  async drop(): Promise<void> {
    this.session?.close();
    if (!this.attempt) return;
    this.attempt.dropped = true;
    this.attempt.channel?.close();
    await this.attempt.ended;
  }

  private async loadKeys(): Promise<void> {
    try {
      const stored = await this.platform.keystore.load(this.id);
      this.keys ??= stored;
      this.needsPairing ||= this.keys === null;
      this.report();
    } catch {
      this.platform.clock.after(KEYSTORE_RETRY_MS, () => void this.loadKeys());
    }
  }

  private begin(channel: Channel): void {
    const began = this.platform.clock.elapsed();
    this.session?.close();
    this.session = channel;
    this.needsPairing = false;
    this.report();
    this.host.onSession(this.id, channel);
    channel.onClose((cause) => {
      this.session = null;
      if (cause instanceof SilenceError) this.nearby.stop();
      if (this.platform.clock.elapsed() - began > BACK_OFF.mostMs) this.failures = 0;
      this.backOff();
    });
  }

  /** Sets no timer: the first advertisement after the wait starts the next try, with a fresh id. */
  private backOff(): void {
    const [random = 0] = this.platform.crypto.randomBytes(1);
    const least = Math.min(BACK_OFF.firstMs * 2 ** this.failures++, BACK_OFF.mostMs / 2);
    this.retryAt = this.platform.clock.elapsed() + least * (1 + random / 256);
    this.report();
  }

  private state(): ConnectionState {
    if (this.session) return 'connected';
    if (this.nearby.starved) return 'away';
    return this.attempt ? 'connecting' : 'inRange';
  }

  private report(): void {
    this.host.onStatus(this.id, { connection: this.state(), needsPairing: this.needsPairing });
  }
}

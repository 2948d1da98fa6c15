import { HandshakeError, sleep, type PairingRequest } from '@cardlark/protocol';
import type { CorePlatform } from '../platform/platform';
import type { Advertisement } from '../platform/radio';
import { ChildConnection } from './childConnection';
import type { ChildLink } from './childLink';
import { searchForDevice, type Match } from './pairingSearch';
import { Presence } from './presence';
import { PairingError, type BluetoothState, type FoundDevice, type LinkHost } from './types';

/** Phones limit their connections. */
const MAX_LINKS = 4;
/** Time for `unpair` to leave the system's buffer before the link is ended. */
const GOODBYE_MS = 2000;

/** Keeps this phone linked to the children who are near, and pairs it with new ones. */
export class Links {
  private readonly connections = new Map<string, ChildConnection>();
  private readonly presence: Presence;

  constructor(
    private readonly platform: CorePlatform,
    private readonly link: ChildLink,
    private readonly host: LinkHost
  ) {
    this.presence = new Presence(platform, link, host.onBluetooth);
    this.presence.listen((advertisement) => this.hear(advertisement));
    for (const { id } of host.children()) this.connectionOf(id);
    void this.presence.readPermission('check');
  }

  /** Asks for the permission if the system still allows that, and resolves with the new state. */
  requestBluetooth(): Promise<BluetoothState> {
    return this.presence.readPermission('request');
  }

  /** Rejects with `PairingError`. Aborting also drops a found device that has not been joined. */
  async findDevice(request: PairingRequest, signal: AbortSignal): Promise<FoundDevice> {
    if ((await this.requestBluetooth()) !== 'on') throw new PairingError('bluetooth');
    const held: ChildConnection[] = [];
    const release = (): void => held.splice(0).forEach((connection) => connection.holds--);

    const match = await searchForDevice(request, {
      clock: this.platform.clock,
      presence: this.presence,
      signal,
      connect: async (advertisement) => {
        const known = this.senderOf(advertisement);
        if (known) {
          known.holds++;
          held.push(known);
          await known.drop();
        }
        return this.link.connect(advertisement.deviceId);
      },
    }).catch((error: unknown) => {
      release();
      throw error;
    });
    match.channel.onClose(release);
    return this.offer(match, signal, release);
  }

  /** Removes the child's keys, and tells its device if that is connected. */
  async forget(childId: string): Promise<void> {
    const connection = this.connections.get(childId);
    this.connections.delete(childId);
    const goodbye = connection?.session?.request({ t: 'unpair' }).catch(() => undefined);
    try {
      await this.platform.keystore.remove(childId);
    } finally {
      await Promise.race([goodbye, sleep(this.platform.clock, GOODBYE_MS)]);
      void connection?.drop();
    }
  }

  stop(): void {
    this.presence.stop();
    for (const connection of this.connections.values()) void connection.drop();
  }

  private offer(
    { device, channel, advertisement }: Match,
    signal: AbortSignal,
    onJoined: () => void
  ): FoundDevice {
    const abandon = (): void => channel.close();
    signal.addEventListener('abort', abandon);
    return {
      dev: device.dev,
      name: device.name,
      join: async (caregiver, adopt) => {
        signal.removeEventListener('abort', abandon);
        try {
          const keys = await device.join(caregiver).catch((error: unknown) => {
            throw new PairingError(error instanceof HandshakeError ? 'expired' : 'dropped');
          });
          await this.platform.keystore.save(device.dev, keys);
          await adopt?.();
          const connection = this.connectionOf(device.dev);
          await connection.drop();
          this.makeRoomFor(connection);
          connection.adopt(channel, keys, advertisement);
          onJoined();
        } catch (error) {
          abandon();
          throw error;
        }
      },
    };
  }

  private connectionOf(childId: string): ChildConnection {
    const isListed = (): boolean => this.connections.get(childId) === connection;
    const connection: ChildConnection =
      this.connections.get(childId) ??
      new ChildConnection(childId, this.platform, this.link, {
        onStatus: (id, status) => isListed() && this.host.onStatus(id, status),
        onSession: (id, session) =>
          isListed() ? this.host.onSession(id, session) : session.close(),
      });
    this.connections.set(childId, connection);
    return connection;
  }

  private senderOf(advertisement: Advertisement): ChildConnection | undefined {
    return [...this.connections.values()].find((connection) => connection.sent(advertisement));
  }

  private hear(advertisement: Advertisement): void {
    const connection = this.senderOf(advertisement);
    connection?.heard(advertisement);
    if (connection?.ready && this.makeRoomFor(connection))
      connection.connect(advertisement.deviceId);
  }

  /** The current child comes first, then those with changes waiting. */
  private makeRoomFor(newcomer: ChildConnection): boolean {
    const linked = [...this.connections.values()].filter((connection) => connection.linked);
    if (linked.length < MAX_LINKS) return true;
    const claims = new Map(
      this.host
        .children()
        .map(({ id, isCurrent, hasWaiting }) => [id, isCurrent ? 2 : Number(hasWaiting)])
    );
    const claim = ({ id }: ChildConnection): number => claims.get(id) ?? 0;
    const weakest = linked.reduce((a, b) => (claim(b) < claim(a) ? b : a));
    if (claim(weakest) >= claim(newcomer)) return false;
    void weakest.drop();
    return true;
  }
}

import type { Air } from '../radio/air';
import type { AirLink, End } from '../radio/airLink';
import type { Random } from '../stand-ins/random';

/** A sealed ping is one chunk of this length, or three on a 20-byte link. */
const PING = { bytes: 38, smallChunks: 3 };
const BUSY_MS = 100;

/** Returns what arrives in place of the packet. */
export type Strike = (link: AirLink, from: End, packet: Uint8Array) => Uint8Array[];

/** Holds faults back until data is moving, since one that strikes an idle link proves little. */
export class Traffic {
  private readonly armed: { chunksLeft: number; name?: string; strike: Strike }[] = [];
  private readonly lasting = new Map<AirLink, Strike>();
  private readonly busyAt = new Map<string, number>();

  constructor(
    private readonly air: Air,
    private readonly random: Random
  ) {
    air.interference = (link, from, packet) => this.carry(link, from, packet);
  }

  isBusy(name: string, withinMs = BUSY_MS): boolean {
    return this.air.clock.elapsed() - (this.busyAt.get(name) ?? -Infinity) <= withinMs;
  }

  /** Strikes one of the next chunks of data, on any link or on those of one name. */
  soon(strike: Strike, name?: string): void {
    this.armed.push({ chunksLeft: this.random.int(0, 30), name, strike });
  }

  /** Strikes every further chunk on this link. */
  fromNowOn(link: AirLink, strike: Strike): void {
    this.lasting.set(link, strike);
  }

  calm(): void {
    this.armed.length = 0;
  }

  private carry(link: AirLink, from: End, packet: Uint8Array): Uint8Array[] {
    const lasting = this.lasting.get(link);
    if (lasting) return lasting(link, from, packet);
    const total = new DataView(packet.buffer, packet.byteOffset).getUint16(3);
    const idle =
      link.mtu < PING.bytes
        ? total === PING.smallChunks
        : total === 1 && packet.length === PING.bytes;
    if (idle) return [packet];

    const names = [link.names.phone, link.names.child];
    for (const name of names) this.busyAt.set(name, this.air.clock.elapsed());
    const due = this.armed.findIndex(
      (fault) => (!fault.name || names.includes(fault.name)) && fault.chunksLeft-- <= 0
    );
    const [fault] = due < 0 ? [] : this.armed.splice(due, 1);
    return fault ? fault.strike(link, from, packet) : [packet];
  }
}

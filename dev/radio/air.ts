import type { Os } from '@cardlark/mobile/src/platform/system';
import type { Clock, Pipe } from '@cardlark/protocol';
import type { Broadcast, Peripheral } from '../child-device/peripheral';
import { Listeners } from '../stand-ins/listeners';
import { AirLink, type AirLinkOptions } from './airLink';
import type { RadioProfile } from './profiles';

const SUPERVISION_MS: Record<Os, number> = { ios: 2000, android: 5000 };

/** A child's device, as the air knows it. */
export interface Station {
  readonly name: string;
  readonly os: Os;
  address: string;
  rssi: number;
  broadcast: Broadcast | null;
  accept: ((pipe: Pipe) => void) | null;
}

/** The space between the phones and the children's devices, each known by its name. */
export class Air {
  readonly stations = new Map<string, Station>();
  readonly links = new Set<AirLink>();
  /** Hears every packet that is written or notified, as a bystander could. */
  readonly packets = new Listeners<{ from: string; packet: Uint8Array; link: AirLink }>();
  /** Set to lose, repeat, reorder or damage packets. */
  interference: AirLinkOptions['carry'] | null = null;

  private readonly apart = new Set<string>();
  private addresses = 0;

  constructor(
    readonly clock: Clock,
    /** For the links that are made from now on. */
    public profile: RadioProfile
  ) {}

  peripheral(name: string, os: Os): Peripheral {
    const station: Station = { name, os, address: '', rssi: -60, broadcast: null, accept: null };
    this.stations.set(name, station);
    return {
      start: (accept) => (station.accept = accept),
      advertise: (broadcast) => {
        station.broadcast = broadcast;
        // A device takes a new address whenever its advertising restarts.
        station.address = `address-${++this.addresses}`;
      },
      stop: () => {
        station.accept = null;
        for (const link of this.links) if (link.names.child === name) link.end();
      },
    };
  }

  inRange(phone: string, child: string): boolean {
    return !this.apart.has(`${phone}\n${child}`);
  }

  setInRange(phone: string, child: string, inRange: boolean): void {
    this.apart[inRange ? 'delete' : 'add'](`${phone}\n${child}`);
    for (const link of this.links) {
      if (link.names.phone === phone && link.names.child === child) link.setInRange(inRange);
    }
  }

  heardBy(phone: string): Station[] {
    return [...this.stations.values()].filter(
      ({ name, accept }) => accept && this.inRange(phone, name)
    );
  }

  connect(phone: string, os: Os, station: Station): AirLink {
    const link = new AirLink(this.clock, {
      names: { phone, child: station.name },
      profile: this.profile,
      supervisionMs: SUPERVISION_MS[os],
      onWrite: (over, from, packet) =>
        this.packets.emit({ from: over.names[from], packet, link: over }),
      carry: (over, from, packet) => this.interference?.(over, from, packet) ?? [packet],
      onEnd: (ended) => this.links.delete(ended),
    });
    this.links.add(link);
    station.accept?.(link.pipe('child'));
    return link;
  }
}

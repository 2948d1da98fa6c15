import { BYSTANDER } from '../checker/endChecks';
import { oneIn } from '../dice';
import type { Strike } from '../traffic';
import type { Steps, Turn } from './step';

function onChunk(
  kind: string,
  strike: (turn: Turn, ...chunk: Parameters<Strike>) => Uint8Array[]
): Steps<Turn> {
  const arm = (turn: Turn): void =>
    turn.stage.traffic.soon((link, from, packet) => {
      turn.stage.fault(kind, link.names[from]);
      return strike(turn, link, from, packet);
    });
  return { [kind]: [1, arm] };
}

export const radioFaults: Steps<Turn> = {
  ...onChunk('link cut', (_, link) => {
    link.end();
    return [];
  }),
  ...onChunk('chunk lost', () => []),
  ...onChunk('chunk repeated', (_, _link, _from, packet) => [packet, packet]),
  ...onChunk('chunk damaged', ({ random }, _link, _from, packet) => {
    const at = random.int(0, packet.length - 1);
    if (oneIn(random, 4)) return [packet.slice(0, at)];
    return [packet.with(at, (packet[at] ?? 0) ^ (1 << random.int(0, 7)))];
  }),
  ...onChunk('chunks reordered', ({ stage }, link, end, packet) => {
    const held = [packet];
    stage.traffic.fromNowOn(link, (_, from, next) =>
      from === end ? [next, ...held.splice(0)] : [next]
    );
    return [];
  }),

  'reply lost': [
    2,
    ({ stage, random, device }) => {
      const stop = device.onChange((ruling) => {
        if (!ruling) return;
        stop();
        const phone = device.state.caregivers.get(ruling.who)?.name;
        stage.fault('reply lost', device.state.name);
        for (const link of stage.air.links) {
          if (link.names.phone !== phone || link.names.child !== device.state.name) continue;
          if (oneIn(random, 3))
            stage.traffic.fromNowOn(link, (_, from, packet) => (from === 'child' ? [] : [packet]));
          else link.end();
        }
      });
      stage.disarms.push(stop);
    },
  ],

  'leaves or returns': [
    8,
    ({ stage, phone, device }) => {
      const { air, journal } = stage;
      const { name } = device.state;
      const near = !air.inRange(phone.name, name);
      if (near) journal.note(`${phone.name} is near ${name} again`);
      else stage.fault('out of range', phone.name);
      air.setInRange(phone.name, name, near);
    },
  ],

  'all meet': [
    2,
    async ({ stage, random }) => {
      stage.journal.note('Everyone is in range');
      stage.setAllInRange(true);
      await stage.clock.advance(random.int(1000, 3000));
    },
  ],

  'all part': [
    1,
    ({ stage }) => {
      stage.journal.note('Nobody is in range');
      stage.setAllInRange(false);
    },
  ],

  /** The packets that a phone sent on an earlier link, played again to the simulated device. */
  'link replayed': [
    1,
    ({ stage, phone, device }) => {
      const { air, recording } = stage;
      const station = air.stations.get(device.state.name);
      const sent = recording.filter(
        ({ from, link }) => from === phone.name && link.names.child === device.state.name
      );
      if (!station?.accept || sent.length === 0) return;
      stage.fault('link replayed', device.state.name);
      const link = air.connect(BYSTANDER, 'ios', station);
      link.negotiateMtu();
      const frames = sent.filter((frame) => frame.link === sent[0]?.link).slice(0, 4);
      frames.forEach(({ packets }, index) =>
        stage.clock.after(index * 200, () => {
          for (const packet of link.ended ? [] : packets) void link.pipe('phone').write(packet);
        })
      );
    },
  ],
};

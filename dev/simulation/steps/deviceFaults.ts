import { hashOf } from '../checker/deviceWatch';
import { oneIn, pick } from '../dice';
import type { Steps, Turn } from './step';

/** Longer than a child's device keeps a file that no card names. */
export const NIGHT_MS = 12 * 60_000;

function nowOrMidTransfer(
  { stage, random }: Turn,
  kind: string,
  name: string,
  strike: () => void
): void {
  const run = (): void => {
    stage.fault(kind, name);
    strike();
  };
  if (oneIn(random, 2)) return run();
  stage.traffic.soon((_link, _from, packet) => {
    run();
    return [packet];
  }, name);
}

export const deviceFaults: Steps<Turn> = {
  'app killed': [
    3,
    ({ stage, random, phone }) => {
      const { launch } = phone;
      if (stage.doomed.has(launch)) return;
      stage.doomed.add(launch);
      launch.killAfterWrites(random.int(0, 12));
      stage.disarms.push(
        launch.onKilled(() => stage.fault('app killed', phone.name)),
        () => launch.killAfterWrites(Infinity)
      );
    },
  ],

  'device killed': [
    2,
    ({ stage, random, device }) => {
      let writesLeft = random.int(0, 4);
      const stop = device.onChange(() => {
        if (device.shelf.halted || writesLeft-- > 0) return;
        stop();
        stage.fault('device killed', device.state.name);
        device.stop();
        stage.clock.after(random.int(100, 3000), () => device.start());
      });
      stage.disarms.push(stop);
    },
  ],

  'phone full': [
    1,
    (turn) => {
      const { stage, random, phone } = turn;
      nowOrMidTransfer(turn, 'phone full', phone.name, () => {
        phone.hardware.setStorage(
          oneIn(random, 3) ? 'low' : pick(random, [0, random.int(0, 16_000)])
        );
        stage.clock.after(random.int(100, 8000), () => phone.hardware.setStorage('plenty'));
      });
    },
  ],

  'device full': [
    2,
    (turn) => {
      const { shelf, state } = turn.device;
      if (shelf.capacity < Infinity) {
        turn.stage.journal.note(`${state.name} has room again`);
        shelf.capacity = Infinity;
      } else {
        nowOrMidTransfer(turn, 'device full', state.name, () => {
          shelf.capacity = shelf.used + pick(turn.random, [0, 500, 4000]);
        });
      }
    },
  ],

  /** Once in a run, since a file whose hash is bad twice is rightly given up. */
  'part damaged': [
    1,
    ({ stage, random, phone: { name, hardware }, device }) => {
      const damage = (owner: string, bytes: Uint8Array): Uint8Array => {
        stage.fault('part damaged', owner);
        return bytes.map((byte) => byte ^ 1);
      };
      const onPhone = oneIn(random, 2);
      const stop = stage.air.packets.add(() => {
        if (stage.journal.counts['faults: part damaged']) return stop();
        if (!oneIn(random, 20)) return;
        if (onPhone) {
          const path = hardware.listFiles().find((file) => file.includes('/parts/'));
          const bytes = path && hardware.disk.free > 0 && hardware.readFile(path);
          // A complete one may already have passed its check.
          if (bytes && !path.endsWith(hashOf(bytes))) hardware.writeFile(path, damage(name, bytes));
        } else {
          const [part] = device.state.parts;
          if (part) device.state.parts.set(part[0], damage(device.state.name, part[1]));
        }
      });
    },
  ],

  'clock jumped': [
    2,
    ({ stage, random, phone, device }) => {
      const name = pick(random, [phone.name, device.state.name]);
      const reach = pick(random, [60_000, 4e10]);
      const clock = stage.clocks.get(name);
      if (clock) clock.offsetMs += random.int(-reach, reach);
      stage.fault('clock jumped', name);
    },
  ],

  'app covered': [
    1,
    ({ stage, random, phone }) => {
      stage.fault('app covered', phone.name);
      phone.hardware.setForeground(false);
      stage.clock.after(random.int(100, 12_000), () => phone.hardware.setForeground(true));
    },
  ],

  'all apps closed': [
    1,
    async ({ stage, random }) => {
      if (oneIn(random, 2)) return;
      stage.journal.note('All apps are closed for 12 minutes');
      stage.journal.count('faults: all apps closed');
      stage.disarm();
      for (const phone of stage.phones) phone.launch.kill();
      await stage.clock.advance(NIGHT_MS);
    },
  ],
};

import { standInAudio } from '@cardlark/dev/stand-ins/sound/standInAudio';
import { SYSTEMS, testPhone } from '@cardlark/dev/stand-ins/testPhone';
import { sleep, StorageFullError } from '@cardlark/protocol';

/** A clip holds its take's number, once for each millisecond. */
function studio(clock) {
  const room = { live: new Set(), mostAtOnce: 0, takes: 0, heardWhole: [] };
  const enter = (token) => (room.mostAtOnce = Math.max(room.mostAtOnce, room.live.add(token).size));

  room.microphone = async (format) => {
    const [take, openedAt] = [++room.takes, clock.elapsed()];
    room.format = format;
    enter(take);
    return {
      decibels: () => -15,
      async close() {
        room.live.delete(take);
        return new Uint8Array(clock.elapsed() - openedAt).fill(take);
      },
    };
  };
  room.speaker = async (clip, onEnd) => {
    await sleep(clock, 20);
    const end = (interrupted) => {
      if (!room.live.delete(end)) return;
      if (!interrupted) room.heardWhole.push(clip[0]);
      onEnd({ ms: clip.length, interrupted });
    };
    enter(end);
    clock.after(clip.length, () => end(false));
    room.interrupt = () => end(true);
    return () => room.live.delete(end);
  };
  return room;
}

describe.each(SYSTEMS)('audio on %s', (os) => {
  let clock, hardware, room, audio;
  const clip = (take, ms) => new Uint8Array(ms).fill(take);

  async function hold(path, ms, onProgress = () => undefined) {
    const recording = audio.record(path, onProgress);
    await clock.advance(ms);
    return clock.finish(recording.stop());
  }

  beforeEach(async () => {
    const phone = await testPhone(os);
    ({ clock, hardware } = phone);
    room = studio(clock);
    audio = standInAudio(hardware, phone.launch, room);
    hardware.writeFile('word.m4a', clip(99, 500));
  });

  afterEach(async () => {
    await clock.advance(1000);
    expect(room.live.size).toBe(0);
    expect(room.mostAtOnce).toBeLessThan(2);
  });

  test('records in mono at 22 kHz, with progress and a level', async () => {
    const onProgress = jest.fn();
    expect(await hold('a.m4a', 3100, onProgress)).toBe(3000);
    expect(hardware.readFile('a.m4a')).toEqual(clip(1, 3000));
    expect(onProgress).toHaveBeenLastCalledWith({ ms: 3000, level: 0.75 });
    expect(room.format).toMatchObject({
      AudioQuality: 'low',
      AudioChannels: 1,
      AudioSamplingRate: 22_050,
    });
  });

  test('keeps the whole clip when it is saved while the recorder is closing', async () => {
    const recording = audio.record('a.m4a', () => undefined);
    await clock.advance(1100);
    recording.stop();
    await clock.advance(10);
    expect(await clock.finish(recording.stop())).toBe(1000);
    expect(hardware.readFile('a.m4a')).toEqual(clip(1, 1000));
  });

  test.each([0, 50])(
    'gives no clip, and never the last one, for a release after %i ms',
    async (ms) => {
      await hold('a.m4a', 1100);
      expect(await hold('b.m4a', ms)).toBe(0);
      expect(hardware.listFiles()).toEqual(['a.m4a', 'word.m4a']);
      expect(hardware.readFile('a.m4a')).toEqual(clip(1, 1000));
    }
  );

  test('takes a clip too short for Android to close as none', async () => {
    expect(await hold('a.m4a', 150)).toBe(os === 'android' ? 0 : 50);
    expect(hardware.listFiles().includes('a.m4a')).toBe(os === 'ios');
  });

  test('plays 20 times, records, and plays again', async () => {
    for (let turn = 0; turn < 20; turn++) await clock.finish(audio.play('word.m4a'));
    await hold('a.m4a', 1100);
    await clock.finish(audio.play('a.m4a'));
    expect(room.heardWhole).toEqual([...Array(20).fill(99), 1]);
  });

  test.each([0, 10, 100])('ends each sound for the next, %i ms later', async (gap) => {
    const plays = [];
    for (let turn = 0; turn < 20; turn++) {
      plays.push(audio.play('word.m4a'));
      await clock.advance(gap);
    }
    await clock.finish(Promise.all(plays));
    expect(room.heardWhole).toEqual([99]);
  });

  test('ends a sound for a recording, and the recording for a sound', async () => {
    const playing = audio.play('word.m4a');
    await clock.advance(100);
    const recording = audio.record('a.m4a', () => undefined);
    await clock.advance(1100);
    await clock.finish(Promise.all([playing, audio.play('a.m4a')]));
    expect(await recording.stop()).toBe(1000);
    expect(room.heardWhole).toEqual([1]);
  });

  test('stops a sound that is still starting', async () => {
    const playing = audio.play('word.m4a');
    await clock.advance(5);
    await clock.finish(Promise.all([audio.stopPlaying(), playing]));
    await clock.advance(1000);
    expect(room.heardWhole).toEqual([]);
  });

  test('does not wait for a sound that a call interrupted', async () => {
    const playing = audio.play('word.m4a');
    await clock.advance(100);
    room.interrupt();
    await expect(clock.finish(playing)).resolves.toBeUndefined();
  });

  test('works again after a missing file and a denied microphone', async () => {
    await expect(clock.finish(audio.play('gone.m4a'))).rejects.toThrow('does not exist');
    hardware.setPermission('microphone', false);
    await expect(hold('a.m4a', 1100)).rejects.toThrow('denied');
    hardware.setPermission('microphone', true);
    expect(await hold('b.m4a', 1100)).toBe(1000);
  });

  test.each([0, 1500])('keeps no cut clip on a disk with %i bytes free', async (free) => {
    hardware.setStorage(free);
    await expect(hold('a.m4a', 3100)).rejects.toBeInstanceOf(StorageFullError);
    expect(hardware.listFiles()).toEqual(['word.m4a']);
  });
});

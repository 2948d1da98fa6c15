import { LIMITS } from '@cardlark/protocol';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Recording, RecordingProgress } from '../../../platform/audio';
import { useApp, useForeground } from '../../common/hooks/useApp';
import { useChild } from '../../common/hooks/useChild';
import { useSubmit } from '../../common/hooks/useSubmit';

const SHORTEST_MS = 400;
/** A tap this soon after a take began or ended was not aimed at the button's new meaning. */
const SETTLE_MS = 700;
/** Stopping takes a moment, and the clip must end within the limit. */
const STOP_AT_MS = LIMITS.soundMs - 200;

export interface Recorder {
  /** Null unless it is recording. */
  readonly progress: RecordingProgress | null;
  /** From the start of a take until it has been kept or dropped. */
  readonly busy: boolean;
  readonly tooShort: boolean;
  readonly failure: string | undefined;
  start(): void;
  stop(): void;
  /** Starts or stops. A double or late tap on Stop does not record over the take. */
  toggle(): void;
}

/** `onTake` gets the scratch path of each take that is long enough. */
export function useRecorder(
  onTake: (path: string) => unknown,
  { keepOnLeaving = false }: { keepOnLeaving?: boolean } = {}
): Recorder {
  const { audio, clock, files, haptics } = useApp().platform;
  const { media } = useChild();
  const take = useRef<{ path: string; recording: Recording } | null>(null);
  const changedAt = useRef(-Infinity);
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  const [tooShort, setTooShort] = useState(false);

  const finish = useSubmit(async (path: string, recording: Recording) => {
    const short = (await recording.stop()) < SHORTEST_MS;
    setTooShort(short);
    haptics.play(short ? 'warning' : 'tick');
    await (short ? files.remove(path) : onTake(path));
  });

  function start(): void {
    if (take.current || finish.busy) return;
    haptics.play('tick');
    setTooShort(false);
    setProgress({ ms: 0, level: 0 });
    const path = media.scratchPath('sound');
    take.current = {
      path,
      recording: audio.record(path, (next) => take.current?.path === path && setProgress(next)),
    };
  }

  function stop(): void {
    if (!take.current) return;
    finish.submit(take.current.path, take.current.recording);
    take.current = null;
    setProgress(null);
  }

  function toggle(): void {
    if (clock.elapsed() - changedAt.current < SETTLE_MS) return;
    changedAt.current = clock.elapsed();
    if (take.current) stop();
    else start();
  }

  // The recorder has no limit of its own, and does not notice a call or a switch of apps.
  const mustStop = !useForeground() || (progress?.ms ?? 0) >= STOP_AT_MS;
  const stopNow = useEffectEvent(() => {
    if (take.current) changedAt.current = clock.elapsed();
    stop();
  });
  useEffect(() => (mustStop ? stopNow() : undefined), [mustStop]);
  const leave = useEffectEvent(() => {
    if (keepOnLeaving) stop();
    else take.current?.recording.stop().catch(() => undefined);
  });
  useEffect(() => () => leave(), []);

  return {
    progress,
    busy: progress !== null || finish.busy,
    tooShort,
    failure: finish.failure,
    start,
    stop,
    toggle,
  };
}

import type { AudioSet } from 'react-native-nitro-sound';
import { hum } from '../sound/hum';
import type { Capture, Microphone } from '../sound/recorder';
import { toBytes } from './blobs';
import { closeStream, openStream } from './mediaStreams';

function capture(stream: MediaStream, format: AudioSet): Capture {
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: format.AudioEncodingBitRate });
  const recorded = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();

  const context = new AudioContext();
  const meter = context.createAnalyser();
  const samples = new Float32Array(meter.fftSize);
  context.createMediaStreamSource(stream).connect(meter);

  return {
    decibels() {
      meter.getFloatTimeDomainData(samples);
      return 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
    },
    async close() {
      recorder.stop();
      closeStream(stream);
      void context.close();
      return toBytes(await recorded);
    },
  };
}

function generated(): Capture {
  const startedAt = performance.now();
  return {
    decibels: () => -24 + 14 * Math.sin(performance.now() / 110),
    close: async () => hum(performance.now() - startedAt, Math.random),
  };
}

/** The computer's microphone, or a generated tune where there is none. */
export const microphone: Microphone = async (format) => {
  const stream = await openStream({ audio: { channelCount: format.AudioChannels } });
  return stream ? capture(stream, format) : generated();
};

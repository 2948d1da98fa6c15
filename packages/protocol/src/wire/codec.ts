import { concatBytes } from '@noble/hashes/utils.js';
import { deflateSync, Inflate, inflateSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { handshakeFrameSchemas } from './handshakeFrames';
import { sessionFrameSchemas, type FramesOf, type SessionFrame } from './sessionFrames';

export type Frame = SessionFrame | FramesOf<typeof handshakeFrameSchemas>;
export type FrameOf<T extends Frame['t']> = Extract<Frame, { t: T }>;

const schemas = new Map<string, z.ZodType<object>>(
  Object.entries({ ...handshakeFrameSchemas, ...sessionFrameSchemas })
);
const envelope = z.object({ t: z.string() });

/** About the most by which deflate can shrink anything. */
const MAX_RATIO = 1024;
/** Deflate cannot shrink a text this short, and its tables take 160 KiB for each try. */
const STORED_BYTES = 64;
/** Even a frame that inflates as far as deflate allows is quickly done with at this size. */
const ONE_STEP_BYTES = 4096;

let scratch = new Uint8Array(0);

export function isSessionFrame(frame: Frame): frame is SessionFrame {
  return frame.t in sessionFrameSchemas;
}

export function encodeFrame(frame: Frame): Uint8Array {
  const text = strToU8(JSON.stringify(frame));
  return deflateSync(text, { level: text.length <= STORED_BYTES ? 0 : 6 });
}

/** Null for a frame of an unknown type. Throws for anything else that is not a valid frame. */
export function decodeFrame(deflated: Uint8Array, maxBytes: number): Frame | null {
  const inflate = deflated.length <= ONE_STEP_BYTES ? inflateAtOnce : inflateInSteps;
  const json: unknown = JSON.parse(strFromU8(inflate(deflated, maxBytes)));
  const { t } = envelope.parse(json);
  const schema = schemas.get(t);
  return schema ? ({ ...schema.parse(json), t } as Frame) : null;
}

/** For nearly all frames, since a stream would allocate 160 KiB each time. The next call overwrites it. */
function inflateAtOnce(deflated: Uint8Array, maxBytes: number): Uint8Array {
  if (scratch.length <= maxBytes) scratch = new Uint8Array(maxBytes + 1);
  const bytes = inflateSync(deflated, { out: scratch.subarray(0, maxBytes + 1) });
  if (bytes.length > maxBytes) throw new Error('A frame inflates too far');
  return bytes;
}

/** Goes in small steps, so that a frame which inflates too far is refused before it is held. */
function inflateInSteps(deflated: Uint8Array, maxBytes: number): Uint8Array {
  const parts: Uint8Array[] = [];
  let size = 0;
  const stream = new Inflate((part) => {
    size += part.length;
    if (size > maxBytes) throw new Error('A frame inflates too far');
    parts.push(part);
  });
  const step = Math.ceil(maxBytes / MAX_RATIO);
  for (let at = 0; at < deflated.length; at += step) {
    stream.push(deflated.subarray(at, at + step), at + step >= deflated.length);
  }
  return concatBytes(...parts);
}

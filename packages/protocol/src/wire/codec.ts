import { concatBytes } from '@noble/hashes/utils.js';
import { deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';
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
const MIN_STEP_BYTES = 64;

export function isSessionFrame(frame: Frame): frame is SessionFrame {
  return frame.t in sessionFrameSchemas;
}

export function encodeFrame(frame: Frame): Uint8Array {
  return deflateSync(strToU8(JSON.stringify(frame)));
}

/** Null for a frame of an unknown type. Throws for anything else that is not a valid frame. */
export function decodeFrame(deflated: Uint8Array, maxBytes: number): Frame | null {
  const json: unknown = JSON.parse(strFromU8(inflate(deflated, maxBytes)));
  const { t } = envelope.parse(json);
  const schema = schemas.get(t);
  return schema ? ({ ...schema.parse(json), t } as Frame) : null;
}

/** Goes in small steps, so that a frame which inflates too far is refused before it is held. */
function inflate(deflated: Uint8Array, maxBytes: number): Uint8Array {
  const parts: Uint8Array[] = [];
  let size = 0;
  const stream = new Inflate((part) => {
    size += part.length;
    if (size > maxBytes) throw new Error('A frame inflates too far');
    parts.push(part);
  });
  const step = Math.max(MIN_STEP_BYTES, maxBytes / MAX_RATIO);
  for (let at = 0; at < deflated.length; at += step) {
    stream.push(deflated.subarray(at, at + step), at + step >= deflated.length);
  }
  return concatBytes(...parts);
}

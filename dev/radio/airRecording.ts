import { inflateRawSync } from 'node:zlib';
import type { Air } from './air';
import type { AirLink } from './airLink';

const HEADER_BYTES = 5;

export interface RecordedFrame {
  readonly from: string;
  readonly link: AirLink;
  readonly packets: Uint8Array[];
}

/** Keeps every frame from now on, as a bystander could. It uses none of the protocol's code. */
export function recordAir(air: Air): RecordedFrame[] {
  const frames: RecordedFrame[] = [];
  air.packets.add(({ from, link, packet }) => {
    if (packet[1] === 0 && packet[2] === 0) frames.push({ from, link, packets: [] });
    frames.findLast((frame) => frame.link === link && frame.from === from)?.packets.push(packet);
  });
  return frames;
}

export function bodyOf({ packets }: RecordedFrame): Buffer {
  return Buffer.concat(packets.map((packet) => packet.subarray(HEADER_BYTES)));
}

/** What a frame says to someone with no key, or null if it is sealed. */
export function readInClear(frame: RecordedFrame): Record<string, unknown> | null {
  try {
    const text = inflateRawSync(bodyOf(frame)).toString();
    return text.startsWith('{"') ? (JSON.parse(text) as Record<string, unknown>) : null;
  } catch {
    return null;
  }
}

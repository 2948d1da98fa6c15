import { base64 } from '@scure/base';
import type { Channel } from '../wire/channel';
import type { Frame, FrameOf } from '../wire/codec';
import { PROTOCOL_VERSION } from '../wire/handshakeFrames';
import type { PairingRequest } from './pairingCode';
import { beginPairing, NONCE_BYTES, reconnectSecrets, sameMac } from './secrets';

/** `unproven`: the other side did not show that it has the same code or key. */
export class HandshakeError extends Error {
  constructor(readonly reason: FrameOf<'refused'>['reason'] | 'unproven') {
    super(`Handshake failed: ${reason}`);
  }
}

export interface Caregiver {
  readonly deviceId: string;
  readonly name: string;
}

export interface ProvenDevice {
  readonly dev: string;
  readonly name: string;
  join(caregiver: Caregiver): Promise<{ sessionKey: Uint8Array; beaconKey: Uint8Array }>;
}

async function ask<T extends Frame['t']>(
  channel: Channel,
  frame: Frame,
  type: T
): Promise<FrameOf<T>> {
  const answer: Frame = await channel.request<Frame['t']>(frame, type, 'refused');
  if (answer.t === 'refused') throw new HandshakeError(answer.reason);
  return answer as FrameOf<T>;
}

/** Shows that this phone knows the code, without sending it. */
export async function proveCode(
  channel: Channel,
  { code, dev }: PairingRequest
): Promise<ProvenDevice> {
  const sid = channel.crypto.randomBytes(NONCE_BYTES);
  const { share, finish } = beginPairing(channel.crypto, 'phone', code, sid);
  const start: Frame = {
    t: 'pair.start',
    v: PROTOCOL_VERSION,
    sid: base64.encode(sid),
    share,
    dev,
  };
  const reply = await ask(channel, start, 'pair.reply');
  const { phone, child } = finish(reply.share);
  if (!sameMac(reply.mac, child.mac)) throw new HandshakeError('unproven');

  const answer = ask(channel, { t: 'pair.confirm', mac: phone.mac }, 'pair.info');
  channel.sealWith(phone.key);
  channel.openWith(child.key);
  const info = await answer;
  if (dev !== undefined && dev !== info.dev) throw new HandshakeError('other');

  return {
    dev: info.dev,
    name: info.name,
    async join({ deviceId, name }) {
      const done = await ask(channel, { t: 'pair.join', deviceId, name }, 'pair.done');
      return {
        sessionKey: base64.decode(done.sessionKey),
        beaconKey: base64.decode(done.beaconKey),
      };
    },
  };
}

/** Each side shows the other that it has the key from their pairing. */
export async function proveKey(channel: Channel, sessionKey: Uint8Array): Promise<void> {
  const nonce = base64.encode(channel.crypto.randomBytes(NONCE_BYTES));
  const challenge = await ask(channel, { t: 'hello', v: PROTOCOL_VERSION, nonce }, 'challenge');
  const { phone, child } = reconnectSecrets(channel.crypto, sessionKey, nonce, challenge.nonce);

  const welcome = ask(channel, { t: 'auth', mac: phone.mac }, 'welcome');
  channel.sealWith(phone.key);
  if (!sameMac((await welcome).mac, child.mac)) throw new HandshakeError('unproven');
  channel.openWith(child.key);
}

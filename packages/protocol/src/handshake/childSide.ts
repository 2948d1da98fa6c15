import { base64 } from '@scure/base';
import type { Channel } from '../wire/channel';
import type { FrameOf } from '../wire/codec';
import { PROTOCOL_VERSION } from '../wire/handshakeFrames';
import { HandshakeError, type Caregiver } from './phoneSide';
import { beginPairing, KEY_BYTES, NONCE_BYTES, reconnectSecrets, sameMac } from './secrets';

export interface PairingTry {
  readonly code: string;
  /** Stores the caregiver and ends the code. False if another phone has used the code meanwhile. */
  enrol(caregiver: Caregiver, sessionKey: Uint8Array): boolean;
}

/** What a child's device knows about who may come in. */
export interface Gate {
  readonly dev: string;
  readonly name: string;
  readonly beaconKey: Uint8Array;
  caregivers(): Iterable<{ readonly id: string; readonly sessionKey: Uint8Array }>;
  /** Counts a try. Null when no code is valid. */
  beginTry(): PairingTry | null;
}

/** Answers whichever handshake the phone starts, and resolves with that caregiver's id. */
export async function admitPhone(channel: Channel, gate: Gate): Promise<string> {
  const first = await channel.receive(['hello', 'pair.start'], Promise.resolve());
  if (first.v !== PROTOCOL_VERSION) return refuse(channel, 'version');
  return first.t === 'hello' ? admitByKey(channel, gate, first) : admitByCode(channel, gate, first);
}

/** Leaves it to the phone or the reply timer to end the link, so that the refusal gets there. */
function refuse(channel: Channel, reason: FrameOf<'refused'>['reason']): Promise<never> {
  // Under a key that nobody has, any further frame ends the link.
  channel.openWith(channel.crypto.randomBytes(KEY_BYTES));
  return channel.request<never>({ t: 'refused', reason });
}

async function admitByCode(
  channel: Channel,
  gate: Gate,
  start: FrameOf<'pair.start'>
): Promise<string> {
  if (start.dev !== undefined && start.dev !== gate.dev) return refuse(channel, 'other');
  const attempt = gate.beginTry();
  if (!attempt) return refuse(channel, 'expired');

  const { share, finish } = beginPairing(
    channel.crypto,
    'child',
    attempt.code,
    base64.decode(start.sid)
  );
  const { phone, child } = finish(start.share);
  const confirm = channel.request({ t: 'pair.reply', share, mac: child.mac }, 'pair.confirm');
  channel.sealWith(child.key);
  if (!sameMac((await confirm).mac, phone.mac)) throw new HandshakeError('unproven');
  channel.openWith(phone.key);

  // No reply timer here: a person is typing their name.
  void channel.send({ t: 'pair.info', dev: gate.dev, name: gate.name });
  const caregiver = await channel.receive(['pair.join']);
  const sessionKey = channel.crypto.randomBytes(KEY_BYTES);
  if (!attempt.enrol(caregiver, sessionKey)) return refuse(channel, 'expired');
  void channel.send({
    t: 'pair.done',
    sessionKey: base64.encode(sessionKey),
    beaconKey: base64.encode(gate.beaconKey),
  });
  return caregiver.deviceId;
}

async function admitByKey(channel: Channel, gate: Gate, hello: FrameOf<'hello'>): Promise<string> {
  const nonce = base64.encode(channel.crypto.randomBytes(NONCE_BYTES));
  const auth = await channel.request({ t: 'challenge', nonce }, 'auth');
  for (const { id, sessionKey } of gate.caregivers()) {
    const { phone, child } = reconnectSecrets(channel.crypto, sessionKey, hello.nonce, nonce);
    if (!sameMac(auth.mac, phone.mac)) continue;
    void channel.send({ t: 'welcome', mac: child.mac });
    channel.sealWith(child.key);
    channel.openWith(phone.key);
    return id;
  }
  return refuse(channel, 'unknown');
}

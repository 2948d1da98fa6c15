import {
  HandshakeError,
  proveCode,
  sleep,
  type Channel,
  type Clock,
  type PairingRequest,
  type ProvenDevice,
} from '@cardlark/protocol';
import type { Advertisement } from '../platform/radio';
import type { Presence } from './presence';
import { PairingError, type PairingFailure } from './types';

const SEARCH_MS = 15_000;
/** How long to wait for a further device once one has said no. */
const LINGER_MS = 3000;
/** Long enough to hear every device once, so that the strongest really goes first. */
const LISTEN_MS = 300;
const MAX_DEVICES = 10;

/** When devices fail in several ways, the first of these is the one to tell. */
const TELLING_ORDER: readonly PairingFailure[] = ['version', 'dropped', 'expired'];

export interface SearchContext {
  readonly clock: Clock;
  readonly presence: Presence;
  readonly signal: AbortSignal;
  connect(advertisement: Advertisement): Promise<Channel>;
}

export interface Match {
  readonly device: ProvenDevice;
  readonly channel: Channel;
  readonly advertisement: Advertisement;
}

function failureOf(error: unknown): PairingFailure {
  if (!(error instanceof HandshakeError)) return 'dropped';
  if (error.reason === 'other') return 'notFound';
  return error.reason === 'version' ? 'version' : 'expired';
}

/** Tries the code once on each device in pairing mode, strongest first. */
export async function searchForDevice(
  request: PairingRequest,
  { clock, presence, signal, connect }: SearchContext
): Promise<Match> {
  const deadline = clock.elapsed() + SEARCH_MS;
  const heard = new Map<string, Advertisement>();
  const failures = new Map<string, PairingFailure>();
  const search: { over?: boolean; match?: Match; channel?: Channel } = {};
  let pending: Promise<void> | null = null;
  let lastTryAt = 0;

  async function attempt(advertisement: Advertisement): Promise<void> {
    // A failed connection has used no guess, so the device is tried again when it is next heard.
    const channel = await connect(advertisement).catch(() => undefined);
    heard.delete(advertisement.deviceId);
    if (!channel || search.over) return channel?.close();
    search.channel = channel;
    try {
      search.match = { device: await proveCode(channel, request), channel, advertisement };
    } catch (error) {
      channel.close();
      failures.set(advertisement.deviceId, failureOf(error));
    }
  }

  const stopListening = presence.listen((advertisement) => {
    const { pairing, deviceId } = advertisement;
    if (pairing)
      heard.set(deviceId, {
        ...advertisement,
        beacon: advertisement.beacon ?? heard.get(deviceId)?.beacon ?? null,
      });
  });
  try {
    for (;;) {
      await Promise.race([sleep(clock, LISTEN_MS), ...(pending ? [pending] : [])]);
      if (signal.aborted) throw new PairingError('cancelled');
      if (search.match) return search.match;
      if (presence.state !== 'on') throw new PairingError('bluetooth');

      const failure = TELLING_ORDER.find((kind) => [...failures.values()].includes(kind));
      if (clock.elapsed() >= deadline) throw new PairingError(failure ?? 'notFound');
      if (pending) continue;

      const [next] = [...heard.values()]
        .filter(({ deviceId }) => !failures.has(deviceId))
        .sort((a, b) => b.rssi - a.rssi);
      if (next && failures.size < MAX_DEVICES) {
        pending = attempt(next).then(() => {
          pending = null;
          lastTryAt = clock.elapsed();
        });
      } else if (failure && clock.elapsed() - lastTryAt >= LINGER_MS) {
        throw new PairingError(failure);
      }
    }
  } catch (error) {
    search.over = true;
    search.channel?.close();
    throw error;
  } finally {
    stopListening();
  }
}

import type { Clock } from '@cardlark/protocol';
import { Air } from './air';
import type { AirLink } from './airLink';
import { PROFILES, type RadioProfile } from './profiles';

/** A connection that is already made, for tests that hold both of its ends. */
export function directLink(clock: Clock, profile: RadioProfile = PROFILES.instant): AirLink {
  const station = {
    name: 'child',
    os: 'ios',
    address: '',
    rssi: 0,
    broadcast: null,
    accept: null,
  } as const;
  const link = new Air(clock, profile).connect('phone', 'ios', station);
  link.negotiateMtu();
  return link;
}

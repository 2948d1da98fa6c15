import { LIMITS, type PairingRequest } from '@cardlark/protocol';
import { bluetoothChildLink, type ChildLink } from '../link/childLink';
import { Links } from '../link/links';
import type { LinkHost } from '../link/types';
import type { CorePlatform } from '../platform/platform';
import { existing, validText } from './edits/common';
import { restoreLibrary } from './edits/restore';
import { Roster } from './roster';
import type { Companion, Pairing } from './types';

/** Opens what is stored, and starts looking for the children's devices. */
export async function openCompanion(
  platform: CorePlatform,
  link: ChildLink = bluetoothChildLink(platform)
): Promise<Companion> {
  const roster = await Roster.open(platform);
  const links = new Links(platform, link, linkHost(roster));
  return {
    store: roster.store,
    selectChild: (childId) => roster.select(childId),
    requestBluetooth: () => links.requestBluetooth(),
    pair: (request, signal) => pair(roster, links, request, signal),
    async unpair(childId) {
      const child = roster.find(childId);
      if (child) await roster.remove(child, () => links.forget(childId));
    },
    restore: async (fromId, toId) =>
      restoreLibrary(existing(roster.find(fromId)).parts, existing(roster.find(toId)).parts),
    stop() {
      links.stop();
      for (const child of roster.children) child.stop();
    },
  };
}

function linkHost(roster: Roster): LinkHost {
  return {
    children: () =>
      roster.children.map(({ id, store }) => {
        const { waitingCount, deviceFull } = store.getState();
        return {
          id,
          isCurrent: id === roster.store.getState().currentChildId,
          hasWaiting: waitingCount > 0 && !deviceFull,
        };
      }),
    onBluetooth: (bluetooth) => roster.store.setState({ bluetooth }),
    onStatus: (childId, status) => roster.find(childId)?.setStatus(status),
    onSession: (childId, session) => roster.find(childId)?.attach(session),
  };
}

async function pair(
  roster: Roster,
  links: Links,
  request: PairingRequest,
  signal: AbortSignal
): Promise<Pairing> {
  const { deviceId } = roster;
  let child = roster.find(request.dev);
  if (child?.store.getState().connection !== 'connected') {
    const device = await links.findDevice(request, signal);
    child = roster.find(device.dev);
    if (!child) {
      return {
        kind: 'new',
        childName: device.name,
        async join(typed) {
          const name = validText(typed, LIMITS.nameLength);
          await device.join({ deviceId, name }, () => roster.add(device.dev, device.name, name));
          return existing(roster.find(device.dev));
        },
      };
    }
    // Pairing again changes only the key: the library and the queue stay.
    await device.join({ deviceId, name: child.store.getState().caregiverName });
  }
  roster.select(child.id);
  return { kind: 'known', child };
}

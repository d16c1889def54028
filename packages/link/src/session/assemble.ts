import { systemClock } from '../clock';
import { Derived, Signal } from '../observable';
import { TransferManager } from '../transfer/transferManager';
import { shortName } from '../wire/messages';
import type { FeatureMessage } from '../wire/packing';
import type { Carrier } from '../wire/wire';
import { Guest } from './guest';
import { Host } from './host';
import { hear, type PairedPeer } from './pairedPeer';
import { IDLE, type SessionRole, type SessionRoleContext } from './role';
import type { Link, LinkOptions } from './types';

/** The whole link, over any carrier. */
export function assembleLink(options: LinkOptions, carrier: Carrier): Link {
  const { platform, inbox, deviceName, acceptAll = false, clock = systemClock } = options;
  const transfers = new TransferManager({ cipher: platform.cipher, clock, inbox, acceptAll });
  const peers = new Map<string, PairedPeer>();
  const messages = new Signal<[FeatureMessage, PairedPeer]>();
  const arrivals = new Signal<[PairedPeer]>();
  const abilities = new Set<string>();
  let role: SessionRole | null = null;
  const session = new Derived(() => role?.describe() ?? IDLE);

  const context: SessionRoleContext = {
    ...platform,
    carrier,
    clock,
    profile: () => ({ peerName: shortName(deviceName()), abilities: [...abilities] }),
    onChange: () => session.changed(),
    onPeer(peer) {
      peers.set(peer.id, peer);
      peer.ended.subscribe(() => peers.delete(peer.id));
      peer.featureMessages.subscribe((message) => messages.emit(message, peer));
      transfers.serve(peer);
      peer.status.subscribe(() => session.changed());
      arrivals.emit(peer);
    },
  };

  function tellProfile(): void {
    for (const peer of peers.values()) peer.post('profile', context.profile());
  }

  async function become(next: SessionRole | null): Promise<void> {
    const previous = role;
    role = next;
    const stopping = previous?.stop();
    session.changed();
    await stopping;
  }

  return {
    session,
    transfers,
    async host({ port = 0 } = {}) {
      const host = new Host(context);
      await become(host);
      return host.start(port);
    },
    join(invitation) {
      const guest = new Guest(context);
      void become(guest);
      return guest.start(invitation);
    },
    leave: () => become(null),
    findHosts: (onHosts) => platform.discovery.browse(onHosts),
    removeGuest(peerId) {
      if (role instanceof Host) role.remove(peerId);
    },
    resumePairing() {
      if (role instanceof Host) role.codes.resume();
    },
    reconnect() {
      if (role instanceof Guest) role.peer?.awaitReturn();
    },
    peer: (id) => peers.get(id),
    onPeer(listener) {
      for (const peer of peers.values()) listener(peer);
      return arrivals.subscribe(listener);
    },
    on: (event, listener) =>
      messages.subscribe((message, peer) =>
        hear(event, message, (payload, bytes) => listener(payload, bytes, peer)),
      ),
    declare(ability) {
      abilities.add(ability);
      tellProfile();
      return () => {
        if (abilities.delete(ability)) tellProfile();
      };
    },
  };
}

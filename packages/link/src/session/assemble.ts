import { systemClock } from '../clock';
import { Derived, Signal } from '../observable';
import { TransferManager } from '../transfer/transferManager';
import type { Message } from '../wire/messages';
import type { Carrier } from '../wire/wire';
import { Guest } from './guest';
import { Host } from './host';
import type { PairedPeer } from './pairedPeer';
import { IDLE, type SessionRole, type SessionRoleContext } from './role';
import type { Link, LinkOptions } from './types';

/** The whole link, over any carrier. */
export function assembleLink(options: LinkOptions, carrier: Carrier): Link {
  const { platform, inbox, deviceName, acceptAll = false, clock = systemClock } = options;
  const transfers = new TransferManager({ cipher: platform.cipher, clock, inbox, acceptAll });
  const peers = new Map<string, PairedPeer>();
  const messages = new Signal<[Message, PairedPeer]>();
  let role: SessionRole | null = null;
  const session = new Derived(() => role?.describe() ?? IDLE);

  const context: SessionRoleContext = {
    ...platform,
    carrier,
    clock,
    deviceName,
    onChange: () => session.changed(),
    onPeer(peer) {
      peers.set(peer.id, peer);
      peer.ended.subscribe(() => peers.delete(peer.id));
      peer.messages.subscribe((message) => messages.emit(message, peer));
      transfers.serve(peer);
      peer.status.subscribe(() => session.changed());
    },
  };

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
    on: (event, listener) =>
      messages.subscribe((message, peer) => {
        if (message.event !== event) return;
        listener(message.payload, message.bytes, peer);
      }),
  };
}

import type { Invitation } from '../invitation';
import { greetHost } from '../pairing/handshake';
import { newIdentity } from '../pairing/keys';
import { dialHost } from '../wire/client';
import { packMessage } from '../wire/packing';
import { testCipher as cipher } from './cipher';
import type { World } from './world';

/** A Socket.IO connection to the host, on which a test may say what it likes. */
export async function openWire(world: World, { addresses, port }: Invitation) {
  const { network } = world.wifi.addDevice();
  const { clock } = world;
  return clock.settle(dialHost({ network, cipher, clock }, { address: addresses[0]!, port }, 2000));
}

/** A guest that pairs properly, and then seals whatever a test tells it to. */
export async function faultyGuest(
  world: World,
  invitation: Invitation,
  identity = newIdentity(cipher),
) {
  const greetingFor = () => ({ peerName: 'Faulty', abilities: [], launchId: '0'.repeat(32) });
  const wire = await openWire(world, invitation);
  const { channel } = await world.clock.settle(
    greetHost(wire, invitation, { cipher, identity, greetingFor }),
  );
  const guest = {
    heard: [] as any[],
    isClosed: false,
    wire,
    send: (event: string, payload: unknown, bytes?: Uint8Array) =>
      channel.send(packMessage(event, payload, bytes && [bytes])),
  };
  channel.read({
    onMessage: (message) => guest.heard.push(message),
    onClose: () => (guest.isClosed = true),
  });
  return guest;
}

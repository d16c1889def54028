import { browsersOf } from '../browsers/browsers';
import { systemClock } from '../clock';
import { RememberedDevices } from '../devices/rememberedDevices';
import { CAN_REMEMBER } from '../events';
import { Signal } from '../observable';
import { deviceIdOf, newIdentity, randomId } from '../pairing/keys';
import { SecretStore } from '../pairing/secretStore';
import { TextManager } from '../texts';
import { TransferManager } from '../transfer/transferManager';
import { shortName, type Payload } from '../wire/messages';
import type { FeatureMessage } from '../wire/packing';
import type { Carrier } from '../wire/wire';
import { hear, type PairedPeer } from './pairedPeer';
import { Peers } from './peers';
import { SessionManager } from './sessionManager';
import type { Link, LinkOptions } from './types';

/** The whole link, over any carrier. */
export function assembleLink(options: LinkOptions, carrier: Carrier): Link {
  const {
    platform,
    inbox,
    deviceName,
    keychain,
    journal,
    whenRecorded,
    acceptAll = false,
    clock = systemClock,
  } = options;
  const { cipher, discovery } = platform;
  const secrets = new SecretStore(keychain);
  const [identity = newIdentity(cipher)] = secrets.read('identity');
  secrets.write('identity', identity);
  const deviceId = deviceIdOf(identity.publicKey);
  const abilities = new Set(keychain ? [CAN_REMEMBER] : []);
  const profile = (): Payload<'profile'> => ({
    peerName: shortName(deviceName()),
    abilities: [...abilities],
  });

  const peers = new Peers(clock, secrets);
  const devices = new RememberedDevices({ ...platform, clock, secrets, deviceId });
  const transfers = new TransferManager({
    cipher,
    clock,
    inbox,
    journal,
    whenRecorded,
    acceptsAllFrom: (id) => acceptAll || !!devices.stored.get(id)?.acceptsFiles,
  });
  const texts = new TextManager(cipher, whenRecorded);
  const messages = new Signal<[FeatureMessage, PairedPeer]>();
  const own = { identity, deviceId, launchId: randomId(cipher), profile };
  const sessions = new SessionManager({
    ...platform,
    ...own,
    carrier,
    clock,
    secrets,
    peers,
    devices,
  });

  peers.added.subscribe((peer) => {
    peer.featureMessages.subscribe((message) => messages.emit(message, peer));
    // It may have changed since the handshake told it.
    peer.reattached.subscribe(() => peer.post('profile', profile()));
    transfers.serve(peer);
    texts.serve(peer);
    if (!peer.isLimited) devices.serve(peer);
  });

  function announceProfile(): void {
    for (const peer of peers.all()) peer.post('profile', profile());
    sessions.host?.port.announce();
  }

  return {
    deviceId,
    session: sessions.session,
    transfers,
    texts,
    devices,
    browsers: browsersOf(sessions),
    announceProfile,
    restore() {
      sessions.restore();
      transfers.dropUnclaimedPages();
    },
    host: ({ port = 0 } = {}) => sessions.invite(port),
    join: (invitation) => sessions.join(invitation),
    connect: (id) => sessions.connect(id),
    standBy: () => sessions.standBy(),
    leave: ({ except } = {}) => sessions.leave(except),
    findHosts: (onHosts) =>
      discovery.browse((hosts) =>
        onHosts(hosts.filter(({ id, name }) => name && id !== sessions.host?.port.advertId)),
      ),
    removeGuest: (peerId) => sessions.host?.remove(peerId),
    resumePairing: () => sessions.host?.codes.resume(),
    reconnect: () => sessions.guest?.peer.awaitReturn(),
    peer: (id) => peers.get(id),
    onPeer(listener) {
      for (const peer of peers.all()) listener(peer);
      return peers.added.subscribe(listener);
    },
    on: (event, listener) =>
      messages.subscribe((message, peer) =>
        hear(event, message, (payload, bytes) => listener(payload, bytes, peer)),
      ),
    declare(ability) {
      abilities.add(ability);
      announceProfile();
      return () => {
        if (abilities.delete(ability)) announceProfile();
      };
    },
  };
}

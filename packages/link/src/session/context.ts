import type { RememberedDevices } from '../devices/rememberedDevices';
import type { Identity } from '../pairing/keys';
import type { SecretStore } from '../pairing/secretStore';
import type { Clock, LinkPlatform } from '../ports';
import type { Payload } from '../wire/messages';
import type { Carrier } from '../wire/wire';
import type { Peers } from './peers';

/** What the host's and the guest's sides of one link share. */
export interface SessionContext extends LinkPlatform {
  carrier: Carrier;
  clock: Clock;
  identity: Identity;
  deviceId: string;
  launchId: string;
  secrets: SecretStore;
  peers: Peers;
  devices: RememberedDevices;
  profile: () => Payload<'profile'>;
}

import { greetGuest, greetHost } from '../pairing/handshake';
import { newIdentity, randomId } from '../pairing/keys';
import { packMessage } from '../wire/packing';
import { Wire, type WireMessage } from '../wire/wire';
import { testCipher } from './cipher';

/** One end of a handshake whose random bytes all have one value, and a record of what it says. */
export function recordedEnd(random: number, deliver: (message: WireMessage) => void = () => {}) {
  const said: unknown[] = [];
  const wire = new Wire({
    emit(event, payload, bytes) {
      said.push({ event, payload, bytes: bytes && Buffer.from(bytes).toString('hex') });
      deliver({ event, payload, bytes });
    },
    trust() {},
    close() {},
  });
  const randomBytes = (length: number) => new Uint8Array(length).fill(random);
  const cipher = { ...testCipher, randomBytes };
  const self = { cipher, identity: newIdentity(cipher) };
  const greeting = (peerName: string) => ({ peerName, abilities: [], launchId: randomId(cipher) });
  return {
    wire,
    said,
    asGuest: (code: string) =>
      greetHost(wire, { code }, { ...self, greetingFor: () => greeting('Guest') }),
    asHost: async (code: string) => {
      const met = await greetGuest(wire, {
        ...self,
        beginAttempt: () => ({ code, settle: (isRight) => isRight }),
        recall: () => 'wrong-code',
      });
      met?.channel.send(packMessage('greeting', greeting('Host')));
      await met?.channel.flushed();
      return met;
    },
  };
}

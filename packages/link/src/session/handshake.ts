/**
 * hello → challenge → join → joined or refused, then a sealed profile each way. The guest proves
 * the key first, so a stranger gets one guess a connection and the host counts every one.
 */
import { equalBytes } from '@noble/curves/utils.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { LinkError } from '../errors';
import type { Cipher } from '../ports';
import { clearEvents, PROTOCOL_VERSION, versioned } from '../wire/messages';
import type { ClearEvent, ClearPayload, Payload } from '../wire/messages';
import { packMessage } from '../wire/packing';
import type { Wire } from '../wire/wire';
import { Channel } from './channel';
import { connectionKeys, exchangeCode, randomId, type Pairing } from './keys';

export type Refusal = ClearPayload<'refused'>['reason'];
type Profile = Payload<'profile'>;

export interface Introduction {
  pairing: Pairing;
  channel: Channel;
  profile: Profile;
}

const isSameProof = (a: string, b: string): boolean => equalBytes(hexToBytes(a), hexToBytes(b));

function say<E extends ClearEvent>(wire: Wire, event: E, payload: ClearPayload<E>): void {
  wire.line.emit(event, payload);
}

async function hear(wire: Wire, expected: ClearEvent): Promise<unknown> {
  const wireMessage = await wire.next();
  if (!wireMessage) throw new LinkError('unreachable');
  if (wireMessage.event === 'refused') {
    throw new LinkError(v.parse(clearEvents.refused, wireMessage.payload).reason);
  }
  if (wireMessage.event !== expected) throw new LinkError('protocol');
  return wireMessage.payload;
}

function introduce(channel: Channel, profile: Profile): void {
  channel.send(packMessage('profile', profile));
}

async function hearProfile(channel: Channel): Promise<Profile> {
  const message = await channel.next();
  if (message.event !== 'profile') throw new LinkError('protocol');
  return message.payload;
}

/** Joins with a code, or with the pairing that an earlier join gave. */
export async function greetHost(
  wire: Wire,
  credential: string | Pairing,
  { cipher, profile }: { cipher: Cipher; profile: Profile },
): Promise<Introduction> {
  const opening = { version: PROTOCOL_VERSION, nonce: randomId(cipher) };
  const held =
    typeof credential === 'string'
      ? exchangeCode('guest', credential, opening.nonce, cipher)
      : credential;
  say(wire, 'hello', {
    ...opening,
    ...('share' in held ? { share: held.share } : { peerId: held.peerId }),
  });
  const challenge = v.parse(clearEvents.challenge, await hear(wire, 'challenge'));
  const pairing = 'share' in held ? held.finish(challenge.share ?? '') : held;
  const keys = connectionKeys(pairing.secret, opening.nonce, challenge.nonce);
  say(wire, 'join', { proof: keys.guestProof });
  const { proof } = v.parse(clearEvents.joined, await hear(wire, 'joined'));
  if (!isSameProof(proof, keys.hostProof)) throw new LinkError('wrong-code');
  wire.line.trust();
  const channel = await Channel.over(wire, cipher, { send: keys.guestKey, receive: keys.hostKey });
  introduce(channel, profile);
  return { pairing, channel, profile: await hearProfile(channel) };
}

/** One guess at the code. It must be settled, and counts against the code unless it was right. */
export interface Attempt {
  code: string;
  /** Returns whether the guest may come in. Only the first call counts. */
  settle(isRight: boolean): boolean;
}

export interface HostAuthenticator {
  cipher: Cipher;
  profile(): Profile;
  beginAttempt(): Attempt | Refusal;
  recall(peerId: string): Pairing | Refusal;
}

/** Resolves to null after refusing. The guest then hangs up, so that the refusal is not cut off. */
export async function greetGuest(
  wire: Wire,
  authenticator: HostAuthenticator,
): Promise<Introduction | null> {
  const refuse = (reason: Refusal): null => {
    say(wire, 'refused', { reason });
    return null;
  };
  const { cipher } = authenticator;
  const opening = await hear(wire, 'hello');
  if (v.parse(versioned, opening).version !== PROTOCOL_VERSION) return refuse('version');
  const hello = v.parse(clearEvents.hello, opening);
  const held = 'share' in hello ? authenticator.beginAttempt() : authenticator.recall(hello.peerId);
  if (typeof held === 'string') return refuse(held);
  const settle = (isRight: boolean): boolean => ('code' in held ? held.settle(isRight) : isRight);
  try {
    const nonce = randomId(cipher);
    const own = 'code' in held ? exchangeCode('host', held.code, hello.nonce, cipher) : held;
    say(wire, 'challenge', { nonce, share: 'share' in own ? own.share : undefined });
    const { proof } = v.parse(clearEvents.join, await hear(wire, 'join'));
    const pairing = 'share' in own ? own.finish('share' in hello ? hello.share : '') : own;
    const keys = connectionKeys(pairing.secret, hello.nonce, nonce);
    if (!settle(isSameProof(proof, keys.guestProof))) return refuse('wrong-code');
    const channel = await Channel.over(wire, cipher, {
      send: keys.hostKey,
      receive: keys.guestKey,
    });
    say(wire, 'joined', { proof: keys.hostProof });
    const profile = await hearProfile(channel);
    wire.line.trust();
    introduce(channel, authenticator.profile());
    return { pairing, channel, profile };
  } finally {
    settle(false);
  }
}

/**
 * hello → challenge → join → joined or refused; after a code, a sealed identity each way; then a
 * sealed greeting each way. The guest proves the key first, so a stranger gets one guess a
 * connection and the host counts every one.
 */
import { equalBytes } from '@noble/curves/utils.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { LinkError } from '../errors';
import type { Cipher } from '../ports';
import { Channel } from '../wire/channel';
import { clearEvents, PROTOCOL_VERSION, versioned } from '../wire/messages';
import type { ClearEvent, ClearPayload, Payload } from '../wire/messages';
import { packMessage } from '../wire/packing';
import type { Wire } from '../wire/wire';
import { bindIdentities, connectionKeys, exchangeCode, randomId, recognitionTag } from './keys';
import type { ConnectionKeys, Identity, Pairing, Role } from './keys';

export type Refusal = ClearPayload<'refused'>['reason'];

/** A running session's pairing, or a remembered device's, which begins a new session. */
export interface KnownDevice extends Pairing {
  isRemembered?: boolean;
}

export type Credential = { code: string } | KnownDevice;

export interface Introduction {
  pairing: Pairing;
  channel: Channel;
  greeting: Payload<'greeting'>;
  /** A browser, which gets files and text only. */
  isLimited?: boolean;
}

interface Self {
  cipher: Cipher;
  identity: Identity;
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

async function hearGreeting(channel: Channel): Promise<Payload<'greeting'>> {
  const message = await channel.next();
  if (message.event === 'greeting') return message.payload;
  throw new LinkError(message.event === 'bye' ? message.payload.reason : 'protocol');
}

/** What both ends do once the credential is proven. */
async function openChannel(
  wire: Wire,
  { cipher, identity }: Self,
  proven: { role: Role; credential: Credential; keys: ConnectionKeys; nonces: string },
): Promise<Pick<Introduction, 'pairing' | 'channel'>> {
  const { role, credential, keys, nonces } = proven;
  const other = role === 'host' ? 'guest' : 'host';
  const under = (both: ConnectionKeys): Promise<Channel> =>
    Channel.over(wire, cipher, { send: both[role].key, receive: both[other].key });
  wire.line.trust();
  const channel = await under(keys);
  if (!('code' in credential)) {
    const { peerId, secret, isRemembered } = credential;
    return { channel, pairing: { peerId, secret: isRemembered ? keys.sessionSecret : secret } };
  }
  channel.send(packMessage('identity', { publicKey: identity.publicKey }));
  const [theirs] = await Promise.all([channel.next(), channel.flushed()]);
  if (theirs.event !== 'identity') throw new LinkError('protocol');
  const pairing = bindIdentities(
    keys.sessionSecret,
    { cipher, identity },
    theirs.payload.publicKey,
  );
  return { pairing, channel: await under(connectionKeys(pairing.secret, nonces)) };
}

export async function greetHost(
  wire: Wire,
  credential: Credential,
  self: Self & { greetingFor(hostId: string): Payload<'greeting'> },
): Promise<Introduction> {
  const nonce = randomId(self.cipher);
  const held =
    'code' in credential ? exchangeCode('guest', credential.code, nonce, self.cipher) : credential;
  say(wire, 'hello', {
    version: PROTOCOL_VERSION,
    nonce,
    ...('share' in held
      ? { share: held.share }
      : { tag: recognitionTag(held.secret, held.peerId, nonce) }),
  });
  const challenge = v.parse(clearEvents.challenge, await hear(wire, 'challenge'));
  const nonces = nonce + challenge.nonce;
  const secret = 'share' in held ? held.finish(challenge.share ?? '') : held.secret;
  const keys = connectionKeys(secret, nonces);
  say(wire, 'join', { proof: keys.guest.proof });
  const { proof } = v.parse(clearEvents.joined, await hear(wire, 'joined'));
  if (!isSameProof(proof, keys.host.proof)) throw new LinkError('wrong-code');
  const opened = await openChannel(wire, self, { role: 'guest', credential, keys, nonces });
  opened.channel.send(packMessage('greeting', self.greetingFor(opened.pairing.peerId)));
  return { ...opened, greeting: await hearGreeting(opened.channel) };
}

/** One guess at a code. */
export interface Attempt {
  code: string;
  /** Counts a wrong guess, and returns whether the guest may come in. */
  settle(isRight: boolean): boolean;
}

export interface HostAuthenticator extends Self {
  beginAttempt(): Attempt | Refusal;
  recall(hello: { nonce: string; tag: string }): KnownDevice | Refusal;
}

/**
 * The caller answers the introduction with its own greeting, or with `bye`. Resolves to null after
 * refusing. The guest then hangs up, so that the refusal is not cut off.
 */
export async function greetGuest(
  wire: Wire,
  self: HostAuthenticator,
): Promise<Introduction | null> {
  const refuse = (reason: Refusal): null => {
    say(wire, 'refused', { reason });
    return null;
  };
  const opening = await hear(wire, 'hello');
  if (v.parse(versioned, opening).version !== PROTOCOL_VERSION) return refuse('version');
  const hello = v.parse(clearEvents.hello, opening);
  const credential = 'share' in hello ? self.beginAttempt() : self.recall(hello);
  if (typeof credential === 'string') return refuse(credential);
  const attempt = 'code' in credential ? credential : null;
  const held =
    'code' in credential
      ? exchangeCode('host', credential.code, hello.nonce, self.cipher)
      : credential;
  const nonce = randomId(self.cipher);
  // The host's share tells nothing of the code, so a guest that stops here has made no guess.
  say(wire, 'challenge', { nonce, share: 'share' in held ? held.share : undefined });
  const { proof } = v.parse(clearEvents.join, await hear(wire, 'join'));
  const nonces = hello.nonce + nonce;
  const secret = 'share' in held ? held.finish('share' in hello ? hello.share : '') : held.secret;
  const keys = connectionKeys(secret, nonces);
  const isRight = isSameProof(proof, keys.guest.proof);
  if (!(attempt ? attempt.settle(isRight) : isRight)) return refuse('wrong-code');
  say(wire, 'joined', { proof: keys.host.proof });
  const opened = await openChannel(wire, self, { role: 'host', credential, keys, nonces });
  return {
    ...opened,
    greeting: await hearGreeting(opened.channel),
    isLimited: wire.line.isFromPage,
  };
}

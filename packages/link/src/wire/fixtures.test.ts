import * as v from 'valibot';
import events from '../../../../contracts/wire/v2/events.json';
import qr from '../../../../contracts/wire/v2/invitation.json';
import pairing from '../../../../contracts/wire/v2/pairing.json';
import { invitationLink, parseInvitationLink } from '../invitation';
import { greetGuest, greetHost } from '../session/handshake';
import { testCipher } from '../testing/cipher';
import { clearEvents, sealedEvents } from './messages';
import { Wire } from './wire';

describe.each([
  ['clear', clearEvents, events.clear],
  ['sealed', sealedEvents, events.sealed],
])('%s events', (_, schemas, examples) => {
  test('each has an example', () => {
    expect(Object.keys(examples).sort()).toEqual(Object.keys(schemas).sort());
  });

  test.each(Object.entries(examples))('%s still parses', (event, payload) => {
    expect(v.parse(schemas[event], payload)).toEqual(payload);
  });
});

test('the invitation link keeps its form', () => {
  expect(parseInvitationLink(qr.link)).toEqual(qr.invitation);
  expect(invitationLink(qr.invitation)).toBe(qr.link);
});

describe('against a recorded pairing', () => {
  function replay(recorded: { event: string; payload: unknown; bytes?: string }[], random: number) {
    const said: unknown[] = [];
    const wire = new Wire({
      emit: (event, payload, bytes) =>
        said.push({ event, payload, bytes: bytes && Buffer.from(bytes).toString('hex') }),
      trust() {},
      close() {},
    });
    for (const { bytes = '', ...rest } of recorded)
      wire.receive({ ...rest, bytes: Buffer.from(bytes, 'hex') });
    const cipher = { ...testCipher, randomBytes: (length) => new Uint8Array(length).fill(random) };
    return { wire, said, cipher };
  }

  test('a guest says the same', async () => {
    const { wire, said, cipher } = replay(pairing.host, 1);
    const met = await greetHost(wire, pairing.code, {
      cipher,
      profile: { peerName: 'Guest', abilities: [] },
    });
    await new Promise(setImmediate);
    expect(said).toEqual(pairing.guest);
    expect([met.pairing.peerId, met.profile.peerName]).toEqual([pairing.peerId, 'Host']);
  });

  test('a guest with another code does not trust that host', async () => {
    const { wire, cipher } = replay(pairing.host, 1);
    const greeting = greetHost(wire, '654321', {
      cipher,
      profile: { peerName: 'Guest', abilities: [] },
    });
    await expect(greeting).rejects.toMatchObject({ code: 'wrong-code' });
  });

  const authenticator = (cipher) => ({
    cipher,
    profile: () => ({ peerName: 'Host', abilities: [], hostId: '02'.repeat(16) }),
    beginAttempt: () => ({ code: pairing.code, settle: (isRight) => isRight }),
    recall: () => 'wrong-code' as const,
  });

  test('a host says the same', async () => {
    const { wire, said, cipher } = replay(pairing.guest, 2);
    await greetGuest(wire, authenticator(cipher));
    await new Promise(setImmediate);
    expect(said).toEqual(pairing.host);
  });

  test('a host with fresh random values refuses the replay', async () => {
    const { wire, cipher } = replay(pairing.guest, 3);
    expect(await greetGuest(wire, authenticator(cipher))).toBeNull();
  });
});

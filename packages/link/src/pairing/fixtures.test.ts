import * as v from 'valibot';
import events from '../../../../contracts/wire/v2/events.json';
import qr from '../../../../contracts/wire/v2/invitation.json';
import pairing from '../../../../contracts/wire/v2/pairing.json';
import { invitationLink, parseInvitationLink } from '../invitation';
import { recordedEnd } from '../testing/recordedPairing';
import { clearEvents, sealedEvents } from '../wire/messages';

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
    const end = recordedEnd(random);
    for (const { bytes = '', ...rest } of recorded)
      end.wire.receive({ ...rest, bytes: Buffer.from(bytes, 'hex') });
    return end;
  }

  test('a guest says the same', async () => {
    const { said, asGuest } = replay(pairing.host, 1);
    const met = await asGuest(pairing.code);
    await met.channel.flushed();
    expect(said).toEqual(pairing.guest);
    expect([met.pairing.peerId, met.greeting.peerName]).toEqual([pairing.hostId, 'Host']);
  });

  test('a guest with another code does not trust that host', async () => {
    const greeting = replay(pairing.host, 1).asGuest('654321');
    await expect(greeting).rejects.toMatchObject({ code: 'wrong-code' });
  });

  test('a host says the same', async () => {
    const { said, asHost } = replay(pairing.guest, 2);
    await asHost(pairing.code);
    expect(said).toEqual(pairing.host);
  });

  test('a host with fresh random values refuses the replay', async () => {
    expect(await replay(pairing.guest, 3).asHost(pairing.code)).toBeNull();
  });
});

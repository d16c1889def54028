import { reliableEvent } from '@toolkit/link/events';
import fc from 'fast-check';
import * as v from 'valibot';
import { cctv } from '@/features/connect/cctv/mode';
import { musicGroup } from '@/features/connect/music-group/mode';
import { walkieTalkie } from '@/features/connect/walkie-talkie/mode';
import { wifiCall } from '@/features/connect/wifi-call/mode';
import { pairDevices } from '@/testing/meetings';

const knock = reliableEvent('knock', v.number());
const names = (meeting) => meeting.state.get().members.map(({ name }) => name);

test('a short outage keeps a meeting, a hang-up made during one arrives, and a long one ends it', async () => {
  const {
    world,
    host,
    guests: [guest],
    clock,
    settle,
  } = await pairDevices('Ann');
  const outage = async (ms, meanwhile = () => {}) => {
    world.wifi.switchOff();
    meanwhile();
    await clock.pass(ms);
    world.wifi.switchOn();
    await clock.pass(8000);
  };
  let ends = [host.open(wifiCall), guest.open(wifiCall)];
  await settle();
  await outage(3000);
  expect(ends.map(names)).toEqual([['Ann'], ['Host']]);
  await outage(3000, () => ends[0].end());
  expect(ends[1].state.get().note).toBe('Host hung up.');
  expect(host.coordinator.invites.get()).toEqual([]);

  ends = [host.open(wifiCall), guest.open(wifiCall)];
  await settle();
  await outage(12_000);
  expect(ends.map((end) => end.state.get().note)).toEqual([
    'The connection to Ann was lost.',
    'The connection to Host was lost.',
  ]);
});

test('a hang-up lost in an outage that the host never noticed still turns the camera off', async () => {
  const {
    world,
    host,
    guests: [guest],
    clock,
    settle,
  } = await pairDevices('Ann');
  const camera = guest.open(cctv, 'camera');
  const viewer = host.open(cctv, 'viewer');
  await settle();
  await clock.pass(1500);
  camera.send(knock, 1);
  await settle();
  const states = new Set();
  host.link.session.subscribe(() => states.add(host.session().state));
  world.wifi.switchOff();
  world.wifi.switchOn();
  viewer.end();
  await clock.pass(6000);
  expect([[...states], camera.state.get().note]).toEqual([['connected'], 'Host left.']);
});

test('a mode that outlasts outages keeps its members and its reliable events for ten minutes', async () => {
  const { world, host, guests, clock, settle } = await pairDevices('Ann');
  const mode = { ...wifiCall, outlastsOutage: true };
  const [here, there] = [host.open(mode), guests[0].open(mode)];
  const heard = [];
  there.on(knock, (count) => heard.push(count));
  await settle();
  world.wifi.switchOff();
  here.send(knock, 1);
  await clock.pass(600_000);
  here.send(knock, 2);
  world.wifi.switchOn();
  await clock.pass(15_000);
  expect([names(here), names(there), heard]).toEqual([['Ann'], ['Host'], [1, 2]]);
});

test.each([0, 1])(
  'a restart (of phone %i) ends its part, even in a mode that outlasts outages',
  async (who) => {
    const { host, guests, restart, clock, settle } = await pairDevices('Ann');
    const phones = [host, ...guests];
    const ends = phones.map((phone) => phone.open({ ...musicGroup, outlastsOutage: true }));
    await settle();
    const again = restart(phones[who]);
    await clock.pass(20_000);
    expect(names(ends[1 - who])).toEqual([]);
    // A host invites the guest again, as it would any newcomer.
    expect(again.coordinator.invites.get()).toHaveLength(who);
  },
);

test('a guest that chose to leave is not invited again when it restarts', async () => {
  const { host, guests, restart, clock, settle } = await pairDevices('Ann');
  const [, theirs] = [host, ...guests].map((phone) => phone.open(musicGroup));
  await settle();
  theirs.end();
  await settle();
  const again = restart(guests[0]);
  await clock.pass(20_000);
  expect([again.session().state, again.coordinator.invites.get()]).toEqual(['connected', []]);
});

test('a phone that slept through a lost connection is told on its return', async () => {
  const {
    world,
    host,
    guests: [guest],
    clock,
    settle,
  } = await pairDevices('Ann');
  const [camera, viewer] = [host.open(cctv, 'camera'), guest.open(cctv, 'viewer')];
  await settle();
  // As when Android pauses the app's timers.
  host.stopTimers();
  world.wifi.switchOff();
  await clock.pass(12_000);
  expect([camera, viewer].map((end) => end.state.get().ended)).toEqual([false, true]);
  world.wifi.switchOn();
  await clock.pass(8000);
  expect(camera.state.get().note).toBe('The connection to Ann was lost.');
});

test.each(['before', 'during'])(
  'a call made %s an outage is not ended by the last call’s hang-up',
  async (when) => {
    const {
      world,
      host,
      guests: [guest],
      clock,
      settle,
    } = await pairDevices('Ann');
    host.open(wifiCall);
    const first = guest.open(wifiCall);
    await settle();
    first.end();
    await settle();
    if (when === 'during') world.wifi.switchOff();
    const second = host.open(wifiCall);
    await settle();
    world.wifi.switchOff();
    await clock.pass(5000);
    world.wifi.switchOn();
    await clock.pass(8000);
    expect(second.state.get()).toMatchObject({ ended: false, awaited: ['Ann'] });
    expect(guest.coordinator.invites.get()).toHaveLength(1);
  },
);

test('whatever three owners and the Wi-Fi do, the phones come to agree on who is in', async () => {
  const plans = [
    { mode: wifiCall, role: 'member' },
    { mode: walkieTalkie, role: 'member' },
    { mode: musicGroup, role: 'member' },
    { mode: cctv, role: 'camera' },
    { mode: cctv, role: 'viewer' },
  ];
  const step = fc.record({
    who: fc.nat(2),
    deed: fc.constantFrom('open', 'open', 'accept', 'accept', 'decline', 'end', 'blink'),
    plan: fc.constantFrom(...plans),
    which: fc.nat(1),
    waitMs: fc.constantFrom(0, 5, 15, 100, 100, 6000),
  });
  const agree = fc.asyncProperty(fc.array(step, { maxLength: 14, size: 'max' }), async (steps) => {
    const { world, host, guests, clock } = await pairDevices('Ann', 'Ben');
    const phones = [host, ...guests];
    const meetings = [];
    for (const { who, deed, plan, which, waitMs } of steps) {
      const { coordinator, session, open } = phones[who];
      const ids = session().peers.map(({ id }) => id);
      const sit = ({ mode, role }, id) =>
        open(mode, role, (meeting) => (meetings[who] = meeting), mode.group ? ids : [id]);
      const invite = coordinator.invites.get().at(-which);
      if (deed === 'open') sit(plan, ids.at(-which));
      if (deed === 'accept' && invite) sit(invite, invite.peerId);
      if (deed === 'decline' && invite) coordinator.decline(invite);
      if (deed === 'end') meetings[who]?.end();
      if (deed === 'blink') world.wifi.switchOff();
      world.wifi.switchOn();
      await clock.pass(waitMs);
    }
    await clock.pass(12_000);

    const NAMES = ['Host', 'Ann', 'Ben'];
    const stateOf = (who) => meetings[who]?.state.get() ?? { members: [], awaited: [] };
    const view = (who, other) => ({
      mode: stateOf(who).members.some(({ name }) => name === NAMES[other]) && meetings[who].mode.id,
      asks: stateOf(who).awaited.includes(NAMES[other]),
      asked: phones[who].coordinator.invites
        .get()
        .some(({ peerName }) => peerName === NAMES[other]),
    });
    for (const guest of [1, 2]) {
      const { mode, asks, asked } = view(0, guest);
      expect(view(guest, 0)).toEqual({ mode, asks: asked, asked: asks });
    }
    const alone = meetings.filter(({ rules, state }) => {
      const { members, awaited, ended } = state.get();
      return rules.uses && !ended && members.length + awaited.length === 0;
    });
    expect(alone).toHaveLength(0);
    world.wifi.shutDown();
  });
  await fc.assert(agree, { seed: 6, numRuns: 30 });
}, 30_000);

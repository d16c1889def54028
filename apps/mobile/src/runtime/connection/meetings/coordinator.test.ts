import fc from 'fast-check';
import { pairDevices } from '@/testing/meetings';
import { liveEvents } from './liveEvents';
import { counterpartOf, inputOf, isGroupMode } from './modes';

const names = (meeting) => meeting.state.get().members.map(({ name }) => name);

test('nothing is heard from a peer until the owner has accepted', async () => {
  const {
    host,
    guests: [guest],
    settle,
  } = await pairDevices('Ann');
  const asking = host.open('control-device', 'viewer');
  await settle();
  expect(guest.coordinator.invites.get()).toMatchObject([
    { peerName: 'Host', modeRole: { part: 'viewer' } },
  ]);
  expect(asking.state.get()).toMatchObject({ members: [], awaited: ['Ann'] });

  const heard = jest.fn();
  const serving = guest.open('control-device', 'camera');
  serving.on(liveEvents.control, heard);
  await settle();
  asking.send(liveEvents.control, { action: 'torch' });
  await settle();
  expect([names(asking), names(serving), guest.coordinator.invites.get()]).toEqual([
    ['Ann'],
    ['Host'],
    [],
  ]);
  expect(heard).toHaveBeenCalledTimes(1);

  serving.end();
  host.peer().send(liveEvents.control, { action: 'torch' });
  await settle();
  expect(heard).toHaveBeenCalledTimes(1);
  expect(asking.state.get()).toMatchObject({ ended: true, note: 'Ann left.' });
});

test('a third phone cannot slip into a meeting of two, by a reply or otherwise', async () => {
  const {
    host,
    guests: [ann, ben],
    settle,
  } = await pairDevices('Ann', 'Ben');
  const camera = host.coordinator.open(
    { mode: 'cctv', part: 'camera' },
    [host.session().peers[0].id],
    (meeting) => meeting,
  );
  ben.peer().send(liveEvents.invite, { mode: 'cctv', part: 'viewer', reply: true });
  await settle();
  expect(names(camera)).toEqual([]);

  ann.open('cctv', 'viewer');
  await settle();
  const late = ben.open('cctv', 'viewer');
  await settle();
  expect(names(camera)).toEqual(['Ann']);
  expect(late.state.get().note).toBe('Host is busy with another mode.');
});

test.each([
  ['declined', 'Ann declined.'],
  ['no-permission', 'Ann has not allowed the app to use its microphone.'],
])('a call that is answered with "%s" says so', async (reason, note) => {
  const {
    host,
    guests: [guest],
    settle,
  } = await pairDevices('Ann');
  const call = host.open('wifi-call');
  await settle();
  guest.coordinator.decline(guest.coordinator.invites.get()[0], reason);
  await settle();
  expect(call.state.get()).toMatchObject({ ended: true, note });
});

test.each(['wifi-call', 'walkie-talkie', 'music-group'])(
  'an unanswered invitation to %s lapses at both ends',
  async (mode) => {
    const {
      host,
      guests: [guest],
      clock,
    } = await pairDevices('Ann');
    const meeting = host.open(mode);
    await clock.pass(46_000);
    expect(meeting.state.get()).toMatchObject({
      awaited: [],
      note: 'Ann did not answer.',
      ended: mode !== 'music-group',
    });
    expect(guest.coordinator.invites.get()).toEqual([]);
  },
);

test('of two who ring at once, the one not taken is told so', async () => {
  const { host, guests, settle } = await pairDevices('Ann', 'Ben');
  const [, bens] = guests.map((guest) => guest.open('wifi-call'));
  await settle();
  const [{ modeRole, peerId }] = host.coordinator.invites.get();
  host.coordinator.open(modeRole, [peerId], () => undefined);
  await settle();
  expect(host.coordinator.invites.get()).toEqual([]);
  expect(bens.state.get().note).toBe('Host is busy with another mode.');
});

test('when both ask for control at once, accepting one request withdraws the other', async () => {
  const {
    host,
    guests: [guest],
    settle,
  } = await pairDevices('Ann');
  const asking = host.open('control-device', 'viewer');
  guest.open('control-device', 'viewer');
  await settle();
  guest.open('control-device', 'camera');
  await settle();
  expect([names(asking), host.coordinator.invites.get()]).toEqual([['Ann'], []]);
});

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
  let ends = [host.open('wifi-call'), guest.open('wifi-call')];
  await settle();
  await outage(3000);
  expect(ends.map(names)).toEqual([['Ann'], ['Host']]);
  await outage(3000, () => ends[0].end());
  expect(ends[1].state.get().note).toBe('Host hung up.');
  expect(host.coordinator.invites.get()).toEqual([]);

  ends = [host.open('wifi-call'), guest.open('wifi-call')];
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
  const camera = guest.open('cctv', 'camera');
  const viewer = host.open('cctv', 'viewer');
  await settle();
  await clock.pass(1500);
  camera.send(liveEvents.frame, { sequence: 0, width: 1, height: 1 });
  await settle();
  const states = new Set();
  host.link.session.subscribe(() => states.add(host.session().state));
  world.wifi.switchOff();
  world.wifi.switchOn();
  viewer.end();
  await clock.pass(6000);
  expect([[...states], camera.state.get().note]).toEqual([['connected'], 'Host left.']);
});

test('a group outlasts a guest, invites a late one, and ends with its host', async () => {
  const {
    host,
    guests: [ann],
    add,
    settle,
  } = await pairDevices('Ann');
  const group = host.open('music-group');
  ann.open('music-group');
  const ben = await add('Ben');
  expect(ben.coordinator.invites.get()).toHaveLength(1);
  const bens = ben.open('music-group');
  void ann.link.leave();
  await settle();
  await settle();
  expect(names(group)).toEqual(['Ben']);
  group.end();
  await settle();
  expect(bens.state.get()).toMatchObject({ ended: true, note: 'Host left.' });
});

test('a walkie-talkie ends with its last guest, though another has not answered', async () => {
  const {
    host,
    guests: [ann, ben],
    settle,
  } = await pairDevices('Ann', 'Ben');
  const group = host.open('walkie-talkie');
  const anns = ann.open('walkie-talkie');
  await settle();
  anns.end();
  await settle();
  expect(group.state.get()).toMatchObject({ ended: true, note: 'Ann left.' });
  expect(ben.coordinator.invites.get()).toEqual([]);
});

test('a phone that slept through a lost connection is told on its return', async () => {
  const {
    world,
    host,
    guests: [guest],
    clock,
    settle,
  } = await pairDevices('Ann');
  const [camera, viewer] = [host.open('cctv', 'camera'), guest.open('cctv', 'viewer')];
  await settle();
  // As when Android pauses the app's timers.
  host.peer().cancelTick();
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
    host.open('wifi-call');
    const first = guest.open('wifi-call');
    await settle();
    first.end();
    await settle();
    if (when === 'during') world.wifi.switchOff();
    const second = host.open('wifi-call');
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
  const modeRoles = [
    { mode: 'wifi-call', part: 'member' },
    { mode: 'walkie-talkie', part: 'member' },
    { mode: 'music-group', part: 'member' },
    { mode: 'cctv', part: 'camera' },
    { mode: 'cctv', part: 'viewer' },
  ];
  const step = fc.record({
    who: fc.nat(2),
    deed: fc.constantFrom('open', 'open', 'accept', 'accept', 'decline', 'end', 'blink'),
    modeRole: fc.constantFrom(...modeRoles),
    which: fc.nat(1),
    waitMs: fc.constantFrom(0, 5, 15, 100, 100, 6000),
  });
  const agree = fc.asyncProperty(fc.array(step, { maxLength: 14, size: 'max' }), async (steps) => {
    const { world, host, guests, clock } = await pairDevices('Ann', 'Ben');
    const phones = [host, ...guests];
    const meetings = [];
    for (const { who, deed, modeRole, which, waitMs } of steps) {
      const { coordinator, session } = phones[who];
      const ids = session().peers.map(({ id }) => id);
      const sit = (own, id) =>
        coordinator.open(
          own,
          isGroupMode(own.mode) ? ids : [id],
          (meeting) => (meetings[who] = meeting),
        );
      const invite = coordinator.invites.get().at(-which);
      if (deed === 'open') sit(modeRole, ids.at(-which));
      if (deed === 'accept' && invite) sit(counterpartOf(invite.modeRole), invite.peerId);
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
      mode:
        stateOf(who).members.some(({ name }) => name === NAMES[other]) &&
        meetings[who].modeRole.mode,
      asks: stateOf(who).awaited.includes(NAMES[other]),
      asked: phones[who].coordinator.invites
        .get()
        .some(({ peerName }) => peerName === NAMES[other]),
    });
    for (const guest of [1, 2]) {
      const { mode, asks, asked } = view(0, guest);
      expect(view(guest, 0)).toEqual({ mode, asks: asked, asked: asks });
    }
    const alone = meetings.filter(({ modeRole, state }) => {
      const { members, awaited, ended } = state.get();
      return inputOf(modeRole) && !ended && members.length + awaited.length === 0;
    });
    expect(alone).toHaveLength(0);
    world.wifi.shutDown();
  });
  await fc.assert(agree, { seed: 6, numRuns: 30 });
}, 30_000);

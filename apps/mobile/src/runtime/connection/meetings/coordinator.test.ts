import { reliableEvent } from '@toolkit/link/events';
import * as v from 'valibot';
import { cctv } from '@/features/connect/cctv/mode';
import { controlDevice } from '@/features/connect/control-device/mode';
import { musicGroup } from '@/features/connect/music-group/mode';
import { walkieTalkie } from '@/features/connect/walkie-talkie/mode';
import { wifiCall } from '@/features/connect/wifi-call/mode';
import { pairDevices } from '@/testing/meetings';
import { invite } from './events';

const knock = reliableEvent('knock', v.number());
const names = (meeting) => meeting.state.get().members.map(({ name }) => name);

test('nothing is heard from a peer until the owner has accepted', async () => {
  const {
    host,
    guests: [guest],
    settle,
  } = await pairDevices('Ann');
  const asking = host.open(controlDevice, 'viewer');
  await settle();
  expect(guest.coordinator.invites.get()).toMatchObject([{ peerName: 'Host', role: 'camera' }]);
  expect(asking.state.get()).toMatchObject({ members: [], awaited: ['Ann'] });

  const heard = jest.fn();
  const serving = guest.open(controlDevice, 'camera');
  serving.on(knock, heard);
  await settle();
  asking.send(knock, 1);
  await settle();
  expect([names(asking), names(serving), guest.coordinator.invites.get()]).toEqual([
    ['Ann'],
    ['Host'],
    [],
  ]);
  expect(heard).toHaveBeenCalledTimes(1);

  serving.end();
  host.peer().send(knock, 1);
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
  const camera = host.open(cctv, 'camera', undefined, [host.session().peers[0].id]);
  ben.peer().send(invite, { mode: 'cctv', role: 'viewer', reply: true });
  await settle();
  expect(names(camera)).toEqual([]);

  ann.open(cctv, 'viewer');
  await settle();
  const late = ben.open(cctv, 'viewer');
  await settle();
  expect(names(camera)).toEqual(['Ann']);
  host.coordinator.decline(host.coordinator.invites.get()[0]);
  await settle();
  expect(late.state.get().note).toBe('Host was busy with another mode.');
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
  const call = host.open(wifiCall);
  await settle();
  guest.coordinator.decline(guest.coordinator.invites.get()[0], reason);
  await settle();
  expect(call.state.get()).toMatchObject({ ended: true, note });
});

test.each([wifiCall, walkieTalkie, musicGroup])(
  'an unanswered invitation to $id lapses at both ends',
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
      ended: mode !== musicGroup,
    });
    expect(guest.coordinator.invites.get()).toEqual([]);
  },
);

test('a call still rings while a group is on, and while a guest joins it', async () => {
  const { host, guests, settle } = await pairDevices('Ann', 'Ben');
  const group = host.open(musicGroup);
  guests[1].open(wifiCall);
  await settle();
  guests[0].open(musicGroup);
  await settle();
  expect(host.coordinator.invites.get()).toMatchObject([{ peerName: 'Ben', mode: wifiCall }]);
  expect([names(group), host.coordinator.underWay === group]).toEqual([['Ann'], true]);
});

test.each([
  ['mode', { ...wifiCall, id: 'hologram' }, 'member'],
  ['role', { ...cctv, roles: { ...cctv.roles, director: cctv.roles.viewer } }, 'director'],
])('an unknown %s needs a newer Toolkit, and the pairing holds', async (_what, mode, role) => {
  const { host, settle } = await pairDevices('Ann');
  host.open(cctv, 'viewer');
  const asking = host.coordinator.open({ mode, role }, [host.peer().id], (opened) => opened);
  await settle();
  expect(asking.state.get().note).toBe('Ann needs a newer Toolkit for this.');
  expect(host.session().state).toBe('connected');
});

test('a device that declares no live modes is neither invited nor heard', async () => {
  const { world, host, settle } = await pairDevices();
  const command = world.device('Laptop');
  await world.connect(host, command);
  const group = host.open(musicGroup);
  command.peer().send(invite, { mode: 'music-group', role: 'member', reply: false, about: '' });
  await settle();
  expect([names(group), group.state.get().awaited, host.coordinator.invites.get()]).toEqual([
    [],
    [],
    [],
  ]);
});

test.each([0, 1])('both phones name a disconnection as the cause (by phone %i)', async (who) => {
  const { host, guests, settle } = await pairDevices('Ann');
  const phones = [host, ...guests];
  const ends = phones.map((phone) => phone.open(wifiCall));
  await settle();
  void phones[who].link.leave();
  await settle();
  expect([ends[who], ends[1 - who]].map((end) => end.state.get().note)).toEqual([
    'You disconnected.',
    `The connection to ${['Host', 'Ann'][who]} was closed.`,
  ]);
});

test('when both ask for control at once, accepting one request withdraws the other', async () => {
  const {
    host,
    guests: [guest],
    settle,
  } = await pairDevices('Ann');
  const asking = host.open(controlDevice, 'viewer');
  guest.open(controlDevice, 'viewer');
  await settle();
  guest.open(controlDevice, 'camera');
  await settle();
  expect([names(asking), host.coordinator.invites.get()]).toEqual([['Ann'], []]);
});

test('a group outlasts a guest, invites a late one, and ends with its host', async () => {
  const {
    host,
    guests: [ann],
    add,
    settle,
  } = await pairDevices('Ann');
  const group = host.open(musicGroup);
  ann.open(musicGroup);
  const ben = await add('Ben');
  expect(ben.coordinator.invites.get()).toHaveLength(1);
  const bens = ben.open(musicGroup);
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
  const group = host.open(walkieTalkie);
  const anns = ann.open(walkieTalkie);
  await settle();
  anns.end();
  await settle();
  expect(group.state.get()).toMatchObject({ ended: true, note: 'Ann left.' });
  expect(ben.coordinator.invites.get()).toEqual([]);
});

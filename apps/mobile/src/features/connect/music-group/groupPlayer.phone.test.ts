import { FilePlayer } from '@/device/audio/player';
import { audioApi, phoneAudio } from '@/testing/audio';
import { pairDevices } from '@/testing/meetings';
import { files, memorySource } from '@/testing/memory/files';
import { silentMp3 } from '@/testing/mp3';
import { musicGroup } from './mode';
import { MusicGuest } from './musicGuest';
import { MusicHost } from './musicHost';

jest.mock('@/device/files', () => require('@/testing/memory/files'));

async function sendingTrack() {
  const { world, host: phone, add, clock } = await pairDevices();
  world.wifi.options.bytesPerSecond = 200e3;
  const ann = await add('Ann');
  phone.link.peer(phone.session().peers[0].id).holdLive();
  const host = phone.open(musicGroup, 'member', (meeting) => new MusicHost(meeting, clock));
  const join = () =>
    ann.open(musicGroup, 'member', (meeting) => ({
      meeting,
      guest: new MusicGuest(meeting, clock),
    }));
  const { meeting, guest } = join();
  await host.choose(memorySource('song.mp3', new Uint8Array(400e3)), 'Song');
  await clock.pass(500);
  const inStep = () => clock.until(() => Object.values(host.guests.get())[0] === 'ready');
  return { world, phone, host, clock, join, meeting, guest, inStep };
}

test('a guest whose track did not arrive can ask for it again', async () => {
  const { phone, clock, guest, inStep } = await sendingTrack();
  phone.transfers.cancel(phone.transfers.ids.get());
  await clock.pass(1000);
  expect(guest.player.state.get().trackState).toBe('not-received');
  guest.player.askAgain();
  await inStep();
  expect([phone.outcomes(), guest.arrival.get().fraction]).toEqual([['cancelled', 'done'], 1]);
});

test('the track stops going to a guest who leaves, and goes to one who came back unseen', async () => {
  const { world, phone, clock, join, meeting, inStep } = await sendingTrack();
  meeting.end();
  await clock.pass(1000);
  expect(phone.outcomes()).toEqual(['cancelled']);

  join();
  await inStep();
  world.wifi.switchOff();
  const { guest } = join();
  world.wifi.switchOn();
  await clock.pass(12_000);
  expect(guest.player.state.get().trackState).toBe('ready');
  expect(phone.outcomes()).toEqual(['cancelled', 'done', 'done']);
});

test('a track does not crawl when a busy guest lengthens the round trips', async () => {
  const {
    world,
    host: phone,
    guests: [ann],
    clock,
    settle,
  } = await pairDevices('Ann');
  const host = phone.open(musicGroup, 'member', (meeting) => new MusicHost(meeting, clock));
  ann.open(musicGroup, 'member', (meeting) => new MusicGuest(meeting, clock));
  await settle();
  const secondsFor = async (bytes) => {
    const from = clock.now();
    await host.choose(memorySource('song.wav', new Uint8Array(bytes)), 'Song');
    await clock.until(() => Object.values(host.guests.get())[0] === 'ready');
    return (clock.now() - from) / 1000;
  };
  await secondsFor(50e3);
  world.wifi.options.roundTripMs = 200;
  expect(await secondsFor(720e3)).toBeLessThan(3);
});

test('after a good track, a damaged one leaves nobody "in step" with the old', async () => {
  const { host, guest, clock, inStep } = await sendingTrack();
  await inStep();
  const load = jest.spyOn(FilePlayer.prototype, 'load').mockRejectedValue(new Error('No decoder'));
  await host.choose(memorySource('broken.mp3', 'not music'), 'Broken');
  await clock.pass(1000);
  load.mockRestore();
  expect(Object.values(host.guests.get())).toEqual(['unplayable']);
  expect(guest.player.state.get()).toMatchObject({ title: 'Broken', trackState: 'unplayable' });
});

test('an MP3 plays from an exact copy, which goes with its track', async () => {
  const { host: phone, clock, settle } = await pairDevices('Ann');
  const meeting = phone.open(musicGroup);
  const host = new MusicHost(meeting, clock);
  const choose = (title) => host.choose(memorySource('song.mp3', silentMp3(2)), title);
  const copies = async () => (await files.list('tmp')).filter(({ name }) => name.endsWith('.mp3'));
  await Promise.all([choose('First'), choose('Second')]);
  await settle();
  expect(host.player.state.get()).toMatchObject({ title: 'Second', trackState: 'ready' });
  expect(await copies()).toHaveLength(1);
  meeting.end();
  await settle();
  expect(await copies()).toEqual([]);
});

test('a seek keeps the session, and a player that the system starts is held to the group', async () => {
  const { host: phone, clock } = await pairDevices('Ann');
  const host = phone.open(musicGroup, 'member', (meeting) => new MusicHost(meeting, clock));
  await host.choose(memorySource('song.mp3', ''), 'Song');
  const native = phoneAudio.players.at(-1);
  await clock.pass(1000);

  native.play();
  await clock.pass(100);
  expect(native.playing).toBe(false);

  host.play();
  await clock.pass(600);
  audioApi.AudioManager.setAudioSessionActivity.mockClear();
  host.seek(10_000);
  await clock.pass(600);
  expect([native.playing, native.currentTime]).toEqual([true, 10]);
  expect(audioApi.AudioManager.setAudioSessionActivity).not.toHaveBeenCalledWith(false);

  phoneAudio.ring();
  await clock.pass(20_000);
  expect(host.player.state.get().trackState).toBe('silenced');
  native.play();
  await clock.pass(500);
  expect([host.player.state.get().trackState, native.playing]).toEqual(['ready', true]);
  expect(native.currentTime).toBeGreaterThan(30);
});

test('a guest who joins while the host is silenced is told so', async () => {
  const { host, join, inStep, clock } = await sendingTrack();
  await inStep();
  host.play();
  await clock.pass(1000);
  phoneAudio.ring();
  const { guest } = join();
  await clock.pass(500);
  expect(guest.host.get().trackState).toBe('silenced');
});

import { audioApi, phoneAudio } from '@/testing/audio';
import { gather } from '@/testing/meetings';
import { memorySource } from '@/testing/memory/files';
import { MusicHost } from './musicHost';

test('a seek keeps the session, and a player that the system starts is held to the group', async () => {
  const { host: phone, clock } = await gather('Ann');
  const host = phone.open('music-group', 'member', (meeting) => new MusicHost(meeting, clock));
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

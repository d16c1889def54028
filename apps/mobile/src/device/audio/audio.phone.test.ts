import { audioApi, phoneAudio } from '@/testing/audio';
import { memorySource } from '@/testing/memory/files';
import { nativeVoice } from '@/testing/speech';
import { openMicrophone } from './microphone';
import { FilePlayer } from './player';
import { claimAudio } from './session';
import { beep } from './tones';
import { openVoice } from './voice';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => require('@/testing/speech').nativeVoice,
}));

const { AudioManager } = audioApi;
const settle = () => jest.advanceTimersByTimeAsync(0);
const session = () => AudioManager.setAudioSessionOptions.mock.lastCall[0];
const measure = (onLost = jest.fn()) =>
  openMicrophone({ purpose: 'measure', sampleRate: 48_000, onSamples: jest.fn(), onLost });
const call = (options = {}) =>
  openVoice({
    maxQueuedMs: 100,
    route: 'earpiece',
    onFrame: jest.fn(),
    onLost: jest.fn(),
    ...options,
  });

beforeAll(() => jest.useFakeTimers());

afterEach(async () => {
  await jest.advanceTimersByTimeAsync(3000);
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
  expect(phoneAudio.recorders.filter(({ running }) => running)).toEqual([]);
});

test('a meter shares with music and beeps; a call takes over, and cannot be taken over', async () => {
  const [musicLost, meterLost] = [jest.fn(), jest.fn()];
  await claimAudio('playback', musicLost);
  await measure(meterLost);
  beep({ hz: 1000 });
  await settle();
  expect(phoneAudio.oscillators.at(-1).frequency.value).toBe(1000);
  expect(session()).toMatchObject({ iosCategory: 'playAndRecord', iosMode: 'measurement' });
  expect(musicLost).not.toHaveBeenCalled();

  const line = await call();
  expect([musicLost.mock.calls, meterLost.mock.calls]).toEqual([[['replaced']], [['replaced']]]);
  expect(session().iosMode).toBe('voiceChat');
  await expect(claimAudio('playback', jest.fn())).rejects.toThrow('End it first');
  await line.close();
});

test('a refused session, or one taken while it opens, leaves nothing held', async () => {
  AudioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error('InsufficientPriority'));
  await expect(measure()).rejects.toThrow('Sound is not available now');
  const [first, second] = await Promise.allSettled([measure(), measure()]);
  expect([first.status, second.status]).toEqual(['rejected', 'fulfilled']);
  await second.value.close();
});

test('the voice line gives whole frames only while its microphone is on', async () => {
  const [onFrame, onLost] = [jest.fn(), jest.fn()];
  const line = await call({ onFrame, onLost });
  const spoken = Int16Array.from({ length: 700 }, (_, i) => i * 40 - 14_000);
  const speak = () => {
    for (let at = 0; at < 700; at += 171) {
      const data = new Uint8Array(spoken.slice(at, at + 171).buffer);
      nativeVoice.emit('onMicrophoneData', { data });
    }
  };
  speak();
  await line.setMicrophone(true);
  speak();
  await line.setMicrophone(false);
  speak();
  expect(onFrame.mock.calls).toEqual([[spoken.slice(0, 320)], [spoken.slice(320, 640)]]);

  line.play(spoken.subarray(100));
  const played = Buffer.concat(nativeVoice.playPCMData.mock.calls.map(([bytes]) => bytes));
  expect(played).toEqual(Buffer.from(spoken.buffer, 200));
  expect(nativeVoice.setQueueLimit).toHaveBeenLastCalledWith(1600);
  nativeVoice.queuedSamples.mockReturnValueOnce(640);
  expect(line.queuedMs()).toBe(40);

  line.setRoute('speaker');
  expect(nativeVoice.setRoute.mock.calls.slice(-2)).toEqual([['earpiece'], ['speaker']]);

  nativeVoice.tearDown.mockClear();
  phoneAudio.ring();
  expect(onLost).toHaveBeenCalledWith('interrupted');
  await settle();
  expect(nativeVoice.tearDown).toHaveBeenCalledTimes(1);
});

test('the player pauses for a call and resumes, but stays paused once unplugged', async () => {
  const player = new FilePlayer();
  await expect(player.load(memorySource('damaged.mp3', ''))).rejects.toThrow('cannot be played');
  const loads = ['old.mp3', 'new.mp3'].map((name) => player.load(memorySource(name, '')));
  expect(await Promise.all(loads)).toEqual([false, true]);
  await player.play();
  const native = phoneAudio.players.at(-1);
  async function playsAfter(event) {
    event();
    await settle();
    expect(player.playing).toBe(native.playing);
    return native.playing;
  }
  const hangUp = () => phoneAudio.emit('interruption', { type: 'ended', shouldResume: true });
  expect(await playsAfter(() => undefined)).toBe(true);
  AudioManager.setAudioSessionActivity.mockClear();
  expect(await playsAfter(() => player.pause({ briefly: true }))).toBe(false);
  expect(await playsAfter(() => player.play())).toBe(true);
  expect(AudioManager.setAudioSessionActivity).not.toHaveBeenCalledWith(false);
  expect(await playsAfter(phoneAudio.ring)).toBe(false);
  expect(await playsAfter(hangUp)).toBe(true);
  expect(await playsAfter(native.pause)).toBe(false);
  expect(await playsAfter(native.play)).toBe(true);
  expect(await playsAfter(phoneAudio.unplug)).toBe(false);
  expect(await playsAfter(hangUp)).toBe(false);
  player.close();
  expect(phoneAudio.players.filter(({ released }) => !released)).toEqual([]);
});

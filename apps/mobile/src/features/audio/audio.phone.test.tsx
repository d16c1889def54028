import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { readWavHeader, wavHeader } from '@/core/sound/wav';
import { files } from '@/device/files';
import { sharing } from '@/device/sharing';
import { notes } from '@/runtime/notes/notes.records';
import { importTracks } from '@/runtime/music/library';
import { audioApi, phoneAudio } from '@/testing/audio';
import { fakeHardware } from '@/testing/hardware';
import { memorySource } from '@/testing/memory/files';
import { silentMp3 } from '@/testing/mp3';
import { renderApp } from '@/testing/renderApp';
import { nativeRecognizer, nativeSpeech } from '@/testing/speech';
import { soundRecordings } from './recorder/recordings.records';

jest.mock('@/device/files', () => require('@/testing/memory/files'));
jest.mock('@/device/files/native', () => ({
  ...jest.requireActual('@/device/files/native'),
  nativeFile: (uri) => ({ uri }),
}));

const android = Platform.OS === 'android';
const pass = (ms = 20) => act(() => jest.advanceTimersByTimeAsync(ms));
const happen = async (event) => (await act(async () => void event()), pass());
const press = (name) => happen(() => fireEvent.press(screen.getByRole('button', { name })));
const type = (label, value) =>
  happen(() => fireEvent.changeText(screen.getByLabelText(label), value));
const listening = () => phoneAudio.recorders.filter(({ running }) => running);
const androidVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

test('a phone call pauses a recording, and all that was heard is kept', async () => {
  await renderApp('/tool/recorder');
  await press('Record');
  await happen(() => phoneAudio.hear(() => 0.5, 1.5));
  await happen(phoneAudio.ring);
  expect(screen.getByText(/A call or another app.*saved/)).toBeTruthy();
  expect(listening()).toEqual([]);
  expect(await soundRecordings.all()).toMatchObject([{ durationMs: 1500 }]);

  await press('Resume');
  await happen(() => phoneAudio.hear(() => -0.25, 0.25));
  await press('Stop');
  const [{ uri, durationMs }] = await soundRecordings.all();
  const samples = new Int16Array((await files.read(uri, 44)).buffer);
  expect([durationMs, samples.length]).toEqual([1750, 56_000]);
  expect([...samples.subarray(47_999, 48_001)]).toEqual([16_384, -8192]);
});

test('recordings open on a device with no microphone', async () => {
  const app = await renderApp('/tool/recorder');
  await press('Record');
  await happen(() => phoneAudio.hear(() => 0.5, 0.1));
  await press('Stop');
  app.unmount();
  const [{ name }] = await soundRecordings.all();

  await renderApp('/tool/recorder', { lacks: ['microphone'] });
  await press('Open recordings');
  expect(screen.getAllByText(name)).not.toHaveLength(0);
  expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();
});

test('a recording being heard keeps its place behind another screen', async () => {
  await renderApp('/tool/recorder');
  await press('Record');
  await happen(() => phoneAudio.hear(() => 0.5, 0.1));
  await press('Stop');
  await happen(() => fireEvent.press(screen.getAllByRole('button', { name: /^Recording 2/ })[0]));
  const native = phoneAudio.players.at(-1);
  expect(native.playing).toBe(true);
  await happen(() => router.push('/tool/morse'));
  expect([native.playing, native.released]).toEqual([false, false]);
});

test('music follows the lock screen, and goes on past a track that will not play', async () => {
  const notification = audioApi.PlaybackNotificationManager;
  const shown = () => notification.show.mock.lastCall[0];
  await importTracks(
    ['One', 'damaged', 'Three'].map((name) => memorySource(`${name}.mp3`, silentMp3(60))),
  );
  await renderApp('/tool/music-player');
  await press(/^One/);
  expect(shown()).toMatchObject({ title: 'One', state: 'playing' });
  expect(notification.enableControl).toHaveBeenCalledWith('nextTrack', true);

  audioApi.AudioManager.setAudioSessionActivity.mockClear();
  await happen(phoneAudio.players.at(-1).finish);
  expect(shown()).toMatchObject({ title: 'Three', state: 'playing' });
  // iOS would not give the session back to an app behind the lock screen.
  expect(audioApi.AudioManager.setAudioSessionActivity).not.toHaveBeenCalledWith(false);

  await happen(() => phoneAudio.emit('playbackNotificationSeekTo', { value: 42 }));
  await happen(() => phoneAudio.emit('playbackNotificationPause'));
  expect(shown()).toMatchObject({ elapsedTime: 42, state: 'paused' });
  await happen(() => phoneAudio.emit('playbackNotificationNextTrack'));
  expect(phoneAudio.players.at(-1)).toMatchObject({ uri: 'file:///memory/One.mp3', playing: true });
  await happen(() => phoneAudio.emit('playbackNotificationNextTrack'));
  await happen(phoneAudio.players.at(-1).finish);
  expect(notification.hide).toHaveBeenCalledTimes(1);
});

test('Mic mode needs a Bluetooth output, and stops however that goes', async () => {
  const own = { id: '1', name: 'Phone', category: android ? 'Built-in Speaker' : 'Speaker' };
  const box = {
    id: '2',
    name: 'Box',
    category: android ? 'Bluetooth A2DP' : 'BluetoothA2DPOutput',
  };
  const heard = (node) => Boolean(node && (node.isSpeaker || heard(node.target)));
  phoneAudio.outputs = [own];
  await renderApp('/tool/mic-mode');
  expect(screen.getByText('No Bluetooth speaker')).toBeTruthy();

  phoneAudio.outputs = [box];
  await pass(1000);
  await press('Start');
  const { adapter } = listening()[0];
  expect(heard(adapter)).toBe(true);
  await happen(() => fireEvent(screen.getByLabelText('Volume'), 'valueChange', 100));
  expect(adapter.target.gain.setTargetAtTime.mock.calls.map(([gain]) => gain)).toEqual([1, 4]);
  await act(async () => {
    phoneAudio.unplug();
    expect(heard(adapter)).toBe(false);
  });
  await pass();

  await press('Start');
  expect(listening()).toHaveLength(1);
  phoneAudio.outputs = [own];
  await pass(300);
  expect(listening()).toEqual([]);
  expect(screen.getByText(/speaker were disconnected/)).toBeTruthy();
});

test('the tone stops when its screen is left', async () => {
  await renderApp('/tool/tone-generator');
  await press('Play');
  const oscillator = phoneAudio.oscillators.at(-1);
  expect([oscillator.frequency.value, oscillator.stop.mock.calls]).toEqual([440, []]);
  await happen(() => router.push('/tool/morse'));
  expect(oscillator.stop).toHaveBeenCalledTimes(1);
  await pass(1000);
});

test('Morse flashes the torch at ITU timing, and Stop puts it out', async () => {
  const switched = [];
  fakeHardware.setTorch.mockImplementation(async (on) => void switched.push([on, Date.now()]));
  await renderApp('/tool/morse');
  await type('Text', 'ae tt');
  await happen(() => fireEvent(screen.getByLabelText('Torch'), 'valueChange', true));
  await press('Play');
  await pass(2600);
  await press('Stop');
  const units = switched.slice(1, -1).map(([, at], index) => (at - switched[index][1]) / 100);
  expect(units.map(Math.round)).toEqual([1, 1, 3, 3, 1, 7, 3, 3]);
  expect(switched.slice(-2).map(([on]) => on)).toEqual([true, false]);
});

test('long text is spoken in pieces, and saved as one WAV file', async () => {
  const format = { sampleRate: 22_050, channels: 1, bits: 16, encoding: 1 };
  // The "samples" are the text itself, behind the filler chunk that iOS writes.
  fakeHardware.speakToFile.mockImplementation(async (text, _voice, _rate, uri) => {
    const header = wavHeader(format, text.length);
    const filler = Buffer.from('FLLR\x02\0\0\0..');
    const parts = [header.subarray(0, 36), filler, header.subarray(36), Buffer.from(text)];
    await files.write(uri, Uint8Array.from(Buffer.concat(parts)));
  });
  const share = jest.spyOn(sharing, 'share').mockResolvedValue();
  const story = 'It was a dark night. '.repeat(250).trim();
  await renderApp('/tool/text-to-speech');
  await type('Text', story);
  await press('Speak');
  for (let piece = 0; piece < 6; piece++) {
    const [id] = nativeSpeech.speak.mock.calls[piece];
    await happen(() => nativeSpeech.emit('Exponent.speakingDone', { id }));
  }
  expect(nativeSpeech.speak.mock.calls.map(([, text]) => text).join(' ')).toBe(story);
  expect(nativeSpeech.speak.mock.lastCall[2]).toMatchObject({ voice: 'en', rate: 1 });
  expect(screen.getByRole('button', { name: 'Speak' })).toBeTruthy();

  await press('Save');
  const [file] = share.mock.lastCall;
  const wav = Buffer.from(await file.read(0, file.size));
  expect(readWavHeader(wav)).toEqual({ format, dataOffset: 44 });
  expect(wav.readUInt32LE(40)).toBe(wav.length - 44);
  expect(wav.subarray(44).toString().replace(/ /g, '')).toBe(story.replace(/ /g, ''));
});

test('dictation stays on the device, keeps its words through a call, and saves a note', async () => {
  androidVersion(34);
  const say = (transcript, isFinal) =>
    happen(() => nativeRecognizer.emit('result', { isFinal, results: [{ transcript }] }));
  await renderApp('/tool/speech-to-text');
  await press('Dictate');
  expect(nativeRecognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true, lang: 'en-US' }),
  );
  await say('by', false);
  await say('Buy milk.', true);
  await say(' And eggs', false);
  await happen(phoneAudio.ring);
  expect(nativeRecognizer.abort).toHaveBeenCalledTimes(1);
  await press('Dictate');
  await say('to', false);
  await press('Stop');
  expect(nativeRecognizer.stop).toHaveBeenCalledTimes(1);
  await say('today', false);
  await press('Save to notes');
  await say('today.', true);
  await pass(2000);
  expect([
    screen.getByLabelText('Text').props.value,
    nativeRecognizer.listenerCount('result'),
  ]).toEqual(['', 0]);
  expect(await notes.all()).toMatchObject([{ body: 'Buy milk. And eggs today' }]);
});

test('dictation refuses where speech would leave the phone', async () => {
  if (android) androidVersion(32);
  else nativeRecognizer.supportsOnDeviceRecognition.mockReturnValue(false);
  await renderApp('/tool/speech-to-text');
  expect(screen.getByText('Dictation is off')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Dictate' })).toBeNull();
});

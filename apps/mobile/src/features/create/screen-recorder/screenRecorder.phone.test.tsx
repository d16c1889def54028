import { act, fireEvent, screen } from '@testing-library/react-native';
import { files } from '@/device/files';
import { renderApp } from '@/testing/renderApp';
import { screenRecorder } from '@/testing/screenRecorder';
import { screenVideos } from './screenVideos.records';

const mockOutside = new Map();
jest.mock('@/device/files', () => require('@/testing/memory/files'));
jest.mock('@/device/files/native', () => ({
  sourceAt: (uri) => require('@/testing/memory/files').memorySource(uri, mockOutside.get(uri)),
}));
jest.mock('@/device/files/reserve', () => ({ fillReserve: async () => {} }));
jest.mock('@/device/pickers', () => ({ pick: { discardCopies: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache', appleSharedContainers: {} },
  File: function (...parts) {
    const uri = parts.join('/');
    return { write: (text) => mockOutside.set(uri, text), delete: () => mockOutside.delete(uri) };
  },
}));

async function after(event, ms = 20) {
  await act(async () => void event());
  await act(() => jest.advanceTimersByTimeAsync(ms));
}
const press = (name) => after(() => fireEvent.press(screen.getByRole('button', { name })));
const kept = async () =>
  Promise.all((await screenVideos.all()).map(({ uri }) => files.readText(uri)));

function finish(content) {
  mockOutside.set('file:///last.mp4', content);
  screenRecorder.finished = { path: 'file:///last.mp4', duration: 65.2 };
}

test('a video is kept whether the app or the system stopped it, even with the app closed', async () => {
  finish('while closed');
  await renderApp('/tool/screen-recorder');
  await after(() => fireEvent(screen.getByLabelText('Record audio'), 'valueChange', true));

  await press('Start recording');
  const [{ options, onRecordingError }] = screenRecorder.startGlobalRecording.mock.lastCall;
  expect([options.enableMic, mockOutside.get('cache/screen-recording.txt')]).toEqual([
    true,
    '1080 1',
  ]);
  await after(() => onRecordingError({ message: 'Global recording permission denied' }));
  expect(screenRecorder.listening()).toBe(0);

  await press('Start recording');
  await after(() => screenRecorder.emit('began'));
  await press('Stop');
  await after(() => screenRecorder.emit('ended'), 2000);
  await after(() => finish('by the app'), 600);
  expect(screen.getByText(/^1:05 · MP4 1080p/)).toBeTruthy();

  await press('Start recording');
  await after(() => screenRecorder.emit('began'));
  finish('by the system');
  await after(() => screenRecorder.emit('ended'));
  expect(await kept()).toEqual(['by the system', 'by the app', 'while closed']);
  expect([screenRecorder.listening(), mockOutside.has('file:///last.mp4')]).toEqual([0, false]);
});

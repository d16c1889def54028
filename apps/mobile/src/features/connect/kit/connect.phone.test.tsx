import { act, fireEvent, screen } from '@testing-library/react-native';
import { createLink } from '@toolkit/link';
import { systemClock } from '@toolkit/link/clock';
import { testCipher } from '@toolkit/link/testing/cipher';
import { fileOf, MemoryInbox } from '@toolkit/link/testing/files';
import { SimulatedWifi } from '@toolkit/link/testing/simulatedWifi';
import { NativeModules, Platform } from 'react-native';
import { store } from '@/core/store';
import { MeetingCoordinator } from '@/runtime/connection/meetings/coordinator';
import { linkAtom } from '@/runtime/connection/state';
import { recordingNotice } from '@/testing/audio';
import { fakeHardware } from '@/testing/hardware';
import { renderApp } from '@/testing/renderApp';
import { keychain } from '@/testing/secrets';
import { cctv } from '../cctv/mode';
import { wifiCall } from '../wifi-call/mode';
import { frame, frameAck } from './camera/events';

const wifi = new SimulatedWifi(systemClock);
const mockPlatform = () => ({
  network: wifi.addDevice().network,
  discovery: wifi.discovery,
  cipher: testCipher,
});
jest.mock('@/device/link', () => ({ linkPlatform: mockPlatform() }));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name) =>
    name === 'ExpoTwoWayAudio'
      ? require('@/testing/speech').nativeVoice
      : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function until(holds) {
  for (let turn = 0; turn < 200 && (turn < 3 || !holds()); turn++) await pass(100);
}

async function shows(words) {
  await until(() => screen.queryAllByText(words).length > 0);
  return screen.getAllByText(words).at(-1);
}

async function press(name) {
  const target = await shows(name);
  await act(async () => fireEvent.press(target));
}

afterAll(() => wifi.shutDown());

test('a phone hosts, receives a file, watches a camera and takes a call', async () => {
  await renderApp('/');
  await press('Host');
  await shows('Waiting for a guest');
  expect(NativeModules.RNBackgroundActions.start).toHaveBeenCalled();
  const other = createLink({
    platform: mockPlatform(),
    inbox: new MemoryInbox(),
    deviceName: () => 'Ann',
  });
  const coordinator = new MeetingCoordinator(other, systemClock, () => [wifiCall]);
  const joining = other.join(store.get(linkAtom).session.get().invitation);
  await shows('Connected to Ann');
  await until(() => other.session.get().peers.length > 0);
  const { id: hostId } = await joining;

  const ids = other.transfers.send(hostId, [fileOf('plan.pdf', 5000), fileOf('slip.pdf', 1000)]);
  await shows(/^Ann offers 2 files/);
  other.transfers.cancel(ids.slice(1));
  await shows(/^Ann offers 1 file/);
  await press('Accept');
  if (Platform.OS === 'android') await press('Not now');
  await press('File transfer');
  await shows('1 file verified · 1 unfinished');

  // Its bytes, its name and its history entry.
  expect(fakeHardware.flushToDisk).toHaveBeenCalledTimes(3);

  void other.devices.remember(hostId);
  await press('Remember');
  await until(() => keychain.has(`app/link.device.${other.deviceId}`));
  expect([...keychain.keys()]).toContain(`app/link.device.${other.deviceId}`);
  void other.texts.send(hostId, 'See you at six');
  await shows('See you at six');

  const camera = coordinator.open({ mode: cctv, role: 'camera' }, [hostId], (meeting) => meeting);
  const shown = jest.fn();
  camera.on(frameAck, shown);
  await press('Accept');
  await shows(/Waiting for the camera/);
  await until(() => camera.members().length > 0);
  camera.members()[0].send(frame, { sequence: 0, width: 4, height: 3 }, Uint8Array.of(0xff, 0xd8));
  await until(() => shown.mock.calls.length > 0);
  expect(screen.UNSAFE_getByType('NitroImageView' as any).props.image).toMatchObject({
    width: 4,
    imageFormat: 'jpg',
  });
  expect(shown).toHaveBeenCalled();

  const call = coordinator.open({ mode: wifiCall, role: 'member' }, [hostId], (meeting) => meeting);
  await shows('Ann is calling');
  await pass(500);
  await press('Accept');
  await press('Speaker');
  await press('Hang up');
  await until(() => call.state.get().ended);
  expect(call.state.get().note).toMatch(/hung up/);

  // The caller may lock the phone while it rings, and Android then starts no microphone service.
  expect(recordingNotice.shown).toBeNull();
  await press(/^Call( again)?$/);
  await until(() => coordinator.invites.get().length > 0 || recordingNotice.shown);
  expect(recordingNotice.shown !== null).toBe(Platform.OS === 'android');
}, 90_000);

test('with Local Network refused, Join names it and offers Settings', async () => {
  await renderApp('/join', { denies: ['localNetwork'] });
  expect(await shows('Local Network access is off')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeTruthy();
});

import { act, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { beep } from '@/device/audio/tones';
import { images } from '@/device/images';
import { unitSystem } from '@/runtime/settings';
import { importRecording } from '../kit/recordings/store/library';
import { recordings } from '../kit/recordings/store/recording.records';
import { scanRows } from '../kit/recordings/store/rows';
import { nativeCamera } from '@/testing/camera';
import { pass, press, shown } from '@/testing/driving';
import { fakeHardware } from '@/testing/hardware';
import { memorySource } from '@/testing/memory/files';
import { renderApp } from '@/testing/renderApp';
import { nativeSensors } from '@/testing/sensors';
import { chosenLamp, chosenView, holdDelayS, lightAlert } from './preferences';
import { lightRecordings } from './recording/recordingKind';

jest.mock('@/device/audio/tones', () => ({ beep: jest.fn() }));
jest.mock('@/device/brightness', () => ({ holdBrightness: () => () => undefined }));
jest.mock('@/device/files', () => require('@/testing/memory/files'));

const onAndroid = Platform.OS === 'android' ? test : () => undefined;
const onIos = Platform.OS === 'ios' ? test : () => undefined;

beforeAll(() => unitSystem.set('metric'));

/** One millisecond apart, as Android's events come in a burst. */
async function shine(...levels) {
  act(() => {
    levels.forEach((illuminance, index) =>
      nativeSensors.light.emit({
        timestamp: 5000 + (performance.now() + index) / 1000,
        illuminance,
      }),
    );
  });
  await pass(300);
}

async function film(seconds) {
  for (let frame = 0; frame < seconds * 5; frame++) {
    act(() => nativeCamera.sendFrame(performance.now() / 1000));
    await pass(200);
  }
}

async function goTo(state) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  AppState.currentState = state;
  act(() => calls.forEach(([, listener]) => listener(state)));
  await pass(0);
}

onAndroid(
  'the last change of a burst is never lost, and the sensor’s limit shows as ≥',
  async () => {
    fakeHardware.sensorRange.mockReturnValue(32_767);
    await renderApp('/tool/light-meter');
    await screen.findByText('Waiting for the sensor');
    await act(() => lightAlert.set({ when: 'above', level: 5000, minutes: 5 }));
    await shine(100, 9000, 250, 731);
    expect([shown(), shown('stat-Max')]).toEqual(['731', '9000']);
    expect(beep).toHaveBeenCalledTimes(1);
    await pass(4000);
    expect(shown()).toBe('731');
    await shine(32_767);
    await shine(50);
    expect([shown('stat-Min'), shown('stat-Max')]).toEqual(['50.0', '≥32767']);
    await act(() => lightAlert.set({ when: 'off', level: 5000, minutes: 5 }));
  },
);

onAndroid(
  'a recording starts late, locks the screen, and leaves a gap in the background',
  async () => {
    await renderApp('/tool/light-meter');
    await screen.findByText('Waiting for the sensor');
    await shine(100);
    await press('Record');
    await press(/Start in 5 s/);
    expect(screen.getByText('Hold to unlock')).toBeTruthy();
    await shine(200);
    await pass(6650);
    await goTo('background');
    expect(nativeSensors.light.listeners.size).toBe(0);
    await pass(10_000);
    await goTo('active');
    await shine(10, 20, 300);
    await press('Stop');
    const rows = [];
    await scanRows((await recordings.all())[0], (some) => void rows.push(...some));
    const near = (seconds) => expect.closeTo(seconds, 0);
    expect(rows).toEqual([
      0,
      200,
      near(2),
      NaN,
      near(12),
      10,
      near(12),
      20,
      near(12),
      300,
      near(12.3),
      NaN,
    ]);
  },
);

onAndroid('a recording keeps its light source when Plants is given another', async () => {
  const log = memorySource('Sill.csv', 't,lux\n0,100\n60,200\n');
  const { id } = await importRecording(lightRecordings, lightRecordings.importer, log);
  await chosenLamp.set('sodium');
  await renderApp(`/tool/light-meter/recording?item=${id}`);
  await press('Sunlight');
  await press('White LED');
  expect([(await recordings.get(id)).notes.lamp, chosenLamp.get()]).toEqual(['whiteLed', 'sodium']);
});

onAndroid('a delayed Hold keeps the light at its end', async () => {
  await holdDelayS.set(3);
  await renderApp('/tool/light-meter');
  await screen.findByText('Waiting for the sensor');
  await shine(100);
  await press('Hold');
  await shine(600);
  for (let second = 0; second < 3; second++) await pass(1000);
  await shine(2000);
  expect(shown()).toBe('600');
});

onIos('Measure a day never lays the metering camera face down', async () => {
  await chosenView.set('plants');
  await renderApp('/tool/light-meter', { lacks: ['light'] });
  await screen.findByLabelText('Use the front camera');
  await press('Measure a day');
  expect(screen.getByText(/back camera aimed at a grey card/)).toBeTruthy();
  await press('Cancel');
  await act(() => chosenView.set('meter'));
});

onIos('the camera estimates from its exposure, and a switch shows waiting', async () => {
  await renderApp('/tool/light-meter', { lacks: ['light'] });
  await screen.findByLabelText('Use the front camera');
  expect(screen.getByText(/grey card/)).toBeTruthy();
  nativeCamera.exposure = { iso: 100, exposureDuration: 1 / 50, lensAperture: 2 };
  await film(0.4);
  expect(shown()).toBe('–');
  await film(1);
  expect(shown()).toBe('500');

  nativeCamera.exposure = { iso: 3200, exposureDuration: 1 / 16, lensAperture: 2 };
  nativeCamera.color = [60, 60, 60];
  await film(0.6);
  expect(shown()).toBe('1.3');

  await press('Use the front camera');
  expect(shown()).toBe('–');
  expect(screen.getByText(/white paper/)).toBeTruthy();
  await film(1.4);
  expect(nativeCamera.session.controller.device.position).toBe('front');
  expect(shown()).toBe('1.3');
  screen.unmount();
  await pass(50);
  expect(nativeCamera.session).toBeUndefined();
});

onAndroid(
  'without a sensor it estimates from a still’s tags, or says that there are none',
  async () => {
    nativeCamera.exposure = { iso: 100, exposureDuration: 1 / 50, lensAperture: 2 };
    nativeCamera.color = [118, 118, 118];
    await renderApp('/tool/light-meter', { lacks: ['light'] });
    await screen.findByLabelText('Use the front camera');
    await film(2);
    expect(shown()).toBe('503');
    nativeCamera.tagsStills = false;
    await film(5);
    expect(shown()).toBe('–');
    expect(screen.getByText(/does not tell its exposure/)).toBeTruthy();
    nativeCamera.tagsStills = true;
  },
);

test('the spot meter reads the whole view from the camera', async () => {
  nativeCamera.exposure = { iso: 100, exposureDuration: 1 / 1024, lensAperture: 2 };
  const data = new Uint8Array(4 * 60 * 80).fill(118);
  jest.spyOn(images, 'decodeJpeg').mockResolvedValue({ data, width: 60, height: 80 });
  await renderApp('/tool/light-meter/spot');
  await screen.findByLabelText('Viewfinder');
  await press('Whole view');
  await film(0.4);
  expect(screen.getByText('Whole picture · EV 12.0')).toBeTruthy();
});

onIos('with the camera refused it says why, and offers a typed value', async () => {
  await renderApp('/tool/light-meter', { lacks: ['light'], denies: ['camera'] });
  await screen.findByText('Camera access is off');
  await press('Type a light level');
  expect(await screen.findByText(/Typed value/)).toBeTruthy();
});

import { act, screen } from '@testing-library/react-native';
import { unitSystem } from '@/runtime/settings';
import { pass, press, shown } from '@/testing/driving';
import { pairDevices } from '@/testing/meetings';
import { renderApp } from '@/testing/renderApp';
import { meterLinkOf } from '../../kit/remote/meterLink';
import { SensorReader } from '../../kit/remote/sensorReader';
import { SharedSensor } from '../../kit/remote/sharedSensor';
import lightMeter from '../descriptor';
import { chosenView, openSurveyId } from '../preferences';
import { DESK_WORK } from '../room/tasks';
import { surveys } from './survey.records';

jest.mock('@/device/audio/tones', () => ({ beep: jest.fn() }));
jest.mock('@/device/files', () => require('@/testing/memory/files'));

const LED = {
  id: 'p',
  name: 'LED',
  source: 'sensor',
  referenceLux: 200,
  rawLux: 100,
  darkLux: 0,
  at: 0,
};

/** The Light meter reads Ann's calibrated sensor, over a simulated Wi-Fi. */
async function readAnn(raw) {
  jest.useRealTimers();
  const { world, host, guests, clock } = await pairDevices('Ann');
  const [engine, meeting] = host.open(lightMeter.liveMode, 'reader', (opened) => [
    new SensorReader(opened, clock),
    opened,
  ]);
  const shared = guests[0].open(
    lightMeter.liveMode,
    'sensor',
    (opened) => new SharedSensor(opened, clock),
  );
  function subscribe(onSample) {
    onSample({ t: 0, value: raw, raw, saturated: false });
    return () => undefined;
  }
  await clock.pass(100);
  shared.offer({ onChange: true, subscribe }, { id: 'sensor', profile: LED });
  await clock.pass(1500);
  meterLinkOf(lightMeter).liveMode.live.set({ engine, meeting, state: meeting.state.get() });
  return world;
}

test('with no sensor, a survey takes another phone’s readings, and only live ones', async () => {
  const { wifi, clock } = await readAnn(300);
  const passOnBoth = (ms) =>
    act(() => Promise.all([clock.pass(ms), jest.advanceTimersByTimeAsync(ms)]));
  await unitSystem.set('metric');
  await surveys.put({
    id: 'a',
    name: 'Study',
    task: DESK_WORK,
    createdAt: 0,
    pointsTaken: 0,
    points: [],
  });
  await openSurveyId.set('a');
  await renderApp('/tool/light-meter/survey?item=a', { lacks: ['light', 'cameraExposure'] });
  await screen.findByText('Live from Ann');
  await pass(500);
  await press('Add point');
  await pass(2200);
  expect(screen.getByText('Light sensor on Ann · LED, ×2.00')).toBeTruthy();

  wifi.switchOff();
  await passOnBoth(2000);
  await press('Add point');
  await pass(3000);
  await press('Take now');
  expect(screen.getByText('Not live: Ann')).toBeTruthy();
  expect(shown('survey-reading')).toBe('–');
  expect((await surveys.get('a')).points).toMatchObject([
    { lux: 600, phone: 'Ann', calibration: { name: 'LED', gain: 2 } },
  ]);
});

test('a stale reading is neither logged as a frame nor taken as a key light', async () => {
  const { wifi, clock } = await readAnn(300);
  await chosenView.set('photo');
  await renderApp('/tool/light-meter');
  await screen.findByText('Live from Ann');
  await pass(500);
  const buttons = () =>
    ['Log frame', 'Take the key light'].map((name) => screen.getByRole('button', { name }));
  for (const button of buttons()) expect(button).toBeEnabled();
  wifi.switchOff();
  await act(() => Promise.all([clock.pass(2000), jest.advanceTimersByTimeAsync(2000)]));
  for (const button of buttons()) expect(button).toBeDisabled();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { sensors } from '@/device/sensors';
import { emitHardwareSensor, fakeHardware } from '@/testing/hardware';
import { renderApp } from '@/testing/renderApp';
import { nativeSensors } from '@/testing/sensors';

jest.mock('@/device/audio/tones', () => ({ beep: jest.fn() }));

// The first run compiles the whole app.
jest.setTimeout(120_000);

const android = Platform.OS === 'android';
let timestamp = 5000;

/** Takes the load as Android signs it. Core Motion reports the opposite on every axis. */
function feel(seconds, x, y, z) {
  const sign = android ? 1 : -1;
  return act(async () => {
    for (let n = 0; n < seconds * 50; n++) {
      timestamp += 0.02;
      nativeSensors.accelerometer.emit({ timestamp, x: sign * x, y: sign * y, z: sign * z });
      await jest.advanceTimersByTimeAsync(20);
    }
  });
}
const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const shown = (...ids) => ids.map((id) => screen.getByTestId(id).props.children);

test('the same pose reads the same on both platforms, in every view', async () => {
  fakeHardware.sensorRange.mockReturnValue(android ? 78.4532 : null);
  await renderApp('/tool/g-meter');
  expect(await screen.findByText('Waiting for the sensor')).toBeTruthy();

  await feel(0.5, 0.36, -0.48, 0.8);
  expect(shown('reading', 'axis-X', 'axis-Y', 'axis-Z')).toEqual(['1.00', '0.36', '-0.48', '0.80']);
  await feel(0.5, 0, 0, 4);
  expect(shown('reading')).toEqual(['4.00']);
  await feel(0.02, 0, 0, 8);
  await feel(0.5, 0, 0, 0);
  expect(shown('reading', 'stat-Peak')).toEqual(['0.00', '≥8.00']);

  await press('Drive', 'radio');
  await press('Set the mount');
  await press('Level now');
  await feel(2.2, 0, 0, 1);
  await press('Top edge');
  await feel(1, 0.3, -0.4, 1);
  expect(shown('reading', 'stat-Brake', 'stat-Right')).toEqual(['0.50', '0.40', '0.30']);

  await press('Flight', 'radio');
  await press('Level the phone');
  await press('Level now');
  await feel(2.2, 0, 0, 1);
  await feel(0.5, 0, 0, -1.7);
  expect(shown('reading')).toEqual(['-1.70']);
  expect(require('@/device/audio/tones').beep).toHaveBeenCalled();

  screen.unmount();
  expect(nativeSensors.accelerometer.listeners.size).toBe(0);
});

test('the other adapters give the app’s units, and ask for every sample', () => {
  const first = (source, send) => {
    const samples = [];
    const stop = source.subscribe((sample) => samples.push(sample));
    send();
    stop();
    return samples;
  };
  const emit =
    (name, ...events) =>
    () =>
      events.forEach((event) => nativeSensors[name].emit({ timestamp, ...event }));
  const xyz = { x: 1, y: -2, z: 3 };
  expect(first(sensors.gyroscope, emit('gyroscope', xyz))).toMatchObject([xyz]);
  expect(
    first(sensors.magnetometer, emit('magnetometer', { x: 0, y: 0, z: 0 }, xyz)),
  ).toMatchObject([xyz]);
  expect(first(sensors.rawMagnetometer, emit('magnetometerUncalibrated', xyz))).toMatchObject([
    xyz,
  ]);
  expect(first(sensors.barometer, emit('barometer', { pressure: 990 }))).toMatchObject([
    { value: 990 },
  ]);
  const humid = () => emitHardwareSensor({ sensor: 'humidity', value: 40, timestamp });
  expect([first(sensors.hygrometer, humid), first(sensors.thermometer, humid)]).toMatchObject([
    [{ value: 40 }],
    [],
  ]);

  const interval = (name) => nativeSensors[name].setUpdateInterval.mock.lastCall[0];
  const intervals = [interval('gyroscope'), interval('magnetometerUncalibrated')];
  expect(intervals).toEqual(android ? [-0x7fffffff, -0x7fffffff] : [5, 0.005]);
});

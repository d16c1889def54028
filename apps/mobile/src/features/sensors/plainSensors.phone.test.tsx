import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { add, scale } from '@/core/signal/vector';
import { beep } from '@/device/audio/tones';
import { unitSystem } from '@/runtime/settings';
import { phoneAudio } from '@/testing/audio';
import { answer, pass, press, shown } from '@/testing/driving';
import { emitHardwareSensor, fakeHardware } from '@/testing/hardware';
import { posed, sampled, vibrating } from '@/testing/physics';
import { nativeLocation, nativePedometer } from '@/testing/places';
import { renderApp } from '@/testing/renderApp';
import { nativeSensors } from '@/testing/sensors';

jest.mock('@/device/audio/tones', () => ({ beep: jest.fn() }));

const android = Platform.OS === 'android';
const onAndroid = android ? test : () => undefined;
const onIos = android ? () => undefined : test;
let clock = 1000;

beforeAll(() => unitSystem.set('metric'));

async function open(id) {
  await renderApp(`/tool/${id}`);
  await pass(100);
}

/** Sends each sensor's samples as its Kotlin or Swift would, then lets the screen draw. */
async function feed(signals, sampling = {}) {
  for (const [name, signal] of Object.entries<any>(signals)) {
    const sign = name === 'accelerometer' && !android ? -1 : 1;
    const at = typeof signal === 'function' ? signal : () => signal;
    act(() => {
      for (const { t, ...vector } of sampled(at, { rateHz: 100, seconds: 2, ...sampling })) {
        nativeSensors[name].emit({ timestamp: clock + t, ...scale(vector, sign) });
      }
    });
  }
  clock += sampling['seconds'] ?? 2;
  await pass(210);
}

async function locate(coords, timestamp?) {
  const unknown = android ? 0 : -1;
  const blank = { speed: unknown, altitude: 0, altitudeAccuracy: unknown, accuracy: 5 };
  act(() => nativeLocation.emit({ latitude: 51.5, longitude: 0, ...blank, ...coords }, timestamp));
  await pass(210);
}

test('the compass reads a tilted phone, and a figure of eight takes out its own field', async () => {
  await open('compass');
  const { up, field } = posed(359.7, 50, -30);
  await feed({ accelerometer: up, magnetometer: field });
  expect(shown()).toBe('0');

  const own = { x: 60, y: -70, z: 410 };
  const tumbling = (t) => add(posed(97 * t, 211 * t, 139 * t).field, own);
  await press('Calibrate');
  await feed({ magnetometerUncalibrated: tumbling }, { seconds: 10 });
  await pass(400);
  const east = posed(90, 20, 10);
  await feed({ accelerometer: east.up, magnetometerUncalibrated: add(east.field, own) });
  expect(shown()).toBe('90');

  await press('Calibrate');
  await press('Reset calibration');
});

test('the EMF detector gives µT and mG', async () => {
  await open('emf-detector');
  await feed({ magnetometer: { x: 30, y: 0, z: -40 } });
  expect(shown()).toBe('50.0');
  await press(/^Unit/);
  expect(shown()).toBe('500');
});

test('the metal detector beeps higher as the field departs from its baseline', async () => {
  await open('metal-detector');
  await feed({ magnetometer: { x: 0, y: 0, z: -50 } });
  expect([shown(), jest.mocked(beep).mock.calls.length]).toEqual(['0.0', 0]);
  await feed({ magnetometer: { x: 0, y: 0, z: -42 } });
  const [{ hz: far }] = jest.mocked(beep).mock.lastCall;
  await feed({ magnetometer: { x: 0, y: 0, z: -80 } });
  expect(shown()).toBe('30.0');
  expect(jest.mocked(beep).mock.lastCall[0].hz).toBeGreaterThan(far);
  await press('Calibrate');
  await feed({ magnetometer: { x: 0, y: 0, z: -80 } });
  expect(shown()).toBe('0.0');
});

test('the leveler reads degrees and percent, and keeps its zero', async () => {
  await open('leveler');
  await feed({ accelerometer: { x: 0.03, y: 0.04, z: 1 } });
  expect(shown()).toBe('2.9');
  await press(/^Unit/);
  expect(shown()).toBe('5.0');
  await press('Calibrate');
  await press('Set to zero');
  await feed({ accelerometer: { x: 0.03, y: 0.04, z: 1 } });
  expect(screen.getByText('Level')).toBeTruthy();
});

test('the pendulum reads a lean, and waits while the phone lies flat', async () => {
  await open('pendulum');
  await feed({ accelerometer: { x: -0.5, y: Math.sqrt(0.75), z: 0 } });
  expect(shown()).toBe('30.0');
  await feed({ accelerometer: { x: 0, y: 0, z: 1 } });
  expect(screen.getByText('Hold the phone upright')).toBeTruthy();
});

test('the vibrometer reads frequency and velocity, and says what it can see', async () => {
  await open('vibrometer');
  await feed({ accelerometer: vibrating([50, 4]) }, { rateHz: 200, seconds: 2.2, jitter: 0.1 });
  expect(shown()).toBe('4.0');
  expect(screen.getByText('50.0 Hz')).toBeTruthy();
  expect(screen.getByText(/sees 2 to 10[01] Hz/)).toBeTruthy();
});

test('the RPM meter reads by gyroscope and by magnet, each with its range', async () => {
  await open('rpm-meter');
  await feed({ gyroscope: { x: 0, y: 0, z: (-45 * Math.PI) / 30 } });
  expect(shown()).toBe('45.0');
  expect(screen.getByText(/0 to 330 rpm/)).toBeTruthy();
  await press('Magnet', 'radio');
  await feed({
    magnetometerUncalibrated: (t) => ({ x: 40 * Math.sin(20 * Math.PI * t), y: 0, z: 9 }),
  });
  expect(shown()).toBe('600');
  expect(screen.getByText(/20 to 1200 rpm/)).toBeTruthy();
});

test('sound level holds both weightings, takes an offset, and lets go of the microphone', async () => {
  const hear = async () => {
    act(() => phoneAudio.hear((t) => 0.1079 * Math.sin(200 * Math.PI * t), 0.6));
    await pass(210);
  };
  await open('sound-level');
  await hear();
  expect(Number(shown())).toBeCloseTo(90 - 19.1, 0);
  await press('Hold');
  const held = shown();
  await press(/^Unit/);
  expect([shown(), shown('stat-Leq')].map((db) => Math.round(Number(db)))).toEqual([90, 90]);
  await press(/^Unit/);
  expect(shown()).toBe(held);
  await press('Resume');
  await press('Calibrate');
  await answer('True value in dB(A)', '65');
  await hear();
  expect(shown()).toBe('65.0');
  screen.unmount();
  await pass(50);
  expect(phoneAudio.recorders.filter(({ running }) => running)).toEqual([]);
});

test('pressure reads hPa and atm', async () => {
  await open('pressure');
  act(() => nativeSensors.barometer.emit({ timestamp: clock, pressure: 990.4 }));
  await pass(210);
  expect(shown()).toBe('990.4');
  await press(/^Unit/);
  expect(shown()).toBe('0.9774');
});

for (const [id, value, readings] of [
  ['temperature', 21.5, ['21.5', '70.7']],
  ['humidity', 48.2, ['48', '0.48']],
] as const) {
  onAndroid(`${id} stands until it changes`, async () => {
    await open(id);
    act(() => emitHardwareSensor({ sensor: id, value, timestamp: 5 }));
    await pass(4000);
    expect(shown()).toBe(readings[0]);
    await press(/^Unit/);
    expect(shown()).toBe(readings[1]);
  });
}

test('the speedometer waits for an old, unknown or stale speed, and never shows it as 0', async () => {
  await open('speedometer');
  await locate({ speed: 30 }, Date.now() - 60_000);
  expect(shown()).toBe('–');
  await locate({ accuracy: 40 });
  expect(shown()).toBe('–');
  await locate({ speed: 0 });
  expect(shown()).toBe('0.0');
  await locate({ speed: 10 });
  expect(shown()).toBe('36');
  expect(screen.getByText('Position within 5 m')).toBeTruthy();
  await pass(10_500);
  expect(screen.getByText(/^Waiting for a speed/)).toBeTruthy();
  screen.unmount();
  await pass(0);
  expect(nativeLocation.watches.size).toBe(0);
});

test('altitude is above sea level on both platforms', async () => {
  await open('altitude');
  await locate({});
  expect(shown()).toBe('–');
  // At Greenwich the sea is 45.8 m above the ellipsoid.
  await locate({ altitude: android ? 145.8 : 100, altitudeAccuracy: 6 });
  expect(shown()).toBe('100');
});

test('My location says when location is off, then shows coordinates and no address', async () => {
  nativeLocation.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await open('my-location');
  expect(screen.getByText(/^Location is off/)).toBeTruthy();
  await locate({ latitude: -33.856784, longitude: 151.215297 });
  for (const words of ['-33.856784°', '151° 12′ 55.1″ E', 'Unavailable']) {
    expect(screen.getByText(words)).toBeTruthy();
  }
});

test('the ruler takes its scale from the screen', async () => {
  fakeHardware.pointsPerInch.mockResolvedValue(160);
  await open('ruler');
  expect(shown()).toBe('3.81 cm');
  expect(screen.getByText('1.50 in')).toBeTruthy();
  await press('Calibrate');
  await press(/short side/);
  expect(screen.getByText(/^Drag the two marks/)).toBeTruthy();
  expect(shown()).toBe('3.81 cm');
});

const hoursAfterMidnight = (hours) => new Date().setHours(hours, 0, 0, 0);

onAndroid('steps taken with the app closed count once, over midnight and a restart', async () => {
  const [oldBoot, newBoot] = [hoursAfterMidnight(-90), hoursAfterMidnight(-2)];
  const notes = [
    [7, oldBoot, hoursAfterMidnight(-12), 50_000],
    [7, oldBoot, hoursAfterMidnight(-3), 54_000],
    [8, newBoot, hoursAfterMidnight(-1), 200],
    [8, newBoot, hoursAfterMidnight(0), 300],
  ];
  fakeHardware.keepStepLog.mockResolvedValue(`\n${notes.join('\n')}`);
  fakeHardware.currentBoot.mockReturnValue({ boot: 8, bootedAt: newBoot });
  for (let visit = 0; visit < 2; visit++) {
    await open('steps');
    act(() => emitHardwareSensor({ sensor: 'stepCounter', value: 1300, timestamp: 9 }));
    await pass(50);
    expect([shown(), shown('stat-Distance'), shown('stat-Calories')]).toEqual([
      '1000',
      '0.75 km',
      '40 kcal',
    ]);
    expect(screen.getByText('4300 steps')).toBeTruthy();
    screen.unmount();
  }
});

onIos('steps come from the week’s history, and follow a new stride', async () => {
  let today = 1000;
  const byStart = (from) =>
    ({ [hoursAfterMidnight(0)]: today, [hoursAfterMidnight(-72)]: 4300 })[from] ?? 0;
  nativePedometer.getStepCountAsync.mockImplementation(async (from) => ({ steps: byStart(from) }));
  await open('steps');
  expect(screen.getByText('4300 steps')).toBeTruthy();
  today = 2000;
  act(() => void nativePedometer.emit());
  await press(/^Stride/);
  await answer('Stride in cm', '80');
  expect([shown(), shown('stat-Distance'), shown('stat-Calories')]).toEqual([
    '2000',
    '1.60 km',
    '80 kcal',
  ]);
});

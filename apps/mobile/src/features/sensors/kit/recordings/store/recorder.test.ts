import { secondsNow } from '@/core/signal/source';
import { recoverRecordings } from './library';
import { Recorder } from './recorder';
import { recordings } from './recording.records';
import { readRowsAt } from './rows';

jest.mock('@/ui/notices', () => ({ notify: () => {} }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** Ten seconds of another phone's steady light, and then the Wi-Fi goes. */
async function recordIntoOutage() {
  const startS = secondsNow();
  let [isLive, listener, catchUp] = [true, undefined, undefined];
  const caughtUp = () => new Promise<void>((resolve) => (catchUp = resolve));
  const source = {
    onChange: true,
    remote: { phone: 'Ann', isLive: () => isLive, caughtUp },
    subscribe: (onSample) => ((listener = onSample), () => {}),
  };
  const format = { tool: 'meter', channels: [{ name: 'Light', unit: 'lx' }], holds: true };
  const recorder = new Recorder({ format, source, values: ({ lux }: any) => [lux] }, () => {});
  const give = (atS, lux) => listener({ t: startS + atS, lux });
  recorder.follow(true, false);
  give(0, 300);
  await pass(10);
  recorder.writer.flush();
  isLive = false;
  return { recorder, give, catchUp: () => catchUp() };
}

test('a crash during an outage does not hold the last value through it', async () => {
  const { recorder } = await recordIntoOutage();
  await pass(3600);
  recorder.writer.flush();
  await pass(0);
  await recoverRecordings(() => false);
  expect(await recordings.all()).toMatchObject([{ state: 'recovered', durationS: 10 }]);
});

test('stopped during an outage, it gets the late samples and ends at the Stop', async () => {
  const { recorder, give, catchUp } = await recordIntoOutage();
  await pass(20);
  const finishing = recorder.finish();
  await pass(3600);
  give(15, 400);
  give(900, 500);
  catchUp();
  const recording = await finishing;
  expect(recording.durationS).toBe(30);
  expect([...(await readRowsAt(recording, 0, 3))]).toEqual([0, 300, 15, 400, 30, NaN]);
});

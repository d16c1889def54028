import { Recorder } from './recorder';
import { recoverRecordings } from './library';
import { recordings } from './recording.records';

jest.mock('@/ui/notices', () => ({}));

afterEach(() => jest.useRealTimers());

test('a crash during an outage does not hold another phone’s last value through it', async () => {
  jest.useFakeTimers();
  let isLive = true;
  const source = {
    onChange: true,
    remote: { phone: 'Ann', isLive: () => isLive, caughtUp: async () => {} },
    subscribe: (onSample) => (onSample({ t: 0 }), () => {}),
  };
  const format = { tool: 'meter', channels: [{ name: 'Light', unit: 'lx' }], holds: true };
  const recorder = new Recorder({ format, source, values: () => [300] }, () => {});
  recorder.follow(true, false);
  for (const seconds of [10, 3600]) {
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    recorder.writer.flush();
    isLive = false;
  }
  await jest.advanceTimersByTimeAsync(0);
  await recoverRecordings(() => false);
  expect(await recordings.all()).toMatchObject([{ state: 'recovered', durationS: 10 }]);
});

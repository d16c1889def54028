import { Cancelled } from '@/core/async';
import { reportText } from './reportText';
import { runChecks, Skipped, TIME_LIMIT_S, type Check } from './runChecks';

function run(checks: Check[], signal = new AbortController().signal) {
  const results = new Map();
  return runChecks(checks, ['camera'], signal, (...entry) => results.set(...entry)).then(
    () => results,
  );
}

beforeEach(() => jest.useFakeTimers());

test('the report gives each outcome, and no path or address', async () => {
  const untouched = jest.fn();
  const cause = new Error(
    'EACCES /data/user/0/Zoe/a.txt, file:///var/Zoe at 192.168.1.7 or fe80::1c2',
  );
  const results = await run([
    { title: 'Camera', permission: 'camera', run: async () => '640 × 480 at 2 MB/s' },
    { title: 'Files', run: () => Promise.reject(new Error('Not saved', { cause })) },
    { title: 'Barometer', exists: () => false, run: untouched },
    { title: 'Gyroscope', exists: () => Promise.reject(new Error('No module')), run: untouched },
    { title: 'Microphone', permission: 'microphone', run: untouched },
    { title: 'Discovery', run: () => Promise.reject(new Skipped('It needs Wi-Fi.')) },
  ]);
  expect(reportText('Toolkit', results).split('\n')).toEqual([
    'Toolkit',
    '2 failed, 1 passed, 2 skipped, 1 absent',
    '',
    'PASSED  Camera (0 ms): 640 × 480 at 2 MB/s',
    'FAILED  Files (0 ms): Not saved (EACCES <path>, <path> at <address> or <address>)',
    'ABSENT  Barometer',
    'FAILED  Gyroscope (0 ms): No module',
    'SKIPPED Microphone: It needs the microphone permission.',
    'SKIPPED Discovery: It needs Wi-Fi.',
    '',
  ]);
  expect(untouched).not.toHaveBeenCalled();
});

test('a check that hangs fails, the next runs, what it opens late is closed, and it goes no further', async () => {
  const closed = [];
  async function hang(defer) {
    defer(() => closed.push('early'));
    defer(() => new Promise(() => {}));
    await new Promise((resolve) => setTimeout(resolve, 2000 * TIME_LIMIT_S));
    defer(() => closed.push('late'));
    closed.push('went on');
    return '';
  }
  const running = run([
    { title: 'Camera', run: hang },
    { title: 'PDF', run: async () => '' },
  ]);
  await jest.runAllTimersAsync();
  expect([...(await running).values()].map(({ outcome }) => outcome)).toEqual(['failed', 'passed']);
  expect(closed).toEqual(['early', 'late']);
});

test('stopping closes what is open, and starts no other check', async () => {
  const [stopper, close, next] = [new AbortController(), jest.fn(), jest.fn()];
  const wait = (defer) => new Promise<string>(() => defer(close));
  const checks = [wait, next].map((each) => ({ title: '', run: each }));
  const running = run(checks, stopper.signal);
  await jest.advanceTimersByTimeAsync(10);
  stopper.abort();
  await expect(running).rejects.toThrow(Cancelled);
  expect([close.mock.calls.length, next.mock.calls.length]).toEqual([1, 0]);
});

import { Cancelled } from '@/core/async';
import { UserError } from '@/core/errors';
import { beep } from '@/device/audio/tones';
import { soundAlarm } from '@/runtime/alarm';
import { watchAlert } from './watchAlert';

jest.mock('@/device/audio/tones', () => ({ beep: jest.fn() }));
jest.mock('@/device/haptics', () => ({ haptic: () => {} }));
jest.mock('@/runtime/alarm', () => ({
  soundAlarm: jest.fn(() => jest.fn()),
  keepAlarmReady: () => () => {},
}));

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

function watching(rule, isRemote = true) {
  let subscriber;
  const link = { isLive: true };
  const source = {
    onChange: true,
    remote: isRemote
      ? { phone: 'Ann', isLive: () => link.isLive, caughtUp: async () => {} }
      : undefined,
    subscribe: (...given) => ((subscriber = given), () => {}),
  };
  const scale = { read: ({ value }: any) => value, noise: () => 5 };
  const tool = { title: 'Meter', icon: 'sunny' } as const;
  const onChange = jest.fn();
  watchAlert({
    tool,
    source,
    rule: { minutes: 2, ...rule },
    scale,
    words: 'Rule',
    onChange,
  });
  const give = (value, seconds = 1) => (
    subscriber[0]({ t: 0, value }),
    jest.advanceTimersByTime(seconds * 1000)
  );
  const alarms = () => jest.mocked(soundAlarm).mock.calls.map(([{ title }]) => title);
  return { link, onChange, give, alarms, fail: (error) => subscriber[1](error) };
}

test.each([
  ['above', [90, 101, 97, 101, 94, 101]],
  ['below', [110, 99, 103, 99, 106, 99]],
])('"%s" beeps for each crossing in the hand, but not for noise at the level', (when, values) => {
  const { give, alarms } = watching({ when, level: 100 }, false);
  for (const value of values) give(value);
  expect([jest.mocked(beep).mock.calls.length, alarms()]).toEqual([2, []]);
});

test('a crossing of an instant counts, and no reading is not "below"', () => {
  const { give, alarms } = watching({ when: 'below', level: 100 });
  give(NaN);
  expect(alarms()).toEqual([]);
  give(10, 0);
  give(500);
  expect(alarms()).toEqual(['Rule']);
});

test('a second crossing shows at once, sounds after a minute, and replaces the first alarm', () => {
  const { give, alarms, onChange } = watching({ when: 'below', level: 100 });
  for (const value of [10, 500, 10]) give(value);
  expect([onChange.mock.lastCall, alarms()]).toEqual([[true], ['Rule']]);
  give(10, 200);
  const silenced = jest.mocked(soundAlarm).mock.results.map(({ value }) => value.mock.calls.length);
  expect(silenced).toEqual([1, 0]);
});

test('"still" counts from the last movement, and a slow drift is movement', () => {
  const { give, alarms } = watching({ when: 'still' });
  for (let value = 0; value <= 30; value += 2) give(value, 30);
  expect(alarms()).toEqual([]);
  give(33, 91);
  expect(alarms()).toEqual(['Rule']);
});

test('a lost phone is an alarm of its own, never stillness, and stops when it is back', () => {
  const { link, give, alarms } = watching({ when: 'still' });
  link.isLive = false;
  give(0, 300);
  link.isLive = true;
  give(50);
  expect(alarms()).toEqual(['Meter has no reading']);
  expect(jest.mocked(soundAlarm).mock.results[0].value).toHaveBeenCalled();
});

test('the other owner’s Stop is an alarm, and this owner’s is not', () => {
  watching({ when: 'still' }).fail(new Cancelled());
  const { fail, alarms } = watching({ when: 'still' });
  fail(new UserError('Ann left.'));
  expect([alarms(), jest.getTimerCount()]).toEqual([['Meter has no reading'], 0]);
});

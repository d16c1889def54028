import { sharedSource } from './source';

beforeEach(() => jest.useFakeTimers());

function stream(traits?) {
  const close = jest.fn();
  const open = jest.fn((_onSample) => close);
  const source = sharedSource<any>(open, traits);
  const listen = () => {
    const samples = [];
    return { samples, stop: source.subscribe((sample) => samples.push(sample)) };
  };
  return { open, close, listen, emit: (t, value = 0) => open.mock.lastCall[0]({ t, value }) };
}

test('subscribers share one stream, which closes with the last', () => {
  const { open, close, listen, emit } = stream();
  const [first, second] = [listen(), listen()];
  emit(1);
  first.stop();
  first.stop();
  emit(2);
  expect(close).not.toHaveBeenCalled();
  second.stop();
  expect([first.samples.length, second.samples.length]).toEqual([1, 2]);
  expect([open.mock.calls.length, close.mock.calls.length]).toEqual([1, 1]);
});

test('times keep their spacing, and rise through a late sample and a reset clock', () => {
  const { listen, emit } = stream();
  const { samples } = listen();
  for (const t of [900, 900.02, 900.01, 900.03, 5, 5.01]) emit(t);
  const times = samples.map(({ t }) => t - samples[0].t);
  [0, 0.02, 0.02, 0.03, 0.03, 0.04].forEach((t, index) => expect(times[index]).toBeCloseTo(t, 4));
  expect(times.every((t, index) => index === 0 || t > times[index - 1])).toBe(true);
});

test('an on-change source ignores the age of its first event, and tells late subscribers', () => {
  const { listen, emit } = stream({ onChange: true });
  const first = listen();
  emit(100, 40);
  jest.advanceTimersByTime(2000);
  const late = listen();
  jest.advanceTimersByTime(1000);
  emit(700, 50);
  expect(first.samples[1].t - first.samples[0].t).toBeCloseTo(3);
  expect(late.samples.map(({ value }) => value)).toEqual([40, 50]);
  expect(late.samples[1].t - late.samples[0].t).toBeCloseTo(1);
});

import { audioSystem } from './index.web';

test('a browser that does not state its output latency gives none, not NaN', () => {
  expect(audioSystem.outputLatency({ baseLatency: 0.25, outputLatency: 0.5 } as any)).toBe(0.75);
  expect(audioSystem.outputLatency({ baseLatency: 0.25 } as any)).toBeNull();
});

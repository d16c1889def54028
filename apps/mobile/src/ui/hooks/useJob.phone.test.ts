import { act, renderHook } from '@testing-library/react-native';
import { useJob } from './useJob';

test('Cancel shows at once, while the step under way goes on', async () => {
  const { result } = renderHook(() => useJob());
  let step;
  act(() => {
    void result.current.run('Importing', (job) => new Promise((end) => (step = { ...job, end })));
  });
  act(() => step.onProgress(0.25));
  act(() => result.current.cancel());
  act(() => step.onProgress(0.5));
  expect(result.current.running).toEqual({ label: 'Stopping…', fraction: 0.25 });
  await act(async () => step.end());
  expect(result.current.running).toBeUndefined();
});

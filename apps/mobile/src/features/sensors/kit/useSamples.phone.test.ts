import { act, renderHook } from '@testing-library/react-native';
import { UserError } from '@/core/errors';
import { useSamples } from './useSamples';

jest.mock('@/ui/hooks/useActive', () => ({ useActive: () => true }));

test('a failure shows until the source sends again', () => {
  const source = { subscribe: jest.fn((_onSample, _onError) => () => {}) };
  const { result } = renderHook(() => useSamples(source, () => {}));
  const [send, fail] = source.subscribe.mock.lastCall;
  act(() => fail(new UserError('No signal')));
  expect(result.current).toBe('No signal');
  act(() => send({ t: 1 }));
  expect(result.current).toBeUndefined();
});

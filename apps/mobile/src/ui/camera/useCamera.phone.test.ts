import { act, renderHook } from '@testing-library/react-native';
import { UserError } from '@/core/errors';
import { pass } from '@/testing/driving';
import { useCamera, useCameraLoop } from './useCamera';

const mockClose = jest.fn();

jest.mock('../hooks/useActive', () => ({ useActive: () => true }));
jest.mock('@/device/camera/index', () => {
  const set = async () => undefined;
  return {
    openCamera: async () => ({ setTorch: set, setZoom: set, setLowLight: set, close: mockClose }),
  };
});

test('a loop outlives one failed step, and offers Try again after several', async () => {
  jest.useFakeTimers();
  const step = jest.fn().mockRejectedValueOnce(new UserError('Once'));
  const { result } = renderHook(() => {
    const state = useCamera();
    useCameraLoop(state.camera, 10, step);
    return state;
  });
  await pass(0);
  await pass(2000);
  expect(step.mock.calls.length).toBeGreaterThan(10);
  expect(result.current.fault).toBeNull();

  step.mockRejectedValue(new UserError('Always'));
  await pass(2000);
  expect(result.current).toMatchObject({ camera: null, fault: 'Always' });
  expect(mockClose).toHaveBeenCalledTimes(1);

  step.mockReset();
  act(() => result.current.retry());
  await pass(0);
  expect([result.current.fault, step.mock.calls.length]).toEqual([null, 1]);
});

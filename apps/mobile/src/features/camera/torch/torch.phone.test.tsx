import { fireEvent, screen } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { pass, press } from '@/testing/driving';
import { fakeHardware } from '@/testing/hardware';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

const switched = () => fakeHardware.setTorch.mock.calls.splice(0).flat();

test('the torch lights, strobes only after the warning, and goes out on leaving', async () => {
  await renderApp('/tool/torch');
  await press('Turn on the torch');
  fireEvent(screen.getByLabelText('Strobe'), 'valueChange', true);
  await pass(1000);
  expect(switched()).toEqual([true]);
  await press('Start the strobe');
  await pass(1000);
  expect(switched()).toEqual([true, false, true, false, true]);
  screen.unmount();
  await pass(1000);
  expect(switched()).toEqual([false]);
});

test('a torch that refuses is shown as off, with the reason', async () => {
  fakeHardware.setTorch.mockRejectedValueOnce(new Error('CAMERA_IN_USE'));
  await renderApp('/tool/torch');
  await press('Turn on the torch');
  expect(await screen.findByText(/torch is busy/)).toBeTruthy();
  expect(screen.getByText('Off')).toBeTruthy();
});

test('the screen light needs no torch, and gives the brightness back', async () => {
  await renderApp('/tool/torch', { lacks: ['torch'] });
  await press('Screen light');
  expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1);
  await press('Turn off the screen light');
  if (Platform.OS === 'ios') expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
  else expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
});

test('a double tap leaves the screen light on', async () => {
  await renderApp('/tool/torch', { lacks: ['torch'] });
  const tap = async (name, timestamp) =>
    fireEvent.press(await screen.findByRole('button', { name }), {
      nativeEvent: { pageX: 190, pageY: 780, timestamp },
    });
  await tap('Screen light', 1000);
  await tap('Turn off the screen light', 1180);
  await pass(1000);
  await tap('Turn off the screen light', 2180);
  expect(screen.queryByText('Tap anywhere to turn off')).toBeNull();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { files } from '@/device/files';
import { loadLate } from '@/device/loadLate';
import { pick } from '@/device/pickers';
import { renderApp } from '@/testing/renderApp';

/** As Expo's libraries do when a build lacks their native halves. */
function mockMissing(name) {
  throw new Error(`Cannot find native module '${name}'`);
}
jest.mock('expo-sensors', () => mockMissing('ExponentPedometer'));
jest.mock('expo-crypto', () => mockMissing('ExpoCrypto'));
jest.mock('expo-document-picker', () => mockMissing('ExpoDocumentPicker'));
jest.mock('expo-image-picker', () => mockMissing('ExponentImagePicker'));
jest.mock('react-native-quick-crypto', () => mockMissing('QuickCrypto'));
jest.mock('@/device/ids', () => jest.requireActual('@/device/ids'));
jest.mock('@/device/report', () => require('@/testing/memory/report'));

test('with no sensors, pickers or ciphers, only what needs them fails', async () => {
  await renderApp('/');
  fireEvent.press(await screen.findByRole('button', { name: 'BMI' }));
  expect(await screen.findByText('Metric')).toBeTruthy();
  await expect(pick.files()).rejects.toThrow('ExpoDocumentPicker');
}, 120_000);

test('a module that Metro would end the app for fails only its caller', () => {
  const usualHandler = ErrorUtils.getGlobalHandler();
  const metroRequire = () => (ErrorUtils as any).reportFatalError(new Error('No native half'));
  expect(() => loadLate(metroRequire)).toThrow('No native half');
  expect(ErrorUtils.getGlobalHandler()).toBe(usualHandler);
});

test('mounted again in a live process, the app leaves temporary files alone', async () => {
  const first = await renderApp('/');
  await files.write('tmp/being-sent', 'bytes');
  await act(async () => first.unmount());
  await renderApp('/');
  await screen.findAllByRole('button', { name: 'BMI' });
  expect(await files.readText('tmp/being-sent')).toBe('bytes');
});

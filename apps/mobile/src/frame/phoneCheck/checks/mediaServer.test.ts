import { checkMediaServer } from './mediaServer';

jest.mock('react-native-tcp-socket', () => require('node:net'));
jest.mock('@/device/loadLate', () => require('@/device/loadLate.web'));

test('the media server is checked, and then closed', async () => {
  const [defer, asked] = [jest.fn(), jest.spyOn(globalThis, 'fetch')];
  expect(await checkMediaServer(defer)).toBe('Read a range over loopback');
  defer.mock.lastCall[0]();
  await expect(fetch(asked.mock.lastCall[0])).rejects.toThrow('fetch failed');
});

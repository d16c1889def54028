import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { UserError } from '@/core/errors';
import { speedTestServer } from '@/runtime/settings';
import { answer, pass, press, shown } from '@/testing/driving';
import { renderApp } from '@/testing/renderApp';
import { speedTestResults } from './speedTest.records';

// Fixed timings: a 20 ms round trip, and four lanes that share 40 Mbit/s down and 8 up.
jest.mock('./client', () => {
  const after = (ms) => new Promise((done) => setTimeout(done, 20 + ms));
  const at = (mbps) => (bytes) => after((4 * 8 * bytes) / mbps / 1000);
  return {
    speedClient: jest.fn(() => ({ ping: () => after(0), download: at(40), upload: at(8) })),
  };
});

test('it needs a server, asks NetInfo first, then shows and keeps the result', async () => {
  await renderApp('/tool/internet-speed');
  expect(await screen.findByText('No test server is set')).toBeTruthy();
  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  await press('Set a server');
  await answer('Server address', 'http://127.0.0.1:8790/');

  jest.mocked(NetInfo.refresh).mockResolvedValueOnce({ isConnected: false } as any);
  await press('Start');
  expect(screen.getByText('No internet connection')).toBeTruthy();
  expect(require('./client').speedClient).not.toHaveBeenCalled();

  await press('Retry');
  await pass(15_000);
  expect(['Download', 'Upload', 'Ping'].map((name) => shown(`stat-${name}`))).toEqual([
    '40.0 Mbit/s',
    '8.00 Mbit/s',
    '20 ms',
  ]);
  expect(await speedTestResults.all()).toMatchObject([{ server: 'http://127.0.0.1:8790' }]);

  require('./client').speedClient.mockReturnValueOnce({
    ping: () => Promise.reject(new UserError('No answer')),
  });
  await press('Start');
  expect(screen.getByText('No answer')).toBeTruthy();
  await press(/^Server/);
  await answer('Server address', '127.0.0.1:8792');
  expect(screen.getByText('http://127.0.0.1:8792')).toBeTruthy();
  expect(screen.queryByText('No answer')).toBeNull();
});

test('Settings sets the same server', async () => {
  await renderApp('/settings');
  await screen.findByText('Speed test server');
  await press(/^Speed test server/);
  await answer('Server address', 'HTTP://127.0.0.1:8791/');
  expect(await screen.findByText('http://127.0.0.1:8791')).toBeTruthy();
  expect(speedTestServer.get()).toBe('http://127.0.0.1:8791');
});

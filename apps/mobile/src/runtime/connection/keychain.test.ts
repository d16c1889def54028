import { sleep } from '@/core/async';
import { keyValue } from '@/device/keyValue';
import { storedPreferences } from '@/records/preferences';
import { openKeychain } from './keychain';

jest.mock('react-native', () => ({ AppState: { addEventListener() {} } }));
jest.mock('@/device/report', () => ({ report() {} }));
jest.mock('@/device/secrets', () => require('@/device/secrets/index.web'));
jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));

test('with storage full, a forgotten device still loses its secret', async () => {
  await storedPreferences.load();
  const keychain = await openKeychain();
  const storedSecrets = async () => {
    await sleep(0);
    return [...(await openKeychain()).entries].flatMap(([, text]) => text || []);
  };
  keychain.write('device.a', 'secret');
  expect(await storedSecrets()).toEqual(['secret']);

  jest.spyOn(keyValue, 'put').mockRejectedValue(new Error('ENOSPC'));
  keychain.write('peer.a', 'of the session');
  keychain.remove('device.a');
  expect(await storedSecrets()).toEqual([]);
});

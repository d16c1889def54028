import stored from '../../../../contracts/stored/v2/linkKeychain.json';
import { MemoryKeychain } from '../testing/memory';
import { World } from '../testing/world';

test('a stored keychain gives the same device, with its session and remembered devices', () => {
  const [guest] = Object.values(stored).filter((entry) => 'seenAt' in entry);
  jest.spyOn(Date, 'now').mockReturnValue(guest.seenAt);
  const entries = Object.entries(stored).map(
    ([name, value]) => [name, JSON.stringify(value)] as const,
  );
  const keychain = new MemoryKeychain(new Map([...entries, ['device.damaged', '{']]));
  const { link, session } = new World().device('Ann', { keychain });
  link.restore();
  expect(link.deviceId).toBe('300c9c9603b92a4b39ed3958bf924011');
  expect(session()).toMatchObject({ role: 'host', peers: [{ name: 'Kitchen phone' }] });
  expect(link.devices.list.get()).toMatchObject([{ name: 'Kitchen phone', acceptsFiles: true }]);
});

import { permissions } from '../permissions/index.web';
import { alerts } from './index.web';

class AndroidNotification {
  static permission = 'granted';
  constructor() {
    throw new TypeError('Illegal constructor. Use ServiceWorkerRegistration.showNotification()');
  }
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void delete globalThis.Notification);

test.each([
  ['has no notifications', {}],
  ['lets no page show one', { Notification: AndroidNotification }],
])('a browser that %s announces missed and coming alerts in the page', async (_name, globals) => {
  Object.assign(globalThis, globals);
  const [due, now] = [jest.fn(), Date.now()];
  const alert = (id, at) => ({ id, at, title: id, body: '' });
  alerts.listen({ due, responded() {} });
  await alerts.keepOnly([alert('missed', now - 1000), alert('coming', now + 1000)], {
    afresh: true,
    announcedUntil: now - 2000,
  });
  jest.advanceTimersByTime(60_000);
  expect(due.mock.calls).toEqual([[['missed']], [['coming']]]);
});

test('a browser with no notifications refuses them, with no error', () =>
  expect(permissions.request('notifications')).resolves.toBe(false));

import { fileOf, MIB } from '../testing/files';
import { TEST_PAGE, visitorOf } from '../testing/visitor';
import { World } from '../testing/world';
import { answerRequest } from '../wire/requests';
import { upgradeRequest } from '../wire/upgrade';

const MINUTE = 60_000;

async function inviting() {
  const world = new World({ bytesPerSecond: 4 * MIB });
  const host = world.device('Host');
  const forApps = await world.clock.settle(host.link.host());
  const { browsers } = host.link;
  browsers.invite(TEST_PAGE);
  const invitation = browsers.invitation.get();
  const visitor = visitorOf(world, invitation);
  async function knock(isAdmitted: boolean) {
    const joined = visitor.link.join(browsers.invitation.get());
    joined.catch(() => {});
    await world.clock.until(() => browsers.visitors.get().length > 0);
    browsers.answer(browsers.visitors.get()[0].id, isAdmitted);
    return world.clock.settle(joined);
  }
  const wait = (ms: number) => world.clock.pass(ms);
  return { world, host, browsers, forApps, invitation, visitor, knock, wait };
}

test('an admitted browser exchanges files and text, through an outage', async () => {
  const { world, host, visitor, knock, wait } = await inviting();
  const peer = await knock(true);
  const texts = [];
  host.link.texts.onReceived(({ text }) => texts.push(text));
  const film = fileOf('film.mp4', 6 * MIB);
  host.send(film);
  await world.received(host, 2 * MIB);
  world.wifi.switchOff();
  await wait(5000);
  world.wifi.switchOn();
  await world.settled(host);
  await world.clock.settle(visitor.link.texts.send(peer.id, 'Thanks'));
  expect([visitor.inbox.holds('film.mp4', film), texts]).toEqual([true, ['Thanks']]);
});

test('a browser has no abilities, and nothing of it is stored', async () => {
  const { host, visitor, knock } = await inviting();
  visitor.link.declare('live-modes');
  await knock(true);
  expect(host.session().peers).toMatchObject([{ name: 'Firefox', abilities: [] }]);
  expect(JSON.stringify([...host.keychain.entries])).not.toContain(visitor.link.deviceId);
});

test('neither code serves for the other', async () => {
  const { world, forApps, invitation, visitor } = await inviting();
  for (const [{ link }, given] of [
    [visitor, forApps],
    [world.device('App'), invitation],
  ] as const) {
    await expect(world.clock.settle(link.join(given))).rejects.toMatchObject({
      code: 'wrong-code',
    });
  }
});

test('nobody gets in without the owner’s yes, and one who gives up is no longer asked about', async () => {
  const { world, host, browsers, invitation, visitor, knock, wait } = await inviting();
  await expect(world.clock.settle(visitor.link.join(invitation))).rejects.toMatchObject({
    code: 'waiting',
  });
  expect(browsers.visitors.get()).toHaveLength(1);
  await wait(6000);
  expect(browsers.visitors.get()).toEqual([]);
  await expect(knock(false)).rejects.toMatchObject({ code: 'not-admitted' });
  expect(host.session().peers).toEqual([]);
});

test('a refused visitor can ask again', async () => {
  const { host, knock } = await inviting();
  await expect(knock(false)).rejects.toMatchObject({ code: 'not-admitted' });
  await knock(true);
  expect(host.session().peers).toHaveLength(1);
});

test('inviting again gives ten more minutes', async () => {
  const { browsers, wait } = await inviting();
  await wait(9 * MINUTE);
  browsers.invite(TEST_PAGE);
  await wait(9 * MINUTE);
  expect(browsers.invitation.get()).not.toBeNull();
});

test('removing a browser replaces its code alone, and it must be admitted again', async () => {
  const { host, browsers, forApps, invitation, visitor, knock, wait } = await inviting();
  await knock(true);
  host.link.removeGuest(visitor.link.deviceId);
  await wait(2000);
  expect(browsers.invitation.get().code).not.toBe(invitation.code);
  expect(host.session().invitation.code).toBe(forApps.code);
  await expect(knock(false)).rejects.toMatchObject({ code: 'not-admitted' });
});

test('the invitation ends after ten minutes in which no file or text moved', async () => {
  const { world, host, browsers, visitor, knock, wait } = await inviting();
  await knock(true);
  await wait(6 * MINUTE);
  host.send(fileOf('a.txt', 10));
  await world.settled(host);
  await wait(9 * MINUTE);
  expect(visitor.link.session.get().state).toBe('connected');
  await wait(1.1 * MINUTE);
  expect([browsers.invitation.get(), visitor.link.session.get().error.code]).toEqual([
    null,
    'left',
  ]);
});

describe('requests', () => {
  const own = '192.168.1.20:4000';
  const get = (path, headers) => `GET ${path} HTTP/1.1\r\n${headers}\r\n\r\n`;
  const upgrade = (headers) =>
    upgradeRequest(new Uint8Array(16)).replace('Host: phone-toolkit', headers);
  const status = (request, page) => answerRequest(request, 4000, page)?.head.slice(9, 12);

  test.each([
    ['the page', get('/', `Host: ${own}`), '200'],
    ['its socket', upgrade(`Host: ${own}\r\nOrigin: http://${own}`), '101'],
    ['another path', get('/../secret', `Host: ${own}`), '404'],
    ['a domain name', get('/', 'Host: other.test:4000'), undefined],
    ['another port', get('/', 'Host: 192.168.1.20:4001'), undefined],
    ['another site’s socket', upgrade(`Host: ${own}\r\nOrigin: http://other.test`), undefined],
    ['a sandboxed page’s socket', upgrade(`Host: ${own}\r\nOrigin: null`), undefined],
  ])('%s, with an invitation and without', (_name, request, expected) => {
    expect([status(request, TEST_PAGE), status(request, undefined)]).toEqual([expected, undefined]);
  });
});

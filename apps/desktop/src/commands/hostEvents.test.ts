import { fileOf, MIB } from '@toolkit/link/testing/files';
import { World } from '@toolkit/link/testing/world';
import { watchHost } from './hostEvents';

test('a host keeps no row of an interrupted send, but keeps its part', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const world = new World();
  const { host, guest } = await world.pair();
  const report = jest.fn();
  watchHost(host.link, report, { withChecksums: false });
  guest.send(fileOf('film', 8 * MIB), ...Array.from({ length: 50 }, (_, n) => fileOf(`${n}`, 1)));
  await world.clock.until(() => host.transfers.summary.get().sent >= 2 * MIB);
  await world.clock.settle(guest.link.leave());
  jest.advanceTimersByTime(1000);
  expect(report.mock.calls.filter(([{ event }]) => event === 'failed')).toHaveLength(51);
  expect([host.list(), host.inbox.parts.size]).toEqual([[], 1]);
});

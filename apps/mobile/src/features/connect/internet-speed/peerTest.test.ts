import { World } from '@toolkit/link/testing/world';
import { Cancelled } from '@/core/async';
import { measureSpeed } from './measureSpeed';
import { answerSpeedTests, peerClient } from './peerTest';

test('it reads the speed of the Wi-Fi between two phones, and names one that has gone', async () => {
  const world = new World({ roundTripMs: 20, bytesPerSecond: 500e3 });
  const { host, guest } = await world.pair();
  answerSpeedTests(guest.link);
  const client = peerClient(host.peer(), world.clock, new AbortController().signal);
  const now = jest.spyOn(performance, 'now').mockImplementation(world.clock.now);
  const { pingMs, downMbps, upMbps } = await world.clock.settle(measureSpeed(client));
  now.mockRestore();
  expect(pingMs).toBeCloseTo(20, -1);
  for (const mbps of [downMbps, upMbps]) expect(mbps / 4).toBeCloseTo(1, 1);

  world.wifi.switchOff();
  await expect(world.clock.settle(client.ping())).rejects.toThrow('Guest is not answering.');
});

test('Cancel does not wait for a phone that is not answering', async () => {
  const world = new World();
  const { host } = await world.pair();
  const run = new AbortController();
  const pinging = peerClient(host.peer(), world.clock, run.signal).ping();
  run.abort();
  await expect(pinging).rejects.toBeInstanceOf(Cancelled);
});

import type { FoundHost } from '../ports';
import { tick } from './events';
import { fileOf, MIB } from './files';
import { World, type LinkFactory } from './world';

export const otherCode = (code: string) => (code === '000000' ? '111111' : '000000');

/** What every build of the link must do, on whatever platform and through whatever bundler. */
export function describeLinkContract(name: string, makeLink?: LinkFactory) {
  describe(`the link's contract: ${name}`, () => {
    let world: World;
    beforeEach(() => {
      world = new World({}, makeLink);
    });

    test('a guest finds the host by name, and pairs with its code', async () => {
      const [host, guest] = [world.device('Zoë’s 手机'), world.device('Guest')];
      const { code } = await world.clock.settle(host.link.host());
      expect(host.session().state).toBe('advertising');
      let found: FoundHost[] = [];
      guest.link.findHosts((hosts) => (found = hosts));
      await world.clock.until(() => found.length);
      expect(found[0]!.name).toBe('Zoë’s 手机');
      expect(JSON.stringify(found)).not.toContain(`"${code}"`);

      const joining = guest.link.join({ ...found[0]!, code });
      expect(guest.session().state).toBe('connecting');
      await world.clock.settle(joining);
      expect(guest.session()).toMatchObject({
        state: 'connected',
        peers: [{ name: 'Zoë’s 手机' }],
      });
      expect(host.session()).toMatchObject({ state: 'connected', peers: [{ name: 'Guest' }] });
    });

    test('a wrong code and an absent host are told apart', async () => {
      const [host, guest] = [world.device('Host'), world.device('Guest')];
      const invitation = await world.clock.settle(host.link.host());
      await expect(
        world.clock.settle(guest.link.join({ ...invitation, code: otherCode(invitation.code) })),
      ).rejects.toMatchObject({ code: 'wrong-code', message: 'Code not recognised' });
      await expect(
        world.clock.settle(guest.link.join({ ...invitation, addresses: ['192.168.1.99'] })),
      ).rejects.toMatchObject({ code: 'unreachable', message: expect.stringContaining('VPN') });
      expect(host.session().peers).toHaveLength(0);
    });

    test('files cross both ways at once, with no name or content in the clear', async () => {
      const seen: Buffer[] = [];
      world.wifi.tap = (bytes) => seen.push(Buffer.from(bytes));
      const { host, guest } = await world.pair();
      const up = [fileOf('Trip/secret plan.bin', 2 * MIB + 7), fileOf('empty', 0)];
      const down = fileOf('exact.bin', MIB);
      guest.send(...up);
      host.send(down);
      await world.settled(host, guest);

      expect([...host.outcomes(), ...guest.outcomes()]).toEqual(Array(6).fill('done'));
      expect(up.map((file) => host.inbox.holds(file.path, file))).toEqual([true, true]);
      expect(guest.inbox.holds('exact.bin', down)).toBe(true);
      const checksums = (device: typeof host) =>
        device
          .list()
          .map(({ checksum }) => checksum)
          .sort();
      expect(checksums(host).join()).toBe(checksums(guest).join());
      const traffic = Buffer.concat(seen);
      const secrets = [
        'secret plan',
        'Guest',
        `"${host.session().invitation!.code}"`,
        down.content!.subarray(0, 32),
      ];
      expect(secrets.filter((secret) => traffic.includes(secret))).toEqual([]);
    });

    test('live events carry their payload and bytes, in order', async () => {
      const { host, guest } = await world.pair();
      const heard: number[][] = [];
      host.link.on(tick, (sequence, bytes) => heard.push([sequence, ...bytes]));
      const samples = Uint8Array.of(9, 0, 0, 9);
      for (const sequence of [0, 1, 2]) {
        samples[1] = sequence;
        guest.peer().send(tick, sequence, samples.subarray(1, 3));
      }
      await world.clock.until(() => heard.length === 3);
      expect(heard).toEqual([
        [0, 0, 0],
        [1, 1, 0],
        [2, 2, 0],
      ]);
    });

    test('heartbeats keep an idle session open, and silence closes it after 10 s', async () => {
      const { host, guest } = await world.pair();
      const states = new Set<string>();
      guest.link.session.subscribe(() => states.add(guest.session().state));
      await world.clock.pass(60_100);
      expect([...states]).toEqual([]);

      world.wifi.switchOff();
      await world.clock.pass(9000);
      expect(guest.session().state).toBe('connecting');
      await world.clock.pass(1500);
      expect(guest.session()).toMatchObject({ state: 'closed', error: { code: 'silent' } });
      expect(host.session()).toMatchObject({ state: 'advertising', peers: [{ state: 'closed' }] });
    });

    test.each([5000, 30_000])('a transfer carries on after %i ms without Wi-Fi', async (ms) => {
      const { host, guest } = await world.pair();
      const file = fileOf('film.mp4', 20 * MIB);
      guest.send(file);
      await world.received(host, 14 * MIB);
      world.wifi.switchOff();
      await world.clock.pass(ms);
      world.wifi.switchOn();
      const before = world.wifi.bytesCarried;
      await world.settled(host, guest);
      expect(host.inbox.holds('film.mp4', file)).toBe(true);
      expect(guest.outcomes()).toEqual(['done']);
      expect(world.wifi.bytesCarried - before).toBeLessThan(8 * MIB);
    });

    test('a transfer carries on after bytes are damaged on the way', async () => {
      const { host, guest } = await world.pair();
      const file = fileOf('film.mp4', 6 * MIB);
      host.send(file);
      await world.received(guest, MIB);
      let damage = 2;
      world.wifi.tap = (bytes) => void (bytes.length > 5000 && damage-- > 0 && (bytes[4000]! ^= 1));
      await world.settled(host, guest);
      expect(damage).toBeLessThan(0);
      expect(guest.inbox.holds('film.mp4', file)).toBe(true);
    });

    test('a removed guest is told so, and its code no longer works', async () => {
      const { host, guest } = await world.pair();
      const invitation = host.session().invitation!;
      host.link.removeGuest(host.peer().id);
      await world.clock.until(() => guest.session().state === 'closed');
      expect(guest.session().error?.code).toBe('removed');
      expect(host.session().peers).toHaveLength(0);
      await expect(world.clock.settle(guest.link.join(invitation))).rejects.toMatchObject({
        code: 'wrong-code',
      });
    });

    test('leaving tells the other end, and leaves no timer behind', async () => {
      const { host, guest } = await world.pair();
      await world.clock.settle(host.link.leave());
      expect(host.session().state).toBe('idle');
      expect(guest.session()).toMatchObject({ state: 'closed', error: { code: 'left' } });
      await world.clock.pass(100);
      expect(world.clock.pendingTimers).toBe(0);
    });
  });
}

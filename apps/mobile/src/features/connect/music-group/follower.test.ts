import { VirtualClock } from '@toolkit/link/testing/virtualClock';
import fc from 'fast-check';
import { Follower } from './follower';

/** A player that is slow to start, slow to change its rate, and whose crystal is off. */
function sluggishPlayer(clock, { startUpMs, drift }) {
  let [ms, since, rate, running] = [0, 0, 1, false];
  const now = () => ms + (running ? (clock.now() - since) * rate * (1 + drift) : 0);
  const change = (apply) => {
    [ms, since] = [now(), clock.now()];
    apply();
  };
  const player = {
    playing: false,
    duration: () => 3600,
    position: () => now() / 1000,
    seek: async (seconds) => change(() => (ms = seconds * 1000)),
    setRate: (next) => clock.after(300, () => change(() => (rate = next))),
    pause: () => change(() => (running = player.playing = false)),
    async play() {
      player.playing = true;
      clock.after(startUpMs, () => change(() => (running = player.playing)));
    },
  };
  return player;
}

function follow(player, clock, hostNow, timeline, learnt = { ms: 50 }) {
  const startUpMs = { get: () => learnt.ms, set: (ms) => (learnt.ms = ms) };
  const fail = (error) => {
    throw error;
  };
  const follower = new Follower(player, clock, hostNow, fail, startUpMs);
  follower.follow(timeline);
  return follower;
}

const FROM_START = { ms: 0, at: 0, playing: true };

test.each([20, 180, 450])(
  'a late phone whose player takes %i ms to start falls into step and stays there',
  async (startUpMs) => {
    const clock = new VirtualClock();
    const player = sluggishPlayer(clock, { startUpMs, drift: 200e-6 });
    const follower = follow(player, clock, () => clock.now() + 70_000, {
      ...FROM_START,
      at: 10_000,
    });
    await clock.pass(15_000);
    for (let second = 0; second < 60; second++) {
      await clock.pass(1000);
      expect(Math.abs(player.position() * 1000 - (clock.now() + 60_000))).toBeLessThan(1);
    }

    follower.follow({ ms: 5000, at: clock.now() + 70_120, playing: false });
    await clock.pass(100);
    expect(player.playing).toBe(true);
    await clock.pass(50);
    expect([player.playing, player.position()]).toEqual([false, 5]);
  },
);

test('a phone that has learnt its player’s slowness starts in step', async () => {
  const [clock, learnt] = [new VirtualClock(), { ms: 50 }];
  const [first, second] = [0, 1].map(() => sluggishPlayer(clock, { startUpMs: 200, drift: 0 }));
  follow(first, clock, clock.now, FROM_START, learnt);
  await clock.pass(2000);
  follow(second, clock, clock.now, FROM_START, learnt);
  await clock.pass(600);
  expect(second.position() * 1000).toBeCloseTo(clock.now(), 0);
});

const fractions = (count) =>
  fc.sample(fc.noBias(fc.nat(999)), { seed: 6, numRuns: count }).map((n) => n / 1000);

test('a player that reports its position up to 10 ms late is held in step with few changes of rate', async () => {
  const clock = new VirtualClock();
  const player = sluggishPlayer(clock, { startUpMs: 120, drift: 60e-6 });
  const [exact, lateness] = [player.position, fractions(3000)];
  player.position = () => exact() - lateness.pop() / 100;
  follow(player, clock, clock.now, FROM_START);
  await clock.pass(20_000);
  const setRate = jest.spyOn(player, 'setRate');
  for (let second = 0; second < 120; second++) {
    await clock.pass(1000);
    expect(Math.abs(exact() * 1000 - 5 - clock.now())).toBeLessThan(1);
  }
  expect(setRate.mock.calls.length).toBeLessThan(40);
});

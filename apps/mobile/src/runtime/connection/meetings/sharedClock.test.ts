import fc from 'fast-check';
import { ClockFit, offsetFrom } from './sharedClock';

const fractions = (count) =>
  fc.sample(fc.noBias(fc.nat(999)), { seed: 6, numRuns: count }).map((n) => n / 1000);

test('the leader’s clock is followed as it drifts, and after a sleep', () => {
  const [fit, trips] = [new ClockFit(), fractions(2000).map((share) => 5 + 10 * share)];
  let [now, aheadMs] = [0, 7000];
  function errorAfter(probes) {
    for (let count = 0; count < probes; count++, now += 100) {
      const there = now + trips.pop();
      fit.add({ sentAt: now, leaderAt: aheadMs + there * 1.0001, backAt: there + trips.pop() });
    }
    return Math.abs(fit.leaderAt(now) - aheadMs - now * 1.0001);
  }
  expect(errorAfter(900)).toBeLessThan(0.15);
  aheadMs += 3000;
  expect(errorAfter(20)).toBeLessThan(1);
});

test('the offset comes from the shortest trips, however slow the others', () => {
  const trip = fc.integer({ min: 5, max: 3000 });
  fc.assert(
    fc.property(fc.integer(), fc.array(fc.tuple(trip, trip), { size: 'large' }), (offset, slow) => {
      const probes = [...slow, [5, 900], [900, 7]].map(([out, back], sentAt) => ({
        sentAt,
        leaderAt: sentAt + out + offset,
        backAt: sentAt + out + back,
      }));
      expect(Math.abs(offsetFrom(probes) - offset)).toBeLessThanOrEqual(2.5);
    }),
    { seed: 6 },
  );
});

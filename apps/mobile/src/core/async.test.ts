import { oneAtATime, sleep } from './async';

test('queued work never overlaps, and a failure reaches only its own caller', async () => {
  const inTurn = oneAtATime();
  const seen: string[] = [];
  const outcomes = await Promise.allSettled([
    inTurn(async () => {
      await sleep(5);
      seen.push('slow');
      throw new Error('refused');
    }),
    inTurn(() => seen.push('quick')),
  ]);
  expect(seen).toEqual(['slow', 'quick']);
  expect(outcomes).toEqual([
    { status: 'rejected', reason: new Error('refused') },
    { status: 'fulfilled', value: 2 },
  ]);
});

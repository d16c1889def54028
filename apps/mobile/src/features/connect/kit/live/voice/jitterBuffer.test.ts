import { JitterBuffer, MOST_QUEUED_MS } from './jitterBuffer';

/** Plays frames that arrive at these times, and gives what waited ahead of each. */
function queuesAt(arrivals) {
  let [now, endsAt] = [0, 0];
  const queuedMs = () => Math.max(0, endsAt - now);
  const play = ({ length }) => (endsAt = now + Math.min(MOST_QUEUED_MS, queuedMs() + length / 16));
  const buffer = new JitterBuffer({ queuedMs, play });
  return arrivals.map((at) => {
    now = at;
    const queued = queuedMs();
    buffer.push(new Int16Array(320));
    return queued;
  });
}

const frames = (count, timeOf) =>
  Array.from({ length: count }, (_, index) => timeOf(index * 20, index));

test('uneven arrival never runs the sound dry, and adds little delay', () => {
  const queues = queuesAt(frames(500, (sent, index) => sent + ((index * 7) % 11))).slice(1);
  expect(Math.min(...queues)).toBeGreaterThan(0);
  expect(Math.max(...queues)).toBeLessThan(35);
});

test('the delay is short again within 2 s of a 3 s stall', () => {
  const queues = queuesAt(frames(400, (sent) => (sent > 1000 && sent < 4000 ? 4000 : sent)));
  expect(Math.max(...queues.slice(300))).toBeLessThan(30);
});

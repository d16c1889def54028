import { JitterBuffer, MOST_QUEUED_MS } from './jitterBuffer';

const vowel = (at) => 8000 * Math.sin((2 * Math.PI * 137 * at) / 16_000);

/** Plays frames of a vowel that arrive at these times. Gives what waited ahead of each, and the sound. */
function hear(arrivals) {
  let [now, endsAt] = [0, 0];
  const sound = [];
  const queuedMs = () => Math.max(0, endsAt - now);
  function play(samples) {
    sound.push(...samples);
    endsAt = now + Math.min(MOST_QUEUED_MS, queuedMs() + samples.length / 16);
  }
  const buffer = new JitterBuffer({ queuedMs, play });
  const queues = arrivals.map((at, frame) => {
    now = at;
    const queued = queuedMs();
    buffer.push(Int16Array.from({ length: 320 }, (_, index) => vowel(frame * 320 + index)));
    return queued;
  });
  return { queues, sound };
}

const frames = (count, timeOf) =>
  Array.from({ length: count }, (_, index) => timeOf(index * 20, index));

test('uneven arrival never runs the sound dry, and adds little delay', () => {
  const queues = hear(frames(500, (sent, index) => sent + ((index * 7) % 10))).queues.slice(1);
  expect(Math.min(...queues)).toBeGreaterThan(0);
  expect(Math.max(...queues)).toBeLessThan(25);
});

test('the delay is short again within 2 s of a 3 s stall', () => {
  const { queues } = hear(frames(400, (sent) => (sent > 1000 && sent < 4000 ? 4000 : sent)));
  expect(Math.max(...queues.slice(300))).toBeLessThan(30);
});

test('Wi-Fi that holds frames back for 80 ms each second soon leaves no gaps', () => {
  const held = (sent) => Math.max(sent, sent - (sent % 1000) + 80);
  const { queues } = hear(frames(1500, held));
  expect(Math.min(...queues.slice(250))).toBeGreaterThan(0);
  expect(Math.max(...queues)).toBeLessThan(100);
});

test('a burst is worked off with no jump in the wave, and no frame left out', () => {
  const { queues, sound } = hear(frames(100, (sent) => Math.max(sent, 160)));
  const steps = sound.slice(1).map((sample, at) => Math.abs(sample - sound[at]));
  expect(Math.max(...steps)).toBeLessThan(vowel(1) * 1.05);
  expect(queues.at(-1)).toBeLessThan(15);
});

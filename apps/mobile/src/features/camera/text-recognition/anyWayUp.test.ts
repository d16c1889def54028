import { readAnyWayUp } from './anyWayUp';

function readWith(byTurns) {
  const [tried, told] = [[], []];
  const text = readAnyWayUp(
    (turns, progress) => {
      tried.push(turns);
      [0.3, 1].forEach(progress);
      const [found, confidence] = byTurns[turns] ?? ['|| ~ ee aq 3 wi oo', 30];
      return { text: found, confidence };
    },
    (fraction) => told.push(fraction),
  );
  expect(told).toEqual([...told].sort());
  return { text, tried };
}

test('it stops at the first clear reading, else takes the best, and never gives noise', () => {
  expect(readWith({ 1: ['A clear line\n', 93] })).toEqual({ text: 'A clear line', tried: [0, 1] });
  expect(readWith({ 0: ['I', 80], 2: ['A dim photograph', 62] }).text).toBe('A dim photograph');
  expect(readWith({}).text).toBe('');
});

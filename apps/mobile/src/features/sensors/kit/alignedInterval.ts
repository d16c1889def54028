interface Task {
  run: () => void;
  periodMs: number;
  lateMs: number;
  dueAt: number;
}

/** A timer may fire this early. */
const SLACK_MS = 2;

const tasks = new Set<Task>();
let timer: ReturnType<typeof setTimeout> | undefined;

const nextBeat = (periodMs: number, lateMs: number): number =>
  (Math.floor((performance.now() + SLACK_MS - lateMs) / periodMs) + 1) * periodMs + lateMs;

function runDue(): void {
  const now = performance.now();
  const due = [...tasks].filter(({ dueAt }) => dueAt <= now + SLACK_MS);
  for (const task of due) task.dueAt = nextBeat(task.periodMs, task.lateMs);
  planNext();
  for (const task of due) task.run();
}

function planNext(): void {
  clearTimeout(timer);
  if (tasks.size === 0) return;
  const dueAt = Math.min(...[...tasks].map((task) => task.dueAt));
  timer = setTimeout(runDue, dueAt - performance.now());
}

/**
 * Like `setInterval`, but all tasks keep to one beat, and those due together run in one turn. React
 * then commits once for them, and on a phone a commit costs more than what it draws. A task too long
 * to share a frame with the others runs `lateMs` after the beat.
 */
export function alignedInterval(hz: number, run: () => void, lateMs = 0): () => void {
  const task = { run, periodMs: 1000 / hz, lateMs, dueAt: nextBeat(1000 / hz, lateMs) };
  tasks.add(task);
  planNext();
  return () => {
    tasks.delete(task);
    planNext();
  };
}

interface Task {
  run: () => void;
  periodMs: number;
  dueAt: number;
}

/** A timer may fire this early. */
const SLACK_MS = 2;

const tasks = new Set<Task>();
let timer: ReturnType<typeof setTimeout> | undefined;

const nextBeat = (periodMs: number): number =>
  (Math.floor((performance.now() + SLACK_MS) / periodMs) + 1) * periodMs;

function runDue(): void {
  const now = performance.now();
  const due = [...tasks].filter(({ dueAt }) => dueAt <= now + SLACK_MS);
  for (const task of due) task.dueAt = nextBeat(task.periodMs);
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
 * then commits once for them, and on a phone a commit costs more than what it draws.
 */
export function alignedInterval(hz: number, run: () => void): () => void {
  const task = { run, periodMs: 1000 / hz, dueAt: nextBeat(1000 / hz) };
  tasks.add(task);
  planNext();
  return () => {
    tasks.delete(task);
    planNext();
  };
}

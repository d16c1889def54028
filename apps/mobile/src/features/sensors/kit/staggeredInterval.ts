interface Task {
  run: () => void;
  periodMs: number;
  dueAt: number;
}

const FRAME_MS = 16;

const tasks = new Set<Task>();
let timer: ReturnType<typeof setTimeout> | undefined;

function planNext(leastWaitMs: number): void {
  clearTimeout(timer);
  const [task] = [...tasks].sort((a, b) => a.dueAt - b.dueAt);
  if (!task) return;
  timer = setTimeout(
    () => {
      task.dueAt = Math.max(task.dueAt + task.periodMs, performance.now());
      planNext(FRAME_MS);
      task.run();
    },
    Math.max(leastWaitMs, task.dueAt - performance.now()),
  );
}

/**
 * Like `setInterval`, but tasks take turns, one to a frame. Two parts of a screen that each fit in
 * a frame would otherwise miss it whenever their timers met.
 */
export function staggeredInterval(hz: number, run: () => void): () => void {
  const task = { run, periodMs: 1000 / hz, dueAt: performance.now() + 1000 / hz };
  tasks.add(task);
  planNext(0);
  return () => {
    tasks.delete(task);
    planNext(0);
  };
}

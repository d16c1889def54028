/** Runs work in the order given, but lets work on different files overlap. */
export class PathQueue {
  private barrier: Promise<unknown> = Promise.resolve();
  private readonly lastOn = new Map<string, Promise<unknown>>();

  /** Work that names no `paths` may touch any file, and so runs alone. */
  run<T>(paths: readonly string[] | undefined, work: () => Promise<T>): Promise<T> {
    const { lastOn } = this;
    const before = paths?.flatMap((path) => lastOn.get(path) ?? []) ?? lastOn.values();
    const result = Promise.all([this.barrier, ...before]).then(work);
    const forget = (): void => {
      for (const path of paths ?? []) if (lastOn.get(path) === over) lastOn.delete(path);
    };
    const over = result.then(forget, forget);
    for (const path of paths ?? []) lastOn.set(path, over);
    if (!paths) {
      this.barrier = over;
      lastOn.clear();
    }
    return result;
  }
}

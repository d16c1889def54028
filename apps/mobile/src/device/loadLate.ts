/**
 * Runs a `require()` or `import()` after launch. On phones Metro ends the app if the module throws,
 * as a library does when its native half is missing. Here the caller gets the error instead.
 */
export function loadLate<T>(load: () => T): T {
  const usualHandler = ErrorUtils.getGlobalHandler();
  const failures: unknown[] = [];
  ErrorUtils.setGlobalHandler((error) => failures.push(error));
  try {
    const loaded = load();
    if (failures.length > 0) throw failures[0];
    return loaded;
  } finally {
    ErrorUtils.setGlobalHandler(usualHandler);
  }
}

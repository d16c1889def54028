/** In a browser, a module's failure reaches the caller by itself. */
export const loadLate = <T>(load: () => T): T => load();

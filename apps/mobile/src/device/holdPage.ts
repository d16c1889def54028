/** For a browser's own Back and Reload, which go past the router. Returns the way to let go. */
export const holdPage: (onBack: () => void) => () => void = () => () => undefined;

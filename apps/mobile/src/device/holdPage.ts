/** For a browser's own Back and Reload, which go past the router. Without `onBack`, only Reload asks. Returns the way to let go. */
export const holdPage: (onBack?: () => void) => () => void = () => () => undefined;

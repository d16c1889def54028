/** Only a browser needs it, and only a browser can. */
export const freeBuffer: (buffer: ArrayBuffer) => void = () => undefined;

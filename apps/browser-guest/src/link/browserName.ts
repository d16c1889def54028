// In this order, since each browser also names those that it is built on.
const BROWSERS = {
  Edge: /Edg/,
  Opera: /OPR/,
  Samsung: /Samsung/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Mac/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

const named = (patterns: Record<string, RegExp>): string | undefined =>
  Object.entries(patterns).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];

/** "Firefox on Android 4F2A". The end tells the owner which of two such visitors is which. */
export const browserName = (deviceId: string): string =>
  `${named(BROWSERS) ?? 'A browser'} on ${named(SYSTEMS) ?? 'a device'} ${deviceId.slice(0, 4).toUpperCase()}`;

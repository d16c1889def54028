import type { GuestPage } from '@toolkit/link';
import { toByteArray } from 'base64-js';

/** The page that `build.js` made. */
export function guestPage(): GuestPage {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it exists only after a build
  const { policy, base64 } = require('./dist/page.js') as { policy: string; base64: string };
  return { policy, gzippedHtml: toByteArray(base64) };
}

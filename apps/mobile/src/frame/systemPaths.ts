import { toolUrl } from '@/runtime/navigation';

/** The system's share sheet opens the app at this address, and leaves what was shared apart. */
const SHARE = /^[\w+.-]+:\/\/expo-sharing\b/;

/** Each share gets an address of its own, so that an open screen notices it. */
export const redirectSystemPath = ({ path }: { path: string }): string =>
  SHARE.test(path) ? toolUrl('file-transfer', { item: `share-${Date.now()}` }) : path;

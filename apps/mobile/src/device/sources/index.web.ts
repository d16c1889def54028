import type { Sources } from './types';

/** A page loses its picked files when it reloads, and has no share sheet. */
export const sources: Sources = {
  keep: (files) => files,
  isKeptNow: () => false,
  referenceTo: () => undefined,
  reopen: () => undefined,
  keepAccessTo: async () => undefined,
  takeShared: async () => ({ files: [], texts: [] }),
};

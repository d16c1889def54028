import { UserError } from '@/core/errors';
import type { Dictation } from './types';

const OBSTACLE =
  'A browser may send your voice to its maker’s servers, so dictation is off here. It works in the phone app.';

export const dictation: Dictation = {
  obstacle: () => OBSTACLE,
  start: () => Promise.reject(new UserError(OBSTACLE)),
};

import { atom } from 'jotai';
import { store } from '@/core/store';
import type { IconName } from '../display/Icon';
import type { ConfirmQuestion } from '.';

export interface UrgentQuestion extends ConfirmQuestion {
  icon: IconName;
}

export type OpenUrgentQuestion = UrgentQuestion & { answer: (confirmed: boolean) => void };

/** The first is on screen; the rest wait their turn. */
export const urgentAtom = atom<OpenUrgentQuestion[]>([]);

/** Fills the screen, over any sheet, until one of its buttons is pressed or it is withdrawn. */
export function askUrgently(question: UrgentQuestion): Promise<boolean> {
  if (question.signal?.aborted) return Promise.resolve(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      store.set(urgentAtom, (open) => open.filter((other) => other.answer !== answer));
      resolve(confirmed);
    };
    store.set(urgentAtom, (open) => [...open, { ...question, answer }]);
    question.signal?.addEventListener('abort', () => answer(false));
  });
}

import { atom } from 'jotai';
import { store } from '@/core/store';
import type { IconName } from '../display/Icon';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
}

interface Asked {
  title: string;
  message?: string;
  /** Withdraws the question, as if the user had closed it. */
  signal?: AbortSignal;
}

export interface ConfirmQuestion extends Asked {
  confirm: string;
  /** Null for a message with nothing to decline. */
  cancel?: string | null;
  danger?: boolean;
}

export interface ChoiceQuestion<T> extends Asked {
  options: readonly Option<T>[];
  selected?: T;
}

export interface TextQuestion extends Asked {
  label: string;
  initial?: string;
  confirm?: string;
  secret?: boolean;
  keyboardType?: 'number-pad' | 'decimal-pad';
  /** Returns what is wrong with the text, if anything. By default it must not be blank. */
  check?: (text: string) => string | undefined;
}

type Question =
  | ({ kind: 'confirm' } & ConfirmQuestion)
  | ({ kind: 'choice' } & ChoiceQuestion<unknown>)
  | ({ kind: 'text' } & TextQuestion);

export type OpenQuestion = Question & { key: number; answer: (value: unknown) => void };

/** The first is on screen; the rest wait their turn. */
export const questionsAtom = atom<OpenQuestion[]>([]);
let asked = 0;

function ask<T>(question: Question): Promise<T | undefined> {
  if (question.signal?.aborted) return Promise.resolve(undefined);
  return new Promise((resolve) => {
    const key = asked++;
    const answer = (value: unknown): void => {
      store.set(questionsAtom, (open) => open.filter((other) => other.key !== key));
      resolve(value as T | undefined);
    };
    store.set(questionsAtom, (open) => [...open, { ...question, key, answer }]);
    question.signal?.addEventListener('abort', () => answer(undefined));
  });
}

export async function askToConfirm(question: ConfirmQuestion): Promise<boolean> {
  return (await ask<boolean>({ kind: 'confirm', ...question })) ?? false;
}

/** Undefined when the user closes the sheet. */
export function askToChoose<T>(question: ChoiceQuestion<T>): Promise<T | undefined> {
  return ask<T>({ kind: 'choice', ...question });
}

/** The trimmed text (a secret is not trimmed), or undefined when the user closes the sheet. */
export function askForText(question: TextQuestion): Promise<string | undefined> {
  return ask<string>({ kind: 'text', ...question });
}

export type MenuItem = Omit<Option<unknown>, 'value'> & { run: () => unknown };

export async function showMenu(
  title: string,
  items: (MenuItem | false | null | undefined)[],
  signal?: AbortSignal,
): Promise<void> {
  const options = items.flatMap((item) => (item ? { ...item, value: item } : []));
  await (await askToChoose({ title, options, signal }))?.run();
}

import type { Link, Observable, Session } from '@toolkit/link';
import { IDLE } from '@toolkit/link/sessionRole';
import { atom, useAtomValue } from 'jotai';
import { useObserved } from '@/ui/hooks/useObserved';

/** Null until the user first hosts or joins, so that Home loads none of the link. */
export const linkAtom = atom<Link | null>(null);

/** The files that users sent each other since launch: the newest batch first, each in its own order. */
export const listedTransfersAtom = atom<readonly { id: string }[]>([]);

const neverStarted: Observable<Session> = { get: () => IDLE, subscribe: () => () => undefined };

export function useLink(): Link | null {
  return useAtomValue(linkAtom);
}

export function useSession(): Session {
  return useObserved(useLink()?.session ?? neverStarted);
}

import type { Link, Observable, RememberedDevice, Session } from '@toolkit/link';
import { IDLE } from '@toolkit/link/sessionRole';
import { atom, useAtomValue } from 'jotai';
import * as v from 'valibot';
import { definePreference } from '@/records/preferences';
import { useObserved } from '@/ui/hooks/useObserved';

/** Null until it is first needed, so that Home waits for none of the link. */
export const linkAtom = atom<Link | null>(null);

/** The names of the link's entries in the keychain, which cannot list them, and on iOS outlasts the app. */
export const linkSecretNames = definePreference('linkSecrets', v.array(v.string()), []);

const constant = <T>(value: T): Observable<T> => ({
  get: () => value,
  subscribe: () => () => undefined,
});
const neverStarted = constant(IDLE);
const noDevices = constant<readonly RememberedDevice[]>([]);

export function useLink(): Link | null {
  return useAtomValue(linkAtom);
}

export function useSession(): Session {
  return useObserved(useLink()?.session ?? neverStarted);
}

export function useRememberedDevices(): readonly RememberedDevice[] {
  return useObserved(useLink()?.devices.list ?? noDevices);
}

import { atom } from 'jotai';
import { store } from '@/core/store';
import type { IconName } from '@/ui/display/Icon';

/** What a tap on the bar opens: a tool's main screen, or any route. The bar hides on that screen. */
type Destination = { tool: string } | { url: string };

/** Something the user started that runs on after they leave its screen. */
export type Activity = Destination & {
  label: string;
  icon: IconName;
  /** The bar shows on its own screen too. */
  everywhere?: boolean;
  stop?: () => unknown;
  stopLabel?: string;
};

export const activitiesAtom = atom<Activity[]>([]);

/** Shows a bar on every screen until the returned function is called. */
export function beginActivity(activity: Activity): () => void {
  store.set(activitiesAtom, (running) => [...running, activity]);
  return () =>
    store.set(activitiesAtom, (running) => running.filter((other) => other !== activity));
}

import { atom } from 'jotai';
import { store } from '@/core/store';
import type { IconName } from '@/ui/display/Icon';

/** Something the user started that runs on after they leave its screen. */
export interface Activity {
  label: string;
  icon: IconName;
  /** The tool that a tap on the bar opens. The bar hides on that tool's own main screen. */
  tool: string;
  stop?: () => unknown;
}

export const activitiesAtom = atom<Activity[]>([]);

/** Shows a bar on every screen until the returned function is called. */
export function beginActivity(activity: Activity): () => void {
  store.set(activitiesAtom, (running) => [...running, activity]);
  return () =>
    store.set(activitiesAtom, (running) => running.filter((other) => other !== activity));
}

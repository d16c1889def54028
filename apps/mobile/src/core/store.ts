import { createStore } from 'jotai';

/** Holds the atoms that cross components, and lets code outside React read and set them. */
export const store = createStore();

import { atom } from 'jotai';

export const TABS = (['New bill', 'Products', 'History'] as const).map((label) => ({
  value: label,
  label,
}));

export const tabAtom = atom<(typeof TABS)[number]['value']>('New bill');
// Billing opens on a new bill, whatever it showed last.
tabAtom.onMount = (setTab) => () => setTab('New bill');

import type { LocalFile } from '../files/types';

/** A folder that the user chose, such as on a memory card, a USB drive or a cloud drive. */
export interface OutsideFolder {
  name: string;
  /** Copies a file there, under its name only once it is whole. */
  save: (file: LocalFile) => Promise<{ file: LocalFile; remove: () => void }>;
}

/** Resolves to null if the user cancels. It is null itself in a browser, which downloads instead. */
export type ChooseFolder = (() => Promise<OutsideFolder | null>) | null;

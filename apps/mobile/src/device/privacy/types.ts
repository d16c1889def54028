/** A browser can do neither. */
export interface Privacy {
  /** Blanks screenshots, recordings and the app switcher until the returned function is called. */
  hideScreen: () => () => void;
  /** Takes a folder of the file store. */
  keepOutOfBackups: (folder: string) => void;
}

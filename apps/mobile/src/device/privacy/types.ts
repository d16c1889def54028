/** A browser cannot do this. */
export interface Privacy {
  /** Blanks screenshots, recordings and the app switcher until the returned function is called. */
  hideScreen: () => () => void;
}

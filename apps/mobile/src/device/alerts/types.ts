export interface Alert {
  /** A new time needs a new id. */
  id: string;
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
}

export interface AlertListener {
  /** The user tapped it, perhaps starting the app. */
  opened: (id: string) => void;
  /** It came due while the app was open. */
  due: (id: string) => void;
}

/** The system's timed notifications. */
export interface Alerts {
  /** False in a browser, where the page must stay open. */
  fireWhenClosed: boolean;
  /**
   * Makes these the only alerts, set or showing. One whose time has passed is left as it is.
   * `afresh` sets again even those that the system lists, since Android keeps listing alarms that
   * it dropped at a forced stop, and does not make an alarm exact after the fact.
   */
  keepOnly: (wanted: Alert[], afresh: boolean) => Promise<void>;
  /** For the life of the app. */
  listen: (listener: AlertListener) => void;
  /** False while Android may deliver them late. */
  areExact: () => boolean;
  openExactSettings: () => Promise<void>;
}

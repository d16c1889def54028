export interface Alert {
  /** A new time needs a new id. */
  id: string;
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
  /** The last that is set of a series, so it says to open the app. */
  moreFollow?: boolean;
}

export interface AlertListener {
  /** The user tapped it or its Snooze, perhaps starting the app. */
  responded: (id: string, action: 'open' | 'snooze') => void;
  /** These came due together while the app was open. */
  due: (ids: string[]) => void;
}

/** The system's timed notifications. */
export interface Alerts {
  /** False in a browser, where the page must stay open. */
  fireWhenClosed: boolean;
  /**
   * Makes these the only alerts, set or showing. One whose time has passed is left as it is, or
   * given now if it never came: a browser knows that by `announcedUntil`.
   * `afresh` sets again even those that the system lists, since Android keeps listing alarms that
   * it dropped at a forced stop, and does not make an alarm exact after the fact.
   */
  keepOnly: (
    wanted: Alert[],
    options: { afresh: boolean; announcedUntil: number },
  ) => Promise<void>;
  /** For the life of the app. */
  listen: (listener: AlertListener) => void;
  /** False while Android may deliver them late. */
  areExact: () => boolean;
  openExactSettings: () => Promise<void>;
}

/** How long the vault waits for the user to come back from a picker or share sheet. */
const ERRAND_LIMIT_MS = 5 * 60_000;
/** Android hands over a picker's result just before the app is in front again. */
const RETURN_MS = 3000;

/** Decides when going to the background locks the vault: always, but for its own errands. */
export class AutoLock {
  private errands = 0;
  private away = false;
  private dueBackBy = 0;

  /** `errandsLeaveApp` is false on iOS, whose pickers stay inside the app. */
  constructor(
    private readonly lock: () => void,
    private readonly errandsLeaveApp: boolean,
  ) {}

  /** Runs work that opens one of the system's screens. The app's own questions do not belong in it. */
  readonly errand = async <T>(work: () => Promise<T>): Promise<T> => {
    this.errands++;
    try {
      return await work();
    } finally {
      this.errands--;
      this.dueBackBy = Math.min(this.dueBackBy, Date.now() + RETURN_MS);
    }
  };

  /** Goes by the clock on return, since timers stand still in the background. */
  appStateChanged(state: string): void {
    if (state === 'background') {
      this.away = true;
      this.dueBackBy = Date.now() + ERRAND_LIMIT_MS;
      if (this.errands === 0 || !this.errandsLeaveApp) this.lock();
    } else if (state === 'active' && this.away) {
      this.away = false;
      if (Date.now() > this.dueBackBy) this.lock();
    }
  }
}

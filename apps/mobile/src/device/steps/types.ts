/** Android's running total of steps, as seen at one moment. Moments are in epoch ms. */
export interface CounterReading {
  /** How many times the phone had started. The total begins again at each. */
  boot: number;
  bootedAt: number;
  at: number;
  count: number;
}

/** iOS keeps a week of steps, and can be asked about any part of it. */
export interface StepHistory {
  kind: 'history';
  between: (from: Date, to: Date) => Promise<number>;
  watch: (onChange: () => void) => () => void;
}

export interface StepCounter {
  kind: 'counter';
  /** Has the total noted while the app is closed, and gives the notes so far, oldest first. */
  keepLog: () => Promise<CounterReading[]>;
  /** Gives the total at once, and again at each change. */
  watch: (onReading: (reading: CounterReading) => void) => () => void;
}

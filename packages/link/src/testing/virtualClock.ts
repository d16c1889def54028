import type { Clock } from '../ports';

const promisesSettled = () => new Promise((resolve) => setImmediate(resolve));

/** Time that jumps to the next timer whenever nothing else is left to do. */
export class VirtualClock implements Clock {
  private time = 0;
  private timers: { at: number; run: () => void }[] = [];

  now = () => this.time;

  after = (ms: number, run: () => void) => {
    const timer = { at: this.time + ms, run };
    const later = this.timers.findIndex(({ at }) => at > timer.at);
    this.timers.splice(later < 0 ? this.timers.length : later, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  };

  get pendingTimers() {
    return this.timers.length;
  }

  async until(holds: () => unknown, limitMs = 60_000) {
    const deadline = this.time + limitMs;
    for (await promisesSettled(); !holds(); await promisesSettled()) {
      const timer = this.timers.shift();
      if (!timer || timer.at > deadline) throw new Error(`Waited in vain for ${holds}`);
      this.time = timer.at;
      timer.run();
    }
  }

  async pass(ms: number) {
    let hasPassed = false;
    this.after(ms, () => (hasPassed = true));
    await this.until(() => hasPassed, ms);
  }

  async settle<T>(promise: Promise<T>) {
    let isSettled = false;
    const note = () => (isSettled = true);
    promise.then(note, note);
    await this.until(() => isSettled);
    return promise;
  }
}

import { Derived } from '@toolkit/link/observable';

/** An engine's state, for `useObserved`. */
export class Shown<T extends object> extends Derived<T> {
  constructor(private value: T) {
    super(() => this.value);
  }

  set(change: Partial<T>): void {
    this.value = { ...this.value, ...change };
    this.changed();
  }
}

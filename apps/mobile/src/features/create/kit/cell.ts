import { Signal, type Observable } from '@toolkit/link/observable';

/** A value to watch. Unlike an atom it renders in the frame that set it, which ink under a pen needs. */
export class Cell<T> implements Observable<T> {
  private readonly signal = new Signal();
  readonly subscribe = this.signal.subscribe;

  constructor(private value: T) {}

  readonly get = (): T => this.value;

  set(value: T): void {
    if (value === this.value) return;
    this.value = value;
    this.signal.emit();
  }
}

import type { Cipher, Clock, Unsubscribe } from '../ports';
import type { Attempt } from './handshake';
import { randomCode } from './keys';

const FAILURES_PER_CODE = 5;
const FAILURES_BEFORE_PAUSE = 15;
const FORGIVE_ONE_MS = 60 * 60 * 1000;

/** The pairing code, and the limit on guessing it: 15 guesses, and then one an hour. */
export class PairingCode {
  code: string;
  private failures = 0;
  private failuresOfCode = 0;
  private cancelForgiving: Unsubscribe | null = null;

  constructor(
    private readonly cipher: Cipher,
    private readonly clock: Clock,
    private readonly onChange: () => void,
  ) {
    this.code = randomCode(cipher);
  }

  get isPaused(): boolean {
    return this.failures >= FAILURES_BEFORE_PAUSE;
  }

  resume(): void {
    this.failures = 0;
    this.onChange();
  }

  replace(): void {
    const old = this.code;
    while (this.code === old) this.code = randomCode(this.cipher);
    this.failuresOfCode = 0;
    this.onChange();
  }

  begin(): Attempt {
    const { code } = this;
    return {
      code,
      settle: (isRight) => {
        // Attempts made side by side gain nothing: none is judged past a limit.
        if (this.isPaused || code !== this.code) return false;
        if (!isRight) this.countFailure();
        return isRight;
      },
    };
  }

  stop(): void {
    this.cancelForgiving?.();
  }

  private countFailure(): void {
    this.failures++;
    this.cancelForgiving ??= this.forgiveLater();
    if (++this.failuresOfCode >= FAILURES_PER_CODE) this.replace();
    else if (this.isPaused) this.onChange();
  }

  private forgiveLater(): Unsubscribe {
    return this.clock.after(FORGIVE_ONE_MS, () => {
      this.failures = Math.max(0, this.failures - 1);
      this.failuresOfCode = Math.max(0, this.failuresOfCode - 1);
      this.cancelForgiving = this.failures > 0 ? this.forgiveLater() : null;
      this.onChange();
    });
  }
}

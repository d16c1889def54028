import type { Cipher } from '../ports';
import type { Attempt } from './handshake';
import { randomCode } from './keys';

const FAILURES_PER_CODE = 5;
const REPLACEMENTS_BEFORE_PAUSE = 3;

/** The pairing code, and the limit on guessing it: 15 guesses, then the owner must step in. */
export class PairingCode {
  code: string;
  private failures = 0;
  private replacements = 0;

  constructor(
    private readonly cipher: Cipher,
    private readonly onChange: () => void,
  ) {
    this.code = randomCode(cipher);
  }

  get isPaused(): boolean {
    return this.replacements >= REPLACEMENTS_BEFORE_PAUSE;
  }

  resume(): void {
    this.replacements = 0;
    this.onChange();
  }

  replace(): void {
    const old = this.code;
    while (this.code === old) this.code = randomCode(this.cipher);
    this.failures = 0;
    this.onChange();
  }

  begin(): Attempt {
    const { code } = this;
    let isSettled = false;
    return {
      code,
      settle: (isRight) => {
        // Attempts made side by side gain nothing: once their code is replaced, none is judged.
        if (isSettled || code !== this.code) return false;
        isSettled = true;
        if (!isRight && ++this.failures >= FAILURES_PER_CODE) {
          this.replacements++;
          this.replace();
        }
        return isRight;
      },
    };
  }
}

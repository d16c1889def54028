const REPEAT_S = 0.6;
/** Long enough to be seen after a spike of one sample. */
const SHOWN_S = 1.5;

/** Sounds on the first sample past the level, then at a steady pace while that lasts. */
export class Alarm {
  private soundedAt = -Infinity;
  private trippedAt = -Infinity;

  constructor(private readonly sound: () => void) {}

  trip(now: number): void {
    this.trippedAt = now;
    if (now - this.soundedAt < REPEAT_S) return;
    this.soundedAt = now;
    this.sound();
  }

  isOn(now: number): boolean {
    return now - this.trippedAt < SHOWN_S;
  }
}

import type { TrackFix } from '../gps/track';
import { LapTimer } from './lapTimer';
import { gateOf, type StartLine } from './startLine';

/** A lap timer that starts once its line has a heading. */
export class LiveLaps {
  timer: LapTimer | undefined;

  constructor(private readonly line: StartLine | null) {}

  /** Takes the recent fixes, the last of them new. True if that one completes a lap. */
  follow(recent: readonly TrackFix[]): boolean {
    const before = this.timer?.laps.length;
    const gate = !this.timer && this.line && gateOf(this.line, recent);
    if (gate) this.timer = new LapTimer(gate);
    for (const fix of gate ? recent : recent.slice(-1)) this.timer?.add(fix);
    return before !== undefined && this.timer?.laps.length !== before;
  }
}

import * as v from 'valibot';
import type { Timed } from '@/core/signal/source';

export const AlertRuleSchema = v.object({
  when: v.picklist(['off', 'above', 'below', 'still']),
  /** In base units. */
  level: v.optional(v.number()),
  minutes: v.optional(v.number(), 5),
});

export type AlertRule = v.InferOutput<typeof AlertRuleSchema>;
export const NO_ALERT: AlertRule = { when: 'off', minutes: 5 };

/** How an alert reads a meter's samples. */
export interface AlertScale<S> {
  /** Calibrated, in base units. NaN is no reading. */
  read: (sample: S) => number;
  /** The largest change, near this value, that may be only noise. */
  noise: (value: number) => number;
  /** How far it has moved, where that is not the difference of the values. */
  movement?: (from: S, to: S) => number;
}

/** A source that should report steadily, and has not for this long, says nothing of stillness. */
const SILENCE_S = 15;

/** Whether a rule holds, from every sample. `now` is in seconds, on any steady clock. */
export class AlertJudge<S extends Timed> {
  private isBeyond = false;
  private rest?: { sample: S; since: number };
  private heardAt = -Infinity;

  constructor(
    private readonly rule: AlertRule,
    private readonly scale: AlertScale<S>,
    private readonly onChange = false,
  ) {}

  add(sample: S, now: number): void {
    const { when, level = NaN } = this.rule;
    const { read, noise, movement } = this.scale;
    const value = read(sample);
    this.heardAt = now;
    if (Number.isNaN(value)) this.rest = undefined;
    else if (when === 'still') {
      const from = this.rest?.sample;
      const moved = from ? (movement?.(from, sample) ?? Math.abs(value - read(from))) : Infinity;
      if (moved > noise(value)) this.rest = { sample, since: now };
    } else {
      // It must come back by more than the noise before it can go off again.
      const slack = this.isBeyond ? noise(level) : 0;
      this.isBeyond = when === 'above' ? value > level - slack : value < level + slack;
    }
  }

  holds(now: number): boolean {
    if (this.rule.when !== 'still') return this.isBeyond;
    if (!this.onChange && now - this.heardAt > SILENCE_S) this.rest = undefined;
    return this.rest !== undefined && now - this.rest.since >= this.rule.minutes * 60;
  }
}

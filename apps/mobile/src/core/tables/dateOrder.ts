import { stepsOf } from '../signal/stats';
import type { Choice, Question } from './questions';

export type DateOrder = 'day-first' | 'month-first';

export const DATE_ORDER: Question<Choice & { value: DateOrder }> = {
  key: 'date-order',
  title: 'Which comes first in these dates?',
  choices: [
    { value: 'day-first', label: 'The day', detail: '03/04 is 3 April' },
    { value: 'month-first', label: 'The month', detail: '03/04 is March 4' },
  ],
};

/** Day and month as numbers, in either order, then the year. */
export const NUMERIC_DATE = /(?:^|[\s,])(\d{1,2})([-/.]) ?(\d{1,2})[-/.] ?(\d{1,4})/;

const DAY_MS = 86_400_000;

/** Gathers what a column of dates shows about their order. */
export class DateOrderEvidence {
  /** By a number over 12, which leaves no need to read on. */
  proven: DateOrder | undefined;
  /** Each change of date, as a day number in either order. */
  private readonly days: Record<DateOrder, number[]> = { 'day-first': [], 'month-first': [] };
  private last = '';
  private repeats = false;
  private looksEuropean = false;

  add(cell: string): void {
    const [text, a, mark, b, c] = NUMERIC_DATE.exec(cell) ?? [];
    if (!text || this.proven) return;
    this.repeats ||= text === this.last;
    if (text === this.last) return;
    this.last = text;
    this.looksEuropean = mark === '.' && !/[ap]m\b/i.test(cell);
    const [first, second, year] = [Number(a), Number(b), Number(c)];
    if (Math.max(first, second) > 12) this.proven = first > 12 ? 'day-first' : 'month-first';
    this.days['day-first'].push(Date.UTC(year, second - 1, first) / DAY_MS);
    this.days['month-first'].push(Date.UTC(year, first - 1, second) / DAY_MS);
  }

  get order(): DateOrder | undefined {
    const runsOneWay = (steps: number[]): boolean => new Set(steps.map(Math.sign)).size < 2;
    const hasNextDay = (steps: number[]): boolean => steps.some((step) => Math.abs(step) === 1);
    return (
      this.proven ??
      this.onlyOrderWhere(runsOneWay) ??
      // One row a day reads just as well as one a month.
      (this.repeats ? this.onlyOrderWhere(hasNextDay) : undefined) ??
      (this.looksEuropean && this.spanOf('day-first') <= this.spanOf('month-first')
        ? 'day-first'
        : undefined)
    );
  }

  private spanOf(order: DateOrder): number {
    return Math.abs((this.days[order].at(-1) ?? 0) - (this.days[order][0] ?? 0));
  }

  private onlyOrderWhere(fits: (steps: number[]) => boolean): DateOrder | undefined {
    const fitting = DATE_ORDER.choices.filter(({ value }) => fits(stepsOf(this.days[value])));
    return fitting.length === 1 ? fitting[0]?.value : undefined;
  }
}

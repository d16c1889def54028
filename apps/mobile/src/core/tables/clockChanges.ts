import { CellError } from './numberCells';
import { answerTo, type Answers, type Question } from './questions';

const HOUR_S = 3600;
/** March, April and September to November, which covers both hemispheres. */
const CHANGE_MONTHS = [2, 3, 8, 9, 10];

const CLOCK_BACK: Question = {
  key: 'clock-back',
  title: 'Was the clock set back?',
  choices: [
    { value: 'join', label: 'Yes, carry on', detail: 'The later rows follow without a break' },
    { value: 'stop', label: 'Stop there', detail: 'Import only the rows above that line' },
  ],
};
const CLOCK_FORWARD: Question = {
  key: 'clock-forward',
  title: 'Did summer time begin?',
  choices: [
    { value: 'join', label: 'Yes, carry on', detail: 'The later rows follow without a break' },
    { value: 'keep', label: 'No, an hour is missing' },
  ],
};

/** A step an hour longer or shorter than the last, in the small hours of a Sunday when clocks change. */
export function isSeasonalChange(writtenS: number, step: number, lastStep: number): boolean {
  const date = new Date(writtenS * 1000);
  return (
    Math.abs(Math.abs(step - lastStep) - HOUR_S) <= 1 + Math.min(60, lastStep / 10) &&
    date.getUTCDay() === 0 &&
    date.getUTCHours() <= 4 &&
    CHANGE_MONTHS.includes(date.getUTCMonth())
  );
}

/**
 * The seconds to add to all later times, where the clock has made `step` in place of `lastStep`.
 * Null if the user wants no later rows. Throws until the user has said which.
 */
export function clockShift(answers: Answers, step: number, lastStep: number): number | null {
  const isBack = step < lastStep;
  const question = isBack ? CLOCK_BACK : CLOCK_FORWARD;
  const answer = answerTo({ answers }, question)?.value;
  if (!answer) {
    throw new CellError(
      isBack
        ? `is ${step < 0 ? 'earlier' : 'no later'} than the row above: the clock went back, or the rows are out of order`
        : 'skips an hour, on a night when clocks go forward',
      question,
    );
  }
  if (answer === 'stop') return null;
  return answer === 'join' ? lastStep - step : 0;
}

import { UserError } from '../errors';

/** What an import may ask. `analyse` takes each answer as a flag of the same name. */
export const QUESTION_KEYS = [
  'table',
  'column',
  'unit',
  'gravity',
  'speed-unit',
  'time-column',
  'time-unit',
  'date-order',
  'decimal-mark',
  'clock-back',
  'clock-forward',
] as const;

export type Answers = Partial<Record<(typeof QUESTION_KEYS)[number], string>>;

export interface Choice {
  value: string;
  label: string;
  detail?: string;
}

export interface Question<C extends Choice = Choice> {
  key: keyof Answers;
  title: string;
  choices: readonly C[];
}

interface ShownColumn {
  index: number;
  label: string;
  sample: string[];
}

/** The part of a `Table` that a question needs. */
interface Asked {
  answers: Answers;
  columns: readonly ShownColumn[];
}

const PREVIEW = { rows: 4, columns: 40 };
const LONGEST_SHOWN = 40;

/** Without the codes that would steer a terminal or turn the text round. */
export const plainText = (text: string): string =>
  text.replace(/[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu, ' ');

/** A file's own text, made fit for a message. */
export const excerpt = (text: string): string => plainText(text.trim().slice(0, LONGEST_SHOWN));

/** The file leaves a choice open. Its message is the cause; import again with the answer. */
export class UnansweredQuestion extends UserError {
  /** Each column's heading, then its first cells. */
  readonly preview: string[][];

  constructor(
    { columns }: Pick<Asked, 'columns'>,
    readonly question: Question,
    cause: string,
  ) {
    super(cause);
    this.preview = columns
      .slice(0, PREVIEW.columns)
      .map(({ label, sample }) => [label, ...sample.slice(0, PREVIEW.rows)].map(excerpt));
  }
}

export function answerTo<C extends Choice>(
  { answers }: Pick<Asked, 'answers'>,
  { key, choices }: Question<C>,
): C | undefined {
  return choices.find(({ value }) => value === answers[key]);
}

/** The user's choice. Throws `UnansweredQuestion` until there is one. */
export function ask<C extends Choice>(table: Asked, question: Question<C>, cause: string): C {
  const answer = answerTo(table, question);
  if (answer) return answer;
  if (question.choices.length === 0) throw new UserError(cause);
  throw new UnansweredQuestion(table, question, cause);
}

/** Columns are answered by their numbers, since headings may repeat or be missing. */
export function columnChoice(columns: readonly ShownColumn[]): Choice {
  return {
    value: columns.map(({ index }) => index + 1).join(),
    label: columns.map(({ label }) => excerpt(label)).join(', '),
  };
}

export function columnQuestion<C extends ShownColumn>(
  title: string,
  columns: readonly C[],
  key: Question['key'] = 'column',
): Question<Choice & { column: C }> {
  const offered = columns.slice(0, PREVIEW.columns);
  return { key, title, choices: offered.map((column) => ({ ...columnChoice([column]), column })) };
}

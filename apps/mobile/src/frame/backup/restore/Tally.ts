import * as v from 'valibot';

const Count = v.pipe(v.number(), v.safeInteger());

export const ToolCountsSchema = v.object({
  title: v.string(),
  added: Count,
  /** Were here already. */
  same: Count,
  /** Differed from what was here, and were kept beside it. */
  both: Count,
  /** Could not be read on the device that they came from either. */
  damaged: Count,
});

export type ToolCounts = v.InferOutput<typeof ToolCountsSchema>;
export type Outcome = Exclude<keyof ToolCounts, 'title'>;

/** What became of the arriving items, by tool. */
export class Tally {
  readonly tools: ToolCounts[];

  constructor(titles: string[]) {
    this.tools = titles.map((title) => ({ title, added: 0, same: 0, both: 0, damaged: 0 }));
  }

  count(title: string, outcome: Outcome, by = 1): void {
    const counts = this.tools.find((each) => each.title === title);
    if (counts) counts[outcome] += by;
  }
}

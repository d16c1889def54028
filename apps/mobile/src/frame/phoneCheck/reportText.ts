import type { Check, CheckResult } from './runChecks';

export type Results = ReadonlyMap<Check, CheckResult>;

const OUTCOMES = ['failed', 'passed', 'skipped', 'absent'] as const;
const PATH = /(?:\b[a-z]+:\/\/|\B\/)[^\s"')]*[^\s"'.,)]/gi;
const ADDRESS = /\b\d{1,3}(?:\.\d{1,3}){3}\b|\b[\da-f]{1,4}(?::[\da-f]{0,4}){2,7}\b/gi;

export const formatDuration = (ms: number): string =>
  ms < 999.5 ? `${Math.round(ms)} ms` : `${(ms / 1000).toFixed(1)} s`;

export const wasRun = ({ outcome }: CheckResult): boolean =>
  outcome === 'passed' || outcome === 'failed';

/** Such as "1 failed, 18 passed, 2 absent". */
export function tally(results: Results): string {
  const outcomes = [...results.values()].map(({ outcome }) => outcome);
  return OUTCOMES.filter((outcome) => outcomes.includes(outcome))
    .map((outcome) => `${outcomes.filter((each) => each === outcome).length} ${outcome}`)
    .join(', ');
}

/** A system's error may name a folder or a network address, which say who and where the user is. */
const anonymous = (detail: string): string =>
  detail.replace(PATH, '<path>').replace(ADDRESS, '<address>');

export function reportText(heading: string, results: Results): string {
  const lines = [...results].map(([{ title }, result]) => {
    const time = wasRun(result) ? ` (${formatDuration(result.ms)})` : '';
    const detail = result.detail && `: ${anonymous(result.detail)}`;
    return `${result.outcome.toUpperCase().padEnd(8)}${title}${time}${detail}`;
  });
  return [heading, tally(results), '', ...lines, ''].join('\n');
}

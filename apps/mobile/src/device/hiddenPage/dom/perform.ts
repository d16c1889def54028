import { messageOf, UserError } from '@/core/errors';
import type { Job, Jobs, JobTools, JobEvent } from '../types';

export async function perform(
  jobs: Jobs,
  { name, input }: Job,
  asset: JobTools['asset'],
  tell: (jobEvent: JobEvent) => void,
): Promise<void> {
  const progress = (fraction: number): void => tell({ kind: 'progress', fraction });
  try {
    tell({ kind: 'done', result: await jobs[name]?.(input as never, { progress, asset }) });
  } catch (error) {
    tell({ kind: 'failed', message: messageOf(error), forUser: error instanceof UserError });
  }
}

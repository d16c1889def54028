import { type ReactElement } from 'react';
import { unlessCancelled, type Job } from '@/core/async';
import { Button } from '@/ui/controls/Button';
import { Card } from '@/ui/layout';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Text } from '@/ui/display/Text';
import { useJob } from '@/ui/hooks/useJob';

export interface LongWork {
  /** Undefined if the user cancels, or leaves the screen. */
  run: <T>(label: string, work: (job: Job) => Promise<T>) => Promise<T | undefined>;
  /** A card with a bar and Cancel, while something runs. */
  card: ReactElement | undefined;
}

export function useLongWork(): LongWork {
  const { running, run, cancel } = useJob({ cancelOnLeave: true });

  return {
    run: (label, work) => run(label, (job) => unlessCancelled(job.signal, work(job))),
    card: running && (
      <Card>
        <Text variant="strong" numberOfLines={1}>
          {running.label}
        </Text>
        <ProgressBar {...running} />
        <Button small label="Cancel" onPress={cancel} />
      </Card>
    ),
  };
}

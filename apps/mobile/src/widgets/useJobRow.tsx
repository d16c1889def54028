import { type ReactElement } from 'react';
import type { Job } from '@/core/async';
import { Button } from '@/ui/controls/Button';
import { Section } from '@/ui/layout';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Row } from '@/ui/layout/Row';
import { useAwake } from '@/ui/hooks/useActive';
import { useJob } from '@/ui/hooks/useJob';

interface Jobs {
  /** A row with progress and Cancel while work runs, and otherwise null. */
  progress: ReactElement | null;
  run: <T>(label: string, work: (job: Job) => Promise<T>) => Promise<T>;
}

interface JobRowProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

export function JobRow({ label, fraction, onCancel }: JobRowProps): ReactElement {
  return (
    <Section>
      <Row title={label} trailing={<Button small label="Cancel" onPress={onCancel} />}>
        <ProgressBar label={label} fraction={fraction} />
      </Row>
    </Section>
  );
}

export function useJobRow(options?: Parameters<typeof useJob>[0]): Jobs {
  const { running, run, cancel } = useJob(options);
  // A screen that went dark would stop the work.
  useAwake(running !== undefined);

  return { progress: running ? <JobRow {...running} onCancel={cancel} /> : null, run };
}

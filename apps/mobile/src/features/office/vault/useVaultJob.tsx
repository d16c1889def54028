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

export function useVaultJob(): Jobs {
  const { running, run, cancel } = useJob();
  // A screen that went dark would lock the vault, and so stop the work.
  useAwake(running !== undefined);

  const progress = running ? (
    <Section>
      <Row title={running.label} trailing={<Button small label="Cancel" onPress={cancel} />}>
        <ProgressBar label={running.label} fraction={running.fraction} />
      </Row>
    </Section>
  ) : null;
  return { progress, run };
}

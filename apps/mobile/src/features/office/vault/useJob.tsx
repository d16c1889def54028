import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { useAwake } from '@/ui/useActive';
import type { Job } from './OpenVault';

interface Running {
  label: string;
  percent: number;
  cancel: () => void;
}

interface Jobs {
  /** A row with progress and Cancel while work runs, and otherwise null. */
  progress: ReactElement | null;
  run: <T>(label: string, work: (job: Job) => Promise<T>) => Promise<T>;
}

export function useJob(): Jobs {
  const [running, setRunning] = useState<Running>();
  // A screen that went dark would lock the vault, and so stop the work.
  useAwake(running !== undefined);

  function run<T>(label: string, work: (job: Job) => Promise<T>): Promise<T> {
    const controller = new AbortController();
    const cancel = (): void => controller.abort();
    const onProgress = (fraction: number): void => {
      const percent = Math.floor(fraction * 100);
      setRunning((now) => (now?.percent === percent ? now : { label, percent, cancel }));
    };
    onProgress(0);
    return work({ signal: controller.signal, onProgress }).finally(() => setRunning(undefined));
  }

  const progress = running ? (
    <Section>
      <Row
        title={running.label}
        trailing={<Button small label="Cancel" onPress={running.cancel} />}
      >
        <ProgressBar label={running.label} fraction={running.percent / 100} />
      </Row>
    </Section>
  ) : null;
  return { progress, run };
}

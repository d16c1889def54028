import type { ReactElement } from 'react';
import { Card } from '@/ui/layout';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Text } from '@/ui/display/Text';

/** What to do now in a guided sheet, and how far it has come. */
export function Step({
  progress,
  children,
}: {
  progress?: number;
  children: string;
}): ReactElement {
  return (
    <Card>
      <Text tone="soft" aria-live="polite">
        {children}
      </Text>
      {progress !== undefined && <ProgressBar label="Progress" fraction={Math.min(1, progress)} />}
    </Card>
  );
}

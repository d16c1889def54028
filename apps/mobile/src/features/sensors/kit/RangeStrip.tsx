import type { ReactElement } from 'react';
import { StatStrip } from '@/ui/display/Reading';

interface Props {
  min: string;
  mean: string;
  max: string;
  meanLabel?: string;
}

/** A meter's statistics. It takes them as text, so that it is drawn again only when a digit changes. */
export function RangeStrip({ min, mean, max, meanLabel = 'Mean' }: Props): ReactElement {
  return (
    <StatStrip
      stats={[
        { label: 'Min', value: min },
        { label: meanLabel, value: mean },
        { label: 'Max', value: max },
      ]}
    />
  );
}

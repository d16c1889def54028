import type { ReactElement } from 'react';
import { Row, type RowProps } from '@/ui/layout/Row';
import { unbroken } from '../gps/roadUnits';
import type { Goal } from './goal';
import { formatRunTime, runFigures, type RunFigures } from './runText';

interface Props extends Pick<RowProps, 'onPress' | 'trailing'> {
  goal: Goal;
  run: RunFigures;
  isBest: boolean;
  /** Which run it is, such as its date. */
  about: string;
}

export function RunRow({ goal, run, isBest, about, ...row }: Props): ReactElement {
  const figures = runFigures(goal, run).map(({ label, value }) => unbroken(`${label} ${value}`));
  return (
    <Row
      {...row}
      icon={isBest ? 'trophy-outline' : 'stopwatch-outline'}
      iconTone={isBest ? 'good' : undefined}
      title={formatRunTime(run) + (isBest ? ' · Best' : '')}
      subtitle={`${about}\n${figures.join(' · ')}`}
      mark={null}
    />
  );
}

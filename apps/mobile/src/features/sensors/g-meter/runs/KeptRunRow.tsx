import type { ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { IconButton } from '@/ui/controls/IconButton';
import { keptRuns, type KeptRun } from './run.records';
import { RunRow } from './RunRow';
import { bestRun, formatRunTime } from './runText';

/** It is marked if it is the best with its goal `among` these. */
export function KeptRunRow({
  run,
  among,
}: {
  run: KeptRun;
  among: readonly KeptRun[];
}): ReactElement {
  const { goal } = run;
  const name = `${goal.name} in ${formatRunTime(run)}`;
  return (
    <RunRow
      goal={goal}
      run={run}
      isBest={
        run ===
        bestRun(
          goal,
          among.filter((other) => other.goal.name === goal.name),
        )
      }
      about={`${goal.name} · ${formatMoment(run.createdAt)}`}
      trailing={
        <IconButton
          look="bare"
          icon="trash-outline"
          tone="faint"
          label={`Delete ${name}`}
          onPress={() => deleteWithUndo(keptRuns, run, 'Run', { name })}
        />
      }
    />
  );
}

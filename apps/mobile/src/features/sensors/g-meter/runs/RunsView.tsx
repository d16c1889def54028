import type { ReactElement, ReactNode } from 'react';
import { useRecords } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { Hint } from '@/ui/display/states';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { PermissionGate } from '@/widgets/PermissionGate';
import { RecordingBar, RecordingsButton } from '../../kit/recordings/view/RecordControls';
import { MeterLayout } from '../../kit/remote/MeterLayout';
import type { AxisCorrection } from '../calibration/correction';
import { TOOL } from '../settings';
import { KeptRunRow } from './KeptRunRow';
import { keptRuns } from './run.records';
import { bestRun } from './runText';
import { RunTimer } from './RunTimer';
import { useGoal } from './useGoal';

interface Props {
  header: ReactNode;
  recordButton: ReactNode;
  correction: AxisCorrection;
}

const LATEST = 2;

export function RunsView({ header, recordButton, correction }: Props): ReactElement {
  const [goal, changeGoal] = useGoal();
  const { records } = useRecords(keptRuns);
  const runs = records.filter((run) => run.goal.name === goal.name);
  const best = bestRun(goal, runs);
  return (
    <MeterLayout
      actions={<RecordingsButton />}
      header={header}
      reading={
        <PermissionGate kinds={['location']}>
          <RunTimer key={goal.name} goal={goal} correction={correction} />
        </PermissionGate>
      }
      aboveControls={<RecordingBar />}
      controls={
        <>
          <Button grow icon="stopwatch-outline" label="What to time" onPress={changeGoal} />
          {recordButton}
        </>
      }
    >
      {records.length === 0 ? (
        <Hint>Fix the phone in any rigid mount under open sky. Use a closed road or a track.</Hint>
      ) : (
        <Section>
          {runs
            .filter((run, index) => index < LATEST || run === best)
            .map((run) => (
              <KeptRunRow key={run.id} run={run} among={runs} />
            ))}
          <Row
            title="All runs"
            value={String(records.length)}
            onPress={() => openTool(TOOL, { view: 'runs' })}
          />
        </Section>
      )}
    </MeterLayout>
  );
}

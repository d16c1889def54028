import { useEffect, useState, type ReactElement } from 'react';
import { unlessCancelled } from '@/core/async';
import { counted } from '@/core/numbers/format';
import { Row } from '@/ui/layout/Row';
import { attempt } from '@/ui/notices';
import { formatPlace } from '../../kit/recordings/chart/chartScale';
import type { OpenedRecording } from '../../kit/recordings/view/RecordingDetail';
import { readLog } from '../gps/readDrive';
import type { TrackFix } from '../gps/track';
import { PagedSection } from '../recording/PagedSection';
import { findRuns, type FoundRuns } from './findRuns';
import type { Goal } from './goal';
import { RunRow } from './RunRow';
import { bestRun } from './runText';
import { useGoal } from './useGoal';

type Props = Pick<OpenedRecording<unknown>, 'recording' | 'show'> & { track: TrackFix[] };

export function RecordedRuns({ recording, show, track }: Props): ReactElement {
  const [goal, changeGoal] = useGoal();
  const [found, setFound] = useState<FoundRuns & { goal: Goal }>();
  useEffect(() => {
    const finding = new AbortController();
    const job = { signal: finding.signal };
    attempt(async () => {
      const fresh = await unlessCancelled(
        job.signal,
        findRuns(goal, track, (span) => readLog(recording, { span, job }), job),
      );
      if (fresh) setFound({ ...fresh, goal });
    });
    return () => finding.abort();
  }, [goal, track, recording]);

  const { runs = [], untimed = 0 } = found?.goal === goal ? found : {};
  const best = bestRun(goal, runs);
  return (
    <PagedSection
      title="Runs"
      note={untimed > 0 ? `GPS was too uncertain to time ${counted(untimed, 'run')}.` : undefined}
      items={runs}
      empty={found?.goal === goal ? 'None in this recording' : 'Looking…'}
      row={(run) => (
        <RunRow
          key={run.atS}
          goal={goal}
          run={run}
          isBest={run === best}
          about={`At ${formatPlace(recording, Math.max(0, run.atS), 1)}`}
          onPress={() =>
            show(run.atS - 2, run.atS + run.timeS + 2, { from: run.atS, to: run.atS + run.timeS })
          }
        />
      )}
    >
      <Row title="What to time" value={goal.name} mark="chevron-expand" onPress={changeGoal} />
    </PagedSection>
  );
}

import type { ReactElement } from 'react';
import { useRecords } from '@/records/useRecords';
import { EmptyState } from '@/ui/display/states';
import { List } from '@/ui/layout/List';
import { ToolScreen } from '@/widgets/ToolScreen';
import { KeptRunRow } from './KeptRunRow';
import { keptRuns } from './run.records';

export default function KeptRunsScreen(): ReactElement {
  const kept = useRecords(keptRuns);
  return (
    <ToolScreen title="Runs" scroll={false}>
      <List
        {...kept}
        empty={
          <EmptyState
            icon="stopwatch-outline"
            title="No runs yet"
            message="Choose Runs on the meter. Each one that it times is kept here."
          />
        }
        row={(run) => <KeptRunRow run={run} among={kept.records} />}
      />
    </ToolScreen>
  );
}

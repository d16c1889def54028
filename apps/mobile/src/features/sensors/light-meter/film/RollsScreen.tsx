import type { ReactElement } from 'react';
import { counted } from '@/core/numbers/format';
import { useRecords } from '@/records/useRecords';
import { Button } from '@/ui/controls/Button';
import { EmptyState } from '@/ui/display/states';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { ToolScreen } from '@/widgets/ToolScreen';
import { rolls } from './film.records';
import { showRoll, startRoll, useLoadedRoll } from './rollActions';
import { describeFilm } from './rollLog';

export default function RollsScreen(): ReactElement {
  const stored = useRecords(rolls);
  const loaded = useLoadedRoll();
  const create = <Button kind="primary" icon="add" label="Load a new roll" onPress={startRoll} />;
  return (
    <ToolScreen title="Rolls" scroll={false} footer={stored.records.length > 0 && create}>
      <List
        {...stored}
        empty={
          <EmptyState
            icon="film-outline"
            title="No rolls yet"
            message="A roll keeps the exposure of each frame that you log, with your notes."
          >
            {create}
          </EmptyState>
        }
        row={(roll) => (
          <Row
            icon="film-outline"
            title={roll.name}
            subtitle={`${describeFilm(roll)} · ${counted(roll.frames.length, 'frame')}`}
            value={roll === loaded ? 'Loaded' : undefined}
            onPress={() => showRoll(roll)}
          />
        )}
      />
    </ToolScreen>
  );
}

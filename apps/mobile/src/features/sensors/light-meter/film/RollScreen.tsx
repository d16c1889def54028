import type { ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { useRecord } from '@/records/useRecords';
import { deletePartWithUndo } from '@/runtime/deleteWithUndo';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { exportFile } from '@/runtime/share';
import { Button } from '@/ui/controls/Button';
import { askForText, showMenu } from '@/ui/dialogs';
import { EmptyState } from '@/ui/display/states';
import { Section } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { Row, SwitchRow } from '@/ui/layout/Row';
import { ToolScreen } from '@/widgets/ToolScreen';
import { askForNumber } from '@/ui/dialogs/askForNumber';
import { RecordMenu, RecordScreen } from '../parts/RecordScreen';
import { loadedRollId } from '../preferences';
import { filmCameras, rolls, type Frame, type Roll } from './film.records';
import { askForNote, changeFrame, loadRoll, useLoadedRoll } from './rollActions';
import { describeFilm, framesInOrder, rollCsv } from './rollLog';

function showFrameMenu(roll: Roll, frame: Frame): Promise<void> {
  const title = `Frame ${frame.number}`;
  async function renumber(): Promise<void> {
    const question = { title, label: 'Number', initial: String(frame.number) };
    const number = await askForNumber(question, { integer: true, min: 0, max: 9999 });
    if (number !== undefined) await changeFrame(roll.id, frame.id, { number });
  }
  async function retype(field: 'aperture' | 'shutter', label: string): Promise<void> {
    const text = await askForText({ title, label, initial: frame[field] });
    if (text) await changeFrame(roll.id, frame.id, { [field]: text });
  }
  const part = { id: frame.id, noun: 'Frame', name: `${title} of ${roll.name}` };
  return showMenu(title, [
    { label: 'Note', icon: 'create-outline', run: () => askForNote(roll.id, frame) },
    { label: 'Aperture', icon: 'aperture-outline', run: () => retype('aperture', 'Aperture') },
    { label: 'Shutter', icon: 'timer-outline', run: () => retype('shutter', 'Shutter') },
    { label: 'Number', icon: 'list-outline', run: renumber },
    {
      label: 'Delete frame',
      icon: 'trash-outline',
      danger: true,
      run: () => deletePartWithUndo(rolls, roll.id, { list: 'frames', ...part }),
    },
  ]);
}

function OpenRoll({ roll }: { roll: Roll }): ReactElement {
  const cameraName = useRecord(filmCameras, roll.camera)?.name;
  const loaded = useLoadedRoll();
  const shareCsv = (): Promise<void> => exportFile(`${roll.name}.csv`, rollCsv(roll, cameraName));
  return (
    <ToolScreen
      title={roll.name}
      scroll={false}
      actions={<RecordMenu set={rolls} noun="Roll" record={roll} />}
      footer={
        <Button
          kind="primary"
          icon="share-outline"
          label="Export CSV"
          disabled={roll.frames.length === 0}
          onPress={shareCsv}
        />
      }
    >
      <List
        records={framesInOrder(roll)}
        header={
          <Section>
            <SwitchRow
              title="Loaded"
              subtitle={[describeFilm(roll), cameraName].filter(Boolean).join(' · ')}
              value={loaded?.id === roll.id}
              onChange={(on) => (on ? loadRoll(roll) : loadedRollId.set(''))}
            />
          </Section>
        }
        empty={
          <EmptyState
            icon="film-outline"
            title="No frames yet"
            message="In Photo, press Log frame after each picture."
          />
        }
        row={(frame) => (
          <Row
            title={`${frame.number} · ${frame.aperture} at ${frame.shutter}`}
            subtitle={[formatMoment(frame.at), frame.note].filter(Boolean).join(' · ')}
            mark="ellipsis-horizontal"
            onPress={() => showFrameMenu(roll, frame)}
          />
        )}
      />
    </ToolScreen>
  );
}

export default function RollScreen({ item }: ToolScreenProps): ReactElement {
  return (
    <RecordScreen set={rolls} noun="Roll" id={item}>
      {(roll) => <OpenRoll roll={roll} />}
    </RecordScreen>
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { messageOf } from '@/core/errors';
import { formatSpan } from '@/core/numbers/format';
import { UnansweredQuestion, type Answers } from '@/core/tables/questions';
import type { LocalFile } from '@/device/files/types';
import { pick } from '@/device/pickers';
import { report } from '@/device/report';
import { useRecords } from '@/records/useRecords';
import { backToTool, openTool } from '@/runtime/navigation';
import { importRecording } from '../store/library';
import { recordings, type Recording } from '../store/recording.records';
import { recoverAbandoned, useRunningRecording } from '../store/running';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { List } from '@/ui/layout/List';
import { attempt } from '@/ui/notices';
import { Row } from '@/ui/layout/Row';
import { EmptyState, Hint } from '@/ui/display/states';
import type { RecordingKind } from '../kind';
import { ImportQuestion, type AskedImport } from './ImportQuestion';
import { useLongWork } from './useLongWork';

function describeRecording(
  { state, name, durationS, createdAt, notes }: Recording,
  isRunning: boolean,
): string {
  if (state === 'growing')
    return notes.phone && !isRunning
      ? 'Waiting for the other phone’s last samples'
      : 'Recording now';
  const made = formatMoment(createdAt);
  const origin = {
    imported: `imported ${made}`,
    recovered: 'cut short, and recovered',
    saved: made,
  };
  return [formatSpan(durationS), origin[state]].filter((part) => part !== name).join(' · ');
}

/** A tool's `recordings` view. It needs no sensor. */
export function RecordingList<Result>({ kind }: { kind: RecordingKind<Result> }): ReactElement {
  const { records, ...status } = useRecords(recordings);
  const isRunning = useRunningRecording(kind.tool) !== undefined;
  const work = useLongWork();
  const [refusal, setRefusal] = useState<string>();
  const [asked, setAsked] = useState<AskedImport>();
  const open = ({ id }: Recording): void => openTool(kind.tool, { view: 'recording', item: id });
  useEffect(() => attempt(recoverAbandoned), []);

  async function importFile(file: LocalFile | undefined, answers: Answers = {}): Promise<void> {
    if (!file) return;
    setRefusal(undefined);
    setAsked(undefined);
    const imported = await work
      .run(`Importing ${file.name}`, (job) =>
        importRecording(kind, kind.importer, file, job, answers),
      )
      .catch((error: unknown) => {
        if (error instanceof UnansweredQuestion) {
          const answer = (value: string): Promise<void> =>
            importFile(file, { ...answers, [error.question.key]: value });
          return setAsked({ unanswered: error, answer });
        }
        report(error);
        // It stays on screen, since it names a line to go and mend.
        setRefusal(`${file.name} was not imported. ${messageOf(error)}`);
      });
    if (imported) open(imported);
  }

  return (
    <ToolScreen
      title="Recordings"
      scroll={false}
      footer={
        work.card ?? (
          <>
            {refusal ? <Hint tone="danger">{refusal}</Hint> : null}
            <Button
              icon="download-outline"
              label="Import CSV"
              onPress={async () => importFile((await pick.files())[0])}
            />
          </>
        )
      }
    >
      <List
        {...status}
        records={records.filter(({ tool }) => tool === kind.tool)}
        empty={
          <EmptyState
            icon="time-outline"
            title="No recordings yet"
            message="Press Record on the meter, or import a table of readings."
          >
            <Button
              kind="primary"
              label="Create a recording"
              onPress={() => backToTool(kind.tool)}
            />
          </EmptyState>
        }
        row={(recording) => (
          <Row
            icon={recording.state === 'growing' ? 'radio-button-on' : 'pulse-outline'}
            title={recording.name}
            subtitle={describeRecording(recording, isRunning)}
            onPress={() =>
              recording.state === 'growing' ? backToTool(kind.tool) : open(recording)
            }
          />
        )}
      />
      {asked && (
        <ImportQuestion
          key={asked.unanswered.question.key}
          {...asked}
          onClose={() => setAsked(undefined)}
        />
      )}
    </ToolScreen>
  );
}

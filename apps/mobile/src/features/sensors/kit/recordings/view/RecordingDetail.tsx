import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Unit } from '@/core/units';
import { useRecord, useRecords } from '@/records/useRecords';
import { backToTool } from '@/runtime/navigation';
import { recordingCsv, type ExtraColumns } from '../store/exportCsv';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { wholeSpan } from '../store/open';
import { recordings, type Recording } from '../store/recording.records';
import type { TimeSpan } from '../store/rows';
import { recoverAbandoned } from '../store/running';
import { exportInPieces } from '@/runtime/share';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { askForText, showMenu } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { attempt } from '@/ui/notices';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Segments } from '@/ui/controls/Segments';
import { EmptyState, EstimateLabel, Hint, Loading } from '@/ui/display/states';
import { space } from '@/ui/theme';
import { useLandscape } from '../../SensorLayout';
import { spanAround } from '../chart/chartScale';
import type { Overlay } from '../chart/lines';
import type { RecordingKind, Trace } from '../kind';
import { askForOverlay } from './askForOverlay';
import { ChartPanel, type Jump, type SelectedRange } from './ChartPanel';
import { useCharted } from './useCharted';
import { useLongWork, type LongWork } from './useLongWork';

export interface OpenedRecording<Result> {
  recording: Recording;
  /** What the kind's analyser gave. */
  result: Result;
  /** Zooms the chart to these seconds, shades `marked`, and scrolls up to it. */
  show: (fromS: number, toS: number, marked?: TimeSpan) => void;
  /** For work that reads the recording again: it shows progress and Cancel. */
  run: LongWork['run'];
}

interface Props<Result> {
  kind: RecordingKind<Result>;
  /** The route's item. */
  item?: string;
  /** The unit of the chart's axis. */
  unit: Unit;
  /** A value in the stored unit from within a span, as the user reads it, with its unit. */
  format: (value: number, within: TimeSpan, result: Result) => string;
  /** The tool's one answer, above the chart. */
  headline?: (opened: OpenedRecording<Result>) => ReactNode;
  /** The tool's own summary and events, under the chart. */
  children: (opened: OpenedRecording<Result>) => ReactNode;
  /** The tool's own buttons, beside Export CSV. */
  buttons?: (opened: OpenedRecording<Result>) => ReactNode;
  /** The tool's own figures for a selected range. */
  rangeFigures?: (selected: SelectedRange, opened: OpenedRecording<Result>) => ReactNode;
  /** The tool's own columns for a CSV. It may ask the user first, and gives null to export nothing. */
  exportColumns?: (recording: Recording) => Promise<ExtraColumns | null | undefined>;
  /** When this changes, the analyser runs again: give it whatever setting the analyser reads. */
  settings?: string | number;
}

async function rename(recording: Recording): Promise<void> {
  const name = await askForText({ title: 'Rename', label: 'Name', initial: recording.name });
  if (name) await recordings.put({ ...recording, name });
}

async function remove(recording: Recording): Promise<void> {
  await deleteWithUndo(recordings, recording, 'Recording');
  backToTool(recording.tool, { view: 'recordings' });
}

/** A tool's `recording` view. It needs no sensor. */
export function RecordingDetail<Result>(props: Props<Result>): ReactElement {
  const recording = useRecord(recordings, props.item ?? '');
  useEffect(() => attempt(recoverAbandoned), []);
  if (recording && recording.state !== 'growing') {
    const Opened = recording.notes.phone ? WithOtherPhones : OpenRecording;
    return <Opened key={recording.id} {...props} recording={recording} />;
  }
  return (
    <ToolScreen title="Recording">
      {recording === null ? (
        <EmptyState icon="time-outline" title="This recording is gone" message="It was deleted." />
      ) : (
        <Loading />
      )}
    </ToolScreen>
  );
}

function TraceChoice({
  traces,
  shown,
  onChange,
}: {
  traces: [Trace, ...Trace[]];
  shown?: string;
  onChange: (label: string) => void;
}): ReactNode {
  const options = traces.map(({ label }) => ({ label, value: label }));
  const chosen = traces.find(({ label }) => label === shown) ?? traces[0];
  return (
    traces.length > 1 && (
      <Segments label="Trace" options={options} value={chosen.label} onChange={onChange} />
    )
  );
}

/** Recordings of several phones that began at one moment share a clock, and open on one chart. */
function WithOtherPhones<Result>(props: Props<Result> & { recording: Recording }): ReactElement {
  const { id, createdAt } = props.recording;
  const others = useRecords(recordings).records.filter(
    (other) => other.id !== id && other.createdAt === createdAt && other.state !== 'growing',
  );
  return <OpenRecording key={others.length} {...props} others={others} />;
}

function OpenRecording<Result>({
  others,
  kind,
  recording,
  unit,
  format,
  headline,
  children,
  buttons,
  rangeFigures,
  exportColumns,
  settings,
}: Props<Result> & { recording: Recording; others?: Recording[] }): ReactElement {
  const [shown, setShown] = useState<string>();
  const [overlay, setOverlay] = useState<Overlay>({ recordings: others });
  const [jump, setJump] = useState<Jump>({ span: wholeSpan(recording) });
  const { charted, fraction, failure } = useCharted(kind, { recording, shown, overlay, settings });
  const scroller = useRef<ScrollView>(null);
  const work = useLongWork();
  const landscape = useLandscape();

  useEffect(() => void scroller.current?.scrollTo({ y: 0 }), [jump]);

  function show(fromS: number, toS: number, marked?: TimeSpan): void {
    setJump({ span: spanAround(wholeSpan(recording), (fromS + toS) / 2, toS - fromS), marked });
  }

  async function exportCsv(): Promise<void> {
    const extra = await exportColumns?.(recording);
    if (extra === null) return;
    await exportInPieces(recordingCsv(recording, extra), {
      run: (write) => work.run('Writing CSV', write),
    });
  }

  const more = (): Promise<void> =>
    showMenu(recording.name, [
      { label: 'Rename', icon: 'pencil-outline', run: () => rename(recording) },
      { label: 'Delete', icon: 'trash-outline', danger: true, run: () => remove(recording) },
    ]);
  const opened = charted && { recording, result: charted.result, show, run: work.run };
  const waysOut = (
    <Across>
      <Button grow icon="share-outline" label="Export CSV" onPress={exportCsv} />
      {opened && buttons?.(opened)}
    </Across>
  );

  return (
    <ToolScreen
      title={recording.name}
      scroll={false}
      actions={<IconButton icon="ellipsis-horizontal" label="More" onPress={more} />}
      footer={work.card ?? (landscape ? undefined : waysOut)}
    >
      {fraction !== undefined && <ProgressBar label="Opening" fraction={fraction} />}
      {failure ? <Hint tone="danger">{failure}</Hint> : null}
      {!charted && !failure && <Loading />}
      {charted && opened && (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        >
          {headline?.(opened)}
          <TraceChoice traces={kind.traces(recording)} shown={shown} onChange={setShown} />
          <ChartPanel
            kind={kind}
            recording={recording}
            lines={charted.lines}
            jump={jump}
            unit={unit}
            format={(value, within) => format(value, within, charted.result)}
            rangeFigures={(selected) => rangeFigures?.(selected, opened)}
            onOverlay={async () =>
              setOverlay(
                (await askForOverlay(kind, recording, charted.lines[0].trace, overlay)) ?? overlay,
              )
            }
            run={work.run}
          />
          {landscape && waysOut}
          {children(opened)}
          <EstimateLabel />
        </ScrollView>
      )}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingBottom: space.sm } });

import Constants from 'expo-constants';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { unlessCancelled, type Job } from '@/core/async';
import { messageOf } from '@/core/errors';
import type { Unit } from '@/core/units';
import { report } from '@/device/report';
import { useRecord } from '@/records/useRecords';
import { backToTool } from '@/runtime/navigation';
import { recordingCsv } from '../store/exportCsv';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { wholeSpan } from '../store/open';
import { recordings, type Recording } from '../store/recording.records';
import type { TimeSpan } from '../store/rows';
import { recoverAbandoned } from '../store/running';
import { summariseRecording, type Summary } from '../store/summary';
import { shareFile } from '@/runtime/share';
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
import { spanAround } from './chartScale';
import type { RecordingKind, Trace } from '../kind';
import { RecordingChart } from './RecordingChart';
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
  /** The tool's own summary and events, under the chart. */
  children: (opened: OpenedRecording<Result>) => ReactNode;
  /** The tool's own buttons, beside Export CSV. */
  buttons?: (opened: OpenedRecording<Result>) => ReactNode;
  /** When this changes, the analyser runs again: give it whatever setting the analyser reads. */
  settings?: string | number;
}

interface Scanned<Result> extends Summary<Result> {
  trace: Trace;
}

const SCALES = [
  { value: true, label: 'Logarithmic' },
  { value: false, label: 'Linear' },
];

async function scanOf<Result>(
  kind: RecordingKind<Result>,
  recording: Recording,
  traceIndex: number,
  settings: Props<Result>['settings'],
  job: Job,
): Promise<Scanned<Result>> {
  const trace = kind.traces[traceIndex] ?? kind.traces[0];
  // A release may sum differently, and days begin at the zone's midnight.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const inputs = [settings, Constants.expoConfig?.version, timeZone];
  const summariser = {
    trace,
    analyser: kind.analyser(recording),
    schema: kind.resultSchema,
    inputs,
  };
  return { trace, ...(await summariseRecording(recording, summariser, job)) };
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
    return <OpenRecording key={recording.id} {...props} recording={recording} />;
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

function OpenRecording<Result>({
  kind,
  recording,
  unit,
  format,
  children,
  buttons,
  settings,
}: Props<Result> & { recording: Recording }): ReactElement {
  const [traceIndex, setTraceIndex] = useState(0);
  const [logarithmic, setLogarithmic] = useState(kind.logarithmic ?? false);
  const [span, setSpan] = useState(wholeSpan(recording));
  const [marked, setMarked] = useState<TimeSpan>();
  const [scanned, setScanned] = useState<Scanned<Result>>();
  const [fraction, setFraction] = useState<number>();
  const [failure, setFailure] = useState<string>();
  const [jumps, setJumps] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const work = useLongWork();
  const landscape = useLandscape();

  const scan = useEffectEvent((signal: AbortSignal, onProgress: (share: number) => void) =>
    unlessCancelled(signal, scanOf(kind, recording, traceIndex, settings, { signal, onProgress })),
  );
  useEffect(() => {
    const scanning = new AbortController();
    scan(scanning.signal, setFraction).then(
      (fresh) => {
        if (!fresh) return;
        setScanned(fresh);
        setFraction(undefined);
      },
      (error: unknown) => {
        report(error);
        setFailure(messageOf(error));
      },
    );
    return () => scanning.abort();
  }, [traceIndex, settings]);
  useEffect(() => void scroller.current?.scrollTo({ y: 0 }), [jumps]);

  function show(fromS: number, toS: number, mark?: TimeSpan): void {
    setMarked(mark);
    setSpan(spanAround(wholeSpan(recording), (fromS + toS) / 2, toS - fromS));
    setJumps(jumps + 1);
  }

  async function exportCsv(): Promise<void> {
    const file = await work.run('Writing CSV', (job) => recordingCsv(recording, job));
    if (file) await shareFile(file);
  }

  const more = (): Promise<void> =>
    showMenu(recording.name, [
      { label: 'Rename', icon: 'pencil-outline', run: () => rename(recording) },
      { label: 'Delete', icon: 'trash-outline', danger: true, run: () => remove(recording) },
    ]);
  const opened = scanned && { recording, result: scanned.result, show, run: work.run };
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
      {!scanned && !failure && <Loading />}
      {scanned && opened && (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        >
          {kind.traces.length > 1 && (
            <Segments
              label="Trace"
              options={kind.traces.map(({ label }, value) => ({ label, value }))}
              value={traceIndex}
              onChange={setTraceIndex}
            />
          )}
          {kind.logarithmic && (
            <Segments
              label="Scale"
              options={SCALES}
              value={logarithmic}
              onChange={setLogarithmic}
            />
          )}
          <RecordingChart
            recording={recording}
            value={scanned.trace.value}
            overview={scanned.overview}
            span={span}
            onSpan={setSpan}
            unit={unit}
            format={(value, within) => format(value, within, scanned.result)}
            marked={marked}
            logarithmic={logarithmic}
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

import {
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet } from 'react-native';
import type { Unit } from '@/core/units';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { Segments } from '@/ui/controls/Segments';
import { Across } from '@/ui/layout';
import { notify } from '@/ui/notices';
import { space } from '@/ui/theme';
import { formatIn } from '../../shownUnit';
import { keepRange } from '../analysis/keepRange';
import { RangeFigures } from '../analysis/RangeFigures';
import type { Charted } from '../chart/lines';
import { MOST_SLICES, RecordingChart } from '../chart/RecordingChart';
import { useDetailEnvelopes } from '../chart/useDetailEnvelopes';
import type { RecordingKind, Trace } from '../kind';
import type { Envelope } from '../store/envelope';
import type { Recording } from '../store/recording.records';
import type { TimeSpan } from '../store/rows';
import type { LongWork } from './useLongWork';

export interface SelectedRange {
  range: TimeSpan;
  trace: Trace;
  /** It covers the range. */
  envelope: Envelope;
  /** Of the whole recording. */
  overview: Envelope;
}

/** Where the chart has been told to go. */
export interface Jump {
  span: TimeSpan;
  marked?: TimeSpan;
}

interface Props {
  kind: Pick<RecordingKind<unknown>, 'logarithmic' | 'notesFrom'>;
  recording: Recording;
  lines: Charted<unknown>['lines'];
  jump: Jump;
  unit: Unit;
  format: (value: number, within: TimeSpan) => string;
  rangeFigures: (selected: SelectedRange) => ReactNode;
  onOverlay: () => Promise<void>;
  run: LongWork['run'];
}

/** The chart with its range. It holds what a finger changes, so that a drag draws nothing else again. */
export function ChartPanel(props: Props): ReactElement {
  const { kind, recording, lines, jump, rangeFigures, onOverlay, run } = props;
  const [logarithmic, setLogarithmic] = useState(kind.logarithmic ?? false);
  const [selecting, setSelecting] = useState(false);
  const [view, setView] = useState({ ...jump, after: jump });
  if (view.after !== jump) setView({ ...jump, after: jump });
  const { span, marked } = view;
  const envelopes = useDetailEnvelopes(lines, span, MOST_SLICES);
  const [line] = lines;
  const { trace, overview } = line;
  const ownUnit = trace.unit;
  const unit = ownUnit ?? props.unit;
  const format = ownUnit
    ? (value: number) => `${formatIn(ownUnit, value)} ${ownUnit.symbol}`
    : props.format;

  const mark = (range?: TimeSpan): void => setView((now) => ({ ...now, marked: range }));
  const setSpan: Dispatch<SetStateAction<TimeSpan>> = (next) =>
    setView((now) => ({ ...now, span: typeof next === 'function' ? next(now.span) : next }));

  function toggleRange(): void {
    const inView = marked && marked.to > Math.max(span.from, marked.from) && marked.from < span.to;
    mark(selecting ? undefined : inView ? marked : span);
    setSelecting(!selecting);
  }

  async function keep(range: TimeSpan): Promise<void> {
    const kept = await run('Copying the range', (job) => keepRange(kind, recording, range, job));
    if (!kept) return;
    const open = (): void => openTool(kept.tool, { view: 'recording', item: kept.id });
    notify('Kept as a new recording', { label: 'Open', run: open });
  }

  return (
    <>
      {kind.logarithmic && (
        <Segments label="Scale" options={SCALES} value={logarithmic} onChange={setLogarithmic} />
      )}
      <RecordingChart
        recording={recording}
        lines={lines}
        envelopes={envelopes}
        span={span}
        onSpan={setSpan}
        unit={unit}
        format={format}
        marked={marked}
        onMark={selecting ? mark : undefined}
        logarithmic={logarithmic}
      />
      <Across style={styles.pills}>
        <Button
          small
          grow
          icon={selecting ? 'close' : 'code-outline'}
          label={selecting ? 'Clear range' : 'Select range'}
          onPress={toggleRange}
        />
        <Button small grow icon="layers-outline" label="Overlay" onPress={onOverlay} />
      </Across>
      {selecting && marked && (
        <>
          <RangeFigures
            line={line}
            drawn={envelopes[0] ?? overview}
            range={marked}
            unit={unit}
            format={format}
          >
            {(envelope) => rangeFigures({ range: marked, trace, envelope, overview })}
          </RangeFigures>
          <Button icon="cut-outline" label="Keep as a recording" onPress={() => keep(marked)} />
        </>
      )}
    </>
  );
}

const SCALES = [
  { value: true, label: 'Logarithmic' },
  { value: false, label: 'Linear' },
];

const styles = StyleSheet.create({
  pills: { flexWrap: 'wrap', rowGap: 0, marginVertical: -space.xs },
});

import {
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet } from 'react-native';
import { ObservableValue } from '@toolkit/link/observable';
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

interface ChartView {
  jump: Jump;
  span: TimeSpan;
  selecting: boolean;
  /** Only the shading and the figures watch it, so that a drag draws nothing else again. */
  marked: ObservableValue<TimeSpan | undefined>;
}

const viewAfter = (jump: Jump, wasSelecting = false): ChartView => ({
  jump,
  span: jump.span,
  selecting: wasSelecting && jump.marked !== undefined,
  marked: new ObservableValue(jump.marked),
});

/** The chart with its range. */
export function ChartPanel(props: Props): ReactElement {
  const { kind, recording, lines, jump, rangeFigures, onOverlay, run } = props;
  const [logarithmic, setLogarithmic] = useState(kind.logarithmic ?? false);
  const [view, setView] = useState(() => viewAfter(jump));
  if (view.jump !== jump) setView(viewAfter(jump, view.selecting));
  const { span, marked, selecting } = view;
  const envelopes = useDetailEnvelopes(lines, span, MOST_SLICES);
  const [line] = lines;
  const { trace, overview } = line;
  const ownUnit = trace.unit;
  const unit = ownUnit ?? props.unit;
  const format = ownUnit
    ? (value: number) => `${formatIn(ownUnit, value)} ${ownUnit.symbol}`
    : props.format;

  const setSpan: Dispatch<SetStateAction<TimeSpan>> = (next) =>
    setView((now) => ({ ...now, span: typeof next === 'function' ? next(now.span) : next }));

  function toggleRange(): void {
    const range = marked.get();
    const inView = range && range.to > Math.max(span.from, range.from) && range.from < span.to;
    marked.set(selecting ? undefined : inView ? range : span);
    setView({ ...view, selecting: !selecting });
  }

  async function keep(): Promise<void> {
    const range = marked.get();
    const kept =
      range && (await run('Copying the range', (job) => keepRange(kind, recording, range, job)));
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
        selecting={selecting}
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
      {selecting && (
        <>
          <RangeFigures
            line={line}
            drawn={envelopes[0] ?? overview}
            marked={marked}
            unit={unit}
            format={format}
          >
            {(range, envelope) => rangeFigures({ range, trace, envelope, overview })}
          </RangeFigures>
          <Button icon="cut-outline" label="Keep as a recording" onPress={keep} />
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

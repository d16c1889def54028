import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { unlessCancelled } from '@/core/async';
import { magnitude, type Vector } from '@/core/signal/vector';
import { StatStrip } from '@/ui/display/Reading';
import { Hint } from '@/ui/display/states';
import { attempt } from '@/ui/notices';
import type { Envelope } from '../../kit/recordings/store/envelope';
import { traceRecording } from '../../kit/recordings/store/open';
import type { SelectedRange } from '../../kit/recordings/view/ChartPanel';
import type { OpenedRecording } from '../../kit/recordings/view/RecordingDetail';
import type { Analysis } from '../events/events';
import { formatRoad } from '../gps/roadUnits';
import type { TrackFix } from '../gps/track';
import { changeByGps, isUpward, levelExcess, speedChangeIn, type SpeedChange } from './speedChange';
import { totalAt } from './traces';

interface Props extends Pick<OpenedRecording<Analysis>, 'recording' | 'result'> {
  selected: SelectedRange;
  track?: readonly TrackFix[];
}

const NEEDS_AXIS = (
  <Hint>
    Total has no direction. For a change of speed, choose an axis, or a range with no sideways
    motion.
  </Hint>
);

function Figures({ unit, found }: { unit: 'speed' | 'slow'; found?: SpeedChange }): ReactElement {
  return (
    <StatStrip
      stats={[
        { label: 'Change of speed', value: formatRoad(unit, found?.change) },
        { label: 'Largest on the way', value: formatRoad(unit, found?.largest) },
      ]}
    />
  );
}

/** The total has no direction, so it gives a speed only for motion straight up or down. */
function OfTotal({ recording, selected, rest }: Props & { rest: Vector }): ReactElement {
  const [excess, setExcess] = useState<Envelope>();
  useEffect(() => {
    const reading = new AbortController();
    const job = { signal: reading.signal };
    attempt(() =>
      unlessCancelled(
        job.signal,
        traceRecording(recording, levelExcess(rest), { job }).then(setExcess),
      ),
    );
    return () => reading.abort();
  }, [recording, rest]);
  if (!excess) return <Figures unit="slow" />;
  const found = speedChangeIn(selected, magnitude(rest));
  return isUpward(found, excess, selected.range) ? (
    <Figures unit="slow" found={found} />
  ) : (
    NEEDS_AXIS
  );
}

/** A range's change of speed. None where the trace's integral is no speed, or its level at rest is unknown. */
export function SpeedFigures(props: Props): ReactNode {
  const { selected, track = [] } = props;
  const { rest, drive } = props.result;
  const { trace, range } = selected;
  if (trace.label === 'Forward')
    return <Figures unit="speed" found={changeByGps(track, range) ?? speedChangeIn(selected, 0)} />;
  if (drive || !rest || trace.unit) return null;
  if (trace.value === totalAt)
    return magnitude(rest) > 0 ? <OfTotal {...props} rest={rest} /> : NEEDS_AXIS;
  const atRest = trace.value(Float64Array.of(range.from, rest.x, rest.y, rest.z), 0);
  return <Figures unit="slow" found={speedChangeIn(selected, atRest)} />;
}

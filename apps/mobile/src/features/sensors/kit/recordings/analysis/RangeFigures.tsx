import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Observable } from '@toolkit/link/observable';
import { unlessCancelled } from '@/core/async';
import { formatSpan } from '@/core/numbers/format';
import type { Unit } from '@/core/units';
import { StatStrip } from '@/ui/display/Reading';
import { useObserved } from '@/ui/hooks/useObserved';
import { attempt } from '@/ui/notices';
import { NO_VALUE } from '../../shownUnit';
import type { DrawnLine } from '../chart/lines';
import type { Envelope } from '../store/envelope';
import type { TimeSpan } from '../store/rows';
import { measureRange, type Measured } from './measureRange';
import { SpectrumCard } from './SpectrumCard';

interface Props {
  line: DrawnLine;
  /** What the chart is drawn from. It gives the figures until the range's own rows are read. */
  drawn: Envelope;
  marked: Observable<TimeSpan | undefined>;
  unit: Unit;
  format: (value: number, within: TimeSpan) => string;
  /** The tool's own figures, from an envelope that covers the range. */
  children: (range: TimeSpan, envelope: Envelope) => ReactNode;
}

const SETTLE_MS = 120;

const formatSeconds = (seconds: number): string =>
  seconds < 600 ? `${seconds.toPrecision(seconds < 1 ? 3 : 4)} s` : formatSpan(seconds);

/** The figures follow a drag at once. The period and spectrum come when the finger rests. */
export function RangeFigures({ line, drawn, marked, unit, format, children }: Props): ReactElement {
  const range = useObserved(marked) ?? line.overview.span;
  const [measured, setMeasured] = useState<Measured>();
  useEffect(() => {
    const reading = new AbortController();
    const { signal } = reading;
    const measure = (): Promise<void> => measureRange(line, range, { signal }).then(setMeasured);
    const timer = setTimeout(() => attempt(() => unlessCancelled(signal, measure())), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      reading.abort();
    };
  }, [line, range]);

  const exact = measured?.line === line && measured.envelope.span === range ? measured : undefined;
  const covers = drawn.span.from <= range.from && drawn.span.to >= range.to;
  const envelope = exact?.envelope ?? (covers ? drawn : line.overview);
  const { min, max, mean, rms } = envelope.figuresOf(range);
  const shown = (value: number): string =>
    Number.isFinite(value) ? format(value, range) : NO_VALUE;
  const periodS = exact?.frequencies.periodS;
  return (
    <>
      <StatStrip
        stats={[
          { label: 'Range', value: formatSeconds(range.to - range.from) },
          { label: 'Lowest', value: shown(min) },
          { label: 'Highest', value: shown(max) },
        ]}
      />
      <StatStrip
        stats={[
          { label: 'Period', value: periodS ? formatSeconds(periodS) : exact ? 'None' : '…' },
          { label: 'Range mean', value: shown(mean) },
          { label: 'Range RMS', value: shown(rms) },
        ]}
      />
      {children(range, envelope)}
      {measured && (
        <View style={!exact && styles.stale}>
          <SpectrumCard frequencies={measured.frequencies} axis={measured.axis} unit={unit} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ stale: { opacity: 0.4 } });

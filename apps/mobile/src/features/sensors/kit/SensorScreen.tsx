import { useState, type ReactElement, type ReactNode } from 'react';
import { clamp, formatSpan } from '@/core/numbers/format';
import type { ScalarSample, SensorSource } from '@/core/signal/source';
import { definePreference } from '@/records/preferences';
import { useTool } from '@/widgets/ToolScreen';
import type { MenuItem } from '@/ui/dialogs';
import { useObserved } from '@/ui/hooks/useObserved';
import { Section } from '@/ui/layout';
import { AlertHint, AlertRow } from './alert/AlertRow';
import { AlertRuleSchema, NO_ALERT } from './alert/alertRule';
import { useAlert } from './alert/useAlert';
import { calibrateAgainst, type ReferenceCalibration } from './calibrateAgainst';
import { CalibrateButton, HoldButton, ResetStatsButton } from './controls';
import { LiveChart } from './LiveChart';
import { LiveReading } from './LiveReading';
import { wrapped, type MeterRules } from './meter';
import { RangeStrip } from './RangeStrip';
import { MeterLayout } from './remote/MeterLayout';
import { SourceRow } from './remote/sourceControls';
import { formatIn, type ShownUnit, type UnitTable } from './shownUnit';
import { useCalibratedSource } from './useCalibratedSource';
import { offerCalibration, saveCalibration } from './useCalibration';
import { useRunningMeter, type LiveMeter, type RunningMeter } from './useMeter';
import { useUnit } from './useUnit';

export interface Live<S extends ScalarSample> extends LiveMeter<S> {
  unit: ShownUnit;
  calibrated: boolean;
}

type Slot<S extends ScalarSample> = ReactNode | ((live: Live<S>) => ReactNode);

export interface SensorScreenProps<S extends ScalarSample> extends MeterRules {
  /**
   * In base units; NaN means "no reading now". Samples may carry more fields for the slots. Keep it
   * in a module or in state: a new source starts afresh. Null waits.
   */
  source: SensorSource<S> | null;
  units: UnitTable;
  /** Where each unit has a reading of its own, as with weightings: one for each, in their order. */
  channels?: readonly ((sample: S) => number)[];
  /** The key of the stored calibration. The tool's id unless given. */
  sensor?: string;
  /**
   * Against a reference, or else a tool with ways of its own lists them, and stores
   * each result with `saveCalibration`; the screen applies its offset and factor, and offers Reset.
   */
  calibration: ReferenceCalibration | ((live: Live<S>) => MenuItem[]);
  /** A calibrated value is kept within these, such as 0 and 100 for humidity. */
  bounds?: readonly [number, number];
  /** The least span of the chart, in base units. An alert takes a fifth of it for noise. */
  leastSpan?: number;
  /** For a speed: "still" means near zero, not steady. */
  restsAtZero?: boolean;
  /** In place of "Waiting for the sensor". */
  waiting?: string;
  /** Sees every calibrated sample. */
  onSample?: (sample: S) => void;
  actions?: ReactNode;
  header?: ReactNode;
  /** Beneath the reading, such as a `Hint`. */
  status?: Slot<S>;
  dial?: Slot<S>;
  /** Rows beneath the chart. */
  children?: Slot<S>;
}

interface LivePartProps<S extends ScalarSample> extends Pick<Live<S>, 'unit' | 'calibrated'> {
  meter: RunningMeter<S>;
  draw: (live: Live<S>) => ReactNode;
}

/** Only these parts are drawn again for a reading, not the screen around them. */
function LivePart<S extends ScalarSample>({ meter, draw, ...rest }: LivePartProps<S>): ReactNode {
  return draw({ ...useObserved(meter.shown), ...meter, ...rest });
}

/** The whole screen of a plain sensor tool. */
export function SensorScreen<S extends ScalarSample>(props: SensorScreenProps<S>): ReactElement {
  const { units, channels, wrap, bounds, calibration, leastSpan = 0 } = props;
  const tool = useTool();
  const sensor = props.sensor ?? tool.id;
  const { source, setup: stored } = useCalibratedSource(props.source, sensor);
  const calibrated = stored !== null;
  const [unit, nextUnit] = useUnit(units);

  function adjust(sample: S): S {
    if (!stored) return sample;
    let value = sample.value * (stored.factor ?? 1) + stored.offset;
    if (wrap) value = wrapped(value, wrap);
    if (bounds) value = clamp(value, bounds[0], bounds[1]);
    return { ...sample, value };
  }

  const meter = useRunningMeter(source, {
    windowS: props.windowS,
    staleAfterS: props.staleAfterS,
    decibels: props.decibels,
    onSample: props.onSample,
    restartOn: stored?.at,
    channels,
    channel: channels && units.indexOf(unit),
    wrap,
    adjust,
  });
  const [preference] = useState(() =>
    definePreference(`${tool.id}.alert`, AlertRuleSchema, NO_ALERT),
  );
  const pick = channels?.[units.indexOf(unit)];
  const alert = useAlert(source, {
    preference,
    unit,
    restartOn: `${stored?.at} ${pick && unit.symbol}`,
    scale: {
      read: (sample) => adjust(pick ? { ...sample, value: pick(sample) } : sample).value,
      noise: () => leastSpan / 5,
      movement(from, to) {
        const change = Math.abs(to.value - (props.restsAtZero ? 0 : from.value));
        return Math.min(change, (wrap ?? Infinity) - change);
      },
    },
  });
  const fill = (slot: Slot<S>): ReactNode =>
    typeof slot === 'function' ? (
      <LivePart meter={meter} unit={unit} calibrated={calibrated} draw={slot} />
    ) : (
      slot
    );

  /** An angle that rounds up to a whole turn reads 0. */
  function digitsOf(value: number): string {
    const digits = formatIn(unit, value);
    return wrap && value < wrap && digits === formatIn(unit, wrap) ? formatIn(unit, 0) : digits;
  }

  function ways(): MenuItem[] {
    if (typeof calibration === 'function')
      return calibration({ ...meter.shown.get(), ...meter, unit, calibrated });
    const run = async (): Promise<void> => {
      const correction = await calibrateAgainst(calibration, unit, () => meter.rawNow()?.value);
      if (correction) await saveCalibration(sensor, correction);
    };
    return [{ label: 'Calibrate again', icon: 'locate-outline', run }];
  }

  return (
    <MeterLayout
      header={props.header}
      actions={
        <>
          {props.actions}
          <ResetStatsButton onPress={meter.resetStats} />
        </>
      }
      reading={
        <>
          {fill(({ sample }) => (
            <LiveReading
              value={sample && digitsOf(sample.value)}
              unit={unit.symbol}
              onPressUnit={nextUnit}
              waiting={props.waiting}
              error={meter.error}
            />
          ))}
          {fill(props.status)}
          <AlertHint alert={alert} />
        </>
      }
      dial={fill(props.dial)}
      controls={
        <>
          <HoldButton held={meter.held} onChange={meter.setHeld} />
          {!source?.remote && <CalibrateButton onPress={() => offerCalibration(sensor, ways())} />}
        </>
      }
    >
      {fill(({ min, mean, max, windowS, points }) => (
        <>
          <RangeStrip
            min={digitsOf(min)}
            mean={digitsOf(mean)}
            max={digitsOf(max)}
            meanLabel={props.decibels ? 'Leq' : undefined}
          />
          <LiveChart
            caption={`Last ${formatSpan(windowS)}${stored ? ' · calibrated' : ''}`}
            points={points}
            leastSpan={props.leastSpan}
          />
        </>
      ))}
      {fill(props.children)}
      <Section>
        <AlertRow alert={alert} />
        <SourceRow />
      </Section>
    </MeterLayout>
  );
}

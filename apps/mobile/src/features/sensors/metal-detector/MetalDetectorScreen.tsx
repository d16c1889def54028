import { useRef, useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { derivedSource, type ScalarSample, type SensorSource } from '@/core/signal/source';
import { magnitude } from '@/core/signal/vector';
import { beep } from '@/device/audio/tones';
import { definePreference } from '@/records/preferences';
import { usePreference } from '@/runtime/usePreference';
import { Section } from '@/ui/layout';
import { notify } from '@/ui/notices';
import { SwitchRow } from '@/ui/layout/Row';
import { Segments } from '@/ui/controls/Segments';
import { Hint } from '@/ui/display/states';
import { useTool } from '@/widgets/ToolScreen';
import { LiveGauge } from '../kit/dials/Gauge';
import { ambientField, FIELD_UNITS } from '../kit/magnetic/field';
import { meterLinkOf } from '../kit/remote/meterLink';
import { SensorScreen } from '../kit/SensorScreen';
import { Baseline, beepFor, FULL_SCALE, THRESHOLDS, type Sensitivity } from './detection';

const LEVELS = Object.keys(THRESHOLDS) as Sensitivity[];
const OPTIONS = LEVELS.map((level) => ({ value: level, label: level }));

const metalSensitivity = definePreference('metalSensitivity', v.picklist(LEVELS), 'Medium');
const metalBeep = definePreference('metalBeep', v.boolean(), true);

/** Each has a baseline of its own, which it keeps while the app is out of sight. */
function changesFromHere(): SensorSource {
  const baseline = new Baseline();
  return derivedSource(ambientField, () => (field) => ({
    t: field.t,
    value: baseline.changeAt(field.t, magnitude(field)),
  }));
}

export default function MetalDetectorScreen(): ReactElement {
  const link = meterLinkOf(useTool());
  // Opened again while another phone reads it, it keeps the baseline of that reading.
  const [source, setSource] = useState(
    () => (link.offered as SensorSource | undefined) ?? changesFromHere(),
  );
  const [sensitivity, setSensitivity] = usePreference(metalSensitivity);
  const [beeping, setBeeping] = usePreference(metalBeep);
  const beepedAt = useRef(-Infinity);
  const threshold = THRESHOLDS[sensitivity];

  function sound({ t, value }: ScalarSample): void {
    const due = beeping ? beepFor(value, threshold) : null;
    if (!due || Math.abs(t - beepedAt.current) < due.everyS) return;
    beepedAt.current = t;
    beep({ hz: due.hz, ms: 70 });
  }

  function takeBaseline(): void {
    setSource(changesFromHere());
    notify('This place is the new baseline');
  }

  return (
    <SensorScreen
      source={source}
      units={FIELD_UNITS}
      leastSpan={threshold * 2}
      waiting="Taking the baseline"
      calibration={() => [{ label: 'Take a new baseline', run: takeBaseline }]}
      onSample={sound}
      header={
        <Segments
          label="Sensitivity"
          options={OPTIONS}
          value={sensitivity}
          onChange={setSensitivity}
        />
      }
      status={({ sample }) =>
        sample &&
        (sample.value >= threshold ? (
          <Hint tone="caution" icon="magnet">
            Metal nearby
          </Hint>
        ) : (
          <Hint>No metal at {sensitivity.toLowerCase()} sensitivity</Hint>
        ))
      }
      dial={(live) => <LiveGauge live={live} high={threshold * FULL_SCALE} />}
    >
      <Section>
        <SwitchRow title="Beep" icon="volume-high-outline" value={beeping} onChange={setBeeping} />
      </Section>
    </SensorScreen>
  );
}

import type { ReactElement } from 'react';
import { sensors } from '@/device/sensors';
import { usePreferenceValue } from '@/records/preferences';
import { usePreference } from '@/runtime/usePreference';
import { Segments } from '@/ui/controls/Segments';
import { RecordButton } from '../kit/recordings/view/RecordControls';
import { useCalibration } from '../kit/useCalibration';
import { correctionOf } from './calibration/correction';
import { lapFixes, trackFixes } from './gps/fixSource';
import { useLaps } from './laps/useLaps';
import { GaugeView } from './live/GaugeView';
import { useGauges } from './live/useGauges';
import { recordingPlan, type RecordedSetup } from './recording/recordingPlan';
import { RunsView } from './runs/RunsView';
import * as settings from './settings';

export default function GMeterScreen(): ReactElement {
  const [view, setView] = usePreference(settings.shownView);
  const source = sensors.accelerometer;
  const stored = useCalibration(settings.SENSOR);
  const correction = correctionOf(stored);
  const mount = usePreferenceValue(settings.carMount);
  const up = usePreferenceValue(settings.flightUp);
  const lapsOn = usePreferenceValue(settings.lapsOn);
  const setup = { source: stored === undefined ? null : source, correction, mount, up };
  const gauges = useGauges(view === 'runs' ? null : view, setup);
  const laps = useLaps(lapsOn && view === 'drive', correction);

  const recorded: Record<typeof view, RecordedSetup> = {
    total: {},
    drive: { mount, fixes: lapFixes, line: lapsOn ? laps.line : null },
    runs: { mount, fixes: trackFixes },
    flight: { mount: up && { up } },
  };
  const recordButton = (
    <RecordButton plan={() => recordingPlan(source, correction, recorded[view])} />
  );
  const header = <Segments label="View" options={settings.VIEWS} value={view} onChange={setView} />;
  return view === 'runs' ? (
    <RunsView header={header} recordButton={recordButton} correction={correction} />
  ) : (
    <GaugeView
      header={header}
      recordButton={recordButton}
      view={view}
      setup={setup}
      gauges={gauges}
      laps={laps}
    />
  );
}

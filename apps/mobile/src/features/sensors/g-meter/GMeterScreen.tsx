import type { ReactElement } from 'react';
import type { VectorSample } from '@/core/signal/source';
import { usePreferenceValue } from '@/records/preferences';
import { usePreference } from '@/runtime/usePreference';
import { Segments } from '@/ui/controls/Segments';
import type { RecordingPlan } from '../kit/recordings/store/running';
import { RecordButton } from '../kit/recordings/view/RecordControls';
import { lapFixes, trackFixes } from './gps/fixSource';
import { useLaps } from './laps/useLaps';
import { GaugeView } from './live/GaugeView';
import { useAccelerometers } from './live/useAccelerometers';
import { useGauges, type MeterSetup } from './live/useGauges';
import { recordingPlan, type RecordedSetup } from './recording/recordingPlan';
import { RunsView } from './runs/RunsView';
import * as settings from './settings';

export default function GMeterScreen(): ReactElement {
  const [chosen, choose] = usePreference(settings.shownView);
  const { shown: meter, all } = useAccelerometers();
  // Runs and laps need this phone's own GPS.
  const isOwn = !meter.source?.remote;
  const options = settings.VIEWS.filter(({ value }) => isOwn || value !== 'runs');
  const view = options.some(({ value }) => value === chosen) ? chosen : 'total';
  const lapsOn = usePreferenceValue(settings.lapsOn);
  const gauges = useGauges(view === 'runs' ? null : view, meter);
  const laps = useLaps(isOwn && lapsOn && view === 'drive', meter.correction);

  function plansOf({ source, correction, mount, up }: MeterSetup): RecordingPlan<VectorSample>[] {
    const recorded: Record<typeof view, RecordedSetup> = {
      total: {},
      drive: isOwn ? { mount, fixes: lapFixes, line: lapsOn ? laps.line : null } : { mount },
      // Runs takes any mount, so the saved one may not hold. GPS gives it afterwards.
      runs: { fixes: trackFixes },
      flight: { mount: up && { up } },
    };
    return source ? [recordingPlan(source, correction, recorded[view])] : [];
  }

  const recordButton = (
    <RecordButton plan={() => plansOf(meter)} allPhones={() => all.flatMap(plansOf)} />
  );
  const header = <Segments label="View" options={options} value={view} onChange={choose} />;
  return view === 'runs' ? (
    <RunsView header={header} recordButton={recordButton} correction={meter.correction} />
  ) : (
    <GaugeView
      view={view}
      setup={meter}
      gauges={gauges}
      laps={laps}
      header={header}
      recordButton={recordButton}
    />
  );
}

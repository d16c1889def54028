import { useState, type ReactElement, type ReactNode } from 'react';
import { sensors } from '@/device/sensors';
import { usePreferenceValue } from '@/records/preferences';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import type { MenuItem } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { Segments } from '@/ui/controls/Segments';
import { EmptyState } from '@/ui/display/states';
import { CalibrateButton, HoldButton } from '../kit/controls';
import {
  RecordButton,
  RecordingBar,
  RecordingsButton,
} from '../kit/recordings/view/RecordControls';
import { SensorLayout } from '../kit/SensorLayout';
import { formatIn } from '../kit/shownUnit';
import { useCalibration } from '../kit/useCalibration';
import { useUnit } from '../kit/useUnit';
import { AxisBars } from './live/AxisBars';
import { useCalibrating } from './calibration/useCalibrating';
import { correctionOf } from './calibration/correction';
import { driveFigures, flightFigures, totalFigures } from './live/figures';
import { limitsText } from './live/flightGauge';
import { FrictionCircle } from './drive/FrictionCircle';
import { LoadDial } from './live/LoadDial';
import { lapFixes, trackFixes } from './gps/fixSource';
import { offerLaps } from './laps/lapMenu';
import { LapPanel } from './laps/LapPanel';
import { useLaps } from './laps/useLaps';
import { MountPrompt } from './mount/MountPrompt';
import { MountSheet } from './mount/MountSheet';
import { Headline, History, Peaks } from './live/panels';
import { recordingPlan, type RecordedSetup } from './recording/recordingPlan';
import { RunsView } from './runs/RunsView';
import * as settings from './settings';
import { Tuning } from './live/Tuning';
import { UNITS } from './units';
import { useGauges } from './live/useGauges';

interface ViewParts {
  caption: string;
  dial: ReactNode;
  peaks: ReactNode;
  /** In place of the gauge, until the mount is known. */
  setUp?: ReactNode;
}

export default function GMeterScreen(): ReactElement {
  const [shown, show] = usePreference(settings.shownView);
  const view = shown === 'runs' ? 'drive' : shown;
  const [unit, nextUnit] = useUnit(UNITS);
  const [levelling, setLevelling] = useState(false);
  const source = sensors.accelerometer;
  const stored = useCalibration(settings.SENSOR);
  const correction = correctionOf(stored);
  const calibrating = useCalibrating();
  const corner = usePreferenceValue(settings.corners)[view];
  const alarm = usePreferenceValue(settings.alarms)[view];
  const withGravity = usePreferenceValue(settings.gravityShown);
  const mount = usePreferenceValue(settings.carMount);
  const up = usePreferenceValue(settings.flightUp);
  const limits = usePreferenceValue(settings.flightLimits);
  const lapsOn = usePreferenceValue(settings.lapsOn);
  const gauges = useGauges(view, {
    source: stored === undefined ? null : source,
    correction,
    mount,
    up,
  });
  const laps = useLaps(lapsOn && shown === 'drive', correction);
  const level = (): void => setLevelling(true);

  const recorded: Record<typeof shown, RecordedSetup> = {
    total: {},
    drive: { mount, fixes: lapFixes, line: lapsOn ? laps.line : null },
    runs: { mount, fixes: trackFixes },
    flight: { mount: up && { up } },
  };
  const recordButton = (
    <RecordButton plan={() => recordingPlan(source, correction, recorded[shown])} />
  );
  const header = <Segments label="View" options={settings.VIEWS} value={shown} onChange={show} />;
  if (shown === 'runs')
    return <RunsView header={header} recordButton={recordButton} correction={correction} />;

  const views: Record<settings.ViewName, ViewParts> = {
    total: {
      caption: withGravity ? 'With gravity' : 'Without gravity',
      dial: <AxisBars feed={gauges.total} unit={unit} />,
      peaks: <Peaks key={view} feed={gauges.total} unit={unit} figures={totalFigures} />,
    },
    drive: {
      caption: 'Horizontal',
      dial: <FrictionCircle feed={gauges.drive} />,
      peaks: (
        <>
          {mount?.guessed && <MountPrompt mount={mount} />}
          {lapsOn && <LapPanel {...laps} />}
          <Peaks key={view} feed={gauges.drive} unit={unit} figures={driveFigures} />
        </>
      ),
      setUp: !mount && (
        <EmptyState
          icon="car-sport-outline"
          title="Any mount will do"
          message="Level the phone once at rest and show it which way is forward. Do this before you drive."
        >
          <Button kind="primary" label="Set the mount" onPress={level} />
        </EmptyState>
      ),
    },
    flight: {
      caption: `${limits.name} limits ${limitsText(limits)} g`,
      dial: <LoadDial feed={gauges.flight} limits={limits} />,
      peaks: <Peaks key={view} feed={gauges.flight} unit={unit} figures={flightFigures} />,
      setUp: !up && (
        <EmptyState
          icon="airplane-outline"
          title="Any mount will do"
          message="Level the phone once, so that it knows which way is up. It works in lifts and on rides too."
        >
          <Button kind="primary" label="Level the phone" onPress={level} />
        </EmptyState>
      ),
    },
  };
  const { caption, dial, peaks, setUp } = views[view];

  const relevel: MenuItem[] = [
    {
      label: view === 'drive' ? 'Set the mount' : 'Level',
      detail: 'After the phone or its mount has been moved',
      icon: 'navigate-outline',
      run: level,
    },
  ];

  return (
    <>
      <SensorLayout
        actions={
          <>
            {!setUp && <IconButton icon="refresh" label="Reset peaks" onPress={gauges.reset} />}
            <RecordingsButton />
          </>
        }
        header={header}
        reading={
          setUp || (
            <Headline
              key={view}
              feed={gauges[view]}
              gauges={gauges}
              unit={unit}
              onPressUnit={nextUnit}
              onLevel={level}
              caption={`${caption} · ${settings.filterName(corner)}`}
              warning={
                typeof alarm === 'number'
                  ? `Over ${formatIn(unit, alarm)} ${unit.symbol}`
                  : `Beyond the limits of ${limitsText(limits)} g`
              }
            />
          )
        }
        dial={!setUp && dial}
        aboveControls={
          <>
            {!setUp && (
              <Tuning
                view={view}
                unit={unit}
                onMount={level}
                onLaps={() => offerLaps(laps.drive)}
              />
            )}
            <RecordingBar />
          </>
        }
        controls={
          <>
            <HoldButton held={gauges.held} onChange={gauges.setHeld} />
            <CalibrateButton onPress={() => calibrating.offer(view === 'total' ? [] : relevel)} />
            {recordButton}
          </>
        }
      >
        {!setUp && (
          <>
            {peaks}
            <History key={`${view} chart`} feed={gauges[view]} corner={corner} unit={unit} />
          </>
        )}
      </SensorLayout>
      {calibrating.sheet}
      {levelling && view !== 'total' && (
        <MountSheet vehicle={view} correction={correction} onClose={() => setLevelling(false)} />
      )}
    </>
  );
}

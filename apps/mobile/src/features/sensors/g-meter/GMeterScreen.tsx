import { useState, type ReactElement, type ReactNode } from 'react';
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
import { offerCalibration, useCalibration } from '../kit/useCalibration';
import { useUnit } from '../kit/useUnit';
import { AxisBars } from './live/AxisBars';
import { RestSheet, SixFaceSheet } from './calibration/calibrationSheets';
import { correctionOf } from './calibration/correction';
import { driveFigures, flightFigures, totalFigures } from './live/figures';
import { limitsText } from './live/flightGauge';
import { FrictionCircle } from './drive/FrictionCircle';
import { LoadDial } from './live/LoadDial';
import { MountSheet } from './mount/MountSheet';
import { Headline, History, Peaks } from './live/panels';
import { recordingPlan } from './recording/recordingPlan';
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
  const [view, setView] = usePreference(settings.shownView);
  const [unit, nextUnit] = useUnit(UNITS);
  const [sheet, setSheet] = useState<'rest' | 'faces' | 'drive' | 'flight' | null>(null);
  const correction = correctionOf(useCalibration(settings.SENSOR));
  const corner = usePreferenceValue(settings.corners)[view];
  const alarm = usePreferenceValue(settings.alarms)[view];
  const withGravity = usePreferenceValue(settings.gravityShown);
  const mount = usePreferenceValue(settings.carMount);
  const up = usePreferenceValue(settings.flightUp);
  const limits = usePreferenceValue(settings.flightLimits);
  const gauges = useGauges(view);
  const close = (): void => setSheet(null);
  const level = (): void => setSheet(view === 'drive' ? 'drive' : 'flight');
  const mounts = { total: null, drive: mount, flight: up && { up } };

  const views: Record<settings.ViewName, ViewParts> = {
    total: {
      caption: withGravity ? 'With gravity' : 'Without gravity',
      dial: <AxisBars feed={gauges.total} unit={unit} />,
      peaks: <Peaks key={view} feed={gauges.total} unit={unit} figures={totalFigures} />,
    },
    drive: {
      caption: 'Horizontal',
      dial: <FrictionCircle feed={gauges.drive} />,
      peaks: <Peaks key={view} feed={gauges.drive} unit={unit} figures={driveFigures} />,
      setUp: !mount && (
        <EmptyState
          icon="car-sport-outline"
          title="Any mount will do"
          message="Level the phone once at rest and show it which way is forward. Do this before you drive."
        >
          <Button kind="primary" label="Set the mount" onPress={() => setSheet('drive')} />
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
          <Button kind="primary" label="Level the phone" onPress={() => setSheet('flight')} />
        </EmptyState>
      ),
    },
  };
  const { caption, dial, peaks, setUp } = views[view];

  const ways: MenuItem[] = [
    {
      label: 'At rest',
      detail: 'Two seconds. Makes one pose read 1 g.',
      icon: 'phone-portrait-outline',
      run: () => setSheet('rest'),
    },
    {
      label: 'Six faces',
      detail: 'Half a minute. Corrects every axis, in every pose.',
      icon: 'cube-outline',
      run: () => setSheet('faces'),
    },
  ];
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
        header={<Segments label="View" options={settings.VIEWS} value={view} onChange={setView} />}
        reading={
          setUp || (
            <Headline
              key={view}
              feed={gauges[view]}
              gauges={gauges}
              unit={unit}
              onPressUnit={nextUnit}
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
        aboveControls={<RecordingBar />}
        controls={
          <>
            <HoldButton held={gauges.held} onChange={gauges.setHeld} />
            <CalibrateButton
              onPress={() =>
                offerCalibration(settings.SENSOR, view === 'total' ? ways : [...relevel, ...ways])
              }
            />
            <RecordButton plan={() => recordingPlan(correction, mounts[view])} />
          </>
        }
      >
        {!setUp && (
          <>
            {peaks}
            <History key={`${view} chart`} feed={gauges[view]} corner={corner} />
            <Tuning view={view} unit={unit} onMount={level} />
          </>
        )}
      </SensorLayout>
      {sheet === 'rest' && <RestSheet correction={correction} onClose={close} />}
      {sheet === 'faces' && <SixFaceSheet onClose={close} />}
      {(sheet === 'drive' || sheet === 'flight') && (
        <MountSheet vehicle={sheet} correction={correction} onClose={close} />
      )}
    </>
  );
}

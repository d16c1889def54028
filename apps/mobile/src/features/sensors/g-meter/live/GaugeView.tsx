import { useState, type ReactElement, type ReactNode } from 'react';
import { usePreferenceValue } from '@/records/preferences';
import { IconButton } from '@/ui/controls/IconButton';
import type { MenuItem } from '@/ui/dialogs';
import { CalibrateButton, HoldButton } from '../../kit/controls';
import { RecordingBar, RecordingsButton } from '../../kit/recordings/view/RecordControls';
import { MeterLayout } from '../../kit/remote/MeterLayout';
import { useOtherPhone } from '../../kit/remote/useMeterSource';
import { formatIn, type ShownUnit } from '../../kit/shownUnit';
import { useUnit } from '../../kit/useUnit';
import { useCalibrating } from '../calibration/useCalibrating';
import { FrictionCircle } from '../drive/FrictionCircle';
import { offerLaps } from '../laps/lapMenu';
import { LapPanel } from '../laps/LapPanel';
import type { Laps } from '../laps/useLaps';
import { MountPrompt } from '../mount/MountPrompt';
import { MountSheet } from '../mount/MountSheet';
import { NoMount } from '../mount/NoMount';
import * as settings from '../settings';
import { UNITS } from '../units';
import { AxisBars } from './AxisBars';
import { driveFigures, flightFigures, totalFigures } from './figures';
import { limitsText } from './flightGauge';
import { LoadDial } from './LoadDial';
import { Headline, History, Peaks } from './panels';
import { SourceOptions } from './SourceOptions';
import { Tuning } from './Tuning';
import type { Gauges, MeterSetup } from './useGauges';

interface Props {
  view: settings.ViewName;
  setup: MeterSetup;
  gauges: Gauges;
  laps: Laps;
  header: ReactNode;
  recordButton: ReactNode;
}

interface ViewParts {
  caption: string;
  /** Above the dial, where a small screen shows it without scrolling. */
  lead?: ReactNode;
  dial: ReactNode;
  peaks: ReactNode;
  /** In place of the gauge, until the mount is known. */
  setUp?: ReactNode;
}

function useViewParts(
  { view, setup: { mount, up }, gauges, laps }: Props,
  unit: ShownUnit,
  level?: () => void,
): ViewParts {
  const withGravity = usePreferenceValue(settings.gravityShown);
  const limits = usePreferenceValue(settings.flightLimits);
  const views: Record<settings.ViewName, ViewParts> = {
    total: {
      caption: withGravity ? 'With gravity' : 'Without gravity',
      dial: <AxisBars feed={gauges.total} unit={unit} />,
      peaks: <Peaks key={view} feed={gauges.total} unit={unit} figures={totalFigures} />,
    },
    drive: {
      caption: 'Horizontal',
      dial: <FrictionCircle feed={gauges.drive} />,
      lead: (
        <>
          {level && mount?.guessed && <MountPrompt mount={mount} />}
          {laps.on && <LapPanel {...laps} />}
        </>
      ),
      peaks: <Peaks key={view} feed={gauges.drive} unit={unit} figures={driveFigures} />,
      setUp: !mount && <NoMount vehicle="drive" onLevel={level} />,
    },
    flight: {
      caption: `${limits.name} limits ${limitsText(limits)} g`,
      dial: <LoadDial feed={gauges.flight} limits={limits} />,
      peaks: <Peaks key={view} feed={gauges.flight} unit={unit} figures={flightFigures} />,
      setUp: !up && <NoMount vehicle="flight" onLevel={level} />,
    },
  };
  return views[view];
}

/** Total, Drive or Flight. */
export function GaugeView(props: Props): ReactElement {
  const { view, setup, gauges, laps, header, recordButton } = props;
  const [unit, nextUnit] = useUnit(UNITS);
  const [levelling, setLevelling] = useState(false);
  const startLevelling = (): void => setLevelling(true);
  // Another phone is levelled and calibrated on that phone.
  const level = useOtherPhone() ? undefined : startLevelling;
  const { caption, lead, dial, peaks, setUp } = useViewParts(props, unit, level);
  const calibrating = useCalibrating();
  const corner = usePreferenceValue(settings.corners)[view];
  const alarm = usePreferenceValue(settings.alarms)[view];
  const limits = usePreferenceValue(settings.flightLimits);
  const relevel: MenuItem[] = [
    {
      label: view === 'drive' ? 'Set the mount' : 'Level',
      detail: 'After the phone or its mount has been moved',
      icon: 'navigate-outline',
      run: startLevelling,
    },
  ];

  return (
    <>
      <MeterLayout
        actions={
          <>
            {!setUp && <IconButton icon="refresh" label="Reset peaks" onPress={gauges.reset} />}
            <RecordingsButton />
          </>
        }
        header={header}
        reading={
          setUp || (
            <>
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
              {lead}
            </>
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
            {level && (
              <CalibrateButton onPress={() => calibrating.offer(view === 'total' ? [] : relevel)} />
            )}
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
        <SourceOptions {...setup} unit={unit} />
      </MeterLayout>
      {calibrating.sheet}
      {levelling && view !== 'total' && (
        <MountSheet
          vehicle={view}
          correction={setup.correction}
          onClose={() => setLevelling(false)}
        />
      )}
    </>
  );
}

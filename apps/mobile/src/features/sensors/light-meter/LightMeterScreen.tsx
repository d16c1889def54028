import { useState, type ReactElement, type ReactNode } from 'react';
import { usePreferenceValue } from '@/records/preferences';
import { openTool } from '@/runtime/navigation';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { Segments } from '@/ui/controls/Segments';
import { PermissionGate } from '@/widgets/PermissionGate';
import { ToolScreen } from '@/widgets/ToolScreen';
import { AlertHint } from '../kit/alert/AlertRow';
import { CalibrateButton, ResetStatsButton } from '../kit/controls';
import { useRunningRecording, type RecordingPlan } from '../kit/recordings/store/running';
import {
  RecordButton,
  RecordingBar,
  RecordingsButton,
} from '../kit/recordings/view/RecordControls';
import { MeterLayout } from '../kit/remote/MeterLayout';
import { useStaleReason } from '../kit/remote/sourceControls';
import type { ShownUnit } from '../kit/shownUnit';
import { useUnit } from '../kit/useUnit';
import { calibrated } from './calibration/calibration';
import { CalibrationSheet } from './calibration/CalibrationSheet';
import { LuxFan } from './gauges/LuxFan';
import { PhotoButtons, PhotoHeadline, PhotoView } from './photo/PhotoView';
import { MeasureDayButton } from './plants/MeasureDayButton';
import { PlantsHeadline, PlantsView } from './plants/PlantsView';
import { chosenLamp, chosenTask, chosenView } from './preferences';
import { CameraAim } from './reading/CameraAim';
import { DelayedHoldButton } from './reading/DelayedHoldButton';
import { LIGHT_UNITS, SOURCE_NAMES, type LightSample, type LiveSourceId } from './reading/lux';
import { LightHistory, LuxReading, NoReading, Steadiness } from './reading/LuxReading';
import { MeterOptions } from './reading/MeterOptions';
import { TiltWarning } from './reading/TiltWarning';
import { useLight, useLiveLight, type LiveLight, type RunningLight } from './reading/useLight';
import { useLightSource, type LightSource } from './reading/useLightSource';
import { chooseSource, useSource } from './reading/useSource';
import { LIGHT_FORMAT } from './recording/importLux';
import { RoomVerdict, RoomView, SurveyButton } from './room/RoomView';
import { ALL_VIEWS, type ViewId } from './views';

function recordingPlans({
  id,
  samples,
  profile,
  limit,
}: LightSource): RecordingPlan<LightSample>[] {
  if (!samples) return [];
  const notes = {
    source: id,
    lamp: chosenLamp.get(),
    ...(profile && { profile: profile.name }),
    ...(limit !== undefined && { limitLux: calibrated(profile, limit) }),
  };
  return [
    {
      format: LIGHT_FORMAT,
      source: samples,
      values: ({ raw }) => [calibrated(profile, raw)],
      notes,
    },
  ];
}

interface ViewProps {
  view: ViewId;
  running: RunningLight;
  unit: ShownUnit;
}

/** Only the headline is greyed when stale, so nothing else may show or take that reading. */
function useFreshLight(running: RunningLight): LiveLight {
  const light = useLiveLight(running);
  return useStaleReason() !== null && !light.held ? { ...light, reading: null } : light;
}

/** Each view leads with its own answer. */
function Headline({ view, running, unit }: ViewProps): ReactElement {
  const light = useLiveLight(running);
  const { reading, min, max, alert } = light;
  const task = usePreferenceValue(chosenTask);
  if (view === 'meter') {
    const alertLux =
      alert.rule.when === 'off' || alert.rule.when === 'still' ? undefined : alert.rule.level;
    return (
      <>
        <LuxFan unit={unit} lux={reading?.lux} minLux={min} maxLux={max} alertLux={alertLux} />
        <LuxReading light={light} />
        <Steadiness light={light} />
      </>
    );
  }
  if (view === 'room') {
    return (
      <>
        <LuxReading light={light} targetLux={task.lux} />
        <RoomVerdict unit={unit} reading={reading} />
      </>
    );
  }
  const Answer = view === 'photo' ? PhotoHeadline : PlantsHeadline;
  return (
    <>
      <Answer unit={unit} reading={reading} />
      <NoReading light={light} />
    </>
  );
}

function Details({ view, running, unit, from }: ViewProps & { from: string }): ReactElement {
  const light = useFreshLight(running);
  const { reading } = light;
  if (view === 'photo') return <PhotoView unit={unit} reading={reading} />;
  if (view === 'plants') return <PlantsView reading={reading} />;
  return (
    <>
      {view === 'room' && <RoomView unit={unit} reading={reading} />}
      <LightHistory light={light} unit={unit} from={from} />
      {view === 'meter' && <MeterOptions alert={light.alert} />}
    </>
  );
}

function LivePhotoButtons({ running }: { running: RunningLight }): ReactElement {
  return <PhotoButtons reading={useFreshLight(running).reading} />;
}

function LiveScreen({ source }: { source: LiveSourceId }): ReactElement {
  const [unit] = useUnit(LIGHT_UNITS);
  const [view, setView] = usePreference(chosenView);
  const [calibrating, setCalibrating] = useState(false);
  const recording = useRunningRecording('light-meter');
  const measured = useLightSource(source);
  const light = useLight(measured, unit);
  const isStale = useStaleReason() !== null;
  const liesFaceUp = !measured.phone && source !== 'back' && view !== 'photo';
  const recordable = {
    plan: () => recordingPlans(measured),
    disabled: !measured.samples || isStale,
  };
  const from = [SOURCE_NAMES[measured.id].toLowerCase(), measured.profile?.name]
    .filter(Boolean)
    .join(' · ');

  const withCalibrate = (main: ReactElement): ReactElement => (
    <>
      {!measured.phone && <CalibrateButton onPress={() => setCalibrating(true)} />}
      {main}
    </>
  );
  const buttons: Record<ViewId, ReactNode> = {
    meter: withCalibrate(<RecordButton {...recordable} />),
    room: withCalibrate(<SurveyButton />),
    photo: <LivePhotoButtons running={light} />,
    plants: <MeasureDayButton {...recordable} source={measured} />,
  };

  return (
    <>
      <MeterLayout
        actions={
          <>
            {(view === 'meter' || view === 'room') && (
              <ResetStatsButton onPress={light.resetStats} />
            )}
            <RecordingsButton />
          </>
        }
        header={<Segments label="View" options={ALL_VIEWS} value={view} onChange={setView} />}
        reading={
          <>
            <Headline view={view} running={light} unit={unit} />
            <AlertHint alert={light.alert} />
            {liesFaceUp && !light.held && <TiltWarning />}
          </>
        }
        aboveControls={<RecordingBar />}
        controls={
          <>
            <DelayedHoldButton held={light.held} onChange={light.setHeld} />
            {/* A recording can be stopped from every view. */}
            {buttons[recording ? 'meter' : view]}
          </>
        }
      >
        {source !== 'sensor' && <CameraAim facing={source} />}
        <Details view={view} running={light} unit={unit} from={from} />
      </MeterLayout>
      {calibrating && (
        <CalibrationSheet
          source={source}
          unit={unit}
          sample={() => light.shown.get().sample}
          onClose={() => setCalibrating(false)}
        />
      )}
    </>
  );
}

export default function LightMeterScreen(): ReactElement {
  const { source, sources } = useSource();
  if (!source) return <ToolScreen />;
  return (
    <PermissionGate
      key={source}
      kinds={source === 'sensor' ? [] : ['camera']}
      around={(message) => <ToolScreen actions={<RecordingsButton />}>{message}</ToolScreen>}
      offers={
        sources.includes('sensor') ? (
          <Button label="Use the light sensor" onPress={() => chooseSource('sensor')} />
        ) : (
          <Button
            label="Type a light level"
            onPress={() => openTool('light-meter', { view: 'typed' })}
          />
        )
      }
    >
      <LiveScreen source={source} />
    </PermissionGate>
  );
}

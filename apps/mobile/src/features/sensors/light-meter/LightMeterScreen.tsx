import { useState, type ReactElement } from 'react';
import { usePreferenceValue } from '@/records/preferences';
import { useCapabilities } from '@/runtime/capabilities';
import { openTool } from '@/runtime/navigation';
import { PermissionGate } from '@/widgets/PermissionGate';
import type { RecordingPlan } from '../kit/recordings/store/running';
import { ToolScreen } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { StatStrip } from '@/ui/display/Reading';
import { Segments } from '@/ui/controls/Segments';
import { Hint } from '@/ui/display/states';
import { CalibrateButton, ResetStatsButton } from '../kit/controls';
import { LiveChart } from '../kit/LiveChart';
import { LiveReading } from '../kit/LiveReading';
import {
  RecordButton,
  RecordingBar,
  RecordingsButton,
} from '../kit/recordings/view/RecordControls';
import { SensorLayout } from '../kit/SensorLayout';
import { formatIn } from '../kit/shownUnit';
import { useUnit } from '../kit/useUnit';
import { calibrated } from './calibration/calibration';
import { CalibrationSheet, useProfiles } from './calibration/CalibrationSheet';
import { CameraAim } from './reading/CameraAim';
import { DelayedHoldButton } from './reading/DelayedHoldButton';
import { LIGHT_FORMAT } from './recording/importLux';
import {
  atLeast,
  isSteady,
  LIGHT_UNITS,
  sceneLike,
  SOURCE_NAMES,
  type LightSample,
  type LiveSourceId,
} from './reading/lux';
import { LuxFan } from './gauges/LuxFan';
import { LuxGauge } from './gauges/LuxGauge';
import { describeAlert, MeterOptions } from './reading/MeterOptions';
import { PhotoView } from './photo/PhotoView';
import { PlantsVerdict, PlantsView } from './plants/PlantsView';
import { alertLevel, chosenCamera, chosenView } from './preferences';
import type { Profile } from './calibration/profile.records';
import { RoomVerdict, RoomView, useRoom } from './survey/RoomView';
import { lightSources, sensorLimit } from './reading/sources';
import { TiltWarning } from './reading/TiltWarning';
import { useLight, type LiveLight } from './reading/useLight';
import { ALL_VIEWS } from './views';

function recordingPlan(source: LiveSourceId, profile?: Profile): RecordingPlan<LightSample> {
  const limitLux = source === 'sensor' ? calibrated(profile, sensorLimit()) : Infinity;
  return {
    format: LIGHT_FORMAT,
    source: lightSources[source],
    values: ({ raw }) => [calibrated(profile, raw)],
    notes: {
      source,
      ...(profile && { profile: profile.name }),
      ...(limitLux < Infinity && { limitLux }),
    },
  };
}

function Steadiness({
  light: { sample, held, points },
}: {
  light: LiveLight;
}): ReactElement | null {
  if (!sample) return null;
  const steady = isSteady(points);
  const state = held ? 'held' : steady ? 'steady' : 'changing';
  return (
    <Hint tone={steady ? 'good' : 'caution'} icon={steady ? undefined : 'pulse'}>
      {sceneLike(sample.value).words} · {state}
    </Hint>
  );
}

function LiveScreen({ source }: { source: LiveSourceId }): ReactElement {
  const [unit, nextUnit] = useUnit(LIGHT_UNITS);
  const [view, setView] = usePreference(chosenView);
  const [calibrating, setCalibrating] = useState(false);
  const alert = usePreferenceValue(alertLevel);
  const { task } = useRoom();
  const { active: profile, loaded } = useProfiles(source);
  const light = useLight(source, profile, loaded);
  const { sample, ceilingLux } = light;
  const reading = sample && { lux: sample.value, saturated: sample.saturated, source };
  const figure = (lux: number, saturated: boolean): string =>
    atLeast(formatIn(unit, lux), saturated);
  const alertLux = alert.when === 'off' ? undefined : alert.lux;

  return (
    <>
      <SensorLayout
        actions={
          <>
            <ResetStatsButton onPress={light.resetStats} />
            <RecordingsButton />
          </>
        }
        header={<Segments label="View" options={ALL_VIEWS} value={view} onChange={setView} />}
        reading={
          <>
            {view === 'meter' && (
              <LuxFan
                unit={unit}
                lux={sample?.value}
                minLux={light.min}
                maxLux={light.max}
                alertLux={alertLux}
              />
            )}
            <LiveReading
              value={sample && figure(sample.value, sample.saturated)}
              unit={unit.symbol}
              onPressUnit={nextUnit}
              waiting={source === 'sensor' ? undefined : 'Waiting for the camera'}
              error={light.error}
            />
            {view === 'meter' && <Steadiness light={light} />}
            {view === 'room' && <RoomVerdict unit={unit} reading={reading} />}
            {view === 'plants' && <PlantsVerdict reading={reading} />}
            {light.alerting && (
              <Hint tone="danger" icon="notifications">
                {describeAlert(unit, alert)}
              </Hint>
            )}
            {source !== 'back' && view !== 'photo' && !light.held && <TiltWarning />}
          </>
        }
        aboveControls={<RecordingBar />}
        controls={
          <>
            <DelayedHoldButton held={light.held} onChange={light.setHeld} />
            <CalibrateButton onPress={() => setCalibrating(true)} />
            <RecordButton plan={() => recordingPlan(source, profile)} disabled={!loaded} />
          </>
        }
      >
        {source !== 'sensor' && <CameraAim facing={source} />}
        {(view === 'meter' || view === 'room') && (
          <>
            {view === 'room' && <LuxGauge unit={unit} lux={sample?.value} targetLux={task.lux} />}
            <StatStrip
              stats={[
                { label: 'Min', value: figure(light.min, light.min >= ceilingLux) },
                { label: 'Mean', value: figure(light.mean, light.max >= ceilingLux) },
                { label: 'Max', value: figure(light.max, light.max >= ceilingLux) },
              ]}
            />
            <LiveChart
              caption={`Last ${light.windowS} s · ${SOURCE_NAMES[source].toLowerCase()}${profile ? ` · ${profile.name}` : ''}`}
              points={light.points}
              leastSpan={Math.max(2, (light.points.at(-1) ?? 0) / 5)}
            />
          </>
        )}
        {view === 'meter' && <MeterOptions unit={unit} />}
        {view === 'room' && (
          // A hold that stayed on would give the next point this one's reading.
          <RoomView unit={unit} reading={reading} onAdded={() => light.setHeld(false)} />
        )}
        {view === 'photo' && <PhotoView reading={reading} />}
        {view === 'plants' && <PlantsView reading={reading} />}
      </SensorLayout>
      {calibrating && (
        <CalibrationSheet
          source={source}
          unit={unit}
          sample={() => sample}
          onClose={() => setCalibrating(false)}
        />
      )}
    </>
  );
}

export default function LightMeterScreen(): ReactElement {
  const facing = usePreferenceValue(chosenCamera);
  if (useCapabilities().light) return <LiveScreen source="sensor" />;
  return (
    <PermissionGate
      kinds={['camera']}
      around={(message) => <ToolScreen actions={<RecordingsButton />}>{message}</ToolScreen>}
      offers={
        <Button
          label="Type a light level"
          onPress={() => openTool('light-meter', { view: 'typed' })}
        />
      }
    >
      <LiveScreen key={facing} source={facing} />
    </PermissionGate>
  );
}

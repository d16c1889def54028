import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { beep } from '@/device/audio/tones';
import { Button } from '@/ui/controls/Button';
import { Text } from '@/ui/display/Text';
import { NumberField, useNumberInput } from '@/ui/fields/NumberField';
import { useAwake } from '@/ui/hooks/useActive';
import { Across } from '@/ui/layout';
import { attempt } from '@/ui/notices';
import { space } from '@/ui/theme';
import { SourceBar, useStaleReason } from '../../kit/remote/sourceControls';
import { NO_VALUE, type ShownUnit } from '../../kit/shownUnit';
import { useMeter } from '../../kit/useMeter';
import { useTick } from '../../kit/useSamples';
import { calibrated, gainOf } from '../calibration/calibration';
import { holdDelayS } from '../preferences';
import { lightRules } from '../reading/askForLight';
import { AIMS, CameraThumbnail } from '../reading/CameraAim';
import { isSteady, type LiveSourceId } from '../reading/lux';
import { useLightSource } from '../reading/useLightSource';
import { TiltWarning } from '../reading/TiltWarning';
import type { Task } from '../room/tasks';
import { formatLevel } from './summary';
import type { Measurement } from './survey.records';

interface Props {
  unit: ShownUnit;
  /** Set while a point waits for its reading, and different for each. */
  wanted?: string;
  onTake: (measured: Measurement) => Promise<void>;
  onCancel: () => void;
  /** The buttons for when no point is waiting. */
  children: ReactNode;
}

const LOOKS_A_SECOND = 2;

/** Watches only from when it appears, since the tap itself shades the sensor. */
function SteadyWatch({ lux, onSteady }: { lux: number; onSteady: () => void }): null {
  const seen = useRef<number[]>([]);
  useTick(LOOKS_A_SECOND, () => {
    const looks = seen.current.push(lux);
    if (looks >= holdDelayS.get() * LOOKS_A_SECOND && isSteady(seen.current)) onSteady();
  });
  return null;
}

const adviceFor = (id: LiveSourceId, phone = 'the phone'): string =>
  id === 'sensor' ? `Lay ${phone} face up where you stand.` : AIMS[id];

/** Takes the point by itself once the reading is steady, and beeps, as the user has stepped away. */
export function LiveTaker({
  unit,
  task,
  source,
  wanted,
  onTake,
  onCancel,
  children,
}: Props & { task: Task; source: LiveSourceId }): ReactElement {
  useAwake();
  const { id, samples, profile, phone } = useLightSource(source);
  const isStale = useStaleReason() !== null;
  const { sample, error } = useMeter(samples);
  const reading = sample &&
    !isStale && { lux: calibrated(profile, sample.raw), saturated: sample.saturated };
  const calibration = profile ? { name: profile.name, gain: gainOf(profile) } : null;

  function take(): void {
    if (!reading) return;
    beep({ hz: 1320 });
    attempt(() => onTake({ ...reading, source: id, phone, calibration }));
  }

  return (
    <>
      {wanted && reading && <SteadyWatch key={wanted} lux={reading.lux} onSteady={take} />}
      <SourceBar />
      {wanted && !phone && source !== 'back' && <TiltWarning />}
      <Across style={styles.status}>
        {source !== 'sensor' && <CameraThumbnail />}
        <Text testID="survey-reading" variant="title" tabular maxFontSizeMultiplier={1.3}>
          {reading ? formatLevel(unit, reading, task) : NO_VALUE}
        </Text>
        <View aria-live="polite" style={styles.advice}>
          <Text variant="helper" tone={error ? 'danger' : 'faint'} maxFontSizeMultiplier={1.3}>
            {error ??
              (wanted ? 'Keep your shadow off. It beeps once steady.' : adviceFor(id, phone))}
          </Text>
        </View>
      </Across>
      {wanted ? (
        <Across>
          <Button grow label="Cancel" onPress={onCancel} />
          <Button grow kind="primary" label="Take now" disabled={!reading} onPress={take} />
        </Across>
      ) : (
        children
      )}
    </>
  );
}

function TypedLevel({ unit, onTake, onCancel }: Props): ReactElement {
  const input = useNumberInput(lightRules(unit));

  async function take(): Promise<void> {
    const typed = input.check();
    if (typed === null) return;
    const lux = unit.toBase(typed);
    await onTake({ lux, saturated: false, source: 'typed' });
  }

  return (
    <>
      <NumberField
        autoFocus
        label="Light level"
        input={input}
        onSubmitEditing={() => attempt(take)}
      />
      <Across>
        <Button grow label="Cancel" onPress={onCancel} />
        <Button grow kind="primary" label="Save point" onPress={take} />
      </Across>
    </>
  );
}

/** For readings from another meter. */
export function TypedTaker(props: Props): ReactNode {
  return props.wanted ? <TypedLevel {...props} /> : props.children;
}

const styles = StyleSheet.create({
  status: { minHeight: 40, gap: space.md, paddingHorizontal: space.xs },
  advice: { flex: 1, alignItems: 'flex-end' },
});

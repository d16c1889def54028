import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { formatFixed } from '@/core/numbers/format';
import { length } from '@/core/units';
import { haptic } from '@/device/haptics';
import { definePreference, usePreferenceValue } from '@/records/preferences';
import { unitSystem } from '@/runtime/settings';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { CameraView } from '@/ui/camera/CameraView';
import { Across } from '@/ui/layout';
import { NumberField, useNumberInput } from '@/ui/fields/NumberField';
import { Reading, StatStrip } from '@/ui/display/Reading';
import { EstimateLabel, Hint } from '@/ui/display/states';
import { useAwake } from '@/ui/hooks/useActive';
import { useCamera } from '@/ui/camera/useCamera';
import { Crosshair } from './controls';
import { answersFrom, nextMarkProblem } from './sighting';
import { useElevation } from './useElevation';

/** In metres. */
const phoneHeight = definePreference('phoneHeight', v.nullable(v.number()), null);

// The lower limits catch a height typed in metres or feet.
const UNITS = {
  metric: { typed: length.cm, shown: length.m, min: 10, max: 10_000 },
  imperial: { typed: length.in, shown: length.ft, min: 8, max: 4000 },
};

const AIM_AT_BASE = 'Aim at the base, where it meets the ground';
const MARKED = 'Base and top are marked';
const STEPS = {
  Height: [AIM_AT_BASE, 'Now aim at the top', MARKED],
  Distance: [AIM_AT_BASE, 'That is the distance. For the height too, aim at the top', MARKED],
};

/** Height and Distance take the same two sightings, and differ in which answer is shown large. */
export function SightingScreen({ goal }: { goal: 'Height' | 'Distance' }): ReactElement {
  const { typed, shown, min, max } = UNITS[usePreferenceValue(unitSystem)];
  const remembered = usePreferenceValue(phoneHeight);
  const input = useNumberInput(
    { min, max, unit: typed.symbol },
    remembered === null ? undefined : Number(typed.fromBase(remembered).toFixed(1)),
  );
  const state = useCamera();
  const elevation = useElevation();
  const [marks, setMarks] = useState<number[]>([]);
  /** The last mark was refused. The reason shows for as long as it holds. */
  const [refused, setRefused] = useState(false);
  useAwake();

  const metres = input.value === null ? null : typed.toBase(input.value);
  const problem =
    metres === null ? 'Enter the phone’s height first.' : nextMarkProblem(marks, elevation);
  if (refused && !problem) setRefused(false);
  const showsProblem = refused || (metres === null && marks.length > 0);
  const answers = answersFrom(metres, [...marks, elevation]);
  const show = (value: number | null): string =>
    value === null ? '–' : formatFixed(shown.fromBase(value), 2);
  const other = goal === 'Height' ? 'Distance' : 'Height';

  async function mark(): Promise<void> {
    input.check();
    setRefused(problem !== null);
    haptic(problem ? 'warn' : 'succeed');
    if (problem || elevation === null) return;
    setMarks([...marks, elevation]);
    await phoneHeight.set(metres);
  }

  function restart(): void {
    setMarks([]);
    setRefused(false);
  }

  return (
    <ToolScreen
      footer={
        <>
          {showsProblem ? (
            <Hint tone="danger">{problem}</Hint>
          ) : (
            <Hint>{STEPS[goal][marks.length]}</Hint>
          )}
          <Across>
            {marks.length > 0 && <Button grow label="Start again" onPress={restart} />}
            {marks.length < 2 && (
              <Button
                grow
                kind="primary"
                label={marks.length === 0 ? 'Mark base' : 'Mark top'}
                disabled={elevation === null}
                onPress={mark}
              />
            )}
          </Across>
          <EstimateLabel />
        </>
      }
    >
      <NumberField label="Phone’s height above the ground" input={input} />
      <CameraView {...state}>
        <Crosshair />
      </CameraView>
      <Reading value={show(answers[goal])} unit={shown.symbol} />
      <StatStrip
        stats={[
          { label: 'Angle', value: elevation === null ? '–' : `${formatFixed(elevation, 1)}°` },
          { label: other, value: `${show(answers[other])} ${shown.symbol}` },
        ]}
      />
    </ToolScreen>
  );
}

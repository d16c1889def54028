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
import { baseProblem, distanceTo, heightOf, topProblem } from './sighting';
import { useElevation } from './useElevation';

/** In metres. */
const phoneHeight = definePreference('phoneHeight', v.nullable(v.number()), null);

// The lower limits catch a height typed in metres or feet.
const UNITS = {
  metric: { typed: length.cm, shown: length.m, min: 10, max: 10_000 },
  imperial: { typed: length.in, shown: length.ft, min: 8, max: 4000 },
};

const STEPS = [
  'Aim at the base, where it meets the ground',
  'Now aim at the top',
  'Base and top are marked',
];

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
  const [problem, setProblem] = useState<string | null>(null);
  useAwake();

  const base = marks[0] ?? elevation;
  const top = marks[1] ?? (marks.length === 1 ? elevation : null);
  const metres = input.value === null ? null : typed.toBase(input.value);
  const hasBase = metres !== null && base !== null && !baseProblem(base);
  const hasTop = hasBase && top !== null && !topProblem(base, top);
  const show = (value: number): string => formatFixed(shown.fromBase(value), 2);
  const answers = {
    Distance: hasBase ? show(distanceTo(metres, base)) : null,
    Height: hasTop ? show(heightOf(metres, base, top)) : null,
  };
  const other = goal === 'Height' ? 'Distance' : 'Height';

  async function mark(): Promise<void> {
    const entered = input.check();
    if (elevation === null) return;
    const wrong =
      entered === null
        ? 'Enter the phone’s height first.'
        : marks[0] === undefined
          ? baseProblem(elevation)
          : topProblem(marks[0], elevation);
    setProblem(wrong);
    haptic(wrong ? 'warn' : 'succeed');
    if (wrong || entered === null) return;
    setMarks([...marks, elevation]);
    await phoneHeight.set(typed.toBase(entered));
  }

  function restart(): void {
    setMarks([]);
    setProblem(null);
  }

  return (
    <ToolScreen
      footer={
        <>
          {problem ? <Hint tone="danger">{problem}</Hint> : <Hint>{STEPS[marks.length]}</Hint>}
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
      <Reading value={answers[goal] ?? '–'} unit={shown.symbol} />
      <StatStrip
        stats={[
          { label: 'Angle', value: elevation === null ? '–' : `${formatFixed(elevation, 1)}°` },
          { label: other, value: answers[other] ? `${answers[other]} ${shown.symbol}` : '–' },
        ]}
      />
    </ToolScreen>
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import { LOSS_MESSAGES } from '@/device/audio/session';
import { startTone, WAVE_SHAPES, type ToneSettings } from '@/device/audio/tones';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Across, Card } from '@/ui/layout';
import { NumberField, useNumberInput } from '@/ui/fields/NumberField';
import { Reading } from '@/ui/display/Reading';
import { Segments } from '@/ui/controls/Segments';
import { Slider } from '@/ui/controls/Slider';
import { RunButton } from '../kit/RunButton';
import { useRun } from '../kit/useRun';
import { VolumeCard } from '../kit/VolumeCard';
import {
  amplitudeOf,
  FREQUENCY_HZ,
  frequencyAt,
  positionOf,
  QUIET_START_PERCENT,
  SLIDER_STEPS,
} from './scale';

const CONCERT_A = 440;
const SHAPES = WAVE_SHAPES.map((value) => ({
  value,
  label: value.charAt(0).toUpperCase() + value.slice(1),
}));

export default function ToneScreen(): ReactElement {
  const typed = useNumberInput({ ...FREQUENCY_HZ, unit: 'Hz' }, CONCERT_A);
  // The tone holds its last good frequency while another is half typed.
  const [hz, setHz] = useState(CONCERT_A);
  if (typed.value !== null && typed.value !== hz) setHz(typed.value);
  const [shape, setShape] = useState<ToneSettings['shape']>('sine');
  const [percent, setPercent] = useState(QUIET_START_PERCENT);
  const volume = amplitudeOf(percent);

  const run = useRun(async (end) => {
    const tone = await startTone({ hz, shape, volume }, (loss) => end(LOSS_MESSAGES[loss]));
    return { change: tone.change, close: tone.stop };
  });
  const { handle } = run;
  useEffect(() => handle?.change({ hz, shape, volume }), [handle, hz, shape, volume]);

  return (
    <ToolScreen
      footer={
        <Across>
          <RunButton run={run} label="Play" ready={() => typed.check() !== null} />
        </Across>
      }
    >
      <Segments label="Waveform" options={SHAPES} value={shape} onChange={setShape} />
      <Reading value={String(Number(hz.toFixed(2)))} unit="Hz" />
      <Card>
        <Slider
          label="Pitch"
          valueText={`${Math.round(hz)} Hz`}
          value={positionOf(hz)}
          min={0}
          max={SLIDER_STEPS}
          onChange={(position) => typed.reset(frequencyAt(position))}
        />
        <NumberField label="Frequency" input={typed} />
      </Card>
      <VolumeCard percent={percent} onChange={setPercent} />
    </ToolScreen>
  );
}

import type { ReactElement } from 'react';
import { Card } from '@/ui/layout';
import { Slider } from '@/ui/controls/Slider';

interface Props {
  percent: number;
  onChange: (percent: number) => void;
}

export function VolumeCard({ percent, onChange }: Props): ReactElement {
  return (
    <Card>
      <Slider
        label="Volume"
        valueText={`${percent}%`}
        value={percent}
        min={0}
        max={100}
        step={1}
        onChange={onChange}
      />
    </Card>
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { Slider } from '@/ui/controls/Slider';
import { SIZES, TOOLS, type Brush } from './brush';

interface Props extends Pick<ComponentProps<typeof Slider>, 'hideLabel' | 'style' | 'onDone'> {
  brush: Brush;
  onChange: (brush: Brush) => void;
}

export function SizeSlider({ brush, onChange, ...rest }: Props): ReactElement | null {
  const { sized } = TOOLS[brush.tool];
  if (!sized) return null;
  const [min, max] = SIZES[sized];
  return (
    <Slider
      key={sized}
      label="Size"
      valueText={`${brush.sizes[sized]} pt`}
      value={brush.sizes[sized]}
      min={min}
      max={max}
      step={1}
      onChange={(size) => onChange({ ...brush, sizes: { ...brush.sizes, [sized]: size } })}
      {...rest}
    />
  );
}

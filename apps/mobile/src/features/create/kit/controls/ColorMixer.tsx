import { colord, type HslColor } from 'colord';
import { useState, type ReactElement } from 'react';
import { Card } from '@/ui/layout';
import { Slider } from '@/ui/Slider';
import { TextField } from '@/ui/TextField';

const CHANNELS = [
  { key: 'h', label: 'Hue', max: 360, unit: '°' },
  { key: 's', label: 'Saturation', max: 100, unit: '%' },
  { key: 'l', label: 'Lightness', max: 100, unit: '%' },
] as const;

const HEX = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;

/** Any colour, by sliders or by its hex code. */
export function ColorMixer({
  color,
  onChange,
}: {
  color: string;
  onChange: (color: string) => void;
}): ReactElement {
  // Black has no hue, so the sliders keep their own values for as long as those give the colour.
  const [slid, setSlid] = useState<HslColor>();
  const [typed, setTyped] = useState<{ text: string; color: string }>();
  const hsl = slid && colord(slid).toHex() === color ? slid : colord(color).toHsl();
  const text = typed?.color === color ? typed.text : color;

  function slide(key: keyof HslColor, value: number): void {
    const grey = key === 'h' && (hsl.s < 15 || hsl.l < 12 || hsl.l > 95);
    const next = { ...(grey ? { h: 0, s: 75, l: 50 } : hsl), [key]: value };
    setSlid(next);
    onChange(colord(next).toHex());
  }

  function type(next: string): void {
    const digits = HEX.exec(next.trim())?.[1];
    const meant = digits ? colord(`#${digits}`).toHex() : color;
    setTyped({ text: next, color: meant });
    onChange(meant);
  }

  return (
    <Card>
      {CHANNELS.map(({ key, label, max, unit }) => (
        <Slider
          key={key}
          label={label}
          valueText={`${hsl[key]}${unit}`}
          value={hsl[key]}
          min={0}
          max={max}
          step={1}
          onChange={(value) => slide(key, value)}
        />
      ))}
      <TextField
        label="Hex code"
        value={text}
        onChangeText={type}
        error={
          HEX.test(text.trim()) ? undefined : 'Use six digits or letters A to F, such as #4c3fcb'
        }
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Card>
  );
}

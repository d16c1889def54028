import { colord, type HslColor } from 'colord';
import { useState, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Card } from '@/ui/layout';
import { Slider } from '@/ui/controls/Slider';
import { TextField } from '@/ui/fields/TextField';

const CHANNELS = [
  { key: 'h', label: 'Hue', max: 360, unit: '°' },
  { key: 's', label: 'Saturation', max: 100, unit: '%' },
  { key: 'l', label: 'Lightness', max: 100, unit: '%' },
] as const;

const HEX = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;

const RAMP_STOPS = [0, 1, 2, 3, 4, 5, 6].map((sixth) => sixth / 6);

/** A grey has no hue to turn, so choosing one starts from a clear colour. */
function slidTo(hsl: HslColor, key: keyof HslColor, value: number): HslColor {
  const grey = key === 'h' && (hsl.s < 15 || hsl.l < 12 || hsl.l > 95);
  return { ...(grey ? { h: 0, s: 75, l: 50 } : hsl), [key]: value };
}

/** The colour that each place along a slider gives. */
function Ramp({ id, colorAt }: { id: string; colorAt: (share: number) => HslColor }): ReactElement {
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={id}>
          {RAMP_STOPS.map((share) => (
            <Stop key={share} offset={share} stopColor={colord(colorAt(share)).toHex()} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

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
    const next = slidTo(hsl, key, value);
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
          track={<Ramp id={label} colorAt={(share) => slidTo(hsl, key, share * max)} />}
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

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Card, SectionTitle } from '@/ui/layout';
import { Segments } from '@/ui/controls/Segments';
import { Sheet } from '@/ui/dialogs/Sheet';
import { Slider } from '@/ui/controls/Slider';
import { radius, space } from '@/ui/theme';
import { UNIT } from '../ink/geometry';
import { makeMark, type Mark } from '../ink/mark';
import { StrokeBuilder, type Sample } from '../ink/StrokeBuilder';
import { paperColor, type Paper } from '../sketch/paper';
import { MarkPaths } from '../view/InkLayers';
import { colorOf, PALETTE, toolOf, TOOLS, type Brush } from './brush';
import { ColorMixer } from './ColorMixer';
import { SizeSlider } from './SizeSlider';
import { Swatch } from './Swatch';

const PREVIEW = { width: 280, height: 88 };

/** A wave from an unsteady hand, so that smoothing shows too. */
function sampleStroke(brush: Brush): Mark {
  const tool = toolOf(brush);
  const size = 'size' in tool ? tool.size : 8;
  const sample = (share: number): Sample => ({
    x: (36 + share * (PREVIEW.width - 72)) * UNIT,
    y:
      (PREVIEW.height / 2 - 12 * Math.sin(share * 2 * Math.PI) + 0.5 * Math.sin(share * 170)) *
      UNIT,
    pressure: 0.1 + 0.7 * Math.sin(share * Math.PI),
    time: share * 1000,
  });
  const options = {
    radius: (size * UNIT) / 2,
    varies: brush.tool === 'pen',
    smoothing: brush.smoothing,
  };
  const builder = new StrokeBuilder(sample(0), { ...options, pixel: UNIT });
  for (let step = 1; step <= 80; step++) builder.add(sample(step / 80));
  const color = tool.kind === 'eraser' ? '#c9ccd3' : colorOf(brush);
  return makeMark(
    { order: 0, frame: 0, color, highlight: brush.tool === 'highlighter', spine: builder.finish() },
    0,
  );
}

interface Props {
  brush: Brush;
  paper: Paper;
  /** Offers smoothing. */
  full?: boolean;
  onChange: (brush: Brush) => void;
  onColor: (color: string) => void;
  onClose: () => void;
}

function Colors({ brush, paper, onColor }: Omit<Props, 'onClose'>): ReactElement {
  const [mixing, setMixing] = useState(false);
  const color = colorOf(brush);
  const swatches = (label: string, colors: string[]): ReactElement => (
    <Card role="radiogroup" aria-label={label} style={styles.swatches}>
      {colors.map((each) => (
        <Swatch key={each} color={each} paper={paper} chosen={each === color} onPress={onColor} />
      ))}
    </Card>
  );
  return (
    <>
      <Segments
        label="Colours"
        options={[
          { value: false, label: 'Palette' },
          { value: true, label: 'Any colour' },
        ]}
        value={mixing}
        onChange={setMixing}
      />
      {mixing ? (
        <ColorMixer color={color} onChange={onColor} />
      ) : (
        <>
          {swatches('Palette', Object.values(PALETTE))}
          <SectionTitle>Recent</SectionTitle>
          {swatches('Recent colours', brush.recent)}
        </>
      )}
    </>
  );
}

export function BrushSheet({ onClose, ...props }: Props): ReactElement {
  const { brush, paper, full, onChange } = props;
  const { kind } = toolOf(brush);
  const { width, height } = PREVIEW;
  return (
    <Sheet
      open
      title={TOOLS[brush.tool].sized ? TOOLS[brush.tool].label : 'Colour'}
      onClose={onClose}
    >
      <View aria-hidden style={[styles.preview, { backgroundColor: paperColor(paper) }]}>
        <Svg width={width} height={height} viewBox={`0 0 ${width * UNIT} ${height * UNIT}`}>
          <MarkPaths marks={[sampleStroke(brush)]} paper={paper} />
        </Svg>
      </View>
      <SizeSlider brush={brush} onChange={onChange} />
      {full && kind === 'pen' && (
        <Slider
          label="Smoothing"
          valueText={`${Math.round(brush.smoothing * 100)}%`}
          value={brush.smoothing * 100}
          min={0}
          max={100}
          step={5}
          onChange={(percent) => onChange({ ...brush, smoothing: percent / 100 })}
        />
      )}
      {kind !== 'eraser' && <Colors {...props} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', borderRadius: radius.card },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, padding: space.sm },
});

import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Segments } from '@/ui/controls/Segments';
import { Text } from '@/ui/display/Text';
import { Across, Card } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import { formatIn, type ShownUnit } from '../../kit/shownUnit';
import { formatRoad } from '../gps/roadUnits';
import { hasPlace, type TrackFix } from '../gps/track';
import type { Gate } from './lapTimer';
import { outlineOf, type Shading } from './outline';
import { lineAt, type StartLine } from './startLine';

interface Props {
  track: TrackFix[];
  gate: Gate | null;
  unit: ShownUnit;
  /** Makes a tap choose the line. */
  onLine?: (line: StartLine) => void;
}

const HEIGHT = 260;
/** From low to high. Each is lighter than the last, and shows on both a light and a dark card. */
const COLOURS = ['#4F5BD5', '#7E57D6', '#B04FC4', '#DB4F96', '#F2625F', '#F5832E', '#E8A400'];
const SHADINGS = [
  { value: 'speed', label: 'By speed' },
  { value: 'load', label: 'By g' },
] as const;
/** A bar across the track, and an arrow the way that it is driven. */
const LINE_MARK = 'M-12 0H12M-5 -6L0 -12L5 -6';

export function TrackOutline({ track, gate, unit, onLine }: Props): ReactElement {
  const { main } = useColors();
  const [width, setWidth] = useState(0);
  const [shading, setShading] = useState<Shading>('speed');
  const { bands, low, high, pointOf } = useMemo(
    () => outlineOf(width > 0 ? track : [], shading, COLOURS.length, width, HEIGHT),
    [track, shading, width],
  );
  const format = (value: number): string =>
    shading === 'speed' ? formatRoad('speed', value) : `${formatIn(unit, value)} ${unit.symbol}`;

  function choose(tap: { x: number; y: number }): void {
    const placed = track.filter(hasPlace);
    const away = placed.map(pointOf).map(([x, y]) => Math.hypot(x - tap.x, y - tap.y));
    const nearest = away.indexOf(away.reduce((least, each) => Math.min(least, each)));
    onLine?.(lineAt(placed[nearest] as TrackFix, placed[nearest - 1]));
  }

  return (
    <Card>
      <GestureDetector
        gesture={Gesture.Tap().runOnJS(true).enabled(Boolean(onLine)).onEnd(choose)}
        touchAction="pan-y"
      >
        <View
          testID="track-outline"
          role="img"
          aria-label="The track’s outline, with north up"
          collapsable={false}
          style={{ height: HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg
            width={width}
            height={HEIGHT}
            style={StyleSheet.absoluteFill}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {bands.map((path, band) => (
              <Path key={band} d={path} stroke={COLOURS[band]} strokeWidth={4} />
            ))}
            {gate && width > 0 && (
              <Path
                d={LINE_MARK}
                transform={`translate(${pointOf(gate).join(' ')}) rotate(${gate.heading})`}
                stroke={main}
                strokeWidth={2.5}
              />
            )}
          </Svg>
        </View>
      </GestureDetector>
      <Across>
        <Text variant="helper" tone="faint" tabular>
          {format(low)}
        </Text>
        <View style={styles.scale}>
          {COLOURS.map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.band, { backgroundColor }]} />
          ))}
        </View>
        <Text variant="helper" tone="faint" tabular>
          {format(high)}
        </Text>
      </Across>
      <Segments label="Colour" options={SHADINGS} value={shading} onChange={setShading} />
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { flex: 1, flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
  band: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/ui/theme';
import { Sliding } from '../../kit/dials/motion';
import { CHART_HZ, NEEDLE_HZ } from '../../kit/paces';
import { useDialSize } from '../../kit/SensorLayout';
import { placeOf, reachOf, taperThrough } from './circleGeometry';
import type { DriveView } from './driveGauge';
import { GripCircle, scaleOf } from './GripCircle';
import { useFeed, type Feed } from '../live/useGauges';

const DOT = 18;
const FRESH_POINTS = 18;

interface TrailProps {
  feed: Feed<DriveView>;
  size: number;
  reach: number;
}

/** Older stretches are thinner and fainter. The dot glides along the newest. */
function Trail({ feed, size, reach }: TrailProps): ReactElement | null {
  const { accent } = useColors();
  const { trail, sample } = useFeed(feed, NEEDLE_HZ);
  const present = trail.at(-1);
  if (!sample || !present) return null;
  const scale = scaleOf(size, reach);
  const [x, y] = placeOf(present, scale);
  return (
    <>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path d={taperThrough(trail, scale, 11)} fill={accent} fillOpacity={0.35} />
        <Path
          d={taperThrough(trail.slice(-FRESH_POINTS), scale, 8)}
          fill={accent}
          fillOpacity={0.7}
        />
      </Svg>
      <View style={styles.dotArea}>
        <Sliding x={() => x - DOT / 2} y={() => y - DOT / 2}>
          <View testID="drive-dot" style={[styles.dot, { backgroundColor: accent }]} />
        </Sliding>
      </View>
    </>
  );
}

export function FrictionCircle({ feed }: { feed: Feed<DriveView> }): ReactElement {
  const size = useDialSize();
  const { envelope } = useFeed(feed, CHART_HZ);
  return (
    <View>
      <GripCircle size={size} envelope={envelope} />
      <Trail feed={feed} size={size} reach={reachOf(envelope)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The sliding layer sticks out, and would make the page scroll.
  dotArea: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2 },
});

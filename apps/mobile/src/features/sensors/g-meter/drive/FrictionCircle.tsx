import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '@/ui/theme';
import { useDialSize } from '../../kit/SensorLayout';
import { placeOf, reachOf, taperThrough } from './circleGeometry';
import type { DriveView } from './driveGauge';
import { GripCircle, scaleOf } from './GripCircle';
import { useFeed, type Feed } from '../live/useGauges';

const DRAW_HZ = 25;
const FRESH_POINTS = 18;

interface TrailProps {
  feed: Feed<DriveView>;
  size: number;
  reach: number;
}

/** The only part that is drawn at a high rate. Older stretches are thinner and fainter. */
function Trail({ feed, size, reach }: TrailProps): ReactElement | null {
  const { accent } = useColors();
  const { trail, sample } = useFeed(feed, DRAW_HZ);
  const present = trail.at(-1);
  if (!sample || !present) return null;
  const scale = scaleOf(size, reach);
  const [cx, cy] = placeOf(present, scale);
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Path d={taperThrough(trail, scale, 11)} fill={accent} fillOpacity={0.35} />
      <Path
        d={taperThrough(trail.slice(-FRESH_POINTS), scale, 8)}
        fill={accent}
        fillOpacity={0.7}
      />
      <Circle testID="drive-dot" cx={cx} cy={cy} r={9} fill={accent} />
    </Svg>
  );
}

export function FrictionCircle({ feed }: { feed: Feed<DriveView> }): ReactElement {
  const size = useDialSize();
  const { envelope } = useFeed(feed, 2);
  return (
    <View>
      <GripCircle size={size} envelope={envelope} />
      <Trail feed={feed} size={size} reach={reachOf(envelope)} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/ui/theme';
import { CHART_HZ } from '../../kit/paces';
import { useDialSize } from '../../kit/SensorLayout';
import { useTick } from '../../kit/useSamples';
import { discAt, placeOf, reachOf, taperThrough, type CircleScale } from './circleGeometry';
import type { DriveView } from './driveGauge';
import { GripCircle, scaleOf } from './GripCircle';
import { useFeed, type Feed } from '../live/useGauges';

/** A shape cannot glide as a needle does, so it is drawn this often, with no commit. */
const TRAIL_HZ = 20;
/** So that it never shares a frame with the figures. */
const TRAIL_LATE_MS = 500 / TRAIL_HZ;
const DOT_RADIUS = 9;
const FRESH_POINTS = 18;
const NO_SHAPES = { whole: 'M0,0', fresh: 'M0,0', dot: 'M0,0' };

type Shapes = typeof NO_SHAPES;

function shapesOf({ sample, trail }: DriveView, scale: CircleScale): Shapes {
  const places = trail.map((point) => placeOf(point, scale));
  const present = places.at(-1);
  if (!sample || !present) return NO_SHAPES;
  return {
    whole: taperThrough(places, 11),
    fresh: taperThrough(places.slice(-FRESH_POINTS), 8),
    dot: discAt(present, DOT_RADIUS),
  };
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ShapeProps {
  shapes: SharedValue<Shapes>;
  name: keyof Shapes;
  opacity: number;
}

function Shape({ shapes, name, opacity }: ShapeProps): ReactElement {
  const { accent } = useColors();
  const drawn = useAnimatedProps(() => ({ d: shapes.get()[name] }));
  return (
    <AnimatedPath
      testID={`drive-${name}`}
      animatedProps={drawn}
      fill={accent}
      fillOpacity={opacity}
    />
  );
}

interface TrailProps {
  feed: Feed<DriveView>;
  size: number;
  reach: number;
}

/** Older stretches are thinner and fainter. */
function Trail({ feed, size, reach }: TrailProps): ReactElement {
  const shapes = useSharedValue(NO_SHAPES);
  useTick(
    TRAIL_HZ,
    () => shapes.set(shapesOf(feed.held ?? feed.read(), scaleOf(size, reach))),
    TRAIL_LATE_MS,
  );
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Shape shapes={shapes} name="whole" opacity={0.35} />
      <Shape shapes={shapes} name="fresh" opacity={0.7} />
      <Shape shapes={shapes} name="dot" opacity={1} />
    </Svg>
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

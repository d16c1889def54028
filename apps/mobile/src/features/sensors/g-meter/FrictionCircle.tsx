import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '@/ui/theme';
import { useDialSize } from '../kit/SensorLayout';
import { DialLabel } from './DialLabel';
import type { DriveView, RoadPoint } from './driveGauge';
import { useFeed, type Feed } from './useGauges';

const MARGIN = 18;
const DOT = 9;
const DRAW_HZ = 30;
/** The g between rings. The smallest that holds the peak in three rings is used. */
const RING_STEPS = [0.2, 0.4, 0.6, 1, 2, 4, 12];
const FADES = 5;

interface Scale {
  size: number;
  /** The g at the outer ring. */
  reach: number;
}

/** Braking is up, as the driver is thrown. */
function placeOf({ ahead, right }: RoadPoint, { size, reach }: Scale): [number, number] {
  const perG = (size / 2 - MARGIN) / Math.max(reach, Math.hypot(ahead, right));
  return [size / 2 + right * perG, size / 2 + ahead * perG];
}

function lineThrough(points: readonly RoadPoint[], scale: Scale): string {
  const places = points.map((point) => placeOf(point, scale).map((part) => part.toFixed(1)));
  return places.length > 0 ? `M${places.join('L')}` : 'M0,0';
}

function Rings({ size }: { size: number }): ReactElement {
  const { card, hairline } = useColors();
  const [middle, radius] = [size / 2, size / 2 - MARGIN];
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      {[3, 2, 1].map((ring) => (
        <Circle
          key={ring}
          cx={middle}
          cy={middle}
          r={(radius * ring) / 3}
          fill={ring === 3 ? card : 'none'}
          stroke={hairline}
          strokeWidth={1.2}
        />
      ))}
      <Path
        d={`M${MARGIN},${middle}h${2 * radius}M${middle},${MARGIN}v${2 * radius}`}
        stroke={hairline}
      />
    </Svg>
  );
}

function Labels({ size, reach }: Scale): ReactElement {
  const [middle, radius] = [size / 2, size / 2 - MARGIN];
  return (
    <>
      <DialLabel x={middle} y={8}>
        Brake
      </DialLabel>
      <DialLabel x={middle} y={size - 8}>
        Accelerate
      </DialLabel>
      <DialLabel x={8} y={middle}>
        L
      </DialLabel>
      <DialLabel x={size - 8} y={middle}>
        R
      </DialLabel>
      {[1, 2, 3].map((ring) => (
        <DialLabel key={ring} x={middle + 20} y={middle - (radius * ring) / 3 + 12}>
          {`${Number(((reach * ring) / 3).toFixed(1))} g`}
        </DialLabel>
      ))}
    </>
  );
}

function Envelope({ size, outline }: { size: number; outline: string }): ReactElement {
  const { accent } = useColors();
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Path d={outline} fill={accent} fillOpacity={0.13} />
    </Svg>
  );
}

/** The only part that is drawn at a high rate. Older stretches are thinner and fainter. */
function Trail({ feed, size, reach }: Scale & { feed: Feed<DriveView> }): ReactElement | null {
  const { accent } = useColors();
  const { trail, sample } = useFeed(feed, DRAW_HZ);
  const present = trail.at(-1);
  if (!sample || !present) return null;
  const [cx, cy] = placeOf(present, { size, reach });
  const stretch = Math.ceil(trail.length / FADES);
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      {Array.from({ length: FADES }, (_, age) => (
        <Path
          key={age}
          d={lineThrough(trail.slice(age * stretch), { size, reach })}
          fill="none"
          stroke={accent}
          strokeOpacity={0.14 + age * 0.08}
          strokeWidth={2 + age}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Circle testID="drive-dot" cx={cx} cy={cy} r={DOT} fill={accent} />
    </Svg>
  );
}

export function FrictionCircle({ feed }: { feed: Feed<DriveView> }): ReactElement {
  const size = useDialSize();
  const { envelope, max } = useFeed(feed, 2);
  const reach = 3 * (RING_STEPS.find((step) => !(max > 3 * step)) ?? 12);
  return (
    <View
      accessible
      role="img"
      aria-label="Friction circle. Braking is up, and a right turn is to the right."
      style={{ width: size, height: size }}
    >
      <Rings size={size} />
      <Envelope size={size} outline={`${lineThrough(envelope, { size, reach })}Z`} />
      <Labels size={size} reach={reach} />
      <Trail feed={feed} size={size} reach={reach} />
    </View>
  );
}

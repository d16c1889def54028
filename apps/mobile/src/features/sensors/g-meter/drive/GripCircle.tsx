import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '@/ui/theme';
import { outlineOf, reachOf, ringLabel, RINGS, type CircleScale } from './circleGeometry';
import { DialLabel } from '../live/DialLabel';
import type { RoadPoint } from './grip';

const MARGIN = 18;

export const scaleOf = (size: number, reach: number): CircleScale => ({
  middle: size / 2,
  radius: size / 2 - MARGIN,
  reach,
});

function Rings({ size, outline }: { size: number; outline: string }): ReactElement {
  const { card, hairline, accent } = useColors();
  const { middle, radius } = scaleOf(size, 1);
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Circle cx={middle} cy={middle} r={radius} fill={card} />
      {RINGS.map((ring) => (
        <Circle
          key={ring}
          cx={middle}
          cy={middle}
          r={(radius * ring) / 3}
          fill="none"
          stroke={hairline}
          strokeWidth={1.2}
        />
      ))}
      <Path
        d={`M${MARGIN},${middle}h${2 * radius}M${middle},${MARGIN}v${2 * radius}`}
        stroke={hairline}
      />
      <Path
        d={outline}
        fill={accent}
        fillOpacity={0.13}
        stroke={accent}
        strokeOpacity={0.45}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function Labels({ size, reach }: { size: number; reach: number }): ReactElement {
  const { middle, radius } = scaleOf(size, reach);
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
      {RINGS.map((ring) => (
        // Cars accelerate least, so the trail crosses these least on that side.
        <DialLabel key={ring} x={middle + 18} y={middle + (radius * ring) / 3 - 13}>
          {ringLabel(ring, reach)}
        </DialLabel>
      ))}
    </>
  );
}

/** The friction circle, with the grip that has been used. */
export function GripCircle({
  size,
  envelope,
}: {
  size: number;
  envelope: readonly RoadPoint[];
}): ReactElement {
  const reach = reachOf(envelope);
  return (
    <View
      accessible
      role="img"
      aria-label="Friction circle. Braking is up, and a right turn is to the right."
      style={{ width: size, height: size }}
    >
      <Rings size={size} outline={outlineOf(envelope, scaleOf(size, reach))} />
      <Labels size={size} reach={reach} />
    </View>
  );
}

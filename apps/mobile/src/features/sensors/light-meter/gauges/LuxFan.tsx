import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { Icon } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { useColors } from '@/ui/theme';
import { arcPath, pointAt, steps, ticksPath } from '../../kit/dials/geometry';
import type { ShownUnit } from '../../kit/shownUnit';
import { percent } from './LevelBar';
import { GAUGE_DECADES, gaugeMarks, gaugePlace, sceneLike } from '../reading/lux';

const RAYS_A_DECADE = 8;
const LAST_RAY = GAUGE_DECADES * RAYS_A_DECADE;
const END_DEGREES = 68;
/** The part of the drawing that shows. The fan's centre, at 0 0, lies behind the reading. */
const BOX = { x: -190, y: -194, width: 380, height: 146 };
const RADIUS = { scene: 88, range: 135, ray: 144, tip: 162, decadeTip: 168, label: 181 };
/** A label at the side stands further out by half its width. */
const LETTER_WIDTH = 6;
const SUNLIGHT = '#F5A623';

const angleOf = (ray: number): number => ((2 * ray) / LAST_RAY - 1) * END_DEGREES;

function raysPath(count: number): string {
  const tip = (ray: number): number => (ray % RAYS_A_DECADE ? RADIUS.tip : RADIUS.decadeTip);
  return steps(count, 1)
    .map((ray) => ticksPath([angleOf(ray)], tip(ray), RADIUS.ray))
    .join('');
}

/** Each is a ray's number, or −1 for none, so that a wavering reading redraws nothing. */
type RayProps = Record<'now' | 'least' | 'most' | 'alert', number>;

function Rays({ now, least, most, alert }: RayProps): ReactElement {
  const colors = useColors();
  const id = useId();
  const glow = pointAt(0, RADIUS.scene);
  const line = { fill: 'none', strokeWidth: 3.5, strokeLinecap: 'round' } as const;
  return (
    <Svg width="100%" height="100%" viewBox={Object.values(BOX).join(' ')}>
      <Defs>
        <LinearGradient id={`${id}day`} gradientUnits="userSpaceOnUse" x1={-70} x2={140}>
          <Stop offset={0} stopColor={colors.accent} />
          <Stop offset={1} stopColor={SUNLIGHT} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={SUNLIGHT} stopOpacity={0.55} />
          <Stop offset={1} stopColor={SUNLIGHT} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={raysPath(LAST_RAY + 1)} stroke={colors.hairline} {...line} />
      {now >= 0 && (
        <>
          <Circle cy={glow.y} r={40} fill={`url(#${id}glow)`} opacity={(now / LAST_RAY) ** 2} />
          <Path d={raysPath(now + 1)} stroke={`url(#${id}day)`} {...line} />
        </>
      )}
      {most > Math.max(0, least) && (
        <Path
          d={arcPath(angleOf(Math.max(0, least)), angleOf(most), RADIUS.range)}
          stroke={colors.faint}
          {...line}
          strokeWidth={1.5}
        />
      )}
      {alert >= 0 && (
        <Path
          d={ticksPath([angleOf(alert)], RADIUS.decadeTip + 4, RADIUS.range - 4)}
          stroke={colors.main}
          {...line}
        />
      )}
    </Svg>
  );
}

interface PlaceProps {
  ray: number;
  radius: number;
  children: ReactNode;
}

function Placed({ ray, radius, children }: PlaceProps): ReactElement {
  const { x, y } = pointAt(angleOf(ray), radius);
  const place = { left: percent((x - BOX.x) / BOX.width), top: percent((y - BOX.y) / BOX.height) };
  return <View style={[styles.placed, place]}>{children}</View>;
}

interface Props {
  unit: ShownUnit;
  lux?: number;
  minLux: number;
  maxLux: number;
  alertLux?: number;
}

/** Logarithmic, from moonlight to direct sun. It repeats the reading, so it is not spoken. */
export function LuxFan({ unit, lux, minLux, maxLux, alertLux }: Props): ReactElement {
  const rayAt = (level = 0): number =>
    level > 0 ? Math.round(gaugePlace(unit, level) * LAST_RAY) : -1;
  return (
    <View aria-hidden style={styles.fan}>
      <Rays now={rayAt(lux)} least={rayAt(minLux)} most={rayAt(maxLux)} alert={rayAt(alertLux)} />
      {gaugeMarks(unit).map((mark, decade) => (
        <Placed
          key={mark}
          ray={decade * RAYS_A_DECADE}
          radius={
            RADIUS.label + LETTER_WIDTH * mark.length * Math.abs(decade / GAUGE_DECADES - 0.5)
          }
        >
          <Text variant="fine" tone="faint" allowFontScaling={false}>
            {mark}
          </Text>
        </Placed>
      ))}
      {lux !== undefined && (
        <Placed ray={LAST_RAY / 2} radius={RADIUS.scene}>
          <Icon name={sceneLike(lux).icon} size={34} />
        </Placed>
      )}
    </View>
  );
}

const PLACED = 44;

const styles = StyleSheet.create({
  fan: { width: '100%', maxWidth: 400, aspectRatio: BOX.width / BOX.height, alignSelf: 'center' },
  placed: {
    position: 'absolute',
    width: PLACED,
    height: PLACED,
    margin: -PLACED / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

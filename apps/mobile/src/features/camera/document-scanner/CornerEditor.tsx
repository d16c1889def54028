import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Point, Size } from '@/core/images/pixels';
import { clamp } from '@/core/numbers/format';
import { TARGET, useColors } from '@/ui/theme';
import { useDrag } from '../kit/useDrag';
import { isConvex, scaledCorners, type Corners } from './pixels/corners';

const NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
/** In points, for an arrow key or a screen reader's action. */
const NUDGES: Record<string, Point | undefined> = {
  Left: { x: -2, y: 0 },
  Right: { x: 2, y: 0 },
  Up: { x: 0, y: -2 },
  Down: { x: 0, y: 2 },
};
const ACTIONS = Object.keys(NUDGES).map((name) => ({ name, label: `Move ${name.toLowerCase()}` }));

interface HandleProps {
  name: string;
  /** As shares of `shown`. */
  corner: Point;
  shown: Size;
  onMove: (corner: Point) => void;
}

function Handle({ name, corner, shown, onMove }: HandleProps): ReactElement {
  const { accent } = useColors();
  const at = { x: corner.x * shown.width, y: corner.y * shown.height };
  const moveTo = ({ x, y }: Point): void =>
    onMove({ x: clamp(x / shown.width, 0, 1), y: clamp(y / shown.height, 0, 1) });
  function nudge(way: string): void {
    const by = NUDGES[way];
    if (by) moveTo({ x: at.x + by.x, y: at.y + by.y });
  }
  const keys = { onKeyDown: ({ key }: { key: string }) => nudge(key.replace('Arrow', '')) };
  const [across, down] = [Math.round(100 * corner.x), Math.round(100 * corner.y)];
  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={`${name} corner`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={across}
      aria-valuetext={`${across}% across, ${down}% down`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
      {...keys}
      {...useDrag(at, moveTo)}
      style={[styles.handle, { left: at.x, top: at.y, borderColor: accent }]}
    />
  );
}

interface Props {
  photo: Size & { uri: string };
  corners: Corners;
  onChange: (corners: Corners) => void;
}

/** A photo, dimmed outside four corners that can be dragged. They cannot be made to cross. */
export function CornerEditor({ photo, corners, onChange }: Props): ReactElement {
  const { accent } = useColors();
  const [room, setRoom] = useState({ width: TARGET, height: TARGET });
  const scale = Math.max(
    0,
    Math.min((room.width - TARGET) / photo.width, (room.height - TARGET) / photo.height),
  );
  const shown = { width: photo.width * scale, height: photo.height * scale };
  const outline = `M${scaledCorners(corners, shown)
    .map(({ x, y }) => `${x} ${y}`)
    .join('L')}Z`;

  function move(index: number, to: Point): void {
    const next = corners.map((corner, at) => (at === index ? to : corner)) as Corners;
    if (isConvex(next)) onChange(next);
  }

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View>
        <View style={styles.picture}>
          <Image
            accessibilityLabel="The page’s photo"
            source={{ uri: photo.uri }}
            resizeMethod="resize"
            style={shown}
          />
          <Svg {...shown} style={StyleSheet.absoluteFill}>
            <Path
              d={`M0 0H${shown.width}V${shown.height}H0Z${outline}`}
              fillRule="evenodd"
              fill="#00000080"
            />
            <Path testID="page-outline" d={outline} fill="none" stroke={accent} strokeWidth={2} />
          </Svg>
        </View>
        {NAMES.map((name, index) => (
          <Handle
            key={name}
            name={name}
            corner={corners[index]!}
            shown={shown}
            onMove={(to) => move(index, to)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    minHeight: 0,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
  // The margin keeps each handle inside its parent, where Android can deliver touches to it.
  picture: { margin: TARGET / 2, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    borderWidth: 3,
    backgroundColor: '#FFFFFF40',
    boxShadow: '0 0 0 1.5px #FFFFFF',
  },
});

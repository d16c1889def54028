import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureStateManager,
  type GestureTouchEvent,
  type TouchData,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { watchKeys } from '@/device/keys';
import type { Phase } from './Touches';
import type { SurfaceProps } from './types';
import { useEdges } from './useEdges';

/** With the fields that `patches/react-native-gesture-handler` adds. A move lists every sample since the last. */
type Touch = TouchData & { stylus: boolean; eraser?: boolean; pressure: number; time: number };

/** An Apple Pencil's ordinary touch is a quarter of its greatest force, where others' is half. */
const evened = (pressure: number): number =>
  Platform.OS === 'ios' ? Math.sqrt(pressure) : pressure;

export function Surface({ active, onContact, onWheel, onKey }: SurfaceProps): ReactElement {
  const noteTouch = useEdges(active);
  const paper = useRef<View>(null);

  const listen = useEffectEvent(() =>
    watchKeys(onKey, (wheel) =>
      paper.current?.measure((_x, _y, _width, _height, left, top) =>
        onWheel({ ...wheel, x: wheel.x - left, y: wheel.y - top }),
      ),
    ),
  );
  useEffect(() => (active ? listen() : undefined), [active]);

  function hear(phase: Phase, touches: TouchData[]): void {
    for (const { id, x, y, absoluteX, stylus, eraser, pressure, time } of touches as Touch[]) {
      if (phase === 'down') noteTouch(absoluteX);
      const kind = stylus ? 'stylus' : 'finger';
      onContact(phase, {
        id,
        kind,
        eraser,
        x,
        y,
        time,
        pressure: stylus ? evened(pressure) : undefined,
      });
    }
  }

  // It never activates, which would cancel presses on the toolbars while a palm rests on the paper.
  const gesture = Gesture.Manual()
    .withTestId('paper')
    .onTouchesDown(({ changedTouches }: GestureTouchEvent) => {
      'worklet';
      scheduleOnRN(hear, 'down', changedTouches);
    })
    .onTouchesMove(({ changedTouches }: GestureTouchEvent) => {
      'worklet';
      scheduleOnRN(hear, 'move', changedTouches);
    })
    .onTouchesUp((event: GestureTouchEvent, manager: GestureStateManager) => {
      'worklet';
      scheduleOnRN(hear, 'up', event.changedTouches);
      if (event.numberOfTouches === 0) manager.fail();
    })
    .onTouchesCancelled(({ changedTouches }: GestureTouchEvent) => {
      'worklet';
      scheduleOnRN(hear, 'cancel', changedTouches);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={paper}
        accessible
        role="img"
        aria-label="Paper"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureStateManager,
  type GestureTouchEvent,
  type TouchData,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Phase } from './Touches';
import type { SurfaceProps } from './types';
import { useEdges } from './useEdges';

/** With the fields that `patches/react-native-gesture-handler` adds to each touch. */
type Touch = TouchData & { stylus: boolean; pressure: number; time: number };

export function Surface({ active, onContact }: SurfaceProps): ReactElement {
  const noteTouch = useEdges(active);

  function hear(phase: Phase, touches: TouchData[]): void {
    for (const { id, x, y, absoluteX, stylus, pressure, time } of touches as Touch[]) {
      if (phase === 'down') noteTouch(absoluteX);
      const kind = stylus ? 'stylus' : 'finger';
      onContact(phase, { id, kind, x, y, time, pressure: stylus ? pressure : undefined });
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
        accessible
        role="img"
        aria-label="Paper"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}

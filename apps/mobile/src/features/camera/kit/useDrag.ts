import { useRef } from 'react';
import type { GestureResponderHandlers } from 'react-native';
import type { Point } from '@/core/images/pixels';

/** The props of a view whose dragging moves the point `at`, which is in layout points. */
export function useDrag(at: Point, onMove: (to: Point) => void): GestureResponderHandlers {
  const grip = useRef(at);
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      grip.current = { x: pageX - at.x, y: pageY - at.y };
    },
    onResponderMove: ({ nativeEvent: { pageX, pageY } }) =>
      onMove({ x: pageX - grip.current.x, y: pageY - grip.current.y }),
  };
}

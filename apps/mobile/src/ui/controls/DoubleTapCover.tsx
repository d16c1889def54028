import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useObserved } from '../hooks/useObserved';
import { DOUBLE_TAP_REACH, guardedPlace } from './doubleTap';

const REACH = DOUBLE_TAP_REACH + 1;
/** In a browser, a click on it would take the focus from a field that has just opened. */
const KEEPS_FOCUS = {
  onMouseDown: (event: { preventDefault: () => void }) => event.preventDefault(),
};

/** Keeps a double tap's second half from what is no `Tap`: a switch, a backdrop, a field or paper. */
export function DoubleTapCover(): ReactElement | null {
  const place = useObserved(guardedPlace);
  if (!place) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      {...KEEPS_FOCUS}
      style={{
        position: 'absolute',
        left: place.x - REACH,
        top: place.y - REACH,
        width: 2 * REACH,
        height: 2 * REACH,
        // Android's gesture handler looks through a view that has no background.
        backgroundColor: '#00000001',
      }}
    />
  );
}

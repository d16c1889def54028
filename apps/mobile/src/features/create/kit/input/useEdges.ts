import { useEffect, useRef } from 'react';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { hardware } from '@/device/hardware';
import { report } from '@/device/report';

/** The widest that Android's back gesture can be set, in dp. */
const EDGE = 48;
const SWIPE_MS = 1500;

/**
 * Keeps Android's back gesture from taking strokes that start at a side. On a phone that ignores
 * the request, the swipe at least does not leave the drawing. Gives what to call as a touch lands.
 */
export function useEdges(active: boolean): (screenX: number) => void {
  const edgeTouchAt = useRef(0);

  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    hardware().claimEdges(true).catch(report);
    const back = BackHandler.addEventListener(
      'hardwareBackPress',
      () => Date.now() - edgeTouchAt.current < SWIPE_MS,
    );
    return () => {
      back.remove();
      hardware().claimEdges(false).catch(report);
    };
  }, [active]);

  return (screenX) => {
    const atEdge = screenX < EDGE || screenX > Dimensions.get('window').width - EDGE;
    edgeTouchAt.current = atEdge ? Date.now() : 0;
  };
}

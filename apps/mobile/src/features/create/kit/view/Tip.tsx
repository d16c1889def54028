import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Observable } from '@toolkit/link/observable';
import { useObserved } from '@/ui/hooks/useObserved';
import type { Camera } from '../editor/camera';
import type { WetInk } from '../editor/wetInk';
import { contains, grown, UNIT } from '../ink/geometry';
import { Layer } from './Layer';

export interface StrokeProps {
  wet: Observable<WetInk | null>;
  camera: Camera;
  color: string;
}

/** The room that a tip's layer has to grow in, in points of the screen. */
const TIP_ROOM = 64;

/** The same wet ink for as long as only its tip changes, and that stays within the room given to it. */
function steadied({ wet, camera }: Omit<StrokeProps, 'color'>): Observable<WetInk | null> {
  let shown: WetInk | null = null;
  return {
    subscribe: wet.subscribe,
    get() {
      const ink = wet.get();
      if (!ink) return null;
      if (shown?.laid !== ink.laid || !contains(shown.tip.box, ink.tip.box)) {
        shown = {
          ...ink,
          tip: { ...ink.tip, box: grown(ink.tip.box, (TIP_ROOM * UNIT) / camera.zoom) },
        };
      }
      return shown;
    },
  };
}

/** The end of a stroke in progress, which changes in every frame. */
export function Tip({ wet, camera, color }: StrokeProps): ReactElement | null {
  const ink = useObserved(useMemo(() => steadied({ wet, camera }), [wet, camera]));
  const tip = useRef<Path>(null);
  // Most frames change only this one path, and so need no render.
  useEffect(
    () =>
      wet.subscribe(() => {
        const d = wet.get()?.tip.d;
        if (d) tip.current?.setNativeProps({ d });
      }),
    [wet],
  );
  if (!ink) return null;
  return (
    <Layer camera={camera} box={ink.tip.box}>
      <Path ref={tip} d={ink.tip.d} fill={color} />
    </Layer>
  );
}

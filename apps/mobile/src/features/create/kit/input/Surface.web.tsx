import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from 'react';
import type { Contact, Phase } from './Touches';
import type { SurfaceProps } from './types';

const PHASES = {
  pointerdown: 'down',
  pointermove: 'move',
  pointerup: 'up',
  pointercancel: 'cancel',
} as const satisfies Record<string, Phase>;

const LINE_HEIGHT = 16;
const ERASER_BUTTON = 32;

function kindOf({ pointerType, button }: PointerEvent): Contact['kind'] {
  if (pointerType === 'mouse') return button > 0 ? 'grip' : 'mouse';
  return pointerType === 'pen' ? 'stylus' : 'finger';
}

/** The browser's own pointer events: Gesture Handler drops their pressure and their finer samples. */
export function Surface({ active, onContact, onWheel, onKey }: SurfaceProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);

  const listen = useEffectEvent((surface: HTMLDivElement, signal: AbortSignal) => {
    let corner = surface.getBoundingClientRect();

    function point(event: PointerEvent): void {
      if (event.target !== surface) return;
      const phase = PHASES[event.type as keyof typeof PHASES];
      // Spares each sample a mouse event of its own, and a pass through React's listeners.
      event.preventDefault();
      event.stopPropagation();
      if (phase === 'down') {
        corner = surface.getBoundingClientRect();
        surface.setPointerCapture(event.pointerId);
      }
      const kind = kindOf(event);
      const samples = phase === 'move' ? event.getCoalescedEvents?.() : undefined;
      for (const { clientX, clientY, timeStamp, pressure } of samples?.length ? samples : [event]) {
        onContact(phase, {
          id: event.pointerId,
          kind,
          eraser: (event.buttons & ERASER_BUTTON) > 0,
          x: clientX - corner.left,
          y: clientY - corner.top,
          time: timeStamp,
          pressure: kind === 'stylus' ? pressure : undefined,
        });
      }
    }

    function wheel(event: WheelEvent): void {
      event.preventDefault();
      const scale = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : LINE_HEIGHT;
      const [dx, dy] = [event.deltaX * scale, event.deltaY * scale];
      // A trackpad's pinch comes as small steps with the control key down.
      const gain = event.ctrlKey && Math.abs(dy) < 50 ? 5 : 1;
      onWheel({
        x: event.offsetX,
        y: event.offsetY,
        dx,
        dy: dy * gain,
        shift: event.shiftKey,
        control: event.ctrlKey,
      });
    }

    function press(event: KeyboardEvent): void {
      const key = event.key.toLowerCase();
      const typing =
        event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
      if (typing || !(event.ctrlKey || event.metaKey) || !['z', 'y'].includes(key)) return;
      event.preventDefault();
      onKey(key === 'y' || event.shiftKey ? 'redo' : 'undo');
    }

    // The window hears an event first, before the listeners on the document and on React's root.
    for (const type of Object.keys(PHASES) as (keyof typeof PHASES)[]) {
      window.addEventListener(type, point, { signal, capture: true });
    }
    surface.addEventListener('wheel', wheel, { signal, passive: false });
    surface.addEventListener('contextmenu', (event) => event.preventDefault(), { signal });
    window.addEventListener('keydown', press, { signal });
  });

  useEffect(() => {
    const listening = new AbortController();
    if (active && element.current) listen(element.current, listening.signal);
    return () => listening.abort();
  }, [active]);

  return <div ref={element} role="img" aria-label="Paper" style={style} />;
}

const style: CSSProperties = {
  position: 'absolute',
  inset: 0,
  cursor: 'crosshair',
  touchAction: 'none',
  userSelect: 'none',
};

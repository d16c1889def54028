import { ObservableValue } from '@toolkit/link/observable';
import { defineLiveMode } from '@/runtime/connection/meetings/liveMode';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { useObserved } from '@/ui/hooks/useObserved';
import { notify } from '@/ui/notices';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import { currentDrawing } from '../../kit/sketch/library';
import type { OpenDrawing } from '../../kit/sketch/OpenDrawing';
import { copies } from './copies';
import { drawTogetherMode } from './mode';
import type { Presence } from './Presence';
import { SharedDrawing } from './SharedDrawing';

/** The canvas has no place for a note of who left or declined, so each is a notice. */
function showNotes(meeting: Meeting): void {
  let shown: string | null = null;
  meeting.state.subscribe(() => {
    const { note } = meeting.state.get();
    if (note && note !== shown) notify(note);
    shown = note;
  });
}

export const drawTogether = defineLiveMode(
  drawTogetherMode,
  (meeting, drawing: OpenDrawing | undefined) => {
    const shared = new SharedDrawing(meeting, drawing, copies);
    showNotes(meeting);
    meeting.onEnd(
      currentDrawing.scribble.subscribe(() => {
        const isUnanswered = drawing !== undefined && meeting.members().length === 0;
        if (shared.presence.get() || isUnanswered)
          meeting.end('left', 'You left the shared drawing.');
      }),
    );
    return shared;
  },
);

const ALONE = new ObservableValue<Presence | null>(null);

/** Who else is on this editor's drawing, while it is shared. */
export function usePresence(editor: DrawingEditor): Presence | null {
  const presence = useObserved(useObserved(drawTogether.live)?.engine.presence ?? ALONE);
  return presence?.editor === editor ? presence : null;
}

import { liveEvent } from '@toolkit/link/events';
import * as v from 'valibot';
import { finiteNumber, shortText } from '@/runtime/connection/meetings/events';

/** The track is `ms` in when the host's clock reads `at`. */
const moment = { ms: finiteNumber, at: finiteNumber };

/** The file follows as a transfer named `fileName`. */
export const track = liveEvent('track', v.object({ fileName: shortText, title: shortText }));
export const trackState = liveEvent(
  'track-state',
  v.object({
    fileName: shortText,
    state: v.picklist(['loading', 'ready', 'unplayable', 'not-received', 'silenced']),
  }),
);
export const play = liveEvent('play', v.object(moment));
export const pause = liveEvent('pause', v.object(moment));
export const seek = liveEvent('seek', v.object({ ...moment, playing: v.boolean() }));

import { liveEvent } from '@toolkit/link/events';
import * as v from 'valibot';
import { shortText } from '@/runtime/connection/meetings/events';

/** Its bytes are 16 kHz, 16-bit little-endian mono samples. `last` ends the talker's turn. */
export const pttAudio = liveEvent('ptt-audio', v.object({ talker: shortText, last: v.boolean() }));

import { liveEvent } from '@toolkit/link/events';
import * as v from 'valibot';

/** Its bytes are 16 kHz, 16-bit little-endian mono samples. */
export const callAudio = liveEvent('call-audio', v.object({}));
export const mute = liveEvent('mute', v.object({ muted: v.boolean() }));

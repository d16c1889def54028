/**
 * The live modes' events. To add one, add its schema here and an example to
 * `contracts/wire/v1/events.json`. Audio and pictures travel as the message's bytes.
 */
import * as v from 'valibot';

const milliseconds = v.pipe(v.number(), v.finite());
const sequence = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const liveEvents = {
  play: v.object({ ms: milliseconds }),
  pause: v.object({ ms: milliseconds }),
  seek: v.object({ ms: milliseconds }),
  frame: v.object({ sequence }),
  snapshot: v.object({}),
  control: v.object({ action: v.picklist(['shutter', 'switch', 'torch']) }),
  'ptt-audio': v.object({ sequence }),
  'call-audio': v.object({ sequence }),
  mute: v.object({ muted: v.boolean() }),
  hangup: v.object({}),
};

export type LiveEvent = keyof typeof liveEvents;
export type LivePayload<E extends LiveEvent> = v.InferOutput<(typeof liveEvents)[E]>;

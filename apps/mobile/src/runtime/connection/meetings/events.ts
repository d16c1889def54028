import { reliableEvent, type PayloadOf } from '@toolkit/link/events';
import * as v from 'valibot';

export const LONGEST_TEXT = 300;
/** A name or a title from another phone. */
export const shortText = v.pipe(v.string(), v.maxLength(LONGEST_TEXT));
export const finiteNumber = v.pipe(v.number(), v.finite());

/** A mode, and the sender's role in it. */
const place = { mode: shortText, role: shortText };

/** With `reply`, it accepts the other end's invitation, and asks nothing of its owner. */
export const invite = reliableEvent(
  'invite',
  v.object({ ...place, reply: v.boolean(), about: v.optional(shortText, '') }),
);

const reason = v.picklist([
  'left',
  'declined',
  'busy',
  'no-answer',
  'no-permission',
  'no-hardware',
  'unknown-mode',
  'interrupted',
  'failed',
  'lost',
  'disconnected',
]);

export const hangup = reliableEvent(
  'hangup',
  v.object({ ...place, reason: v.fallback(reason, 'left') }),
);

export type EndReason = PayloadOf<typeof hangup>['reason'];

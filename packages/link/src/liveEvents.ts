/**
 * The live modes' events. To add one, add its schema here and an example to
 * `contracts/wire/v1/events.json`. Audio and pictures travel as the message's bytes.
 */
import * as v from 'valibot';

const milliseconds = v.pipe(v.number(), v.finite());
const sequence = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const name = v.pipe(v.string(), v.maxLength(300));

/** A mode, and the part that the sender plays in it. */
const modeRole = {
  mode: v.picklist(['music-group', 'cctv', 'control-device', 'walkie-talkie', 'wifi-call']),
  part: v.picklist(['camera', 'viewer', 'member']),
};

/** The track is `ms` in when the host's clock reads `at`. */
const moment = { ms: milliseconds, at: milliseconds };

export const liveEvents = {
  /** With `reply`, it accepts the other end's invitation, and asks nothing of its owner. */
  invite: v.object({ ...modeRole, reply: v.boolean() }),
  hangup: v.object({
    ...modeRole,
    reason: v.picklist([
      'left',
      'declined',
      'busy',
      'no-answer',
      'no-permission',
      'no-hardware',
      'interrupted',
      'failed',
      'lost',
    ]),
  }),

  'clock-probe': v.object({ sentAt: milliseconds }),
  'clock-reply': v.object({ sentAt: milliseconds, hostAt: milliseconds }),
  /** The file follows as a transfer named `fileName`. */
  track: v.object({ fileName: name, title: name }),
  'track-state': v.object({
    fileName: name,
    state: v.picklist(['loading', 'ready', 'unplayable', 'not-received', 'silenced']),
  }),
  play: v.object(moment),
  pause: v.object(moment),
  seek: v.object({ ...moment, playing: v.boolean() }),

  frame: v.object({ sequence, width: sequence, height: sequence }),
  'frame-ack': v.object({ sequence }),
  'camera-state': v.object({
    ready: v.boolean(),
    facing: v.picklist(['back', 'front']),
    torch: v.boolean(),
    hasTorch: v.boolean(),
    canSwitch: v.boolean(),
  }),
  'camera-fault': v.object({ fault: v.picklist(['no-torch', 'photo-failed']) }),
  snapshot: v.object({}),
  control: v.object({ action: v.picklist(['shutter', 'switch', 'torch']) }),

  /** 16 kHz, 16-bit little-endian mono samples. `last` ends the talker's turn. */
  'ptt-audio': v.object({ talker: name, last: v.boolean() }),
  'call-audio': v.object({}),
  mute: v.object({ muted: v.boolean() }),
};

export type LiveEvent = keyof typeof liveEvents;
export type LivePayload<E extends LiveEvent> = v.InferOutput<(typeof liveEvents)[E]>;

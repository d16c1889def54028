/** The live modes' events. Audio and pictures travel as the message's bytes. */
import { liveEvent } from '@toolkit/link/events';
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
  invite: liveEvent('invite', v.object({ ...modeRole, reply: v.boolean() })),
  hangup: liveEvent(
    'hangup',
    v.object({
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
  ),

  clockProbe: liveEvent('clock-probe', v.object({ sentAt: milliseconds })),
  clockReply: liveEvent('clock-reply', v.object({ sentAt: milliseconds, hostAt: milliseconds })),
  /** The file follows as a transfer named `fileName`. */
  track: liveEvent('track', v.object({ fileName: name, title: name })),
  trackState: liveEvent(
    'track-state',
    v.object({
      fileName: name,
      state: v.picklist(['loading', 'ready', 'unplayable', 'not-received', 'silenced']),
    }),
  ),
  play: liveEvent('play', v.object(moment)),
  pause: liveEvent('pause', v.object(moment)),
  seek: liveEvent('seek', v.object({ ...moment, playing: v.boolean() })),

  frame: liveEvent('frame', v.object({ sequence, width: sequence, height: sequence })),
  frameAck: liveEvent('frame-ack', v.object({ sequence })),
  cameraState: liveEvent(
    'camera-state',
    v.object({
      ready: v.boolean(),
      facing: v.picklist(['back', 'front']),
      torch: v.boolean(),
      hasTorch: v.boolean(),
      canSwitch: v.boolean(),
    }),
  ),
  cameraFault: liveEvent(
    'camera-fault',
    v.object({ fault: v.picklist(['no-torch', 'photo-failed']) }),
  ),
  snapshot: liveEvent('snapshot', v.object({})),
  control: liveEvent('control', v.object({ action: v.picklist(['shutter', 'switch', 'torch']) })),

  /** 16 kHz, 16-bit little-endian mono samples. `last` ends the talker's turn. */
  pttAudio: liveEvent('ptt-audio', v.object({ talker: name, last: v.boolean() })),
  callAudio: liveEvent('call-audio', v.object({})),
  mute: liveEvent('mute', v.object({ muted: v.boolean() })),
};

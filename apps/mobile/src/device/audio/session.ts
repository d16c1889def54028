import { oneAtATime } from '@/core/async';
import { UserError } from '@/core/errors';
import { report } from '@/device/report';
import { audioSystem } from './system';
import type { AudioPurpose, SystemEvent } from './system/types';

export type { AudioPurpose };

/** Why sound stopped unasked. `replaced` is another tool of this app taking over. */
export type AudioLoss = 'interrupted' | 'replaced' | 'unplugged' | 'paused' | 'failed';

export const LOSS_MESSAGES: Record<AudioLoss, string> = {
  interrupted: 'A call or another app took over the sound.',
  replaced: 'Another tool took over the sound.',
  unplugged: 'The headphones or speaker were disconnected.',
  paused: 'Paused from the notification.',
  failed: 'The microphone stopped working.',
};

interface Claim {
  purpose: AudioPurpose;
  onLost: (reason: AudioLoss) => void;
  onRegained?: () => void;
}

// The first of these that is held decides how the session is set.
const RANKED: AudioPurpose[] = [
  'voice',
  'record',
  'monitor',
  'dictation',
  'measure',
  'playback',
  'alert',
];

// What the user would hate to lose by opening another tool. Only a call outranks them.
const BUSY: Partial<Record<AudioPurpose, string>> = {
  voice: 'A call, the walkie-talkie or CCTV is using the sound. End it first.',
  record: 'A recording is in progress. Stop it first.',
};

const claims = new Set<Claim>();
const waitingToResume = new Set<Claim>();
let applied: AudioPurpose | null | 'unknown' = null;
const inTurn = oneAtATime();
let watching = false;

function canShare(one: AudioPurpose, other: AudioPurpose): boolean {
  const pair = [one, other];
  return pair.includes('alert') || (pair.includes('measure') && pair.includes('playback'));
}

/** Changes go one at a time, and each applies only what is wanted by its turn. */
function settle(): Promise<void> {
  return inTurn(async () => {
    const held = [...claims].map((claim) => claim.purpose);
    const wanted = RANKED.find((purpose) => held.includes(purpose)) ?? null;
    if (wanted === applied) return;
    applied = 'unknown';
    await audioSystem.configure(wanted);
    applied = wanted;
  });
}

function release(claim: Claim): void {
  waitingToResume.delete(claim);
  // iOS refuses to let go while its engine is still winding down; the next claim sets it anew.
  if (claims.delete(claim)) settle().catch(() => undefined);
}

function take(claim: Claim, reason: AudioLoss): void {
  if (reason === 'interrupted' && claim.onRegained) waitingToResume.add(claim);
  else release(claim);
  claim.onLost(reason);
}

function onSystemEvent(event: SystemEvent): void {
  if (event === 'resumable') {
    const waiting = [...waitingToResume];
    waitingToResume.clear();
    for (const claim of waiting) claim.onRegained?.();
    return;
  }
  if (event === 'interrupted') applied = 'unknown';
  for (const claim of [...claims]) {
    const heard = claim.purpose === 'playback' || claim.purpose === 'monitor';
    if (event === 'interrupted' || heard) take(claim, event);
  }
}

/**
 * The one way to the audio session; resolves to the function that gives it back. A newer claim takes
 * over from an older one that it cannot share with, but is refused during a call or a recording.
 * With `onRegained` the claim outlasts an interruption, and hears when the system lets it go on.
 */
export async function claimAudio(
  purpose: AudioPurpose,
  onLost: Claim['onLost'],
  onRegained?: () => void,
): Promise<() => void> {
  if (!watching) audioSystem.watch(onSystemEvent);
  watching = true;
  const rivals = [...claims].filter((other) => !canShare(other.purpose, purpose));
  const refusal = rivals.map((rival) => BUSY[rival.purpose]).find(Boolean);
  if (refusal && purpose !== 'voice') throw new UserError(refusal);

  // Until the caller holds the claim, it has nothing to stop.
  let lost: AudioLoss | undefined;
  const claim: Claim = { purpose, onLost: (reason) => (lost = reason) };
  claims.add(claim);
  for (const rival of rivals) take(rival, 'replaced');
  await settle().catch((cause: unknown) => {
    release(claim);
    throw new UserError('Sound is not available now. End any call, then try again.', { cause });
  });
  if (lost) throw new UserError(LOSS_MESSAGES[lost]);
  Object.assign(claim, { onLost, onRegained });
  return () => release(claim);
}

export const isCallingOrRecording = (): boolean =>
  [...claims].some(({ purpose }) => purpose in BUSY);

/** Registers what to undo. The steps run last first, once, however the work ends. */
export type Defer = (undo: () => unknown) => void;

/**
 * Claims the session and runs `start`; resolves to the function that stops it all. A failure, or a
 * loss while still starting, undoes what was done and rejects. `lose` ends it from within.
 */
export async function holdAudio<T>(
  purpose: AudioPurpose,
  onLost: (reason: AudioLoss) => void,
  start: (defer: Defer, lose: (reason: AudioLoss) => void) => Promise<T>,
): Promise<T & { close: () => Promise<void> }> {
  const steps: (() => unknown)[] = [];
  let started = false;
  let lost: AudioLoss | undefined;
  let closing: Promise<void> | undefined;

  async function undoAll(): Promise<void> {
    for (const undo of steps.reverse()) {
      try {
        const undoing = undo();
        if (undoing instanceof Promise) await undoing;
      } catch (error) {
        report(error);
      }
    }
  }
  const close = (): Promise<void> => (closing ??= undoAll());
  function lose(reason: AudioLoss): void {
    lost = reason;
    if (!started || closing) return;
    void close();
    onLost(reason);
  }

  steps.push(await claimAudio(purpose, lose));
  try {
    const result = await start((undo) => steps.push(undo), lose);
    if (lost) throw new UserError(LOSS_MESSAGES[lost]);
    started = true;
    return { ...result, close };
  } catch (error) {
    await close();
    throw error;
  }
}

import { Cancelled, sleep, throwIfCancelled } from '@/core/async';
import { messageOf } from '@/core/errors';
import type { PermissionKind } from '@/device/permissions/types';

/**
 * Registers what to undo. The steps run last first, however the check ends. Once the check has been
 * abandoned, this undoes at once and throws, so that nothing more is opened.
 */
export type Defer = (undo: () => unknown) => void;

export interface Check {
  title: string;
  /** False where the device lacks the part. */
  exists?: () => boolean | Promise<boolean>;
  permission?: PermissionKind;
  /** Resolves to what it found, and throws if the part is broken. */
  run: (defer: Defer) => Promise<string>;
}

export interface CheckResult {
  outcome: 'passed' | 'failed' | 'absent' | 'skipped';
  detail: string;
  lacksPermission?: boolean;
  ms: number;
}

/** Thrown by a check that cannot tell just now, through no fault of the part. */
export class Skipped extends Error {}

export const TIME_LIMIT_S = 30;
const UNDO_LIMIT_MS = 3000;

const PERMISSION_NAMES: Partial<Record<PermissionKind, string>> = {
  activity: 'motion',
  localNetwork: 'local network',
};

export const permissionName = (kind: PermissionKind): string => PERMISSION_NAMES[kind] ?? kind;

export function expectSame(what: string, got: unknown, wanted: unknown): void {
  if (got !== wanted) throw new Error(`${what} gave ${String(got)}, not ${String(wanted)}.`);
}

/** A part that hung may not close either. */
function undo(step: () => unknown): Promise<unknown> {
  return Promise.race([Promise.resolve().then(step), sleep(UNDO_LIMIT_MS)]).catch(() => undefined);
}

/** A native call may never answer, so the check is abandoned, and whatever it opens later is closed. */
async function runWithinLimit({ run }: Check, signal: AbortSignal): Promise<string> {
  throwIfCancelled(signal);
  const steps: (() => unknown)[] = [];
  let ended = false;
  const defer: Defer = (step) => {
    if (!ended) return void steps.push(step);
    void undo(step);
    throw new Cancelled();
  };
  try {
    return await new Promise<string>((resolve, reject) => {
      const stop = (): void => reject(new Cancelled());
      const giveUp = (): void => reject(new Error(`No answer in ${TIME_LIMIT_S} s.`));
      const limit = setTimeout(giveUp, TIME_LIMIT_S * 1000);
      signal.addEventListener('abort', stop);
      steps.push(
        () => clearTimeout(limit),
        () => signal.removeEventListener('abort', stop),
      );
      run(defer).then(resolve, reject);
    });
  } finally {
    ended = true;
    for (const step of steps.reverse()) await undo(step);
  }
}

async function findingOf(
  check: Check,
  allowed: readonly PermissionKind[],
  signal: AbortSignal,
): Promise<Omit<CheckResult, 'ms'>> {
  try {
    if ((await check.exists?.()) === false) return { outcome: 'absent', detail: '' };
    if (check.permission && !allowed.includes(check.permission)) {
      const detail = `It needs the ${permissionName(check.permission)} permission.`;
      return { outcome: 'skipped', detail, lacksPermission: true };
    }
    return { outcome: 'passed', detail: await runWithinLimit(check, signal) };
  } catch (error) {
    const cause = error instanceof Error && error.cause ? ` (${messageOf(error.cause)})` : '';
    return {
      outcome: error instanceof Skipped ? 'skipped' : 'failed',
      detail: messageOf(error) + cause,
    };
  }
}

/** One at a time, so that each one's time is its own. */
export async function runChecks(
  checks: readonly Check[],
  allowed: readonly PermissionKind[],
  signal: AbortSignal,
  onResult: (check: Check, result: CheckResult) => void,
): Promise<void> {
  for (const check of checks) {
    throwIfCancelled(signal);
    const startedAt = performance.now();
    const finding = await findingOf(check, allowed, signal);
    throwIfCancelled(signal);
    onResult(check, { ...finding, ms: performance.now() - startedAt });
  }
}

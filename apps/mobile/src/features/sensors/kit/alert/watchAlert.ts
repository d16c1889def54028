import { Cancelled } from '@/core/async';
import { formatTimeOfDay } from '@/core/dates';
import { messageOf } from '@/core/errors';
import { secondsNow, type SensorSource, type Timed } from '@/core/signal/source';
import { beep } from '@/device/audio/tones';
import { haptic } from '@/device/haptics';
import { keepAlarmReady, soundAlarm } from '@/runtime/alarm';
import type { ToolDescriptor } from '@/runtime/descriptor';
import { AlertJudge, type AlertRule, type AlertScale } from './alertRule';

const CHECK_MS = 250;
const LOST_AFTER_S = 30;
/** So that a reading that hovers at the level does not undo Silence. */
const BETWEEN_ALARMS_S = 60;

export interface AlertPlan<S extends Timed> {
  tool: Pick<ToolDescriptor, 'title' | 'icon'>;
  source: SensorSource<S>;
  rule: AlertRule;
  scale: AlertScale<S>;
  /** The rule as the user reads it. */
  words: string;
  onChange: (holds: boolean) => void;
}

/**
 * Watches a source until the returned function is called, or another phone's source ends. A level
 * crossed in the user's own hand beeps; what nobody may be looking at sounds an alarm.
 */
export function watchAlert<S extends Timed>({
  tool,
  source,
  rule,
  scale,
  words,
  onChange,
}: AlertPlan<S>): () => void {
  const { remote } = source;
  const judge = new AlertJudge(rule, scale, source.onChange);
  const releases = remote ? [keepAlarmReady()] : [];
  const stop = (): void => releases.splice(0).forEach((release) => release());
  let [holds, crossed, liveAt, alarmedAt] = [false, false, secondsNow(), -Infinity];
  let isDue = false;
  let silence: (() => void) | undefined;
  let silenceLoss: (() => void) | undefined;

  function sound(now: number): void {
    if (!remote && rule.when !== 'still') {
      haptic('warn');
      beep({ hz: rule.when === 'above' ? 1320 : 660, ms: 400 });
    } else {
      alarmedAt = now;
      // One that nobody has silenced gives way, so that a night of them needs one press.
      silence?.();
      silence = soundAlarm({
        icon: tool.icon,
        title: words,
        message: `${tool.title}, on ${remote?.phone ?? 'this phone'}, at ${formatTimeOfDay(new Date())}`,
      });
    }
  }

  function soundLoss(message: string): void {
    silenceLoss ??= soundAlarm({
      icon: 'cloud-offline',
      title: `${tool.title} has no reading`,
      message,
    });
  }

  function check(): void {
    const now = secondsNow();
    if (remote && !remote.isLive()) {
      if (now - liveAt > LOST_AFTER_S) soundLoss(`Nothing is coming from ${remote.phone}.`);
      return;
    }
    silenceLoss?.();
    [silenceLoss, liveAt] = [undefined, now];
    const next = crossed || judge.holds(now);
    crossed = false;
    if (next !== holds) {
      holds = isDue = next;
      onChange(holds);
    }
    if (!isDue || now - alarmedAt < BETWEEN_ALARMS_S) return;
    isDue = false;
    sound(now);
  }

  const checking = setInterval(check, CHECK_MS);
  releases.push(
    () => clearInterval(checking),
    () => onChange(false),
  );
  // A source that has already ended says so during this call.
  releases.push(
    source.subscribe(
      (sample) => {
        const now = secondsNow();
        judge.add(sample, now);
        crossed ||= rule.when !== 'still' && judge.holds(now);
      },
      (error) => {
        if (!remote) return;
        stop();
        if (!(error instanceof Cancelled)) soundLoss(messageOf(error));
      },
    ),
  );
  return stop;
}

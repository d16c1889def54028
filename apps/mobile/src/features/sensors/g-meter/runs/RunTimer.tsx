import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { secondsNow } from '@/core/signal/source';
import { beep } from '@/device/audio/tones';
import { haptic } from '@/device/haptics';
import { newId } from '@/device/ids';
import { Reading, StatStrip } from '@/ui/display/Reading';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { attempt } from '@/ui/notices';
import { space } from '@/ui/theme';
import { NO_VALUE } from '../../kit/shownUnit';
import { useTick } from '../../kit/useSamples';
import type { AxisCorrection } from '../calibration/correction';
import { formatRoad } from '../gps/roadUnits';
import { useRecentDrive } from '../gps/useRecentDrive';
import { isBraking, type Goal } from './goal';
import { LiveRun, type RunPhase } from './liveRun';
import { keptRuns } from './run.records';
import { runFigures } from './runText';
import type { Run } from './timeRun';

interface Shown {
  phase: RunPhase;
  elapsedS?: number;
  speed?: number;
  trouble?: string;
}

const TIMER_HZ = 10;

function advice(goal: Goal, phase: RunPhase): string {
  const [from, brakes] = [formatRoad('speed', goal.from), isBraking(goal)];
  const toArm = goal.from === 0 ? 'Stop' : `${brakes ? 'Go over' : 'Slow to under'} ${from}`;
  return {
    waiting: `${toArm} to arm the timer`,
    armed: `Ready. It starts ${goal.from === 0 ? 'when you move off' : `at ${from}`}`,
    running: 'Timing',
    finishing: 'Working out the time',
  }[phase];
}

async function announceAndKeep(goal: Goal, result: Run | null): Promise<void> {
  beep({ hz: result ? 1760 : 330, ms: 400 });
  haptic(result ? 'succeed' : 'fail');
  if (!result) return;
  const { atS, ...figures } = result;
  await keptRuns.put({
    id: newId(),
    createdAt: Math.round(Date.now() - (secondsNow() - atS) * 1000),
    goal,
    ...figures,
  });
}

/** It arms, starts and stops by itself, with a sound for each. Give it its goal's name as a key. */
export function RunTimer({
  goal,
  correction,
}: {
  goal: Goal;
  correction: AxisCorrection;
}): ReactElement {
  const [run] = useState(() => new LiveRun(goal));
  const { drive, error } = useRecentDrive(true, correction, (fix) => run.addFix(fix));
  const [shown, setShown] = useState<Shown>({ phase: 'waiting', trouble: drive.troubleAt(0) });
  /** Null for a run that could not be timed. */
  const [last, setLast] = useState<Run | null>();
  const isReady = ({ phase, trouble }: Shown): boolean => phase === 'armed' && !trouble;

  useTick(TIMER_HZ, () => {
    const now = secondsNow();
    const result = run.takeResult(drive, now);
    if (result !== undefined) {
      setLast(result);
      attempt(() => announceAndKeep(goal, result));
    }
    const next = {
      ...run.stateAt(drive, now),
      speed: drive.fixAt(now)?.speed,
      trouble: drive.troubleAt(now),
    };
    if (isReady(next) && !isReady(shown)) beep({ hz: 880, ms: 120 });
    if (JSON.stringify(next) !== JSON.stringify(shown)) setShown(next);
  });

  const { phase, elapsedS, speed } = shown;
  const problem = error ?? shown.trouble;
  const result = phase === 'waiting' || phase === 'armed' ? last : undefined;
  return (
    <View style={styles.stack}>
      <Stopwatch elapsedS={problem ? undefined : elapsedS} result={result} name={goal.name} />
      <Hint
        tone={problem ? 'caution' : 'good'}
        icon={problem || phase === 'armed' ? undefined : 'stopwatch'}
      >
        {problem ?? advice(goal, phase)}
      </Hint>
      <StatStrip
        stats={[
          { label: 'Speed now', value: formatRoad('speed', speed) },
          ...(result ? runFigures(goal, result) : []),
        ]}
      />
    </View>
  );
}

function Stopwatch({
  elapsedS,
  result,
  name,
}: {
  elapsedS?: number;
  result?: Run | null;
  name: string;
}): ReactElement {
  const outcome = result ? ` · ± ${result.uncertaintyS.toFixed(2)} s` : '';
  return (
    <View>
      <Reading value={result?.timeS.toFixed(2) ?? elapsedS?.toFixed(1) ?? NO_VALUE} unit="s" />
      <Text variant="strong" tone="soft" center tabular aria-live="polite">
        {result === null ? 'No time: GPS was too uncertain during that run' : name + outcome}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.lg } });

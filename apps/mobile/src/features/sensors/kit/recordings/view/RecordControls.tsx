import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatClock } from '@/core/numbers/format';
import type { Timed } from '@/core/signal/source';
import { openTool } from '@/runtime/navigation';
import {
  startRecording,
  useRunningRecording,
  type RecordingPlan,
  type RunningRecording,
} from '../store/running';
import { useTool } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { showMenu } from '@/ui/dialogs';
import { Icon } from '@/ui/display/Icon';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { Text } from '@/ui/display/Text';
import { space } from '@/ui/theme';
import { TouchLock } from './TouchLock';

const DELAYS_S = [5, 30];

function statusOf({ countdownS, paused, elapsedS }: RunningRecording): string {
  if (countdownS > 0) return `Starts in ${countdownS} s`;
  return `${paused ? 'Paused' : 'Recording'} ${formatClock(elapsedS)}`;
}

interface Props<S extends Timed> {
  /** Called as the recording is asked for, so that it takes the settings of that moment. */
  plan: () => RecordingPlan<S> | RecordingPlan<S>[];
  /** A plan for each of several phones that could be recorded together. */
  allPhones?: () => RecordingPlan<S>[];
  disabled?: boolean;
}

/** Record, or Stop. Put `RecordingBar` above its row. */
export function RecordButton<S extends Timed>({
  plan,
  allPhones,
  disabled,
}: Props<S>): ReactElement {
  const { id, title } = useTool();
  const running = useRunningRecording(id);
  const start = (delayS: number, planned = plan()): void =>
    startRecording(planned, { label: `${title} is recording`, delayS, locked: delayS > 0 });

  function askWhen(): void {
    const together = allPhones?.() ?? [];
    void showMenu('Record', [
      together.length > 1 && {
        label: 'Start on all phones',
        detail: `${together.length} recordings, charted on one clock`,
        icon: 'git-compare-outline',
        run: () => start(0, together),
      },
      { label: 'Start now', icon: 'radio-button-on', run: () => start(0) },
      ...DELAYS_S.map((delayS) => ({
        label: `Start in ${delayS} s`,
        detail: 'With the screen dimmed and locked against touches',
        icon: 'timer-outline' as const,
        run: () => start(delayS),
      })),
    ]);
  }

  return running ? (
    <Button grow kind="primary" icon="stop" label="Stop" onPress={running.stop} />
  ) : (
    <Button
      grow
      kind="primary"
      icon="ellipse"
      label="Record"
      disabled={disabled}
      onPress={askWhen}
    />
  );
}

/** While this tool records: for how long, with Pause and the touch lock. */
export function RecordingBar(): ReactElement | null {
  const running = useRunningRecording(useTool().id);
  if (!running) return null;
  const { paused, locked, countdownS, change } = running;
  return (
    <Across style={styles.bar}>
      <Icon name={paused ? 'pause-circle' : 'radio-button-on'} size={18} tone="danger" />
      <Text variant="strong" tabular numberOfLines={1} style={styles.status}>
        {statusOf(running)}
      </Text>
      {countdownS === 0 && (
        <Button
          small
          label={paused ? 'Resume' : 'Pause'}
          onPress={() => change({ paused: !paused })}
        />
      )}
      <IconButton
        icon="lock-closed-outline"
        label="Lock the screen"
        onPress={() => change({ locked: true })}
      />
      {locked && (
        <TouchLock status={statusOf(running)} onUnlock={() => change({ locked: false })} />
      )}
    </Across>
  );
}

/** For the end of the tool's bar. */
export function RecordingsButton(): ReactElement {
  const { id } = useTool();
  return (
    <IconButton
      icon="time-outline"
      label="Recordings"
      onPress={() => openTool(id, { view: 'recordings' })}
    />
  );
}

const styles = StyleSheet.create({ bar: { paddingLeft: space.xs }, status: { flex: 1 } });

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, formatClock } from '@/core/numbers/format';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { Button } from '@/ui/controls/Button';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Reading } from '@/ui/display/Reading';
import { Hint } from '@/ui/display/states';
import { useObserved } from '@/ui/hooks/useObserved';
import { space } from '@/ui/theme';
import { ToolScreen } from '@/widgets/ToolScreen';
import { LONGEST_BULB_S } from '../photo/photo';
import { bulbRun, startBulb, type BulbRun } from './bulbTimer';

function adviceFor(run: BulbRun | null): string {
  if (!run) return 'Open the shutter on the long beep, after three short ones.';
  return run.elapsedS < 0
    ? `Open the shutter in ${-run.elapsedS} s`
    : 'Keep the app open: an alarm says when to close the shutter.';
}

/** The route's item is the time in seconds. */
export default function BulbScreen({ item }: ToolScreenProps): ReactElement {
  const run = useObserved(bulbRun);
  const [asked] = useState(clamp(Math.round(Number(item ?? run?.seconds)) || 1, 1, LONGEST_BULB_S));
  const seconds = run?.seconds ?? asked;
  const elapsedS = Math.max(0, run?.elapsedS ?? 0);
  return (
    <ToolScreen
      title="Bulb timer"
      footer={
        run ? (
          <Button icon="stop" label="Stop" onPress={run.stop} />
        ) : (
          <Button kind="primary" icon="play" label="Start" onPress={() => startBulb(seconds)} />
        )
      }
    >
      <View style={styles.middle}>
        <Reading value={formatClock(seconds - elapsedS)} />
        <ProgressBar label="Exposure" fraction={elapsedS / seconds} />
        <Hint icon="timer-outline">{adviceFor(run)}</Hint>
      </View>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
});

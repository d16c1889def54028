import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { haptic } from '@/device/haptics';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { CameraView } from '@/ui/camera/CameraView';
import { Icon } from '@/ui/display/Icon';
import { Card } from '@/ui/layout';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Reading } from '@/ui/display/Reading';
import { EstimateLabel, Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { space, useColors } from '@/ui/theme';
import { useAwake } from '@/ui/hooks/useActive';
import { useCamera, useCameraLoop } from '@/ui/camera/useCamera';
import { Measurement, type Progress } from './measurement';

const FRAME = { side: 64 };
const DRAW_EVERY_S = 0.1;
const TRACE = { points: 150, height: 100 };

const MESSAGES = {
  idle: ['faint', 'Tap Start, then rest a fingertip on the back lens and torch'],
  waiting: ['caution', 'No finger yet. Cover the whole lens, lightly.'],
  measuring: ['faint', 'Keep still for 15 seconds'],
  noFinger: ['danger', 'No finger was seen. Cover the whole back lens, and start again.'],
  noPulse: ['danger', 'No clear pulse. Press lightly, keep still, and start again.'],
  done: ['good', 'Measured over 15 seconds'],
} as const;

function PulseTrace({ wave }: { wave: number[] }): ReactElement {
  const { danger } = useColors();
  const middle = TRACE.height / 2;
  const points = wave.map((value, at) => `${at * 2},${(middle * (1 - 0.9 * value)).toFixed(1)}`);
  return (
    <View accessible role="img" aria-label="Pulse trace">
      <Svg
        height={TRACE.height}
        width="100%"
        viewBox={`0 0 ${TRACE.points * 2} ${TRACE.height}`}
        preserveAspectRatio="none"
      >
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={danger}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function PulseCard({
  progress,
  wave = [],
}: {
  progress?: Progress;
  wave?: number[];
}): ReactElement {
  return (
    <Card>
      <Text variant="helper" tone="faint">
        Last 5 s
      </Text>
      <PulseTrace wave={wave} />
      <ProgressBar
        label="Measuring"
        fraction={
          progress?.phase === 'measuring' ? progress.fraction : progress?.phase === 'done' ? 1 : 0
        }
      />
    </Card>
  );
}

export default function HeartRateScreen(): ReactElement {
  const colors = useColors();
  const [measurement, setMeasurement] = useState<Measurement | null>(null);
  const [shown, setShown] = useState<{ progress: Progress; wave: number[] } | null>(null);
  const drawnAt = useRef(-Infinity);
  const running = measurement !== null;
  const state = useCamera({ enabled: running, torch: true, frameSide: 640 });
  useAwake(running);

  useCameraLoop(running ? state.camera : null, Infinity, async (camera, signal) => {
    const frame = await camera.grabPixels(FRAME);
    if (signal.aborted || !measurement) return;
    const progress = measurement.add(frame);
    const over = progress.phase !== 'waiting' && progress.phase !== 'measuring';
    if (over) {
      setMeasurement(null);
      haptic(progress.phase === 'done' ? 'succeed' : 'warn');
    } else if (Math.abs(frame.time - drawnAt.current) < DRAW_EVERY_S) return;
    drawnAt.current = frame.time;
    setShown({ progress, wave: measurement.recentWave() });
  });

  function startOrStop(): void {
    setShown(null);
    setMeasurement(running ? null : new Measurement());
  }

  const progress = shown?.progress;
  const [tone, message] = MESSAGES[progress?.phase ?? (running ? 'waiting' : 'idle')];
  return (
    <ToolScreen
      footer={
        <>
          <Button
            kind={running ? 'plain' : 'primary'}
            icon={running ? 'stop' : 'play'}
            label={running ? 'Stop' : 'Start'}
            onPress={startOrStop}
          />
          <EstimateLabel />
        </>
      }
    >
      <View style={styles.stage}>
        {running ? (
          <CameraView {...state} style={state.fault ? undefined : styles.lens} />
        ) : (
          <View style={[styles.lens, styles.resting, { backgroundColor: colors.card }]}>
            <Icon name="heart-outline" size={48} tone="accent" />
          </View>
        )}
        <Reading value={progress?.phase === 'done' ? progress.bpm.toFixed(0) : '–'} unit="bpm" />
        <Hint tone={tone}>{message}</Hint>
      </View>
      <PulseCard {...shown} />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  lens: { flexGrow: 0, alignSelf: 'center', width: 120, minHeight: 120, borderRadius: 60 },
  resting: { alignItems: 'center', justifyContent: 'center' },
});

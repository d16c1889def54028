import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatClock } from '@/core/numbers/format';
import { Button } from '@/ui/controls/Button';
import { Floating } from '@/ui/layout/Floating';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { Slider } from '@/ui/controls/Slider';
import { space } from '@/ui/theme';
import { dockFace } from '../../kit/controls/Dock';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import { useGifExport } from '../../kit/export/useGifExport';
import { useClock } from '../../kit/useClock';
import { Replay, replayGif } from './replay';

export function ReplayBar({
  editor,
  onDone,
}: {
  editor: DrawingEditor;
  onDone: () => void;
}): ReactElement {
  const [replay] = useState(() => new Replay(editor.marks()));
  const [ms, setMs] = useState(0);
  const [paused, setPaused] = useState(false);
  const [exportGif, progress] = useGifExport();
  const { durationMs } = replay;
  const running = !paused && ms < durationMs;

  useClock(running, (elapsed) => setMs((before) => Math.min(durationMs, before + elapsed)));
  useEffect(() => {
    const { done, underWay } = replay.at(ms);
    editor.playing.set([...replay.blocks, ...done, ...underWay]);
  }, [editor, replay, ms]);
  useEffect(() => () => editor.playing.set(null), [editor]);

  function toggle(): void {
    setPaused(running);
    if (ms >= durationMs) setMs(0);
  }

  async function share(): Promise<void> {
    setPaused(true);
    const { id, name } = editor.drawing.record();
    await exportGif(name, await replayGif(id, editor.sketch.content.get(), editor.frame.get()));
  }

  return (
    <Floating style={dockFace}>
      <Across>
        <IconButton
          icon={running ? 'pause' : 'play'}
          label={running ? 'Pause' : 'Play'}
          look="filled"
          onPress={toggle}
        />
        <Slider
          hideLabel
          label="Position"
          valueText={formatClock(ms / 1000)}
          value={ms}
          min={0}
          max={durationMs}
          style={styles.position}
          onChange={(to) => {
            setPaused(true);
            setMs(to);
          }}
        />
      </Across>
      <Across style={styles.actions}>
        <Button small icon="share-outline" label="Export GIF" onPress={share} />
        <Button small label="Done" onPress={onDone} />
      </Across>
      {progress}
    </Floating>
  );
}

const styles = StyleSheet.create({
  position: { flex: 1, paddingRight: space.sm },
  actions: { justifyContent: 'space-between', paddingHorizontal: space.xs },
});

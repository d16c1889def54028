import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { definePreference } from '@/records/preferences';
import { usePreference } from '@/runtime/usePreference';
import { showMenu } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { Slider } from '@/ui/controls/Slider';
import { Text } from '@/ui/display/Text';
import { useObserved } from '@/ui/hooks/useObserved';
import { space } from '@/ui/theme';
import { defineBrush } from '../kit/controls/brush';
import { Dock } from '../kit/controls/Dock';
import { clearItem } from '../kit/controls/menu';
import type { DrawingEditor } from '../kit/editor/DrawingEditor';
import { useGifExport } from '../kit/export/useGifExport';
import { PageScreen } from '../kit/PageScreen';
import { PAGES } from '../kit/sketch/kinds';
import { DrawingLoader } from '../kit/DrawingLoader';
import { useClock } from '../kit/useClock';
import {
  addFrame,
  animationGif,
  deleteFrame,
  duplicateFrame,
  FPS,
  framesOf,
  moveFrame,
  type Frame,
} from './frames';
import { FrameStrip } from './FrameStrip';

const brush = defineBrush('stop-motion', 'brush');
const onionSkin = definePreference('stop-motion.onionSkin', v.boolean(), true);
const TOOLS = ['brush', 'line', 'rectangle', 'ellipse', 'eraser'] as const;

function showFrameMenu(editor: DrawingEditor, at: number, count: number): Promise<void> {
  return showMenu(`Frame ${at + 1}`, [
    { label: 'Duplicate', icon: 'copy-outline', run: () => duplicateFrame(editor) },
    at > 0 && { label: 'Move earlier', icon: 'arrow-back', run: () => moveFrame(editor, -1) },
    at < count - 1 && {
      label: 'Move later',
      icon: 'arrow-forward',
      run: () => moveFrame(editor, 1),
    },
    { label: 'Delete', icon: 'trash-outline', danger: true, run: () => deleteFrame(editor) },
  ]);
}

function usePlayback(editor: DrawingEditor, frames: Frame[], fps: number, playing: boolean): void {
  const shown = useRef(0);
  useClock(playing, (elapsedMs) => {
    shown.current = (shown.current + (elapsedMs * fps) / 1000) % frames.length;
    editor.playing.set(frames[Math.floor(shown.current)]?.marks ?? []);
  });
  useEffect(() => {
    shown.current = 0;
    editor.playing.set(null);
  }, [editor, playing]);
}

function EditorView({ editor }: { editor: DrawingEditor }): ReactElement {
  const content = useObserved(editor.sketch.content);
  const at = content.setup.frames.indexOf(useObserved(editor.frame));
  const [onion, setOnion] = usePreference(onionSkin);
  const [playing, setPlaying] = useState(false);
  const [slidFps, setSlidFps] = useState<number>();
  const [exportGif, progress] = useGifExport();
  const frames = framesOf(content);
  const fps = slidFps ?? content.setup.fps;
  usePlayback(editor, frames, fps, playing);

  function turnTo(index: number): unknown {
    setPlaying(false);
    if (index === at && !playing) return showFrameMenu(editor, at, frames.length);
    return editor.frame.set(frames[index]!.id);
  }

  function add(make: (editor: DrawingEditor) => void): void {
    setPlaying(false);
    make(editor);
  }

  function keepFps(chosen: number): void {
    setSlidFps(undefined);
    if (chosen !== content.setup.fps) editor.sketch.arrange({ fps: chosen });
  }

  return (
    <PageScreen
      editor={editor}
      page={PAGES.animation}
      ghost={onion ? frames[at - 1]?.marks : undefined}
      menu={() => [!playing && clearItem(editor, 'Clear this frame')]}
    >
      <Across>
        <FrameStrip frames={frames} current={at} onPress={turnTo} />
        <IconButton
          icon="copy-outline"
          label="Duplicate frame"
          onPress={() => add(duplicateFrame)}
        />
        <IconButton icon="add" label="Add frame" onPress={() => add(addFrame)} />
      </Across>
      <Across style={styles.transport}>
        <IconButton
          icon={playing ? 'stop' : 'play'}
          label={playing ? 'Stop' : 'Play'}
          look="filled"
          onPress={() => setPlaying(!playing)}
        />
        <Slider
          hideLabel
          label="Frames a second"
          valueText={`${fps} FPS`}
          value={fps}
          min={FPS.least}
          max={FPS.most}
          step={1}
          onChange={setSlidFps}
          onDone={keepFps}
          style={styles.rate}
        />
        <Text aria-hidden variant="label" tone="soft" tabular style={styles.fps}>
          {fps} FPS
        </Text>
        <IconButton
          icon={onion ? 'layers' : 'layers-outline'}
          label="Onion skin"
          role="switch"
          aria-checked={onion}
          tone={onion ? 'accent' : undefined}
          onPress={() => setOnion(!onion)}
        />
      </Across>
      <Dock editor={editor} preference={brush} tools={TOOLS}>
        <IconButton
          icon="share-outline"
          label="Export GIF"
          look="bare"
          tone="accent"
          onPress={() => exportGif(editor.drawing.record().name, animationGif(content))}
        />
      </Dock>
      {progress}
    </PageScreen>
  );
}

export default function StopMotionScreen(): ReactElement {
  return <DrawingLoader kind="animation" EditorView={EditorView} />;
}

const styles = StyleSheet.create({
  transport: { marginBottom: space.xs },
  rate: { flex: 1 },
  fps: { minWidth: 44 },
});

import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLiveMode } from '@/runtime/connection/meetings/liveMode';
import { ToolHelp } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { useNoticeInset } from '@/ui/notices/noticeInset';
import { GUTTER, space, useColors } from '@/ui/theme';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { defineBrush } from '../kit/controls/brush';
import { Dock } from '../kit/controls/Dock';
import { SaveWarning } from '../kit/controls/SaveWarning';
import { editorOf, type DrawingEditor } from '../kit/editor/DrawingEditor';
import { DrawingLoader } from '../kit/DrawingLoader';
import { currentDrawing } from '../kit/sketch/library';
import { Canvas } from '../kit/view/Canvas';
import { ExportSheet } from './export/ExportSheet';
import { FloatingBar } from './FloatingBar';
import { LockedPdf } from './import/LockedPdf';
import { SignaturePad } from './insert/SignaturePad';
import { TextSheet } from './insert/TextSheet';
import { isAside, type Panel } from './menus';
import { ReplayBar } from './replay/ReplayBar';
import { SelectionBar } from './SelectionBar';
import { SymmetryButton } from './SymmetryButton';
import { drawTogether, usePresence } from './together/drawTogether';
import { NameTags } from './together/NameTags';
import { PeopleChip } from './together/PeopleChip';
import { TopBar } from './TopBar';
import { NextChip, PlaceChip } from './ViewChips';

const brush = defineBrush('scribbler', 'pen');
const TOOLS = ['pen', 'marker', 'highlighter', 'eraser', 'lasso'] as const;

interface PanelProps {
  editor: DrawingEditor;
  onDone: () => void;
}

function RedactBar({ editor, onDone }: PanelProps): ReactElement {
  useEffect(() => {
    editor.redacting.set(true);
    return () => editor.redacting.set(false);
  }, [editor]);
  return (
    <FloatingBar label="Drag over what to hide">
      <Button small label="Done" onPress={onDone} />
    </FloatingBar>
  );
}

/** The dock, or what takes its place. */
function Controls({ panel, ...props }: PanelProps & { panel?: Panel }): ReactElement {
  const { editor } = props;
  const signature = useObserved(currentDrawing.signature);
  if (panel === 'replay') return <ReplayBar {...props} />;
  if (panel === 'redact') return <RedactBar {...props} />;
  if (panel === 'signature' && signature)
    return <SignaturePad pad={editorOf(signature)} {...props} />;
  return (
    <>
      <NextChip editor={editor} />
      <Dock editor={editor} preference={brush} tools={TOOLS} full>
        <SymmetryButton editor={editor} />
      </Dock>
    </>
  );
}

/** Pages scroll beneath the clock, so there it gets a ground of its own. */
function SystemBar({ editor }: { editor: DrawingEditor }): ReactElement | null {
  const { pages, setup } = useObserved(editor.sketch.content);
  const [{ top }, { page }, active] = [useSafeAreaInsets(), useColors(), useActive()];
  if (pages.length > 0)
    return <View style={[styles.systemBar, { height: top, backgroundColor: page }]} />;
  return active ? <StatusBar style={setup.paper === 'dark' ? 'light' : 'dark'} /> : null;
}

function EditorView({ editor }: { editor: DrawingEditor }): ReactElement {
  const insets = useSafeAreaInsets();
  const keepClear = useNoticeInset();
  const { color } = useObserved(brush);
  const presence = usePresence(editor);
  const [panel, setPanel] = useState<Panel>();
  const close = (): void => setPanel(undefined);
  const padding = {
    paddingTop: Math.max(insets.top, 8) + 4,
    paddingLeft: insets.left + GUTTER,
    paddingRight: insets.right + GUTTER,
  };

  return (
    <View style={styles.fill}>
      <Canvas editor={editor} covered={panel === 'signature'} style={StyleSheet.absoluteFill}>
        {presence && <NameTags presence={presence} />}
      </Canvas>
      <SystemBar editor={editor} />
      <View style={[styles.fill, styles.over, padding]}>
        <TopBar editor={editor} shared={presence !== null} panel={panel} show={setPanel} />
        <SaveWarning drawing={editor.drawing} />
        <View style={[styles.over, styles.chips]}>
          {presence && <PeopleChip presence={presence} />}
          <View style={[styles.fill, styles.over]} />
          {!isAside(panel) && <PlaceChip editor={editor} />}
        </View>
        <View style={[styles.fill, styles.over]} />
        <View
          onLayout={keepClear}
          style={[styles.over, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}
        >
          <LockedPdf drawing={editor.drawing} />
          <SelectionBar editor={editor} onEditText={() => setPanel('text')} />
          <Controls editor={editor} panel={panel} onDone={close} />
        </View>
      </View>
      {panel === 'export' && <ExportSheet editor={editor} onClose={close} />}
      {panel === 'text' && <TextSheet editor={editor} color={color} onClose={close} />}
      <ToolHelp open={panel === 'help'} onClose={close} />
    </View>
  );
}

export default function ScribblerScreen(): ReactElement {
  useLiveMode(drawTogether);
  return <DrawingLoader kind="scribble" EditorView={EditorView} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  over: { pointerEvents: 'box-none', gap: space.sm },
  chips: { flexDirection: 'row' },
  systemBar: { position: 'absolute', left: 0, right: 0 },
});

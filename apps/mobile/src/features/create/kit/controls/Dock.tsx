import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { haptic } from '@/device/haptics';
import { report } from '@/device/report';
import type { Preference } from '@/records/preferences';
import { usePreference } from '@/runtime/usePreference';
import { Floating } from '@/ui/layout/Floating';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { Segments } from '@/ui/controls/Segments';
import { GUTTER, radius, space, TARGET, useColors } from '@/ui/theme';
import { useObserved } from '@/ui/hooks/useObserved';
import type { DrawingEditor } from '../editor/DrawingEditor';
import { recolorSelection } from '../editor/selecting';
import { HIGHLIGHT_OPACITY } from '../ink/mark';
import { placeOf } from '../sketch/layout';
import { inkOn, paperOf, type Paper } from '../sketch/paper';
import {
  colorOf,
  eraserOf,
  remembering,
  toolOf,
  TOOLS,
  withColor,
  type Brush,
  type ToolName,
} from './brush';
import { BrushSheet } from './BrushSheet';
import { SizeSlider } from './SizeSlider';
import { Swatch } from './Swatch';

const DOCK_WIDTH = 440;
/** With room for this, the dock is one row, which leaves a turned phone more of its paper. */
const ONE_ROW_WIDTH = 680;
const TOOLS_WIDTH = 6 * TARGET;
const PADDING = 8;
const SLIDER_WIDTH = 84;
const ERASERS = [
  { value: false, label: 'Partial' },
  { value: true, label: 'Whole stroke' },
];

/** Paper can be any shade, the controls' own among them, so what floats over it has a shadow. */
export const LIFT = '0 0 0 1px #FFFFFF24, 0 1px 6px #10203038';

export const dockFace: ViewStyle = {
  width: '100%',
  maxWidth: DOCK_WIDTH,
  alignSelf: 'center',
  padding: PADDING,
  gap: space.hair,
  borderRadius: radius.sheet,
  boxShadow: LIFT,
};

interface Props {
  editor: DrawingEditor;
  preference: Preference<Brush>;
  tools: readonly ToolName[];
  /** Adds smoothing, the whole-stroke eraser, and shapes from a pause. */
  full?: boolean;
  /** More buttons, after the tools. */
  children?: ReactNode;
}

function usePaper(editor: DrawingEditor): Paper {
  const { pages, setup } = useObserved(editor.sketch.content);
  return paperOf(setup, placeOf(pages, useObserved(editor.frame))?.page);
}

function SizePreview({
  editor,
  brush,
}: {
  editor: DrawingEditor;
  brush: Brush;
}): ReactElement | null {
  const { zoom } = useObserved(editor.restingCamera);
  const paper = usePaper(editor);
  const { faint } = useColors();
  const tool = toolOf(brush);
  if (tool.kind === 'lasso') return null;
  const side = tool.kind === 'eraser' ? tool.size : tool.size * zoom;
  const look =
    tool.kind === 'eraser'
      ? { borderWidth: 1, borderColor: faint, backgroundColor: '#8888882E' }
      : {
          backgroundColor: inkOn(paper, tool.color),
          opacity: tool.highlight ? HIGHLIGHT_OPACITY : 1,
        };
  return (
    <View
      testID="size-preview"
      style={[styles.preview, { width: side, height: side, borderRadius: side / 2 }, look]}
    />
  );
}

/** The tools, colours and size. It puts the chosen tool in the editor. */
export function Dock({ editor, preference, tools, full, children }: Props): ReactElement {
  const [brush, setBrush] = usePreference(preference);
  const paper = usePaper(editor);
  const [tuning, setTuning] = useState<{ dipped: boolean }>();
  const [sizing, setSizing] = useState(false);
  const width = useWindowDimensions().width - 2 * GUTTER;
  const oneRow = !editor.page && width >= ONE_ROW_WIDTH;
  const room =
    (oneRow ? ONE_ROW_WIDTH - TOOLS_WIDTH - GUTTER : Math.min(width, DOCK_WIDTH)) - 2 * PADDING;
  const swatches = brush.recent.slice(0, Math.floor((room - SLIDER_WIDTH) / TARGET) - 1);
  const color = colorOf(brush);
  const tune = (): void => setTuning({ dipped: false });

  useEffect(
    () => editor.pickUp(toolOf(brush, full ? () => haptic('choose') : undefined), eraserOf(brush)),
    [editor, brush, full],
  );

  // An eraser or a lasso left in hand would do nothing on a new drawing.
  useEffect(() => {
    const [held, tool] = [preference.get(), tools[0]!];
    const isUntouched =
      editor.sketch.content.get().marks.size === 0 && !editor.sketch.canUndo.get();
    if (isUntouched && held.tool !== tool) preference.set({ ...held, tool }).catch(report);
  }, [editor, preference, tools]);

  function pick(tool: ToolName): void {
    haptic('choose');
    if (tool === brush.tool) tune();
    else setBrush({ ...brush, tool });
  }

  function dip(chosen: string): void {
    const tool = brush.tool === 'eraser' ? tools[0]! : brush.tool;
    setBrush(withColor({ ...brush, tool }, chosen));
    recolorSelection(editor, chosen);
  }

  function closeSheet(): void {
    setTuning(undefined);
    if (!tuning?.dipped) return;
    setBrush(remembering(brush, color));
    recolorSelection(editor, color);
  }

  return (
    <View style={styles.place}>
      {sizing && <SizePreview editor={editor} brush={brush} />}
      <Floating style={[dockFace, oneRow && styles.oneRow]}>
        <View style={styles.tools}>
          {tools.map((tool) => (
            <IconButton
              key={tool}
              icon={TOOLS[tool].icon}
              label={TOOLS[tool].label}
              role="radio"
              aria-checked={tool === brush.tool}
              look={tool === brush.tool ? 'filled' : 'bare'}
              size={Math.min(TARGET, room / 6)}
              onPress={() => pick(tool)}
            />
          ))}
          {children}
        </View>
        <Across style={[styles.settings, oneRow && styles.beside]}>
          {full && brush.tool === 'eraser' ? (
            <View style={styles.erasers}>
              <Segments
                label="Eraser"
                options={ERASERS}
                value={brush.wholeStrokes}
                onChange={(wholeStrokes) => setBrush({ ...brush, wholeStrokes })}
              />
            </View>
          ) : (
            <>
              {swatches.map((each) => (
                <Swatch
                  key={each}
                  color={each}
                  paper={paper}
                  chosen={each === color}
                  onPress={dip}
                />
              ))}
              <IconButton
                icon="color-palette-outline"
                label="Colour and size"
                look="bare"
                onPress={tune}
              />
            </>
          )}
          <SizeSlider
            hideLabel
            brush={brush}
            style={styles.slider}
            onChange={(next) => {
              setSizing(true);
              setBrush(next);
            }}
            onDone={() => setSizing(false)}
          />
        </Across>
      </Floating>
      {tuning && (
        <BrushSheet
          brush={brush}
          paper={paper}
          full={full}
          onChange={setBrush}
          onColor={(chosen) => {
            setTuning({ dipped: true });
            setBrush(withColor(brush, chosen));
          }}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { pointerEvents: 'box-none' },
  tools: { flexDirection: 'row', justifyContent: 'space-between' },
  oneRow: { flexDirection: 'row', maxWidth: ONE_ROW_WIDTH, gap: GUTTER },
  settings: { gap: 0 },
  beside: { flex: 1 },
  erasers: { minWidth: 190 },
  slider: { flex: 1, paddingHorizontal: 6 },
  preview: {
    position: 'absolute',
    bottom: '100%',
    alignSelf: 'center',
    marginBottom: space.xl,
    pointerEvents: 'none',
  },
});

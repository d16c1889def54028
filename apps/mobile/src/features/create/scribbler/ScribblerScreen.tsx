import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToolHelp } from '@/runtime/ToolScreen';
import { goBack } from '@/ui/BackButton';
import { Button } from '@/ui/Button';
import { showMenu } from '@/ui/dialogs';
import { IconButton } from '@/ui/IconButton';
import { useNoticeFloor } from '@/ui/noticeFloor';
import { GUTTER, TARGET } from '@/ui/theme';
import { useActive } from '@/ui/useActive';
import { useObserved } from '@/ui/useObserved';
import { defineBrush } from '../kit/controls/brush';
import { Dock, LIFT } from '../kit/controls/Dock';
import { HistoryButton } from '../kit/controls/HistoryButton';
import { clearItem, libraryItems } from '../kit/controls/menu';
import { SaveWarning } from '../kit/controls/SaveWarning';
import { isOutOfSight, type Easel } from '../kit/easel/Easel';
import { Studio } from '../kit/Studio';
import { Canvas } from '../kit/view/Canvas';
import { choosePaper } from './choosePaper';
import { ExportSheet } from './ExportSheet';
import { ReplayBar } from './ReplayBar';
import { SelectionBar } from './SelectionBar';
import { SymmetryButton } from './SymmetryButton';

const brush = defineBrush('scribbler', 'pen');
const TOOLS = ['pen', 'marker', 'highlighter', 'eraser', 'lasso'] as const;

function ZoomChip({ easel }: { easel: Easel }): ReactElement | null {
  const percent = Math.round(useObserved(easel.restingCamera).zoom * 100);
  if (percent === 100) return null;
  return (
    <Button
      small
      label={`${percent}%`}
      aria-label={`Zoom ${percent}%, back to 100%`}
      style={styles.zoom}
      onPress={() => easel.actualSize()}
    />
  );
}

function WayBack({ easel }: { easel: Easel }): ReactElement | null {
  const lost = isOutOfSight(useObserved(easel.sketch.content), useObserved(easel.restingCamera));
  if (!lost) return null;
  return (
    <Button
      small
      icon="scan-outline"
      label="Back to the drawing"
      style={styles.wayBack}
      onPress={() => easel.fit()}
    />
  );
}

function Editor({ easel }: { easel: Easel }): ReactElement {
  const insets = useSafeAreaInsets();
  const active = useActive();
  const { marks, setup } = useObserved(easel.sketch.content);
  const keepClear = useNoticeFloor();
  const [showing, setShowing] = useState<'export' | 'help' | 'replay'>();
  const close = (): void => setShowing(undefined);
  const inked = marks.length > 0;
  const padding = {
    paddingTop: Math.max(insets.top, 8) + 4,
    paddingLeft: insets.left + GUTTER,
    paddingRight: insets.right + GUTTER,
  };

  function replay(): void {
    easel.selection.set([]);
    easel.fit();
    setShowing('replay');
  }

  const more = (): Promise<void> =>
    showMenu(easel.drawing.record().name, [
      ...libraryItems('scribbler', easel),
      { label: 'Paper', icon: 'grid-outline', run: () => choosePaper(easel) },
      { label: 'Fit to drawing', icon: 'scan-outline', run: () => easel.fit() },
      inked && { label: 'Replay', icon: 'play-outline', run: replay },
      {
        label: 'About Scribbler',
        icon: 'information-circle-outline',
        run: () => setShowing('help'),
      },
      clearItem(easel),
    ]);

  return (
    <View style={styles.fill}>
      {active && <StatusBar style={setup.paper === 'dark' ? 'light' : 'dark'} />}
      <Canvas easel={easel} style={StyleSheet.absoluteFill} />
      <View style={[styles.fill, styles.over, padding]}>
        <View style={[styles.bar, styles.over]}>
          <IconButton
            icon="chevron-back"
            label="Back"
            style={styles.round}
            onPress={showing === 'replay' ? close : goBack}
          />
          <View style={[styles.fill, styles.over]} />
          {showing !== 'replay' && (
            <>
              <HistoryButton easel={easel} step="undo" style={styles.round} />
              <HistoryButton easel={easel} step="redo" style={styles.round} />
              <IconButton
                icon="share-outline"
                label="Export"
                disabled={!inked && !setup.photo}
                style={styles.round}
                onPress={() => setShowing('export')}
              />
              <IconButton
                icon="ellipsis-horizontal"
                label="More"
                style={styles.round}
                onPress={more}
              />
            </>
          )}
        </View>
        <SaveWarning drawing={easel.drawing} />
        <ZoomChip easel={easel} />
        <View style={[styles.fill, styles.over]} />
        <View
          onLayout={keepClear}
          style={[styles.over, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}
        >
          <WayBack easel={easel} />
          <SelectionBar easel={easel} />
          {showing === 'replay' ? (
            <ReplayBar easel={easel} onDone={close} />
          ) : (
            <Dock easel={easel} preference={brush} tools={TOOLS} full>
              <SymmetryButton easel={easel} />
            </Dock>
          )}
        </View>
      </View>
      {showing === 'export' && <ExportSheet drawing={easel.drawing} onClose={close} />}
      <ToolHelp open={showing === 'help'} onClose={close} />
    </View>
  );
}

export default function ScribblerScreen(): ReactElement {
  return <Studio kind="scribble" Editor={Editor} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  over: { pointerEvents: 'box-none', gap: 8 },
  bar: { flexDirection: 'row' },
  round: { borderRadius: TARGET / 2, boxShadow: LIFT },
  wayBack: { alignSelf: 'center' },
  zoom: { alignSelf: 'flex-end' },
});

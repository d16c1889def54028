import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/ui/controls/BackButton';
import { IconButton } from '@/ui/controls/IconButton';
import { useObserved } from '@/ui/hooks/useObserved';
import { space, TARGET } from '@/ui/theme';
import { LIFT } from '../kit/controls/Dock';
import { HistoryButton } from '../kit/controls/HistoryButton';
import { useLibraryItems } from '../kit/controls/menu';
import type { DrawingEditor } from '../kit/editor/DrawingEditor';
import { isBlank } from '../kit/sketch/content';
import { unlock } from './import/password';
import { isAside, showMore, type Panel } from './menus';

interface Props {
  editor: DrawingEditor;
  shared: boolean;
  panel?: Panel;
  show: (panel?: Panel) => void;
}

export function TopBar({ editor, shared, panel, show }: Props): ReactElement {
  const blank = isBlank(useObserved(editor.sketch.content));
  const libraryItems = useLibraryItems(editor);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label="Back"
        style={[styles.round, styles.first]}
        onPress={isAside(panel) ? () => show() : goBack}
      />
      {!isAside(panel) && (
        <>
          <HistoryButton editor={editor} step="undo" style={styles.round} />
          <HistoryButton editor={editor} step="redo" style={styles.round} />
          <IconButton
            icon="share-outline"
            label="Export"
            disabled={blank}
            style={styles.round}
            onPress={async () => (await unlock(editor.drawing)) && show('export')}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label="More"
            style={styles.round}
            onPress={() => showMore({ editor, libraryItems, shared, show })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm, pointerEvents: 'box-none' },
  round: { borderRadius: TARGET / 2, boxShadow: LIFT },
  first: { marginEnd: 'auto' },
});

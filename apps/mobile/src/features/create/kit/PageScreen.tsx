import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ToolScreen } from '@/widgets/ToolScreen';
import { showMenu, type MenuItem } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { space } from '@/ui/theme';
import { HistoryButton } from './controls/HistoryButton';
import { useLibraryItems } from './controls/menu';
import { SaveWarning } from './controls/SaveWarning';
import type { DrawingEditor } from './editor/DrawingEditor';
import type { Box } from './ink/geometry';
import type { Mark } from './ink/mark';
import { Page } from './view/Page';

/** On a narrower screen the title needs its place in the bar. */
const ROOM_FOR_REDO = 375;

interface Props {
  editor: DrawingEditor;
  page: Box;
  ghost?: readonly Mark[];
  /** Called as the menu opens. */
  menu: () => (MenuItem | false)[];
  /** The controls: beneath the page, or beside it on a screen turned sideways. */
  children: ReactNode;
}

export function PageScreen({ editor, page, ghost, menu, children }: Props): ReactElement {
  const libraryItems = useLibraryItems(editor);
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  const narrow = width < ROOM_FOR_REDO;
  const redo: MenuItem = { label: 'Redo', icon: 'arrow-redo', run: () => editor.redo() };
  const more = (): Promise<void> =>
    showMenu(editor.drawing.record().name, [
      narrow && editor.sketch.canRedo.get() && redo,
      ...libraryItems,
      ...menu(),
    ]);
  return (
    <ToolScreen
      scroll={false}
      wide
      actions={
        <>
          <HistoryButton editor={editor} step="undo" />
          {!narrow && <HistoryButton editor={editor} step="redo" />}
          <IconButton icon="ellipsis-horizontal" label="More" onPress={more} />
        </>
      }
    >
      <SaveWarning drawing={editor.drawing} />
      <View style={[styles.body, sideways && styles.sideways]}>
        <Page editor={editor} page={page} ghost={ghost} />
        <View style={[styles.controls, sideways && styles.beside]}>{children}</View>
      </View>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.sm },
  sideways: { flexDirection: 'row' },
  controls: { gap: space.xs, justifyContent: 'center' },
  beside: { width: 440, maxWidth: '60%' },
});

import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { backToTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { EmptyState } from '@/ui/display/states';
import { useObserved } from '@/ui/hooks/useObserved';
import { ToolScreen } from '@/widgets/ToolScreen';
import { HistoryButton } from '../../kit/controls/HistoryButton';
import { DrawingLoader } from '../../kit/DrawingLoader';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import { layoutOf, placeOf } from '../../kit/sketch/layout';
import { addPageAfter } from './pageEdits';
import { PageTile } from './PageTile';
import { startNotebook } from './startNotebook';

const TILE_WIDTH = 180;
/** What the gutter, margins and borders take from each column. */
const TILE_EDGES = 44;

const back = (): void => backToTool('scribbler');

function Pages({ editor }: { editor: DrawingEditor }): ReactElement {
  const { pages } = useObserved(editor.sketch.content);
  const [first] = useState(() => placeOf(pages, editor.frame.get())?.index);
  const { width } = useWindowDimensions();
  const columns = Math.max(2, Math.floor(width / TILE_WIDTH));
  const last = pages[pages.length - 1];

  function open(id: number): void {
    editor.turnTo(id);
    back();
  }

  if (!last) {
    return (
      <ToolScreen title="Pages">
        <EmptyState
          icon="book-outline"
          title="This drawing has no pages"
          message="A notebook has A4 or Letter pages."
        >
          <Button
            kind="primary"
            label="New notebook"
            onPress={async () => (await startNotebook()) && back()}
          />
        </EmptyState>
      </ToolScreen>
    );
  }
  return (
    <ToolScreen
      title="Pages"
      scroll={false}
      wide
      actions={<HistoryButton editor={editor} step="undo" />}
      footer={
        <Button
          kind="primary"
          icon="add"
          label="Add page"
          onPress={() => open(addPageAfter(editor.sketch, last))}
        />
      }
    >
      <View style={styles.grid}>
        <FlashList
          data={layoutOf(pages).places}
          numColumns={columns}
          initialScrollIndex={first}
          keyExtractor={({ page }) => String(page.id)}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: { page, index } }) => (
            <PageTile
              editor={editor}
              page={page}
              index={index}
              width={Math.min(width / columns, 1.1 * TILE_WIDTH) - TILE_EDGES}
              onOpen={() => open(page.id)}
            />
          )}
        />
      </View>
    </ToolScreen>
  );
}

export default function PagesScreen(): ReactElement {
  return <DrawingLoader kind="scribble" EditorView={Pages} />;
}

const styles = StyleSheet.create({ grid: { flex: 1, margin: -6 } });

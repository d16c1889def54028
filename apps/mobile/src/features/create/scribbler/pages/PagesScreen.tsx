import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { counted } from '@/core/numbers/format';
import { backToTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { EmptyState } from '@/ui/display/states';
import { useObserved } from '@/ui/hooks/useObserved';
import { Across } from '@/ui/layout';
import { ToolScreen } from '@/widgets/ToolScreen';
import { HistoryButton } from '../../kit/controls/HistoryButton';
import { DrawingLoader } from '../../kit/DrawingLoader';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import { deletedPdfPages } from '../../kit/sketch/content';
import { layoutOf, placeOf } from '../../kit/sketch/layout';
import { askForPage } from './askForPage';
import { restorePdfPages } from './deletedPages';
import { addPageAfter } from './pageEdits';
import { PageTile } from './PageTile';
import { startNotebook } from './startNotebook';

const TILE_WIDTH = 180;
/** What the gutter, margins and borders take from each column. */
const TILE_EDGES = 44;
/** More pages than this are quicker to reach by number. */
const FEW_PAGES = 12;

const back = (): void => backToTool('scribbler');

function Pages({ editor }: { editor: DrawingEditor }): ReactElement {
  const content = useObserved(editor.sketch.content);
  const { pages } = content;
  const deleted = deletedPdfPages(content).length;
  const [first] = useState(() => placeOf(pages, editor.frame.get())?.index);
  const { width } = useWindowDimensions();
  const columns = Math.max(2, Math.floor(width / TILE_WIDTH));
  const last = pages[pages.length - 1];

  function open(id: number): void {
    editor.turnTo(id);
    back();
  }

  async function goToPage(): Promise<void> {
    const question = { title: 'Go to page', label: 'Page number', confirm: 'Go' };
    const page = pages[(await askForPage(question, pages.length)) ?? -1];
    if (page) open(page.id);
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
        <>
          {deleted > 0 && (
            <Button
              icon="refresh"
              label={`Restore ${counted(deleted, 'PDF page')}`}
              onPress={() => restorePdfPages(editor.drawing)}
            />
          )}
          <Across>
            {pages.length > FEW_PAGES && <Button grow label="Go to page" onPress={goToPage} />}
            <Button
              grow
              kind="primary"
              icon="add"
              label="Add page"
              onPress={() => open(addPageAfter(editor.sketch, last))}
            />
          </Across>
        </>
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

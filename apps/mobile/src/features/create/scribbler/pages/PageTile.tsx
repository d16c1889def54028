import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/controls/IconButton';
import { Tap } from '@/ui/controls/Tap';
import { showMenu } from '@/ui/dialogs';
import { Text } from '@/ui/display/Text';
import { useObserved } from '@/ui/hooks/useObserved';
import { radius, space, useColors } from '@/ui/theme';
import { fitted } from '../../kit/editor/camera';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import { marksOn, type Page } from '../../kit/sketch/content';
import { pageBox } from '../../kit/sketch/layout';
import { paperColor, paperOf } from '../../kit/sketch/paper';
import { Clipped } from '../../kit/view/Layer';
import { Marks } from '../../kit/view/Marks';
import { Ground } from '../../kit/view/PaperLayers';
import { usePresence } from '../together/drawTogether';
import { askForPage } from './askForPage';
import { deleteKeepingMarks } from './deletedPages';
import { addPageAfter, duplicatePage, movePage } from './pageEdits';

interface Props {
  editor: DrawingEditor;
  page: Page;
  index: number;
}

async function askWhereTo({ editor: { sketch }, page, index }: Props): Promise<void> {
  const question = { title: `Move page ${index + 1}`, label: 'To position', confirm: 'Move' };
  const to = await askForPage(question, sketch.content.get().pages.length);
  if (to !== undefined) movePage(sketch, page, to);
}

function showActions(props: Props, isShared: boolean): Promise<void> {
  const {
    editor: { sketch, drawing },
    page,
    index,
  } = props;
  const { length } = sketch.content.get().pages;
  return showMenu(`Page ${index + 1}`, [
    { label: 'Add a page after', icon: 'add', run: () => addPageAfter(sketch, page) },
    { label: 'Duplicate', icon: 'copy-outline', run: () => duplicatePage(sketch, page) },
    index > 0 && {
      label: 'Move earlier',
      icon: 'arrow-back',
      run: () => movePage(sketch, page, index - 1),
    },
    index < length - 1 && {
      label: 'Move later',
      icon: 'arrow-forward',
      run: () => movePage(sketch, page, index + 1),
    },
    length > 3 && { label: 'Move to…', icon: 'swap-vertical', run: () => askWhereTo(props) },
    length > 1 && {
      label: 'Delete',
      detail: isShared && page.source !== undefined ? 'This stops the sharing' : undefined,
      icon: 'trash-outline',
      danger: true,
      run: () => deleteKeepingMarks(drawing, page, index),
    },
  ]);
}

export function PageTile({
  width,
  onOpen,
  ...props
}: Props & { width: number; onOpen: () => void }): ReactElement {
  const { editor, page, index } = props;
  const { drawing } = editor;
  const { card, accent } = useColors();
  const content = useObserved(editor.sketch.content);
  const inUse = useObserved(editor.frame) === page.id;
  const isShared = usePresence(editor) !== null;
  const room = { width, height: width * 1.3 };
  const camera = fitted(room, pageBox(page));
  const paper = paperOf(content.setup, page);
  return (
    <View style={[styles.tile, { backgroundColor: card, borderColor: inUse ? accent : card }]}>
      <Tap
        aria-label={`Page ${index + 1}`}
        onPress={onOpen}
        onLongPress={() => showActions(props, isShared)}
      >
        <View key={page.id} aria-hidden style={[room, styles.picture]}>
          <Clipped camera={camera} box={pageBox(page)} color={paperColor(paper)}>
            <Ground drawing={drawing} camera={camera} setup={content.setup} page={page} />
            <Marks
              drawing={drawing}
              camera={camera}
              paper={paper}
              marks={marksOn(content, page.id)}
            />
          </Clipped>
        </View>
      </Tap>
      <View style={styles.caption}>
        <Text aria-hidden variant="strong" tone={inUse ? 'accent' : 'soft'}>
          {index + 1}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          label={`More for page ${index + 1}`}
          look="bare"
          onPress={() => showActions(props, isShared)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    margin: 6,
    paddingTop: space.sm,
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: radius.card,
  },
  picture: { pointerEvents: 'none', direction: 'ltr' },
  caption: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.md,
  },
});

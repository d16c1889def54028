import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { formatMoment } from '@/core/dates';
import { report } from '@/device/report';
import { showMenu } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { Tap } from '@/ui/controls/Tap';
import { Text } from '@/ui/display/Text';
import { radius, space, useColors } from '@/ui/theme';
import { renameDrawing } from '../controls/menu';
import { sizeOf } from '../ink/geometry';
import type { Drawing } from '../sketch/drawings.records';
import { KINDS } from '../sketch/kinds';
import { deleteDrawing, duplicateDrawing } from '../sketch/library';
import { withEnding } from '../sketch/names';
import { thumbnailUri } from './thumbnail';

function showActions(drawing: Drawing): Promise<void> {
  return showMenu(drawing.name, [
    { label: 'Rename', icon: 'pencil-outline', run: () => renameDrawing(drawing) },
    { label: 'Duplicate', icon: 'copy-outline', run: () => duplicateDrawing(drawing) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      danger: true,
      run: () => deleteDrawing(drawing),
    },
  ]);
}

function Thumbnail({ drawing }: { drawing: Drawing }): ReactElement | null {
  const [uri, setUri] = useState<string>();
  useEffect(() => void thumbnailUri(drawing).then(setUri, report), [drawing]);
  return uri ? (
    <Image aria-hidden testID="thumbnail" source={{ uri }} style={StyleSheet.absoluteFill} />
  ) : null;
}

export function Tile({
  drawing,
  onOpen,
}: {
  drawing: Drawing;
  onOpen: () => unknown;
}): ReactElement {
  const { card, field } = useColors();
  const { page } = KINDS[drawing.kind];
  const [stem, ending] = withEnding(drawing.name);
  const aspectRatio = page ? sizeOf(page).width / sizeOf(page).height : 1;
  return (
    <View style={[styles.tile, { backgroundColor: card }]}>
      <Tap
        aria-label={`Open ${drawing.name}`}
        onPress={onOpen}
        onLongPress={() => showActions(drawing)}
      >
        <View style={{ aspectRatio, backgroundColor: field }}>
          <Thumbnail key={drawing.id} drawing={drawing} />
        </View>
        <View style={styles.caption}>
          <View style={styles.name}>
            <Text variant="strong" numberOfLines={1} style={styles.stem}>
              {stem}
            </Text>
            <Text variant="strong">{ending.replaceAll(' ', '\u00a0')}</Text>
          </View>
          <Text variant="fine" tone="faint" numberOfLines={1}>
            {formatMoment(drawing.updatedAt)}
          </Text>
        </View>
      </Tap>
      <IconButton
        icon="ellipsis-horizontal"
        label={`More for ${drawing.name}`}
        look="bare"
        style={styles.more}
        onPress={() => showActions(drawing)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { margin: 6, borderRadius: radius.card, overflow: 'hidden' },
  caption: { paddingHorizontal: space.md, paddingVertical: space.sm },
  name: { flexDirection: 'row', marginRight: 28 },
  stem: { flexShrink: 1 },
  more: { position: 'absolute', right: 0, bottom: 10 },
});

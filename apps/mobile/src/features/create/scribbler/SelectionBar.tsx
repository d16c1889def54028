import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Floating } from '@/ui/layout/Floating';
import { IconButton } from '@/ui/controls/IconButton';
import { Text } from '@/ui/display/Text';
import { radius, space } from '@/ui/theme';
import { useObserved } from '@/ui/hooks/useObserved';
import { LIFT } from '../kit/controls/Dock';
import type { DrawingEditor } from '../kit/editor/DrawingEditor';
import { deleteSelection, duplicateSelection } from '../kit/editor/selecting';

export function SelectionBar({ editor }: { editor: DrawingEditor }): ReactElement | null {
  const { length } = useObserved(editor.selection);
  if (length === 0) return null;
  return (
    <Floating style={styles.bar}>
      <Text variant="strong" tone="soft" role="status" style={styles.count}>
        {length} selected
      </Text>
      <IconButton
        icon="copy-outline"
        label="Duplicate"
        look="bare"
        onPress={() => duplicateSelection(editor, editor.pixel())}
      />
      <IconButton
        icon="trash-outline"
        label="Delete"
        look="bare"
        tone="danger"
        onPress={() => deleteSelection(editor)}
      />
    </Floating>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.sheet,
    boxShadow: LIFT,
  },
  count: { paddingLeft: space.lg, paddingRight: space.sm },
});

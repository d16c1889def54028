import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Floating } from '@/ui/Floating';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/theme';
import { useObserved } from '@/ui/useObserved';
import { LIFT } from '../kit/controls/Dock';
import type { Easel } from '../kit/easel/Easel';
import { deleteSelection, duplicateSelection } from '../kit/easel/selecting';

export function SelectionBar({ easel }: { easel: Easel }): ReactElement | null {
  const { length } = useObserved(easel.selection);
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
        onPress={() => duplicateSelection(easel, easel.pixel())}
      />
      <IconButton
        icon="trash-outline"
        label="Delete"
        look="bare"
        tone="danger"
        onPress={() => deleteSelection(easel)}
      />
    </Floating>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: radius.sheet,
    boxShadow: LIFT,
  },
  count: { paddingLeft: 16, paddingRight: 8 },
});

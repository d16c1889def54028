import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/display/Text';
import { Floating } from '@/ui/layout/Floating';
import { radius, space } from '@/ui/theme';
import { LIFT } from '../kit/controls/Dock';

/** A few words and their buttons, over the paper. */
export function FloatingBar({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Floating style={styles.bar}>
      <Text
        variant="strong"
        tone="soft"
        role="status"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
      {children}
    </Floating>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.sheet,
    boxShadow: LIFT,
  },
  label: { flexShrink: 1, paddingLeft: space.lg, paddingRight: space.sm },
});

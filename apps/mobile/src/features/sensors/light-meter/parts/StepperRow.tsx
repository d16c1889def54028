import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { haptic } from '@/device/haptics';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/display/Text';
import { space } from '@/ui/theme';

interface Props {
  title: string;
  value: string;
  onStep: (by: 1 | -1) => unknown;
}

export function StepperRow({ title, value, onStep }: Props): ReactElement {
  const button = (by: 1 | -1): ReactElement => (
    <IconButton
      repeats
      look="bare"
      tone="accent"
      icon={by > 0 ? 'add' : 'remove'}
      label={`${by > 0 ? 'Increase' : 'Decrease'} ${title.toLowerCase()}`}
      onPress={() => {
        haptic('choose');
        return onStep(by);
      }}
    />
  );
  return (
    <Row
      title={title}
      trailing={
        <Across style={styles.stepper}>
          {button(-1)}
          <Text
            aria-live="polite"
            variant="strong"
            tabular
            center
            maxFontSizeMultiplier={1.3}
            style={styles.value}
          >
            {value}
          </Text>
          {button(1)}
        </Across>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, marginLeft: -space.md, marginRight: -space.sm },
  value: { minWidth: 48 },
});

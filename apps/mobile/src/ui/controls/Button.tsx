import { useAtomValue } from 'jotai';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { questionsAtom } from '../dialogs';
import { Icon, type IconName } from '../display/Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from '../display/Text';
import { radius, space, TARGET, useColors } from '../theme';

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: 'primary' | 'plain' | 'danger';
  /** A pill, for use inside a row or a card. */
  small?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
}

/** On narrower screens, buttons that share a row drop their icons to keep their words whole. */
const ROOM_FOR_ICONS = 350;

/** Work that waits for the user's answer is not shown as running. */
function Busy({ color, children }: { color: string; children: ReactNode }): ReactNode {
  const isAsking = useAtomValue(questionsAtom).length > 0;
  return isAsking ? children : <ActivityIndicator aria-hidden size={18} color={color} />;
}

/** While an async `onPress` runs, the button shows that it is busy and takes no second press. */
export function Button({
  label,
  icon,
  kind = 'plain',
  small,
  grow,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const [busy, setBusy] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const roomy = !grow || width / fontScale >= ROOM_FOR_ICONS;
  const plainTone = small ? 'accent' : 'main';
  const tone = ({ primary: 'onAccent', danger: 'danger', plain: plainTone } as const)[kind];
  const backgroundColor = kind === 'primary' ? colors.accent : small ? colors.field : colors.card;
  const symbol = icon && roomy && <Icon name={icon} size={18} tone={tone} />;

  function press(): unknown {
    const work = busy ? undefined : onPress?.();
    if (!(work instanceof Promise)) return work;
    setBusy(true);
    return work.finally(() => setBusy(false));
  }

  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      onPress={press}
      style={[styles.target, grow && styles.grow, style]}
      {...rest}
    >
      <View style={[styles.face, small ? styles.pill : styles.full, { backgroundColor }]}>
        {busy ? <Busy color={colors[tone]}>{symbol}</Busy> : symbol}
        <Text variant="strong" tone={tone} center maxFontSizeMultiplier={1.4} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, justifyContent: 'center' },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  full: { minHeight: 50, paddingHorizontal: 10, paddingVertical: 6, borderRadius: radius.button },
  pill: { minHeight: 36, minWidth: TARGET, paddingHorizontal: space.md, borderRadius: 18 },
  label: { flexShrink: 1 },
});

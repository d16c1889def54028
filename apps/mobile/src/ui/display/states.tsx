import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { space, typeScale, useColors } from '../theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.empty}>
      <View style={[styles.disc, { backgroundColor: colors.card }]}>
        <Icon name={icon} size={32} tone="accent" />
      </View>
      <Text role="heading" variant="heading" center>
        {title}
      </Text>
      {message ? (
        <Text tone="faint" center>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function Loading({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View style={styles.empty}>
      <ActivityIndicator accessible accessibilityLabel={label} color={useColors().accent} />
    </View>
  );
}

const HINT_ICONS = {
  faint: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
} as const;

interface HintProps {
  tone?: keyof typeof HINT_ICONS;
  icon?: IconName;
  children: ReactNode;
}

/** A line of status, with an icon so that it never rests on colour alone. */
export function Hint({
  tone = 'faint',
  icon = HINT_ICONS[tone],
  children,
}: HintProps): ReactElement {
  const variant = tone === 'faint' ? 'helper' : 'strong';
  const firstLine = typeScale[variant].lineHeight * Math.min(2, useWindowDimensions().fontScale);
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={styles.hint}>
      <View style={{ height: firstLine, justifyContent: 'center' }}>
        <Icon name={icon} size={17} tone={tone} />
      </View>
      <Text variant={variant} tone={tone} style={styles.hintText}>
        {children}
      </Text>
    </View>
  );
}

export function EstimateLabel(): ReactElement {
  return (
    <Text variant="fine" tone="faint" center>
      Estimate, not a medical or certified measurement
    </Text>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  disc: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  actions: { gap: space.sm, marginTop: space.md, minWidth: 200 },
  hint: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingHorizontal: space.xs },
  hintText: { flexShrink: 1 },
});

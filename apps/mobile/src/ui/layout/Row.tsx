import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../display/Icon';
import { attempt } from '../notices';
import type { Tone } from '../theme/palette';
import { Tap } from '../controls/Tap';
import { Text } from '../display/Text';
import { space, useColors } from '../theme';

export interface RowProps {
  title: string;
  /** A string, or nested `Text`. */
  subtitle?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;
  /** In place of the icon, such as a thumbnail. */
  leading?: ReactNode;
  value?: string;
  /** A small icon at the end. A row that can be pressed and has no `trailing` shows a chevron. */
  mark?: IconName | null;
  /** Controls of their own, outside the row's press. */
  trailing?: ReactNode;
  /** Beneath the text, such as a progress bar. */
  children?: ReactNode;
  tone?: Tone;
  /** For names that may differ only at their ends. Others are cut after two lines. */
  wholeTitle?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => unknown;
}

/** With less room than this, as under large text, a value goes beneath its title. */
const ROOM_FOR_VALUE = 300;

function RowIcon({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.well, { backgroundColor: useColors().field }]}>
      <Icon name={name} size={20} tone={tone} />
    </View>
  );
}

function EndMark({ name }: { name: IconName }): ReactElement {
  return <Icon name={name} size={17} tone={name === 'checkmark' ? 'accent' : 'faint'} />;
}

export function Row({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  value,
  mark,
  trailing,
  children,
  tone,
  wholeTitle,
  onPress,
  onLongPress,
}: RowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const stacked = width / fontScale < ROOM_FOR_VALUE;
  const valueText = value ? (
    <Text tone="faint" tabular numberOfLines={2} style={!stacked && styles.value}>
      {value}
    </Text>
  ) : null;
  const endMark = mark === undefined && onPress && !trailing ? 'chevron-forward' : mark;
  const body = (
    <>
      {leading}
      {icon && <RowIcon name={icon} tone={iconTone ?? tone} />}
      <View style={styles.text}>
        <Text
          variant="strong"
          tone={tone}
          numberOfLines={wholeTitle ? undefined : 2}
          style={styles.title}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="helper" tone="faint">
            {subtitle}
          </Text>
        ) : null}
        {stacked && valueText}
        {children}
      </View>
      {!stacked && valueText}
      {endMark && <EndMark name={endMark} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tap onPress={onPress} onLongPress={onLongPress} style={styles.body}>
          {body}
        </Tap>
      ) : (
        <View style={styles.body}>{body}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const thumb = { thumbColor: '#FFFFFF', activeThumbColor: '#FFFFFF' };
  return (
    <Row
      {...row}
      trailing={
        <Switch
          accessibilityLabel={row.title}
          value={value}
          disabled={disabled}
          onValueChange={(next) => attempt(() => onChange(next))}
          trackColor={{ true: colors.accent, false: colors.hairline }}
          style={styles.toggle}
          {...thumb}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  well: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, gap: 1 },
  title: { fontSize: 16 },
  value: { maxWidth: '55%', textAlign: 'right' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: space.sm },
  toggle: { marginRight: space.xs },
});

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from '../display/Icon';
import { InsideSheet } from '../dialogs/Sheet';
import { Text } from '../display/Text';
import { radius, SchemeContext, space, TARGET, useColors } from '../theme';
import { useLengthLimit } from './useLengthLimit';

const USUAL_LIMIT = 200_000;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  error?: string;
  /** The most characters. A longer paste is refused, with a message. */
  limit?: number;
  icon?: IconName;
  /** A unit, or a control at the field's end. */
  suffix?: ReactNode;
  /** Takes the spare room of its row or column. */
  grow?: boolean;
  ref?: (field: Pick<TextInput, 'focus'> | null | undefined) => void;
}

function FieldError({ message }: { message?: string }): ReactElement | null {
  return message ? (
    <Text role="alert" variant="helper" tone="danger" style={styles.inset}>
      {message}
    </Text>
  ) : null;
}

export function TextField({
  label,
  hideLabel,
  error: given,
  limit = USUAL_LIMIT,
  icon,
  suffix,
  grow,
  style,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const { refusal, props: limited } = useLengthLimit(limit, rest, focused);
  const error = refusal ?? given;
  // The sheet rises above the keyboard only for its own input, which does not work in a browser.
  const Input = use(InsideSheet) && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  const borderColor = error ? colors.danger : focused ? colors.accent : colors.hairline;
  const fills = grow && rest.multiline;
  return (
    <View style={[styles.block, grow && styles.grow]}>
      {!hideLabel && (
        <Text aria-hidden variant="label" tone="faint" style={styles.inset}>
          {label}
        </Text>
      )}
      <View
        style={[styles.box, fills && styles.grow, { backgroundColor: colors.field, borderColor }]}
      >
        {icon && <Icon name={icon} size={19} tone="faint" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.faint}
          keyboardAppearance={use(SchemeContext)}
          maxFontSizeMultiplier={2}
          style={[styles.input, rest.multiline && styles.lines, { color: colors.main }, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
          {...limited}
        />
        {typeof suffix === 'string' ? <Text tone="faint">{suffix}</Text> : suffix}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function SearchField(props: Omit<TextFieldProps, 'hideLabel' | 'icon'>): ReactElement {
  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      clearButtonMode="while-editing"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  grow: { flex: 1 },
  inset: { paddingHorizontal: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: TARGET,
    paddingVertical: 10,
    paddingHorizontal: 0,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { minHeight: 110, textAlignVertical: 'top' },
});

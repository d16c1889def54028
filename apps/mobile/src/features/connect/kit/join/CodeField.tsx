import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '@/ui/display/Text';
import { radius, space, useColors } from '@/ui/theme';

const PLACES = [0, 1, 2, 3, 4, 5];

interface Props {
  digits: string;
  refused: boolean;
  onChange: (digits: string) => void;
  onSubmit: () => void;
}

/** Six boxes under one unseen input, which takes the typing, pasting and screen readers. */
export function CodeField({ digits, refused, onChange, onSubmit }: Props): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const next = focused ? Math.min(digits.length, PLACES.length - 1) : -1;
  const edgeAt = (place: number): string =>
    refused ? colors.danger : place === next ? colors.accent : colors.hairline;

  function take(text: string): void {
    const typed = text.normalize('NFKC').replace(/\D/g, '');
    // Typing on after a refused code starts the next one.
    const start = refused && typed.length > PLACES.length ? PLACES.length : 0;
    onChange(typed.slice(start, start + PLACES.length));
  }

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.boxes}>
        {PLACES.map((place) => (
          <View
            key={place}
            style={[
              styles.box,
              place === 3 && styles.secondHalf,
              { backgroundColor: colors.field, borderColor: edgeAt(place) },
            ]}
          >
            <Text variant="display" tabular maxFontSizeMultiplier={1.3}>
              {digits[place]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="off"
        value={digits}
        onChangeText={take}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { width: '100%', maxWidth: 340, alignSelf: 'center' },
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  secondHalf: { marginLeft: space.sm },
  // iOS gives no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent', fontSize: 16 },
});

import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '../display/Text';
import { radius, space, useColors } from '../theme';

/** Children side by side. */
export function Across({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.across, style]} {...rest} />;
}

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.card, { backgroundColor: useColors().card }, style]} {...rest} />;
}

export function Hairline(): ReactElement {
  return (
    <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useColors().hairline }} />
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" tone="faint" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  note?: string;
  children: ReactNode;
}

/** An inset group of rows. For lists that can grow long, use `List`. */
export function Section({ title, note, children }: SectionProps): ReactElement {
  const { card } = useColors();
  return (
    <View style={styles.section}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <View style={[styles.group, { backgroundColor: card }]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Hairline />}
            {child}
          </Fragment>
        ))}
      </View>
      {note ? (
        <Text variant="helper" tone="faint" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  card: { borderRadius: radius.card, padding: space.md, gap: space.sm },
  section: { gap: space.sm },
  sectionTitle: {
    textTransform: 'uppercase',
    letterSpacing: 0.6,
    paddingHorizontal: space.xs,
    marginTop: space.sm,
  },
  group: { borderRadius: radius.card, overflow: 'hidden' },
  note: { paddingHorizontal: space.xs },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted, formatBytes } from '@/core/numbers/format';
import { Text } from '@/ui/display/Text';
import { Section } from '@/ui/layout';
import { Row, SwitchRow } from '@/ui/layout/Row';
import { space } from '@/ui/theme';
import type { ToolSummary } from '../contents';

export function amountOf(tools: readonly ToolSummary[]): string {
  const total = (field: 'items' | 'bytes'): number =>
    tools.reduce((sum, tool) => sum + tool[field], 0);
  return `${counted(total('items'), 'item')} · ${formatBytes(total('bytes'))}`;
}

export function Headline({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View style={styles.headline}>
      <Text role="heading" variant="display" center>
        {title}
      </Text>
      <Text tone="faint" center>
        {detail}
      </Text>
    </View>
  );
}

interface Props {
  tools: readonly ToolSummary[];
  leftOut: ReadonlySet<string>;
  onChange: (leftOut: ReadonlySet<string>) => void;
  disabled: boolean;
  /** Starts as one row, which opens the list. */
  folded?: boolean;
}

export function ToolChoices({ tools, leftOut, onChange, disabled, folded }: Props): ReactElement {
  const [open, setOpen] = useState(!folded);
  const include = (title: string, on: boolean): void =>
    onChange(new Set(on ? [...leftOut].filter((other) => other !== title) : [...leftOut, title]));
  return (
    <Section>
      {folded && (
        <Row
          title="Include"
          value={
            leftOut.size === 0 ? 'Everything' : `${tools.length - leftOut.size} of ${tools.length}`
          }
          mark={open ? 'chevron-up' : 'chevron-down'}
          onPress={() => setOpen(!open)}
        />
      )}
      {open &&
        tools.map((tool) => (
          <SwitchRow
            key={tool.title}
            title={tool.title}
            subtitle={amountOf([tool])}
            value={!leftOut.has(tool.title)}
            disabled={disabled}
            onChange={(on) => include(tool.title, on)}
          />
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({ headline: { gap: space.xs, paddingVertical: space.lg } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contactIn, type ContactField } from '@/core/codes/contact';
import { OPEN_NETWORK, wifiIn, type WifiNetwork } from '@/core/codes/wifi';
import { linkIn } from '@/core/links';
import type { Code } from '@/device/codes/types';
import { openLink } from '@/device/openLink';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { copyText } from '@/ui/notices/copyText';
import { Across, Card } from '@/ui/layout';
import { Text } from '@/ui/display/Text';

const LINK_STARTS: Record<string, string | undefined> = {
  Phone: 'tel:',
  Email: 'mailto:',
  Website: 'URL:',
};

function Field({ label, value }: ContactField): ReactElement {
  const start = LINK_STARTS[label];
  const link = start && linkIn(start + value.replaceAll(' ', ''));
  return (
    <Across style={styles.field}>
      <View style={styles.words}>
        <Text variant="label" tone="faint">
          {label}
        </Text>
        <Text selectable testID={`code-${label}`}>
          {value}
        </Text>
      </View>
      {link ? (
        <IconButton
          look="bare"
          tone="accent"
          icon="open-outline"
          label={`Open ${value}`}
          onPress={() => openLink(link)}
        />
      ) : null}
      {start ? (
        <IconButton
          look="bare"
          tone="accent"
          icon="copy-outline"
          label={`Copy ${value}`}
          onPress={() => copyText(value)}
        />
      ) : null}
    </Across>
  );
}

function wifiFields({ name, password, security, hidden }: WifiNetwork): ContactField[] {
  const kind = security === OPEN_NETWORK ? 'None' : security.replace('SAE', 'WPA3');
  return [
    { label: 'Network', value: name },
    { label: 'Password', value: password },
    { label: 'Security', value: hidden ? `${kind} · hidden network` : kind },
  ].filter(({ value }) => value);
}

export function CodeCard({ text, format }: Code): ReactElement {
  const link = linkIn(text);
  const wifi = wifiIn(text);
  const fields = wifi ? wifiFields(wifi) : contactIn(text);
  const kind = wifi ? 'Wi-Fi' : 'Contact';
  return (
    <Card>
      <Text variant="label" tone="faint" testID="code-format">
        {fields.length > 0 ? `${kind} · ${format}` : format}
      </Text>
      {fields.length === 0 && (
        <Text selectable testID="code-text">
          {text}
        </Text>
      )}
      {fields.map((field, place) => (
        <Field key={place} {...field} />
      ))}
      {link && link.toLowerCase() !== text.trim().toLowerCase() ? (
        <Text variant="helper" tone="faint">
          Opens {link}
        </Text>
      ) : null}
      <Across style={styles.actions}>
        {wifi?.password ? (
          <Button
            small
            kind="primary"
            icon="key-outline"
            label="Copy password"
            onPress={() => copyText(wifi.password)}
          />
        ) : null}
        <Button small icon="copy-outline" label="Copy" onPress={() => copyText(text)} />
        {link ? (
          <Button small icon="open-outline" label="Open link" onPress={() => openLink(link)} />
        ) : null}
      </Across>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { gap: 0 },
  words: { flex: 1 },
  actions: { flexWrap: 'wrap' },
});

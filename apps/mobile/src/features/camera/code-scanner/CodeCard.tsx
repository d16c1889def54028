import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { UserError } from '@/core/errors';
import type { Code } from '@/device/codes/types';
import { Button } from '@/ui/controls/Button';
import { copyText } from '@/ui/notices/copyText';
import { Across, Card } from '@/ui/layout';
import { Text } from '@/ui/display/Text';
import { linkIn } from './link';

async function openLink(link: string): Promise<void> {
  await Linking.openURL(link).catch(() => {
    throw new UserError('No app here can open this link. Copy it instead.');
  });
}

export function CodeCard({ text, format }: Code): ReactElement {
  const link = linkIn(text);
  return (
    <Card>
      <Text variant="label" tone="faint" testID="code-format">
        {format}
      </Text>
      <Text selectable testID="code-text">
        {text}
      </Text>
      <Across>
        <Button small icon="copy-outline" label="Copy" onPress={() => copyText(text)} />
        {link ? (
          <Button small icon="open-outline" label="Open link" onPress={() => openLink(link)} />
        ) : null}
      </Across>
    </Card>
  );
}

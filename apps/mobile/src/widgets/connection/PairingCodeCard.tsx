import type { Invitation } from '@toolkit/link';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CodeImage } from '@/ui/display/CodeImage';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { Card } from '@/ui/layout';
import { space } from '@/ui/theme';

const QR_SIZE = 208;

interface Props {
  invitation: Invitation;
  qrText: string;
  instruction: string;
}

export function PairingCodeCard({ invitation, qrText, instruction }: Props): ReactElement {
  const { code, addresses, port } = invitation;
  const [firstCode] = useState(code);
  return (
    <Card style={styles.card}>
      <Text variant="helper" tone="faint" center>
        {instruction}
      </Text>
      {addresses.length > 0 ? (
        <CodeImage label="Invitation QR code" text={qrText} size={QR_SIZE} />
      ) : (
        <Hint tone="caution">
          Turn on Wi-Fi or a hotspot, so that a guest can reach this phone.
        </Hint>
      )}
      <Text
        testID="pairing-code"
        aria-label={`Code ${[...code].join(' ')}`}
        variant="display"
        tabular
        selectable
        maxFontSizeMultiplier={1.2}
        style={styles.code}
      >
        {code.slice(0, 3)} {code.slice(3)}
      </Text>
      {code !== firstCode && (
        <Hint tone="caution">This is a new code. The one before no longer works.</Hint>
      )}
      <Text testID="pairing-address" variant="helper" tone="faint" center selectable>
        {addresses.map((address) => `${address}:${port}`).join(' or ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.md, paddingVertical: space.lg },
  code: { fontSize: 44, lineHeight: 52, letterSpacing: 2 },
});

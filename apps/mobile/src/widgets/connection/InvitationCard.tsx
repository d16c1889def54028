import type { Invitation } from '@toolkit/link';
import { invitationLink } from '@toolkit/link/invitation';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLink, useSession } from '@/runtime/connection/state';
import { Button } from '@/ui/controls/Button';
import { CodeImage } from '@/ui/display/CodeImage';
import { Card } from '@/ui/layout';
import { EmptyState, Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { space } from '@/ui/theme';

const QR_SIZE = 208;

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactElement {
  const link = useLink();
  const { pairingPaused } = useSession();
  const { code, addresses, port } = invitation;
  const [firstCode] = useState(code);

  if (pairingPaused) {
    return (
      <EmptyState
        icon="shield-outline"
        title="Pairing is paused"
        message="Many wrong codes were tried on this network. Guests who are already in stay connected. One more try is allowed each hour."
      >
        <Button kind="primary" label="Allow pairing again" onPress={() => link?.resumePairing()} />
      </EmptyState>
    );
  }
  return (
    <Card style={styles.card}>
      <Text variant="helper" tone="faint" center>
        On the other phone choose Join, then scan this or type the code.
      </Text>
      {addresses.length > 0 ? (
        <CodeImage label="Invitation QR code" text={invitationLink(invitation)} size={QR_SIZE} />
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

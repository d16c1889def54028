import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSession } from '@/runtime/connection/state';
import { openConnect, openJoin } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { Tap } from '@/ui/controls/Tap';
import { Icon } from '@/ui/display/Icon';
import { Across, Card } from '@/ui/layout';
import { Text } from '@/ui/display/Text';
import { space, TARGET, useColors } from '@/ui/theme';
import { NearDevices } from '@/widgets/connection/NearDevices';
import { SessionRow } from '@/widgets/connection/SessionRow';
import { sessionWords } from '@/widgets/connection/sessionWords';
import { startHosting } from '@/widgets/connection/startHosting';

async function host(): Promise<void> {
  await startHosting();
  openConnect();
}

const ROOM_FOR_ICON = 380;
const ROOM_FOR_ONE_ROW = 340;

function SessionCard(): ReactElement {
  const session = useSession();
  const { field } = useColors();
  const { width, fontScale } = useWindowDimensions();
  const stacked = width / fontScale < ROOM_FOR_ONE_ROW;
  const isFree = session.state === 'idle' || (session.state === 'closed' && !session.redialling);
  if (!isFree) return <SessionRow onPress={() => openConnect()} />;
  const { title, detail } = sessionWords(session);
  return (
    <Card style={[styles.card, stacked && styles.wrapped]}>
      {(stacked || width / fontScale >= ROOM_FOR_ICON) && (
        <View style={[styles.well, { backgroundColor: field }]}>
          <Icon name="phone-portrait-outline" size={20} tone="accent" />
        </View>
      )}
      <Tap onPress={() => openConnect()} style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="helper" tone="faint">
          {detail}
        </Text>
      </Tap>
      <Across style={[styles.buttons, stacked && styles.ownRow]}>
        <Button small grow={stacked} label="Join" onPress={() => openJoin()} />
        <Button small grow={stacked} kind="primary" label="Host" onPress={host} />
      </Across>
    </Card>
  );
}

export function ConnectCard(): ReactElement {
  return (
    <>
      <SessionCard />
      <NearDevices onConnecting={openConnect} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
  well: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  buttons: { gap: 6 },
  wrapped: { flexWrap: 'wrap', rowGap: 6, paddingBottom: space.sm },
  ownRow: { width: '100%' },
});

import type { Invitation } from '@toolkit/link';
import { parseInvitationLink, parseInvitationQuery } from '@toolkit/link/invitation';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '@/core/errors';
import { haptic } from '@/device/haptics';
import { useCapabilities } from '@/runtime/capabilities';
import { loadLink } from '@/runtime/connection/loadLink';
import { openConnect } from '@/runtime/navigation';
import { PermissionGate } from '@/widgets/PermissionGate';
import { goBack } from '@/ui/controls/BackButton';
import { Button } from '@/ui/controls/Button';
import { CodeReaderView } from '@/ui/camera/CodeReaderView';
import { Screen } from '@/ui/layout/Screen';
import { Segments } from '@/ui/controls/Segments';
import { EmptyState, Hint, Loading } from '@/ui/display/states';
import { radius } from '@/ui/theme';
import { TypedCode } from './TypedCode';

const WAYS = [
  { value: 'type', label: 'Type the code' },
  { value: 'scan', label: 'Scan the QR' },
] as const;

function Joining(): ReactElement {
  const params = useLocalSearchParams();
  const { camera } = useCapabilities();
  const [way, setWay] = useState<'type' | 'scan'>('type');
  const [joining, setJoining] = useState(false);
  const [failure, setFailure] = useState<string>();
  const lastScanned = useRef('');

  async function join(invitation: () => Invitation): Promise<void> {
    const link = await loadLink();
    try {
      await link.join(invitation());
      haptic('succeed');
      if (params.then === 'back') goBack();
      else openConnect({ replace: true });
    } catch (error) {
      haptic('fail');
      // The failure is shown here, so the rest of the app need not speak of a closed session.
      if (link.session.get().error === error) await link.leave();
      throw error;
    }
  }

  async function joinOrSayWhy(invitation: () => Invitation): Promise<void> {
    setJoining(true);
    setFailure(undefined);
    await join(invitation).catch((error: unknown) => setFailure(messageOf(error)));
    setJoining(false);
  }

  function onCode(text: string): void {
    // Each try counts against the host's code, so one QR is tried once.
    if (joining || text === lastScanned.current) return;
    lastScanned.current = text;
    void joinOrSayWhy(() => parseInvitationLink(text));
  }

  const failed = failure ? <Hint tone="danger">{failure}</Hint> : null;

  // Any app or page can open a link, so joining from one takes a tap.
  if (params.code) {
    return (
      <Screen
        title="Join"
        footer={
          <Button
            kind="primary"
            label="Join this host"
            onPress={() => joinOrSayWhy(() => parseInvitationQuery(params))}
          />
        }
      >
        <EmptyState
          icon="phone-portrait-outline"
          title="Join this host?"
          message="Go on only if you have just scanned the code on a phone that you trust."
        >
          {failed}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title="Join">
      {camera && <Segments label="How to join" options={WAYS} value={way} onChange={setWay} />}
      {way === 'type' ? (
        <TypedCode onInvitation={(invitation) => join(() => invitation)} />
      ) : (
        <PermissionGate kinds={['camera']}>
          <View style={styles.viewfinder}>
            {joining ? <Loading label="Connecting" /> : <CodeReaderView onCode={onCode} />}
          </View>
          {failed}
          {failure ? (
            <Button
              label="Scan again"
              onPress={() => {
                lastScanned.current = '';
                setFailure(undefined);
              }}
            />
          ) : (
            <Hint>Point the camera at the QR on the host’s screen.</Hint>
          )}
        </PermissionGate>
      )}
    </Screen>
  );
}

export default function JoinScreen(): ReactElement {
  return (
    <PermissionGate
      kinds={['localNetwork']}
      around={(message) => <Screen title="Join">{message}</Screen>}
    >
      <Joining />
    </PermissionGate>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});

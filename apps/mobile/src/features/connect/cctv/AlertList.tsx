import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { formatMoment } from '@/core/dates';
import { shareFile } from '@/runtime/share';
import { Button } from '@/ui/controls/Button';
import { Sheet } from '@/ui/dialogs/Sheet';
import { useObserved } from '@/ui/hooks/useObserved';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { radius } from '@/ui/theme';
import { alertLog, ALERTS_KEPT, CAUSE_NAMES, keepNewestAlerts } from './alertLog';

export function AlertList(): ReactElement | null {
  const alerts = useObserved(alertLog);
  const [openId, setOpenId] = useState<string>();
  const { cause: openCause, picture: openPicture } = alerts.find(({ id }) => id === openId) ?? {};
  if (alerts.length === 0) return null;
  return (
    <>
      <Section
        title="Snapshots"
        note={`The latest ${ALERTS_KEPT} stay until the app is closed. Open one to save it.`}
      >
        {alerts.map(({ id, cause, at, picture }) => (
          <Row
            key={id}
            leading={
              picture && (
                <Image
                  source={{ uri: picture.uri() }}
                  resizeMethod="resize"
                  style={styles.thumbnail}
                />
              )
            }
            title={CAUSE_NAMES[cause]}
            subtitle={formatMoment(at)}
            onPress={picture ? () => setOpenId(id) : undefined}
          />
        ))}
        <Row title="Clear the list" tone="danger" mark={null} onPress={() => keepNewestAlerts(0)} />
      </Section>
      {openCause && openPicture && (
        <Sheet open title={CAUSE_NAMES[openCause]} onClose={() => setOpenId(undefined)}>
          <Image
            alt="Snapshot"
            source={{ uri: openPicture.uri() }}
            resizeMode="contain"
            style={styles.large}
          />
          <Button
            kind="primary"
            icon="share-outline"
            label="Save or share"
            onPress={() => shareFile(openPicture)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 48, borderRadius: 8 },
  large: { width: '100%', height: 280, borderRadius: radius.card, backgroundColor: '#000000' },
});

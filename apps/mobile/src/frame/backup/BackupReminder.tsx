import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mayBeCleared } from '@/device/keyValue/eviction';
import { report } from '@/device/report';
import { openSettings } from '@/runtime/navigation';
import { lastTool } from '@/runtime/settings';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Text } from '@/ui/display/Text';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { Card } from '@/ui/layout';
import { space } from '@/ui/theme';
import { backupDates, hasSomethingToLose, noteDate, reminderFor } from './reminder';

/** Home's one line about a backup that is due. */
export function BackupReminder(): ReactElement | null {
  const dates = useObserved(backupDates);
  const words = reminderFor(dates, useObserved(mayBeCleared));
  const active = useActive();
  const [isReturning] = useState(dates.firstLaunch !== undefined);
  // Looking loads every tool's schemas, which a first visit has no need of.
  const mayHaveData = useObserved(lastTool) !== '' || isReturning;
  const worthLooking = mayHaveData && active && words !== undefined;
  const [hasData, setHasData] = useState(false);

  useEffect(() => {
    if (backupDates.get().firstLaunch === undefined) noteDate('firstLaunch');
  }, []);
  useEffect(() => {
    if (worthLooking && !hasData) hasSomethingToLose().then(setHasData, report);
  }, [worthLooking, hasData]);

  if (!words || !hasData) return null;
  return (
    <Card style={styles.line}>
      <Text style={styles.words}>{words}</Text>
      <Button small label="Back up" onPress={() => openSettings('backup')} />
      <IconButton
        look="bare"
        icon="close"
        tone="faint"
        label="Dismiss"
        onPress={() => noteDate('dismissed')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
});

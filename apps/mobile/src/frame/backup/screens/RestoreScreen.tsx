import { isEncrypted } from '@toolkit/backup/encryption';
import { FormatError } from '@toolkit/backup/errors';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { LocalFile } from '@/device/files/types';
import { pick } from '@/device/pickers';
import { Button } from '@/ui/controls/Button';
import { EmptyState } from '@/ui/display/states';
import { Screen } from '@/ui/layout/Screen';
import { useJobRow } from '@/widgets/useJobRow';
import { openBackup, restore, type Restorable } from '../restore/restore';
import type { ToolCounts } from '../restore/Tally';
import { Counts } from './Counts';
import { RestoreForm } from './RestoreForm';
import { useFailure } from './useFailure';
import { usePassword } from './usePassword';

function ChooseFile({ onOpened }: { onOpened: (backup: Restorable) => void }): ReactElement {
  const [locked, setLocked] = useState<LocalFile>();
  const { failure, tryTo } = useFailure();
  const password = usePassword('Backup password', () => void tryTo(unlock));

  async function choose(): Promise<void> {
    const [file] = await pick.files();
    if (!file) return;
    setLocked(undefined);
    if (await isEncrypted(file)) setLocked(file);
    else onOpened(await openBackup(file));
  }

  async function unlock(): Promise<void> {
    if (!locked || !password.isFilled()) return;
    await openBackup(locked, password.value).then(onOpened, (error: unknown) => {
      if (!(error instanceof FormatError && error.code === 'password')) throw error;
      password.refuse(error.message);
    });
  }

  return (
    <Screen
      title="Restore"
      footer={
        <>
          {failure}
          <Button
            kind={locked ? 'plain' : 'primary'}
            label={locked ? 'Choose another file' : 'Choose a backup'}
            onPress={() => tryTo(choose)}
          />
          {locked && <Button kind="primary" label="Open" onPress={() => tryTo(unlock)} />}
        </>
      }
    >
      {locked ? (
        <View>
          <EmptyState
            icon="lock-closed-outline"
            title="This backup is encrypted"
            message={locked.name}
          />
          {password.field}
        </View>
      ) : (
        <EmptyState
          icon="download-outline"
          title="Restore from a backup"
          message="You will see what it holds, and choose what to add. Nothing on this device is replaced."
        />
      )}
    </Screen>
  );
}

export function RestoreScreen(): ReactElement {
  const [backup, setBackup] = useState<Restorable>();
  const [counts, setCounts] = useState<ToolCounts[]>();
  const { progress, run } = useJobRow({ cancelOnLeave: true });
  if (!backup) return <ChooseFile onOpened={setBackup} />;
  if (counts)
    return (
      <Counts title="Restore" detail={`From the backup of ${backup.deviceName}`} counts={counts} />
    );
  return (
    <RestoreForm
      title="Restore"
      action="Restore"
      contents={backup}
      progress={progress}
      onRestore={(choices) =>
        run('Checking and restoring', (job) => restore(backup, choices, job)).then(setCounts)
      }
    />
  );
}

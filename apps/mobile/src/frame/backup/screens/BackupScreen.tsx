import { useState, type ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { formatBytes } from '@/core/numbers/format';
import { chooseSavePlace } from '@/device/savePlace';
import { sharing } from '@/device/sharing';
import { useNewPassword } from '@/features/office/vault/useNewPassword';
import { savedIn, shareFile, writeWhereItFits, type Written } from '@/runtime/share';
import { goBack } from '@/ui/controls/BackButton';
import { Button } from '@/ui/controls/Button';
import { EmptyState, Loading } from '@/ui/display/states';
import { useObserved } from '@/ui/hooks/useObserved';
import { Across, Section } from '@/ui/layout';
import { SwitchRow } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { attempt } from '@/ui/notices';
import { useJobRow } from '@/widgets/useJobRow';
import { backUp } from '../backUp';
import { backupDates, noteDate } from '../reminder';
import { amountOf, Headline } from './ToolChoices';
import { useFailure } from './useFailure';
import { useSelection } from './useSelection';

interface FinishedProps extends Written {
  isSaved: boolean;
  onShare: () => Promise<void>;
}

function confirmSaved(): void {
  noteDate('lastBackup');
  goBack();
}

function Finished({ file, place, isSaved, onShare }: FinishedProps): ReactElement {
  const what = `“${file.name}”, ${formatBytes(file.size)}, was read back and is whole.`;
  const download = isSaved ? 'Download again' : 'Download';
  return (
    <Screen
      title="Back up"
      footer={
        <Across>
          {!place && (
            <Button
              grow
              label={sharing.hasShareSheet ? 'Share or save' : download}
              onPress={onShare}
            />
          )}
          <Button
            grow
            kind="primary"
            label={isSaved ? 'Done' : 'I saved it'}
            onPress={isSaved ? goBack : confirmSaved}
          />
        </Across>
      }
    >
      {isSaved ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title={place ? savedIn(place) : 'The backup is ready'}
          message={`${what} Keep a copy somewhere other than this device.`}
        />
      ) : (
        <EmptyState
          icon="share-outline"
          title="Have you saved the backup?"
          message={`${what} Toolkit does not keep it, so save it somewhere other than this device.`}
        />
      )}
    </Screen>
  );
}

function Form({ onMade }: { onMade: (made: Written) => void }): ReactElement {
  const { progress, run } = useJobRow({ cancelOnLeave: true });
  const { failure, tryTo } = useFailure();
  const { tools, chosen, fields, take } = useSelection(progress !== null);
  const [encrypted, setEncrypted] = useState(true);
  const newPassword = useNewPassword('Backup password');
  const { lastBackup } = useObserved(backupDates);

  async function make(toFolder: boolean): Promise<void> {
    const password = encrypted ? newPassword.check() : undefined;
    const contents = password === null ? undefined : await take();
    if (password === null || !contents) return;
    const folder = toFolder ? await chooseSavePlace?.() : undefined;
    if (folder === null) return;
    const made = await writeWhereItFits(
      (place) =>
        run('Backing up and checking', (job) => backUp(contents, { password, place }, job)),
      { place: folder },
    );
    if (made) onMade(made);
  }

  if (!tools?.length) {
    return (
      <Screen title="Back up">
        {tools ? (
          <EmptyState
            icon="archive-outline"
            title="Nothing to back up yet"
            message="Come back once you have saved something in a tool."
          />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }
  const disabled = chosen.length === 0;
  return (
    <Screen
      title="Back up"
      footer={
        progress ?? (
          <>
            {failure}
            <Across>
              {sharing.hasShareSheet && (
                <Button
                  grow
                  icon="folder-outline"
                  label="To a folder"
                  disabled={disabled}
                  onPress={() => tryTo(() => make(true))}
                />
              )}
              <Button
                grow
                kind="primary"
                icon="archive-outline"
                label="Back up"
                disabled={disabled}
                onPress={() => tryTo(() => make(false))}
              />
            </Across>
          </>
        )
      }
    >
      <Headline
        title={amountOf(chosen)}
        detail={
          lastBackup ? `Last backup: ${formatMoment(lastBackup)}` : 'No backup has been made yet'
        }
      />
      {fields}
      <Section>
        <SwitchRow
          title="Encrypt with a password"
          subtitle={
            encrypted
              ? 'A forgotten password cannot be recovered'
              : 'Anyone with the file can read all but the Vault'
          }
          value={encrypted}
          disabled={progress !== null}
          onChange={setEncrypted}
        />
      </Section>
      {encrypted && newPassword.fields}
    </Screen>
  );
}

export function BackupScreen(): ReactElement {
  const [made, setMade] = useState<Written>();
  const [isSaved, setSaved] = useState(false);

  function noteSaved(): void {
    noteDate('lastBackup');
    setSaved(true);
  }

  const share = ({ file }: Written): Promise<void> => shareFile(file, { onDownloaded: noteSaved });

  function handOver(backup: Written): void {
    setMade(backup);
    if (backup.place) noteSaved();
    else attempt(() => share(backup));
  }

  return made ? (
    <Finished {...made} isSaved={isSaved} onShare={() => share(made)} />
  ) : (
    <Form onMade={handOver} />
  );
}

import { FormatError } from '@toolkit/backup/errors';
import { useEffect, useState, type ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { Refused } from '@/features/office/vault/keyring';
import { needsPasswords } from '@/features/office/vault/merging';
import { Button } from '@/ui/controls/Button';
import { Hint } from '@/ui/display/states';
import { Screen } from '@/ui/layout/Screen';
import { attempt } from '@/ui/notices';
import { isVault, summaryOf, type Contents } from '../contents';
import type { RestoreChoices } from '../restore/restore';
import { amountOf, Headline, ToolChoices } from './ToolChoices';
import { useFailure } from './useFailure';
import { usePassword } from './usePassword';

interface Props {
  title: string;
  action: string;
  contents: Contents;
  /** Takes the button's place while the work runs. */
  progress: ReactElement | null;
  onRestore: (choices: RestoreChoices) => Promise<void>;
}

/** Shows what a backup or an old phone holds, and asks what to take. */
export function RestoreForm({ title, action, contents, progress, onRestore }: Props): ReactElement {
  const [tools] = useState(() => contents.tools.map(summaryOf));
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());
  const [isOtherVault, setIsOtherVault] = useState(false);
  const arriving = usePassword('Password of the Vault being added');
  const here = usePassword('Password of this device’s Vault');
  const { failure, tryTo } = useFailure();
  const chosen = tools.filter((tool) => !leftOut.has(tool.title));
  const asksPasswords = isOtherVault && chosen.some((tool) => tool.isVault);

  useEffect(() => {
    const [{ vaultKey }, vault] = [contents, contents.tools.find(isVault)];
    if (vault && vaultKey)
      attempt(() => needsPasswords(vaultKey, vault.files).then(setIsOtherVault));
  }, [contents]);

  async function submit(): Promise<void> {
    if (asksPasswords && !(arriving.isFilled() && here.isFilled())) return;
    const vaultPasswords = { arriving: arriving.value, here: here.value };
    await onRestore({ leftOut, vaultPasswords }).catch((error: unknown) => {
      if (error instanceof Refused) here.refuse(error.message);
      else if (error instanceof FormatError && error.code === 'password')
        arriving.refuse(error.message);
      else throw error;
    });
  }

  return (
    <Screen
      title={title}
      footer={
        progress ?? (
          <>
            {failure}
            <Button
              kind="primary"
              label={action}
              disabled={chosen.length === 0}
              onPress={() => tryTo(submit)}
            />
          </>
        )
      }
    >
      <Headline
        title={amountOf(chosen)}
        detail={`From ${contents.deviceName}, ${formatMoment(contents.createdAt)}`}
      />
      <ToolChoices {...{ tools, leftOut }} onChange={setLeftOut} disabled={progress !== null} />
      {asksPasswords && arriving.field}
      {asksPasswords && here.field}
      <Hint>Nothing here is replaced. Where an item differs, both versions are kept.</Hint>
    </Screen>
  );
}

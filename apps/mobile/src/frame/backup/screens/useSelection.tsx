import { useEffect, useState, type ReactElement } from 'react';
import { Refused } from '@/features/office/vault/keyring';
import { Hint } from '@/ui/display/states';
import { attempt } from '@/ui/notices';
import { summaryOf, type Contents, type ToolSummary } from '../contents';
import { dataHere, takeSnapshot } from '../snapshot';
import { ToolChoices } from './ToolChoices';
import { usePassword } from './usePassword';

interface SelectionForm {
  /** Undefined while they are counted. */
  tools?: ToolSummary[];
  chosen: ToolSummary[];
  fields: ReactElement;
  /** Undefined when the form shows what is wrong. */
  take: () => Promise<Contents | undefined>;
}

/** Which of this device's data is to leave it, in a backup or for a new phone. */
export function useSelection(disabled = false): SelectionForm {
  const [tools, setTools] = useState<ToolSummary[]>();
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());
  const password = usePassword('Vault password');
  useEffect(() => attempt(async () => setTools((await dataHere()).map(summaryOf))), []);
  const chosen = (tools ?? []).filter(({ title }) => !leftOut.has(title));
  const withVault = chosen.some(({ isVault }) => isVault);

  return {
    tools,
    chosen,
    fields: (
      <>
        <ToolChoices folded tools={tools ?? []} onChange={setLeftOut} {...{ leftOut, disabled }} />
        <Hint>Sensor recordings take any GPS positions with them.</Hint>
        {withVault && password.field}
      </>
    ),
    async take() {
      if (withVault && !password.isFilled('Enter it, or switch the Vault off under Include'))
        return undefined;
      return takeSnapshot({ leftOut, vaultPassword: password.value }).catch((error: unknown) => {
        if (!(error instanceof Refused)) throw error;
        return void password.refuse(error.message);
      });
    },
  };
}

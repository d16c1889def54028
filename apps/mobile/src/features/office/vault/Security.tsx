import { useState, type ReactElement } from 'react';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { Section, SectionTitle } from '@/ui/layout';
import { notify } from '@/ui/notices';
import { SwitchRow } from '@/ui/layout/Row';
import { changePassword, Refused, turnBiometricsOff, turnBiometricsOn } from './keyring';
import { PasswordField } from '@/ui/fields/PasswordField';
import { useKeyring } from './useKeyring';
import { useNewPassword } from './useNewPassword';
import type { VaultSession } from './useVault';

export function Security({
  session,
  onClose,
}: {
  session: VaultSession;
  onClose: () => void;
}): ReactElement {
  const { config, biometricName, refresh } = useKeyring();
  const [current, setCurrent] = useState('');
  const [error, setError] = useState<string>();
  const { fields, check } = useNewPassword();

  async function withPassword(work: () => Promise<void>): Promise<void> {
    setError(current ? undefined : 'Enter the current password first');
    if (!current) return;
    await work().catch((failure: unknown) => {
      if (!(failure instanceof Refused)) throw failure;
      setError(failure.message);
    });
  }

  async function change(): Promise<void> {
    const next = check();
    if (!next) return;
    await changePassword(current, next);
    notify('Password changed');
    onClose();
  }

  async function setBiometrics(on: boolean): Promise<void> {
    const turnOn = (): Promise<void> => session.autoLock.errand(() => turnBiometricsOn(current));
    await (on ? withPassword(turnOn) : turnBiometricsOff());
    await refresh();
  }

  return (
    <ToolScreen
      title="Vault security"
      footer={
        <Button kind="primary" label="Change password" onPress={() => withPassword(change)} />
      }
    >
      <PasswordField
        label="Current password"
        value={current}
        onChangeText={setCurrent}
        error={error}
      />
      {config && (biometricName || config.biometricOn) ? (
        <Section>
          <SwitchRow
            title={`Unlock with ${biometricName ?? 'biometrics'}`}
            subtitle="Anyone enrolled on this phone can then open the vault"
            icon="finger-print"
            value={config.biometricOn}
            onChange={setBiometrics}
          />
        </Section>
      ) : null}
      <SectionTitle>Change password</SectionTitle>
      {fields}
    </ToolScreen>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { haptic } from '@/device/haptics';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { askForText } from '@/ui/dialogs';
import { attempt } from '@/ui/notices';
import { EmptyState, Hint } from '@/ui/display/states';
import { useActive } from '@/ui/hooks/useActive';
import { useNow } from '@/ui/hooks/useNow';
import {
  createKey,
  keyFromBiometrics,
  keyFromPassword,
  LOCKOUT_MS,
  Refused,
  type VaultConfig,
} from './keyring';
import { eraseVault } from './OpenVault';
import { PasswordField } from '@/ui/fields/PasswordField';
import { useKeyring } from './useKeyring';
import { useNewPassword } from './useNewPassword';
import type { VaultSession } from './useVault';

interface Props {
  session: VaultSession;
  refresh: () => Promise<void>;
}

function SetUp({ session, refresh }: Props): ReactElement {
  const { fields, check } = useNewPassword();

  async function create(): Promise<void> {
    const password = check();
    if (password) await session.unlock(() => createKey(password)).finally(() => void refresh());
  }

  return (
    <ToolScreen footer={<Button kind="primary" label="Create vault" onPress={create} />}>
      <View>
        <EmptyState
          icon="lock-closed-outline"
          title="Set a password"
          message="It encrypts the images, videos and music that you move here."
        />
      </View>
      {fields}
      <Hint tone="caution">A forgotten password cannot be recovered.</Hint>
    </ToolScreen>
  );
}

async function offerToErase(): Promise<void> {
  const answer = await askForText({
    title: 'Forgotten password',
    message:
      'It cannot be recovered, and nothing opens the vault without it. You can only erase the vault, with everything in it, and start again.',
    label: 'Type ERASE to erase it for good',
    confirm: 'Erase vault',
    check: (text) => (text.toUpperCase() === 'ERASE' ? undefined : 'Type ERASE, or close this'),
  });
  if (answer) await eraseVault();
}

interface UnlockProps extends Props {
  config: VaultConfig;
  biometricName?: string | null;
}

function Unlock({ session, refresh, config, biometricName }: UnlockProps): ReactElement {
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string>();
  const [trying, setTrying] = useState(false);
  const now = useNow(config.lockedUntil === null ? 60_000 : 250);
  const wait = Math.ceil(Math.min(LOCKOUT_MS, (config.lockedUntil ?? 0) - now) / 1000);
  const barred = wait > 0 || trying;
  // Whoever picks the phone up next must not find it typed.
  if (!useActive() && password) setPassword('');

  async function tryKey(findKey: () => Promise<Uint8Array | null>): Promise<void> {
    if (barred) return;
    setError(undefined);
    setPassword('');
    setTrying(true);
    await session
      .unlock(findKey)
      .catch((failure: unknown) => {
        if (!(failure instanceof Refused)) throw failure;
        haptic('fail');
        setError(failure.message);
      })
      .finally(() => void refresh().then(() => setTrying(false)));
  }

  const tryPassword = async (): Promise<void> =>
    password ? tryKey(() => keyFromPassword(password)) : setError('Enter the password');

  return (
    <ToolScreen
      footer={
        <>
          {config.biometricOn && biometricName ? (
            <Button
              icon="finger-print"
              label={`Unlock with ${biometricName}`}
              disabled={barred}
              onPress={() => tryKey(() => session.autoLock.errand(keyFromBiometrics))}
            />
          ) : null}
          <Button kind="primary" label="Unlock" disabled={barred} onPress={tryPassword} />
        </>
      }
    >
      <View>
        <EmptyState icon="lock-closed-outline" title="The vault is locked" />
      </View>
      <PasswordField
        label="Password"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => attempt(tryPassword)}
        enterKeyHint="go"
        error={wait > 0 ? undefined : error}
      />
      {wait > 0 && <Hint tone="caution">Too many tries. Try again in {wait}&nbsp;s.</Hint>}
      <Button
        small
        label="Forgotten password"
        style={{ alignSelf: 'center' }}
        onPress={() => offerToErase().then(refresh)}
      />
    </ToolScreen>
  );
}

/** What stands in front of a locked vault: setting the password, or asking for it. */
export function UnlockScreen({ session }: { session: VaultSession }): ReactElement {
  const { config, failure, biometricName, refresh } = useKeyring();
  if (config) return <Unlock {...{ session, refresh, config, biometricName }} />;
  if (config === null) return <SetUp session={session} refresh={refresh} />;
  return (
    <ToolScreen>
      {failure !== undefined && (
        <EmptyState
          icon="lock-closed-outline"
          title="The vault’s key could not be read"
          message={`Nothing was changed. ${failure}`}
        >
          <Button kind="primary" label="Try again" onPress={refresh} />
          <Button kind="danger" label="Erase vault" onPress={() => offerToErase().then(refresh)} />
        </EmptyState>
      )}
    </ToolScreen>
  );
}

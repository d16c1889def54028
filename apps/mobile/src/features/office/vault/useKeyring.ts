import { useEffect, useState } from 'react';
import { messageOf } from '@/core/errors';
import { report } from '@/device/report';
import { secrets } from '@/device/secrets';
import { readConfig, type VaultConfig } from './keyring';

interface Keyring {
  /** Undefined while it loads, and null until a password is set. */
  config?: VaultConfig | null;
  /** What this phone calls its biometrics, if it has any. */
  biometricName?: string | null;
  failure?: string;
}

async function readKeyring(): Promise<Keyring> {
  try {
    return { config: await readConfig(), biometricName: await secrets.biometrics?.name() };
  } catch (error) {
    report(error);
    return { failure: messageOf(error) };
  }
}

export function useKeyring(): Keyring & { refresh: () => Promise<void> } {
  const [keyring, setKeyring] = useState<Keyring>({});
  useEffect(() => void readKeyring().then(setKeyring), []);
  return { ...keyring, refresh: () => readKeyring().then(setKeyring) };
}

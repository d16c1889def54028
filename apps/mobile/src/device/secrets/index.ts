import { KEY_BYTES, withMemoryLimit } from '@toolkit/backup/sealing';
import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { scrypt } from 'react-native-quick-crypto';
import { UserError } from '@/core/errors';
import { cipher } from '../link/cipher';
import type { BiometricStore, Secrets } from './types';

const ON_THIS_DEVICE = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const GUARDED_NAME = 'guarded';
// A service of its own, so that a newly enrolled finger voids this secret and no other.
const GUARDED = {
  ...ON_THIS_DEVICE,
  keychainService: 'toolkit.biometric',
  requireAuthentication: true,
  authenticationPrompt: 'Unlock the vault',
};

/** Both systems tell of a closed prompt only in the words of an error. */
function cancelled(error: unknown): 'cancelled' {
  if (error instanceof Error && /cancel/i.test(error.message)) return 'cancelled';
  throw new UserError('The phone could not confirm that it is you. Use the password.');
}

const biometrics: BiometricStore = {
  async name() {
    if (!SecureStore.canUseBiometricAuthentication()) return null;
    if (Platform.OS === 'android') return 'biometrics';
    const kinds = await supportedAuthenticationTypesAsync();
    return kinds.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'Face ID' : 'Touch ID';
  },
  async keep(secret) {
    await biometrics.forget();
    const outcome = await SecureStore.setItemAsync(GUARDED_NAME, secret, GUARDED).catch(cancelled);
    return outcome !== 'cancelled';
  },
  recall: () =>
    SecureStore.getItemAsync(GUARDED_NAME, GUARDED).then(
      (secret) => (secret === null ? 'gone' : { secret }),
      cancelled,
    ),
  forget: () => SecureStore.deleteItemAsync(GUARDED_NAME, GUARDED),
};

export const secrets: Secrets = {
  cipher,
  outliveApp: Platform.OS === 'ios',
  deriveKey: (password, salt, cost) =>
    new Promise((resolve, reject) => {
      scrypt(password, salt, KEY_BYTES, withMemoryLimit(cost), (error, key) =>
        key ? resolve(Uint8Array.from(key)) : reject(error ?? new Error('scrypt gave no key.')),
      );
    }),
  read: (name) => SecureStore.getItemAsync(name, ON_THIS_DEVICE),
  write: (name, text) => SecureStore.setItemAsync(name, text, ON_THIS_DEVICE),
  remove: (name) => SecureStore.deleteItemAsync(name, ON_THIS_DEVICE),
  biometrics,
};

import { createHash, scryptSync } from 'node:crypto';

/** The Keychain or Keystore, by service and name. */
export const keychain = new Map<string, { value: string; options: any }>();
const slot = (name, options) => `${options.keychainService ?? 'app'}/${name}`;

/** The system's biometric prompt. It rejects in the library's words when the user closes it. */
export const biometricPrompt = jest.fn(async () => undefined);

export const nativeSecureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  canUseBiometricAuthentication: jest.fn(() => true),
  setValueWithKeyAsync: async (value, name, options) =>
    void keychain.set(slot(name, options), { value, options }),
  async getValueWithKeyAsync(name, options) {
    const entry = keychain.get(slot(name, options));
    if (entry?.options.requireAuthentication) await biometricPrompt();
    return entry?.value ?? null;
  },
  deleteValueWithKeyAsync: async (name, options) => void keychain.delete(slot(name, options)),
};

export const nativeAuthentication = { supportedAuthenticationTypesAsync: async () => [2] };

export const nativeScreenCapture = Object.fromEntries(
  [
    'preventScreenCapture',
    'allowScreenCapture',
    'enableAppSwitcherProtection',
    'disableAppSwitcherProtection',
  ].map((name) => [name, jest.fn(async () => undefined)]),
);

/** Node's scrypt is OpenSSL's too, with the same limit on memory. */
export const quickCrypto = {
  createHash,
  scrypt: (password, salt, length, options, done) =>
    done(null, scryptSync(password, salt, length, options)),
};

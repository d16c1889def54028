import type { Cryptography } from '@toolkit/backup/sealing';

/** One secret that the phone's hardware gives back only for an enrolled face or finger. */
export interface BiometricStore {
  /** What the user calls it, such as "Face ID". Null where none is set up. */
  name: () => Promise<string | null>;
  /** False when the user cancels. */
  keep: (secret: string) => Promise<boolean>;
  /** `gone` once the enrolled faces or fingers have changed. */
  recall: () => Promise<{ secret: string } | 'cancelled' | 'gone'>;
  forget: () => Promise<void>;
}

export interface Secrets extends Cryptography {
  /** iOS keeps an app's Keychain entries after the app is removed. */
  outliveApp: boolean;
  /** Short text in the Keychain or Keystore, which never leaves this device. A browser has neither. */
  read: (name: string) => Promise<string | null>;
  write: (name: string, text: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
  /** Null in a browser. */
  biometrics: BiometricStore | null;
}

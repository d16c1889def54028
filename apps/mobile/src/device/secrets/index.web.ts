import { scryptAsync } from '@noble/hashes/scrypt.js';
import { KEY_BYTES } from '@toolkit/backup/sealing';
import { keyValue } from '@/device/keyValue';
import { cipher } from '../link/web/cipher';
import type { Secrets } from './types';

const KIND = 'secret';

export const secrets: Secrets = {
  cipher,
  outliveApp: false,
  deriveKey: (password, salt, cost) => scryptAsync(password, salt, { ...cost, dkLen: KEY_BYTES }),
  read: async (name) => new Map(await keyValue.entries(KIND)).get(name) ?? null,
  write: (name, text) => keyValue.put(KIND, [[name, text]]),
  remove: (name) => keyValue.remove(KIND, [name]),
  biometrics: null,
};

import { scryptSync } from 'node:crypto';
import { KEY_BYTES, withMemoryLimit, type Cryptography } from '@toolkit/backup/sealing';
import { nodeCipher } from './cipher';

export const nodeCryptography: Cryptography = {
  cipher: nodeCipher,
  deriveKey: async (password, salt, cost) =>
    scryptSync(password, salt, KEY_BYTES, withMemoryLimit(cost)),
};

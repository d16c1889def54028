import { createHash } from 'react-native-quick-crypto';
import type { Sha256 } from './types';

export const startSha256 = (): Sha256 => createHash('sha256');

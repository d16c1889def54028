import { UserError } from '@/core/errors';
import type { setTorch as onPhones } from './index';

export const setTorch: typeof onPhones = async (on) => {
  if (on) throw new UserError('A browser cannot switch the torch.');
};

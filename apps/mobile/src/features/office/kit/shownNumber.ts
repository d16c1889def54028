import { localNumber } from '@/core/numbers/localNumbers';
import { decimalMark } from '@/device/locale';

/** A result with the user's own decimal mark and grouping. */
export const shownNumber = (decimal: string | number): string =>
  localNumber(String(decimal), decimalMark());

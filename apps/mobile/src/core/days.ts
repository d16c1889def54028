import { lightFormat } from 'date-fns/lightFormat';

/** Days are kept as `2027-03-13`, which no time zone can move. */
export const dayOf = (moment: Date | number): string => lightFormat(moment, 'yyyy-MM-dd');

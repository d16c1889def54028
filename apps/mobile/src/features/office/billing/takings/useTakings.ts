import { usePreferenceValue } from '@/records/preferences';
import { useRecords } from '@/records/useRecords';
import { bills, billVoids, sellerDetails } from '../billing.records';
import { billsOfDay, takingsOf, type DayBill, type Takings } from './takings';

/** No takings until both the bills and their voids have loaded. */
export function useTakings(day: Date): { dayBills: DayBill[]; takings: Takings[] } {
  const [all, voids] = [useRecords(bills), useRecords(billVoids)];
  const { currency } = usePreferenceValue(sellerDetails);
  if (all.status !== 'ready' || voids.status !== 'ready') return { dayBills: [], takings: [] };
  const dayBills = billsOfDay(all.records, voids.records, day);
  return { dayBills, takings: takingsOf(dayBills, currency) };
}

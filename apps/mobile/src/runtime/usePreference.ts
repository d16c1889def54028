import { usePreferenceValue, type Preference } from '@/records/preferences';
import { attempt } from '@/ui/notices';

/** Like `useState`, but remembered. A failed save is shown. */
export function usePreference<T>(preference: Preference<T>): [T, (value: T) => void] {
  return [usePreferenceValue(preference), (value) => attempt(() => preference.set(value))];
}

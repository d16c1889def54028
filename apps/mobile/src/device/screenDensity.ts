import { Platform } from 'react-native';
import { hardware } from './hardware';

/** Layout points in one real inch, as the system claims. Null where it does not say. */
export async function claimedDensity(): Promise<number | null> {
  return Platform.OS === 'web' ? null : ((await hardware().pointsPerInch()) ?? null);
}

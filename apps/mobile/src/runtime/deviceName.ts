import { systemDeviceName } from '@/device/deviceName';
import { chosenDeviceName } from './settings';

/** What other phones see. */
export function deviceName(): string {
  return chosenDeviceName.get() || systemDeviceName();
}

import { setStringAsync } from 'expo-clipboard';
import { UserError } from '@/core/errors';
import { haptic } from '@/device/haptics';
import { notify } from '.';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new UserError('It could not be copied.');
  haptic('succeed');
  notify('Copied');
}

import { Platform } from 'react-native';
import { permissions } from '.';

let asked = false;

/**
 * From Android 13, the notice of a running service and its buttons are hidden without the
 * permission. Asks once in a launch, and resolves to true if that has just granted it.
 */
export async function askToShowServiceNotices(): Promise<boolean> {
  if (Platform.OS !== 'android' || asked) return false;
  asked = true;
  return !(await permissions.isGranted('notifications')) && permissions.request('notifications');
}

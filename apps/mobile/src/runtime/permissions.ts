import { permissions } from '@/device/permissions';
import type { PermissionKind } from '@/device/permissions/types';
import { askToConfirm } from '@/ui/dialogs';
import type { IconName } from '@/ui/display/Icon';

export const PERMISSION_TEXTS: Record<
  PermissionKind,
  { title: string; why: string; icon: IconName }
> = {
  camera: {
    title: 'Camera access is off',
    why: 'This tool works from what the camera sees.',
    icon: 'camera-outline',
  },
  microphone: {
    title: 'Microphone access is off',
    why: 'This tool works from what the microphone hears.',
    icon: 'mic-outline',
  },
  location: {
    title: 'Location access is off',
    why: 'This tool reads your position, which stays on this device.',
    icon: 'location-outline',
  },
  notifications: {
    title: 'Notifications are off',
    why: 'An alert cannot reach you without them.',
    icon: 'notifications-outline',
  },
  activity: {
    title: 'Motion and fitness access is off',
    why: 'This tool reads the phone’s motion sensors.',
    icon: 'walk-outline',
  },
  localNetwork: {
    title: 'Local Network access is off',
    why: 'Without it, this phone cannot find or reach another on the same Wi-Fi.',
    icon: 'wifi-outline',
  },
  readPhotos: {
    title: 'Photo access is off',
    why: 'It is needed to move photos and videos out of your gallery.',
    icon: 'images-outline',
  },
  addPhotos: {
    title: 'Saving to photos is off',
    why: 'It is needed to put pictures in your gallery.',
    icon: 'images-outline',
  },
};

export async function obtainPermission(kind: PermissionKind): Promise<boolean> {
  return (await permissions.isGranted(kind)) || permissions.request(kind);
}

export async function openPermissionSettings(): Promise<void> {
  if (permissions.openSettings) return permissions.openSettings();
  await askToConfirm({
    title: 'Site settings',
    message:
      'A page cannot open the browser’s settings. Choose the icon at the start of the address bar, and allow it there.',
    confirm: 'Done',
    cancel: 'Not now',
  });
}

export async function explainDenial(kind: PermissionKind): Promise<void> {
  const { title, why } = PERMISSION_TEXTS[kind];
  if (await askToConfirm({ title, message: why, confirm: 'Open Settings', cancel: 'Not now' })) {
    await openPermissionSettings();
  }
}

/** For an action that needs a permission. If it is denied, says why it is needed and offers Settings. */
export async function ensurePermission(
  kind: PermissionKind,
  onDenied?: () => void,
): Promise<boolean> {
  if (await obtainPermission(kind)) return true;
  onDenied?.();
  await explainDenial(kind);
  return false;
}

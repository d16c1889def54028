import type { PermissionKind, Permissions } from './types';

async function tryMedia(constraints: MediaStreamConstraints): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch (error) {
    // A busy or missing device is no refusal: the tool reports that itself.
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

/** A browser needs no permission for the kinds left out. */
const askers: Partial<
  Record<PermissionKind, { name: PermissionName; ask: () => Promise<boolean> }>
> = {
  camera: { name: 'camera', ask: () => tryMedia({ video: true }) },
  microphone: { name: 'microphone', ask: () => tryMedia({ audio: true }) },
  location: {
    name: 'geolocation',
    ask: () =>
      new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          () => resolve(true),
          (error) => resolve(error.code !== error.PERMISSION_DENIED),
          { timeout: 1000, maximumAge: Infinity },
        ),
      ),
  },
  notifications: {
    name: 'notifications',
    // A tab on iOS has no such class.
    ask: async () =>
      'Notification' in globalThis && (await Notification.requestPermission()) === 'granted',
  },
};

export const permissions: Permissions = {
  async isGranted(kind) {
    const name = askers[kind]?.name;
    return !name || (await navigator.permissions.query({ name })).state === 'granted';
  },
  request: async (kind) => askers[kind]?.ask() ?? true,
  openSettings: null,
};

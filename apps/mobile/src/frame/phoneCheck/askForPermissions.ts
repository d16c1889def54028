import { permissions } from '@/device/permissions';
import type { PermissionKind } from '@/device/permissions/types';
import { askToChoose } from '@/ui/dialogs';
import { permissionName, type Check } from './runChecks';

// Where asking itself fails, the check is let through, to fail with its own error.
const isGranted = (kind: PermissionKind): Promise<boolean> =>
  permissions.isGranted(kind).catch(() => true);
const request = (kind: PermissionKind): Promise<boolean> =>
  permissions.request(kind).catch(() => true);

async function permissionFor({ permission, exists }: Check): Promise<PermissionKind[]> {
  return permission && (await exists?.()) !== false ? [permission] : [];
}

/** The permissions that the checks may use, all settled before the first. Null if the user backs out. */
export async function askForPermissions(
  checks: readonly Check[],
): Promise<PermissionKind[] | null> {
  const needed = await Promise.all(checks.map((check) => permissionFor(check).catch(() => [])));
  const allowed: PermissionKind[] = [];
  const missing: PermissionKind[] = [];
  for (const kind of new Set(needed.flat()))
    ((await isGranted(kind)) ? allowed : missing).push(kind);
  if (missing.length === 0) return allowed;

  const asks = await askToChoose({
    title: 'Some checks need permission',
    message: `They use: ${missing.map(permissionName).join(', ')}. Nothing that they see or hear is kept.`,
    options: [
      { value: true, label: 'Ask for each' },
      { value: false, label: 'Skip those checks' },
    ],
  });
  if (asks === undefined) return null;
  for (const kind of asks ? missing : []) if (await request(kind)) allowed.push(kind);
  return allowed;
}

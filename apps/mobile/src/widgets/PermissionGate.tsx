import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { permissions } from '@/device/permissions';
import type { PermissionKind } from '@/device/permissions/types';
import { Button } from '@/ui/controls/Button';
import { notifyError } from '@/ui/notices';
import { EmptyState, Loading } from '@/ui/display/states';
import { useForeground } from '@/ui/hooks/useActive';
import { obtainPermission, openPermissionSettings, PERMISSION_TEXTS } from '@/runtime/permissions';

async function firstDenied(kinds: PermissionKind[], ask: boolean): Promise<PermissionKind | null> {
  for (const kind of kinds) {
    if (!(await (ask ? obtainPermission(kind) : permissions.isGranted(kind)))) return kind;
  }
  return null;
}

interface Props {
  kinds: PermissionKind[];
  /** Wraps what shows in the children's place. */
  around?: (message: ReactElement) => ReactElement;
  /** More buttons beneath the reason. */
  offers?: ReactNode;
  children: ReactNode;
}

/** Asks on first need, and shows its children only once every permission is granted. */
export function PermissionGate({
  kinds,
  around = (message) => message,
  offers,
  children,
}: Props): ReactNode {
  const [denied, setDenied] = useState<PermissionKind | null | undefined>(
    kinds.length ? undefined : null,
  );
  const asking = useRef<Promise<unknown>>(undefined);
  const foreground = useForeground();
  const wanted = kinds.join();

  // Looks again on each return to the app, since the user may have been to Settings. Android's
  // own question backgrounds the app too, so that second look waits for the answer.
  useEffect(() => {
    if (!wanted || !foreground || denied === null) return;
    const list = wanted.split(',') as PermissionKind[];
    const look = asking.current?.then(() => firstDenied(list, false)) ?? firstDenied(list, true);
    asking.current ??= look;
    look.then(setDenied, (error: unknown) => {
      notifyError(error);
      setDenied(list[0]);
    });
  }, [wanted, foreground, denied]);

  if (denied === null) return children;
  if (denied === undefined) return around(<Loading label="Waiting for permission" />);
  const { title, why, icon } = PERMISSION_TEXTS[denied];
  return around(
    <EmptyState icon={icon} title={title} message={why}>
      <Button kind="primary" label="Open Settings" onPress={openPermissionSettings} />
      <Button label="Try again" onPress={async () => setDenied(await firstDenied(kinds, true))} />
      {offers}
    </EmptyState>,
  );
}

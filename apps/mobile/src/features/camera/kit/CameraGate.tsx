import type { ReactNode } from 'react';
import { useCapabilities } from '@/runtime/capabilities';
import { PermissionGate } from '@/widgets/PermissionGate';
import { EmptyState, Loading } from '@/ui/display/states';

/** For the live part of a tool that also works from images, and so opens with no camera. */
export function CameraGate({ children }: { children: ReactNode }): ReactNode {
  const { camera } = useCapabilities();
  if (camera === undefined) return <Loading />;
  if (camera) return <PermissionGate kinds={['camera']}>{children}</PermissionGate>;
  return (
    <EmptyState
      icon="images-outline"
      title="No camera on this device"
      message="You can still use an image that you already have."
    />
  );
}

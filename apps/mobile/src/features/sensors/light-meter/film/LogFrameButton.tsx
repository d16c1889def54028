import type { ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import type { Metering } from '../photo/photo';
import { logFrame } from './rollActions';

export function LogFrameButton({ metering }: { metering: Metering | null }): ReactElement {
  const { pair, ev100 } = metering ?? {};
  return (
    <Button
      grow
      kind="primary"
      icon="film-outline"
      label="Log frame"
      disabled={!pair}
      onPress={() => pair && logFrame(pair, ev100 ?? 0)}
    />
  );
}

import type { ReactElement } from 'react';
import { haptic } from '@/device/haptics';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';

interface HoldProps {
  held: boolean;
  onChange: (held: boolean) => void;
}

export function HoldButton({ held, onChange }: HoldProps): ReactElement {
  return (
    <Button
      grow
      label={held ? 'Resume' : 'Hold'}
      icon={held ? 'play' : 'pause'}
      kind={held ? 'primary' : 'plain'}
      onPress={() => {
        haptic('choose');
        onChange(!held);
      }}
    />
  );
}

export function CalibrateButton({ onPress }: { onPress: () => unknown }): ReactElement {
  return (
    <Button
      grow
      label="Calibrate"
      icon="locate-outline"
      onPress={() => {
        haptic('choose');
        return onPress();
      }}
    />
  );
}

export function ResetStatsButton({ onPress }: { onPress: () => void }): ReactElement {
  return <IconButton icon="refresh" label="Reset min, mean and max" onPress={onPress} />;
}

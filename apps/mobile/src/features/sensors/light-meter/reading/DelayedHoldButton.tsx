import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { beep } from '@/device/audio/tones';
import { haptic } from '@/device/haptics';
import { usePreferenceValue } from '@/records/preferences';
import { Button } from '@/ui/controls/Button';
import { HoldButton } from '../../kit/controls';
import { holdDelayS } from '../preferences';

interface Props {
  held: boolean;
  onChange: (held: boolean) => void;
}

/** Hold, after the chosen delay. It beeps then, since the user has stepped away. */
export function DelayedHoldButton({ held, onChange }: Props): ReactElement {
  const delayS = usePreferenceValue(holdDelayS);
  const [leftS, setLeftS] = useState(0);
  const countDown = useEffectEvent(() => {
    setLeftS(leftS - 1);
    if (leftS > 1) return;
    onChange(true);
    haptic('succeed');
    beep({ hz: 1320 });
  });
  useEffect(() => {
    if (leftS === 0) return undefined;
    const timer = setTimeout(() => countDown(), 1000);
    return () => clearTimeout(timer);
  }, [leftS]);

  return leftS > 0 ? (
    <Button
      grow
      kind="primary"
      icon="timer-outline"
      label={`${leftS} s`}
      aria-label="Cancel the delayed hold"
      onPress={() => setLeftS(0)}
    />
  ) : (
    <HoldButton
      held={held}
      onChange={(hold) => (hold && delayS > 0 ? setLeftS(delayS) : onChange(hold))}
    />
  );
}

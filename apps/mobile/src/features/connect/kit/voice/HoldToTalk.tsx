import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

// A browser's Pressable would wait 50 ms before it reports the press.
const AT_ONCE = { delayPressIn: 0 };

interface Props extends PressableProps {
  talking: boolean;
  onHold: () => void;
  onRelease: () => void;
}

/** A button that is held. A screen reader starts and stops it by turns instead. */
export function HoldToTalk({ talking, onHold, onRelease, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label="Hold to talk"
      accessibilityActions={[
        { name: 'activate', label: talking ? 'Stop talking' : 'Start talking' },
      ]}
      onAccessibilityAction={talking ? onRelease : onHold}
      onPressIn={onHold}
      onPressOut={onRelease}
      pressRetentionOffset={200}
      {...AT_ONCE}
      {...rest}
    />
  );
}

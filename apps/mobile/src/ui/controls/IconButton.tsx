import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Floating } from '../layout/Floating';
import { Icon, type IconName } from '../display/Icon';
import type { Tone } from '../theme/palette';
import { Tap, type TapProps } from './Tap';
import { TARGET, useColors } from '../theme';

interface Props extends Omit<TapProps, 'children'> {
  icon: IconName;
  /** Spoken in place of the icon. */
  label: string;
  /** `round` for toolbars, `bare` inside rows, `filled` for what is on or is the main action. */
  look?: 'round' | 'bare' | 'filled';
  tone?: Tone;
  size?: number;
}

export function IconButton({
  icon,
  label,
  look = 'round',
  tone,
  size = TARGET,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const Ground = look === 'round' ? Floating : View;
  // A round button may float over a picture, so only its icon fades.
  const faded = rest.disabled && look === 'round';
  return (
    <Tap aria-label={label} style={[style, faded && styles.solid]} {...rest}>
      <Ground
        style={[
          styles.disc,
          { width: size, height: size, borderRadius: size / 2 },
          look === 'filled' && { backgroundColor: colors.accent },
        ]}
      >
        <Icon
          name={icon}
          size={Math.round(size * 0.48)}
          tone={look === 'filled' ? 'onAccent' : tone}
          color={faded ? `${colors.faint}77` : undefined}
        />
      </Ground>
    </Tap>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  solid: { opacity: 1 },
});

import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { Tone } from '../theme/palette';
import { useColors } from '../theme';

type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;
type IonName = keyof typeof Ionicons.glyphMap;

/** An Ionicons name, or `mc:` and a MaterialCommunityIcons name where Ionicons has none. */
export type IconName = IonName | `mc:${MaterialName}`;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For an icon over a picture or paper, where the theme's tones do not apply. */
  color?: string;
}

export function Icon({ name, size = 22, tone = 'main', color }: Props): ReactElement {
  const colors = useColors();
  const look = { size, color: color ?? colors[tone], 'aria-hidden': true };
  return name.startsWith('mc:') ? (
    <MaterialCommunityIcons name={name.slice(3) as MaterialName} {...look} />
  ) : (
    <Ionicons name={name as IonName} {...look} />
  );
}

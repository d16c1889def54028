import type { ReactElement } from 'react';
import { SightingScreen } from '../kit/SightingScreen';

export default function HeightScreen(): ReactElement {
  return <SightingScreen goal="Height" />;
}

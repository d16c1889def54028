import type { ReactElement } from 'react';
import { SightingScreen } from '../kit/SightingScreen';

export default function DistanceScreen(): ReactElement {
  return <SightingScreen goal="Distance" />;
}

import type { Vector } from '@/core/signal/vector';
import { amendRunningRecording } from '../../kit/recordings/store/running';
import { withMount } from '../recording/circumstances';
import { carMount, flightUp, TOOL } from '../settings';
import type { Mount } from './mount';

// A recording in progress takes each new mount too, so that it matches the live screen.

export function setCarMount(mount: Mount): Promise<void> {
  amendRunningRecording(TOOL, (notes, atS) => withMount(notes, mount, atS));
  return carMount.set(mount);
}

export function setFlightUp(up: Vector): Promise<void> {
  amendRunningRecording(TOOL, (notes, atS) => withMount(notes, { up }, atS));
  return flightUp.set(up);
}

import type { Point } from '../ink/geometry';
import type { Contact, Phase } from './Touches';

export interface SurfaceProps {
  /** False while another screen is in front. */
  active: boolean;
  onContact: (phase: Phase, contact: Contact) => void;
  /** A wheel or trackpad: the paper under `from` goes to `to`, and is magnified by `factor`. */
  onWheel: (from: Point, to: Point, factor: number) => void;
  onKey: (command: 'undo' | 'redo') => void;
}

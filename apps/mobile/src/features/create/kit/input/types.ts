import type { KeyCommand, Wheel } from '@/device/keys';
import type { Contact, Phase } from './Touches';

export interface SurfaceProps {
  /** False while another screen is in front. */
  active: boolean;
  onContact: (phase: Phase, contact: Contact) => void;
  onWheel: (wheel: Wheel) => void;
  onKey: (command: KeyCommand) => void;
}

import type { KeyCommand, Wheel } from '@/device/keys';
import type { Contact, Phase } from './Touches';

/** A browser also says whether Ctrl is down, as it is for a trackpad's pinch. */
export type WheelTurn = Wheel & { control?: boolean };

export interface SurfaceProps {
  /** False while another screen is in front. */
  active: boolean;
  onContact: (phase: Phase, contact: Contact) => void;
  onWheel: (wheel: WheelTurn) => void;
  onKey: (command: KeyCommand) => void;
}

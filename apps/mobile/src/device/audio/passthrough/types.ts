import type { AudioLoss } from '../session';

export interface Passthrough {
  /** 1 passes the microphone on as loud as it is. It starts at 0. */
  setGain: (gain: number) => void;
  close: () => Promise<void>;
}

export interface BluetoothMicrophone {
  /** The name of the Bluetooth output that sound goes to, if there is one. */
  outputName: () => Promise<string | null>;
  /** Refuses with no Bluetooth output, and is lost as soon as that output goes. */
  open: (onLost: (reason: AudioLoss) => void) => Promise<Passthrough>;
}

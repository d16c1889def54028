import type { BluetoothMicrophone } from './types';

/** A page cannot tell a Bluetooth output from the device's own speaker. */
export const bluetoothMicrophone: BluetoothMicrophone | null = null;

import { deviceName, modelName } from 'expo-device';

export function systemDeviceName(): string {
  return deviceName ?? modelName ?? 'Phone';
}

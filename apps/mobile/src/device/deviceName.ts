import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';

export function systemDeviceName(): string {
  // iOS tells apps only "iPhone" or "iPad", so the model tells two phones apart better.
  return (Platform.OS === 'ios' ? null : deviceName) ?? modelName ?? 'Phone';
}

import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { keepAwake } from '@/device/keepAwake';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useForeground(): boolean {
  return useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
}

/** True while the user can see this screen. Hold sensors, the camera and the torch only then. */
export function useActive(): boolean {
  const focused = useIsFocused();
  return useForeground() && focused;
}

export function useAwake(wanted = true): void {
  const awake = useActive() && wanted;
  useEffect(() => (awake ? keepAwake() : undefined), [awake]);
}

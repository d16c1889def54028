import { AppState, Platform } from 'react-native';

/** iOS takes away a suspended app's listening sockets, adverts and searches, and does not say so. */
export function onReturnFromSuspension(run: () => void): { remove(): void } {
  let wasAway = false;
  return AppState.addEventListener('change', (state) => {
    wasAway ||= state === 'background' && Platform.OS === 'ios';
    if (!wasAway || state !== 'active') return;
    wasAway = false;
    run();
  });
}

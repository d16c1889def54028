import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { oneAtATime } from '@/core/async';
import { report } from '../report';

const inTurn = oneAtATime();

/** Sets the screen's brightness, from 0 to 1, until the returned function is called. */
export function holdBrightness(level: number): () => void {
  let before: number | undefined;
  inTurn(async () => {
    // On Android this reads a hidden setting under adaptive brightness, and can throw.
    if (Platform.OS === 'ios') before = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(level);
  }).catch(report);
  return () =>
    void inTurn(async () => {
      // Android overrides only this window; iOS changes the system's own value.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else if (before !== undefined) await Brightness.setBrightnessAsync(before);
    }).catch(report);
}

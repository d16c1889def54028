import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType;

const byMeaning = {
  choose: () => Haptics.selectionAsync(),
  succeed: () => Haptics.notificationAsync(Success),
  warn: () => Haptics.notificationAsync(Warning),
  fail: () => Haptics.notificationAsync(Failure),
};

export function haptic(meaning: keyof typeof byMeaning): void {
  // A device with no vibrator loses nothing that the screen does not also show.
  if (Platform.OS !== 'web') byMeaning[meaning]().catch(() => undefined);
}

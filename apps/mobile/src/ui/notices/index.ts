import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { messageOf } from '@/core/errors';
import { haptic } from '@/device/haptics';
import { report } from '@/device/report';

export interface NoticeAction {
  label: string;
  run: () => unknown;
}

const QUICK_MS = 3000;
const LINGERING_MS = 7000;

/** iOS has no live regions. */
function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function notify(message: string, action?: NoticeAction): void {
  announce(message);
  Toast.show({
    type: 'notice',
    text1: message,
    props: { action },
    visibilityTime: action ? LINGERING_MS : QUICK_MS,
  });
}

export function notifyError(error: unknown): void {
  report(error);
  haptic('fail');
  announce(messageOf(error));
  Toast.show({
    type: 'notice',
    text1: messageOf(error),
    props: { failed: true },
    visibilityTime: LINGERING_MS,
  });
}

export function offerUndo(message: string, undo: () => unknown): void {
  notify(message, { label: 'Undo', run: undo });
}

/** Runs work that nobody awaits, and shows its failure. */
export function attempt(work: () => unknown): void {
  try {
    Promise.resolve(work()).catch(notifyError);
  } catch (error) {
    notifyError(error);
  }
}

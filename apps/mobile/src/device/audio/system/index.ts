import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import {
  AudioContext,
  AudioManager,
  type AudioFocusType,
  type SessionOptions,
} from 'react-native-audio-api';
import { oneAtATime } from '@/core/async';
import type { AudioPurpose, AudioSystem } from './types';

const withMicrophone = (
  iosMode: SessionOptions['iosMode'],
  ...iosOptions: NonNullable<SessionOptions['iosOptions']>
): SessionOptions => ({ iosCategory: 'playAndRecord', iosMode, iosOptions });

const IOS_SESSIONS: Record<AudioPurpose, SessionOptions> = {
  alert: { iosCategory: 'playback', iosMode: 'default', iosOptions: ['mixWithOthers'] },
  playback: { iosCategory: 'playback', iosMode: 'default', iosOptions: [] },
  measure: withMicrophone('measurement', 'mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'),
  record: withMicrophone('default', 'defaultToSpeaker', 'allowBluetoothA2DP'),
  // With no `defaultToSpeaker`, a lost output falls back to the earpiece, which cannot howl.
  monitor: withMicrophone('default', 'allowBluetoothA2DP'),
  dictation: withMicrophone('measurement', 'defaultToSpeaker', 'allowBluetoothHFP'),
  voice: withMicrophone('voiceChat', 'allowBluetoothHFP'),
};

// Taking the focus would silence the music being measured, and the recogniser takes its own.
const ANDROID_FOCUS: Partial<Record<AudioPurpose, AudioFocusType>> = {
  playback: 'gain',
  record: 'gainTransientExclusive',
  monitor: 'gain',
  voice: 'gainTransient',
};

let playersTamed = false;
const inTurn = oneAtATime();

export const audioSystem: AudioSystem = {
  async configure(purpose) {
    if (!playersTamed) {
      // From here on expo-audio asks for no focus of its own, and plays on behind the lock screen.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'mixWithOthers',
      });
      playersTamed = true;
    }
    const focus = purpose && (Platform.OS === 'ios' ? 'gain' : ANDROID_FOCUS[purpose]);
    AudioManager.observeAudioInterruptions(focus ?? false);
    if (purpose) {
      AudioManager.setAudioSessionOptions({ ...IOS_SESSIONS[purpose], iosAllowHaptics: true });
    }
    await AudioManager.setAudioSessionActivity(purpose !== null);
  },
  watch(listener) {
    AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) => {
      if (type === 'began') listener('interrupted');
      else if (shouldResume) listener('resumable');
    });
    // On Android the event comes from our patch, with no reason, just before an output goes.
    AudioManager.addSystemEventListener('routeChange', (event) => {
      if (Platform.OS === 'android' || event.reason === 'OldDeviceUnavailable') {
        listener('unplugged');
      }
    });
  },
  // The device's own rate can be 16 kHz after a call, too low for the highest tones.
  createContext: () => new AudioContext({ sampleRate: 48_000 }),
  // These two run on a thread pool, where they could overtake each other.
  setRunning: (context, running) => inTurn(() => (running ? context.resume() : context.suspend())),
  outputLatency: () => null,
};

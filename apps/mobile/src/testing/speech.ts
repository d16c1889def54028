import { EventEmitter } from 'node:events';

function nativeModule<T>(members: T) {
  const events = new EventEmitter();
  return {
    ...members,
    emit: (name: string, event?: unknown) => events.emit(name, event),
    listenerCount: (name: string) => events.listenerCount(name),
    removeAllListeners: (name: string) => events.removeAllListeners(name),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
}

/** expo-speech's native module. A test ends each utterance with `Exponent.speakingDone`. */
export const nativeSpeech = nativeModule({
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
  getVoices: jest.fn(async () => [
    { identifier: 'fr', name: 'French', language: 'fr-FR', quality: 'Default' },
    { identifier: 'en', name: 'English', language: 'en-US', quality: 'Default' },
  ]),
});

export const nativeRecognizer = nativeModule({
  supportsOnDeviceRecognition: jest.fn(() => true),
  getSupportedLocales: jest.fn(async () => ({ locales: [], installedLocales: ['de-DE', 'en-US'] })),
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
});

/** expo-two-way-audio's native module, as patched. */
export const nativeVoice = nativeModule({
  initialize: jest.fn(async () => true),
  tearDown: jest.fn(),
  toggleRecording: jest.fn((on) => on),
  playPCMData: jest.fn(),
  setRoute: jest.fn(),
  setQueueLimit: jest.fn(),
  queuedSamples: jest.fn(() => 0),
});

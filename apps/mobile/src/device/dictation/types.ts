export interface DictationEvents {
  /** All that was said since the start. The end of it may still be corrected. */
  onText: (text: string) => void;
  /** With a message, unless it simply came to an end. */
  onEnd: (message?: string) => void;
}

export interface Dictation {
  /** Why speech cannot be kept on this device, or null if it can. */
  obstacle: () => string | null;
  /** The caller asks for the microphone's permission. */
  start: (events: DictationEvents) => Promise<{ close: () => unknown }>;
}

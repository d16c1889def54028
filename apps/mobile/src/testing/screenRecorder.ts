const listeners = new Set<(event) => void>();

/** Stands in for react-native-nitro-screen-recorder. */
export const screenRecorder = {
  /** The last recording, once the system has finished it. */
  finished: undefined as { path: string; duration: number } | undefined,
  /** A video that a kill cut off. */
  unplayable: false,
  emit: (reason: 'began' | 'ended') =>
    listeners.forEach((each) => each({ type: 'global', reason })),
  listening: () => listeners.size,
  addScreenRecordingListener({ listener }) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  startGlobalRecording: jest.fn(),
  stopGlobalRecording: jest.fn(async () => undefined),
  retrieveLastGlobalRecording: () => screenRecorder.finished,
  clearCache: () => Object.assign(screenRecorder, { finished: undefined, unplayable: false }),
};

export interface VideoFormat {
  id: string;
  label: string;
  extension: 'mp4' | 'webm';
}

export interface CaptureRequest {
  format: VideoFormat;
  /** The caller asks for the microphone's permission. */
  withSound: boolean;
  /** Where in the file store the video goes. */
  path: string;
  /** The user has agreed. If they decline, nothing is called. */
  onStarted: (stop: () => Promise<void>) => void;
  /** The file now holds this much. A browser calls it as it goes, a phone at the end. */
  onSaved: (durationMs: number) => Promise<void>;
  /** However it ended: by `stop`, from the system's own controls, or by a failure. */
  onEnded: (error?: unknown) => void;
}

export interface ScreenCapture {
  /** What this platform can really write, the best first. */
  formats: () => VideoFormat[];
  /** Shows the system's question. */
  request: (request: CaptureRequest) => Promise<void>;
  /** Moves an MP4 that was finished while the app was away to `path`, and gives its length in ms. */
  recover: (path: string) => Promise<number | null>;
}

import { UserError } from '@/core/errors';
import { MICROPHONE_BUSY } from '../audio/microphone/types';
import type { CaptureRequest, ScreenCapture, VideoFormat } from './types';
import { videoWriter } from './videoWriter';

const FORMATS: VideoFormat[] = [
  { id: 'video/webm', label: 'WebM', extension: 'webm' },
  { id: 'video/mp4', label: 'MP4', extension: 'mp4' },
];
const SLICE_MS = 1000;

const release = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

/** Each slice goes to storage as it comes, so that a closed tab keeps what came before. */
function record(stream: MediaStream, request: CaptureRequest): void {
  // An MP4 is handed over only at key frames, and a player seeks to them.
  const options = { mimeType: request.format.id, videoKeyFrameIntervalDuration: SLICE_MS };
  const recorder = new MediaRecorder(stream, options);
  const write = videoWriter(request);
  const startedAt = performance.now();
  let failure: unknown;
  let writes = Promise.resolve();

  function fail(error: unknown): void {
    failure ??= error;
    recorder.stop();
  }
  recorder.ondataavailable = ({ data }) => {
    const durationMs = performance.now() - startedAt;
    writes = writes
      .then(async () => {
        if (failure || data.size === 0) return;
        await write(new Uint8Array(await data.arrayBuffer()), durationMs);
        await request.onSaved(durationMs);
      })
      .catch(fail);
  };
  recorder.onerror = () => fail(new UserError('The browser stopped the recording.'));
  const ended = new Promise((stopped) => (recorder.onstop = stopped)).then(async () => {
    release(stream);
    await writes;
    request.onEnded(failure);
  });
  // The browser's own "Stop sharing" button.
  for (const track of stream.getVideoTracks()) track.onended = () => recorder.stop();
  recorder.start(SLICE_MS);
  request.onStarted(() => {
    recorder.stop();
    return ended;
  });
}

export const screenCapture: ScreenCapture = {
  formats: () => FORMATS.filter(({ id }) => MediaRecorder.isTypeSupported(id)),
  async request(request) {
    const stream = await navigator.mediaDevices
      .getDisplayMedia({ video: { frameRate: 30 }, audio: false })
      .catch((cause: unknown) => {
        if (cause instanceof DOMException && cause.name === 'NotAllowedError') return null;
        throw new UserError('The browser could not capture the screen.', { cause });
      });
    if (!stream) return;
    try {
      if (request.withSound) {
        const sound = await navigator.mediaDevices
          .getUserMedia({ audio: { echoCancellation: false, noiseSuppression: false } })
          .catch((cause: unknown) => {
            throw new UserError(MICROPHONE_BUSY, { cause });
          });
        for (const track of sound.getTracks()) stream.addTrack(track);
      }
      record(stream, request);
    } catch (error) {
      release(stream);
      throw error;
    }
  },
  recover: async () => null,
};

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import * as recorder from 'react-native-nitro-screen-recorder';
import { oneAtATime, sleep } from '@/core/async';
import { UserError } from '@/core/errors';
import { files } from '../files';
import { sourceAt } from '../files/native';
import { askToShowServiceNotices } from '../permissions/serviceNotices';
import type { CaptureRequest, ScreenCapture } from './types';

/** The video's shorter side in pixels. A smaller screen is recorded at its own size. */
const SIZES = ['1080', '720', '480'];
const FINISH_CHECK_MS = 500;
const FINISH_CHECKS = 60;
/** iOS does not say when its question is dismissed. */
const ANSWER_WAIT_MS = 120_000;

let withdraw: (() => void) | undefined;
const inTurn = oneAtATime();

/** The library takes no size, so our patch reads it from a file that its recorder can reach. */
function leaveWishes({ format, withSound }: CaptureRequest): void {
  const [, shared] =
    Object.entries(Paths.appleSharedContainers).find(([id]) => id.endsWith('.screen-recorder')) ??
    [];
  new File(shared ?? Paths.cache, 'screen-recording.txt').write(
    `${format.id} ${Number(withSound)}`,
  );
}

/** One at a time, so that a video is never taken twice. */
function recover(path: string): Promise<number | null> {
  return inTurn(async () => {
    const video = recorder.retrieveLastGlobalRecording();
    if (!video) {
      // An Android video cut off by a kill has no index, and never plays. iOS may still be recording.
      if (Platform.OS === 'android') recorder.clearCache();
      return null;
    }
    await files.copyIn(sourceAt(video.path), path);
    new File(video.path).delete();
    recorder.clearCache();
    return video.duration * 1000;
  });
}

/** The system finishes the file some time after it says that the recording has ended. */
async function collect({ path, onSaved }: CaptureRequest): Promise<void> {
  for (let check = 0; check < FINISH_CHECKS; check++) {
    const durationMs = await recover(path);
    if (durationMs !== null) return onSaved(durationMs);
    await sleep(FINISH_CHECK_MS);
  }
  throw new UserError('The video is not ready. If it is finished later, it will appear here.');
}

async function stopRecorder(): Promise<void> {
  const video = await recorder.stopGlobalRecording();
  // On iOS each look at the video makes a copy of it.
  if (video && Platform.OS === 'ios') new File(video.path).delete();
}

export const screenCapture: ScreenCapture = {
  formats: () => SIZES.map((id) => ({ id, label: `MP4 ${id}p`, extension: 'mp4' })),
  recover,
  async request(request) {
    await askToShowServiceNotices();
    withdraw?.();
    leaveWishes(request);
    let ending: Promise<void> | undefined;
    let started = false;

    const end = (finish: () => Promise<void>): Promise<void> =>
      (ending ??= (async () => {
        unlisten();
        await finish();
      })().then(() => request.onEnded(), request.onEnded));
    const stopListening = recorder.addScreenRecordingListener({
      // With this on, iOS drops the end of our own recording too.
      ignoreRecordingsInitiatedElsewhere: false,
      listener({ reason }) {
        if (reason === 'ended' && started) void end(() => collect(request));
        if (reason !== 'began' || started) return;
        started = true;
        clearTimeout(unanswered);
        request.onStarted(() => end(() => stopRecorder().then(() => collect(request))));
      },
    });
    const unanswered = Platform.OS === 'ios' ? setTimeout(unlisten, ANSWER_WAIT_MS) : undefined;
    function unlisten(): void {
      clearTimeout(unanswered);
      stopListening();
    }
    withdraw = unlisten;

    recorder.startGlobalRecording({
      options: { enableMic: request.withSound },
      onRecordingError({ message }) {
        if (/permission denied/i.test(message)) return unlisten();
        void end(() =>
          Promise.reject(new UserError(`The screen could not be recorded. ${message}`)),
        );
      },
    });
  },
};

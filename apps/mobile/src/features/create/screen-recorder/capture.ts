import { atom } from 'jotai';
import { fileStamp } from '@/core/dates';
import { store } from '@/core/store';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { screenCapture } from '@/device/screenCapture';
import type { VideoFormat } from '@/device/screenCapture/types';
import { beginActivity } from '@/runtime/activities';
import { ensurePermission } from '@/runtime/permissions';
import { notify, notifyError } from '@/ui/notices';
import { screenVideos } from './screenVideos.records';

export const captureAtom = atom<{ id: string; stop: () => Promise<void> } | null>(null);

function newVideo({ extension, label }: Omit<VideoFormat, 'id'>) {
  const [id, createdAt] = [newId(), Date.now()];
  const uri = `screen-videos/${id}.${extension}`;
  const save = async (durationMs: number): Promise<void> =>
    screenVideos.put({
      id,
      uri,
      createdAt,
      name: `Screen ${fileStamp(createdAt)}`,
      format: label,
      durationMs: Math.round(durationMs),
      bytes: (await files.size(uri)) ?? 0,
    });
  return { id, uri, save };
}

/** Takes in a video that the system finished while the app was closed or asleep. */
export async function recoverVideo(): Promise<void> {
  if (store.get(captureAtom)) return;
  const { uri, save } = newVideo({ extension: 'mp4', label: 'MP4' });
  const durationMs = await screenCapture.recover(uri);
  if (durationMs !== null) await save(durationMs);
}

export async function startCapture(format: VideoFormat, withSound: boolean): Promise<void> {
  if (withSound && !(await ensurePermission('microphone'))) return;
  // A new recording clears the system's last one.
  await recoverVideo();
  const { id, uri, save } = newVideo(format);
  let endActivity: (() => void) | undefined;
  await screenCapture.request({
    format,
    withSound,
    path: uri,
    onSaved: save,
    onStarted(stop) {
      store.set(captureAtom, { id, stop });
      endActivity = beginActivity({
        label: 'Recording the screen',
        icon: 'mc:record-circle-outline',
        tool: 'screen-recorder',
        stop,
      });
    },
    onEnded(error) {
      endActivity?.();
      store.set(captureAtom, null);
      if (error) notifyError(error);
      else notify(screenVideos.peek(id) ? 'Recording saved' : 'Nothing was recorded');
    },
  });
}

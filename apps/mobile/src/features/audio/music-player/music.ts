import { store } from '@/core/store';
import { openLockScreen } from '@/device/audio/lockScreen';
import type { LockScreen } from '@/device/audio/lockScreen/types';
import { tracks, type Track } from '@/runtime/music/tracks.records';
import { beginActivity } from '@/runtime/activities';
import { trackFile } from '@/runtime/music/library';
import { attempt, notifyError } from '@/ui/notices';
import { ListPlayer } from '../kit/ListPlayer';

/** Later than this into a track, Previous goes back to its start. */
const RESTART_SECONDS = 3;

/** It outlives the screen. */
export const music: ListPlayer<Track> = new ListPlayer<Track>(trackFile, () => attempt(playOn));

function library(): { list: readonly Track[]; index: number } {
  const list = tracks.view().records;
  return { list, index: list.findIndex(({ id }) => id === music.state.item?.id) };
}

/** Plays the first of these that can be played. With none, the music stops. */
async function playFirstOf(candidates: readonly Track[]): Promise<void> {
  for (const track of candidates) {
    const loaded = await music.load(track).catch(notifyError);
    if (loaded) await music.resume();
    if (loaded !== undefined) return;
  }
  music.stop();
}

function playOn(): Promise<void> {
  const { list, index } = library();
  return playFirstOf(list.slice(index + 1));
}

/** From the last track it goes round to the first. */
export function nextTrack(): Promise<void> {
  const { list, index } = library();
  return playFirstOf([...list.slice(index + 1), ...list.slice(0, index + 1)]);
}

export function previousTrack(): Promise<void> {
  const { list, index } = library();
  if (index < 1 || music.position() > RESTART_SECONDS) return seekMusic(0);
  return playFirstOf(list.slice(0, index).reverse());
}

export async function seekMusic(seconds: number): Promise<void> {
  await music.seek(seconds);
  announce();
}

let lockScreen: LockScreen | undefined;
let endActivity: (() => void) | undefined;

/** Keeps the lock screen, and the bar under other screens, in step with the music. */
function announce(): void {
  const { item, playing } = music.state;
  endActivity?.();
  endActivity = undefined;
  if (!item) {
    lockScreen?.close();
    lockScreen = undefined;
    return;
  }
  const { title, artist, durationMs } = item;
  lockScreen ??= openLockScreen({
    play: () => attempt(music.resume),
    pause: music.pause,
    next: () => attempt(nextTrack),
    previous: () => attempt(previousTrack),
    seek: (seconds) => attempt(() => seekMusic(seconds)),
  });
  lockScreen.show({
    title,
    artist,
    playing,
    position: music.position(),
    duration: durationMs / 1000,
  });
  if (!playing) return;
  endActivity = beginActivity({
    label: title,
    icon: 'musical-note',
    tool: 'music-player',
    stop: music.stop,
  });
}

store.sub(music.stateAtom, announce);

import type { OpenLockScreen, RemoteControls } from './types';

let owner: RemoteControls | undefined;

function setButtons({ play, pause, next, previous, seek }: RemoteControls): void {
  const session = navigator.mediaSession;
  session.setActionHandler('play', play ?? null);
  session.setActionHandler('pause', pause ?? null);
  session.setActionHandler('nexttrack', next ?? null);
  session.setActionHandler('previoustrack', previous ?? null);
  session.setActionHandler('seekto', seek ? ({ seekTime = 0 }) => seek(seekTime) : null);
}

export const openLockScreen: OpenLockScreen = (controls) => ({
  show({ title, artist, playing }) {
    if (owner && owner !== controls && !playing) return;
    owner = controls;
    setButtons(controls);
    navigator.mediaSession.metadata = new MediaMetadata({ title, artist });
    navigator.mediaSession.playbackState = playing ? 'playing' : 'paused';
  },
  close() {
    if (owner !== controls) return;
    owner = undefined;
    setButtons({});
    navigator.mediaSession.metadata = null;
    navigator.mediaSession.playbackState = 'none';
  },
});

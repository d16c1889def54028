import {
  PlaybackNotificationManager as notification,
  type PlaybackControlName,
} from 'react-native-audio-api';
import { oneAtATime } from '@/core/async';
import { report } from '@/device/report';
import type { OpenLockScreen, RemoteControls } from './types';

let owner: RemoteControls | undefined;
const inTurn = oneAtATime();

async function enableButtons(controls: RemoteControls): Promise<void> {
  // iOS starts with every button on, and its skip buttons hide next and previous.
  const buttons: [PlaybackControlName, unknown][] = [
    ['skipBackward', false],
    ['skipForward', false],
    ['previousTrack', controls.previous],
    ['play', controls.play],
    ['pause', controls.pause],
    ['nextTrack', controls.next],
    ['seekTo', controls.seek],
  ];
  for (const [name, handler] of buttons) await notification.enableControl(name, Boolean(handler));
}

export const openLockScreen: OpenLockScreen = (controls) => {
  const mine = (): RemoteControls => (owner === controls ? controls : {});
  const subscriptions = [
    notification.addEventListener('playbackNotificationPlay', () => mine().play?.()),
    notification.addEventListener('playbackNotificationPause', () => mine().pause?.()),
    notification.addEventListener('playbackNotificationNextTrack', () => mine().next?.()),
    notification.addEventListener('playbackNotificationPreviousTrack', () => mine().previous?.()),
    notification.addEventListener('playbackNotificationSeekTo', ({ value }) =>
      mine().seek?.(value),
    ),
  ];
  return {
    show({ title, artist = '', playing, position, duration }) {
      if (owner && owner !== controls && !playing) return;
      const takesOver = owner !== controls;
      owner = controls;
      inTurn(async () => {
        await notification.show({
          title,
          artist,
          duration,
          elapsedTime: position,
          speed: playing ? 1 : 0,
          state: playing ? 'playing' : 'paused',
        });
        if (takesOver) await enableButtons(controls);
      }).catch(report);
    },
    close() {
      for (const subscription of subscriptions) subscription.remove();
      if (owner !== controls) return;
      owner = undefined;
      inTurn(() => notification.hide()).catch(report);
    },
  };
};

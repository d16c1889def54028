import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import type { OpenStream, Stream } from './types';

const END_SECONDS = 0.3;

/** Buffering after a seek, and running out at the end, are not pauses. */
function isPaused({ timeControlStatus, isBuffering, currentTime, duration }: AudioStatus): boolean {
  return timeControlStatus === 'paused' && !isBuffering && currentTime < duration - END_SECONDS;
}

export const openStream: OpenStream = (file, events) =>
  new Promise((resolve, reject) => {
    const player = createAudioPlayer(
      { uri: file.uri() },
      { updateInterval: 250, keepAudioSessionActive: true },
    );
    player.shouldCorrectPitch = false;
    let loaded = false;
    let playing = false;

    const stream: Stream = {
      play: async () => player.play(),
      pause: () => player.pause(),
      seek: (seconds) => player.seekTo(seconds, 0, 0),
      position: () => player.currentTime,
      duration: () => player.duration,
      setRate: (rate) => player.setPlaybackRate(rate),
      setVolume: (volume) => void (player.volume = volume),
      close() {
        updates.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };

    function onStatus(status: AudioStatus): void {
      if (!loaded) {
        loaded = status.isLoaded && !status.error;
        if (loaded) resolve(stream);
        if (!status.error) return;
        stream.close();
        return reject(new Error(status.error));
      }
      if (status.error) return events.onError();
      if (status.didJustFinish) return events.onEnd();
      if (status.playing === playing) return events.onProgress();
      // An event can be older than our last call, so a change is checked against the present.
      const now = player.currentStatus;
      if (playing ? !isPaused(now) : !now.playing) return;
      playing = !playing;
      events.onToggled(playing);
    }

    const updates = player.addListener('playbackStatusUpdate', onStatus);
    onStatus(player.currentStatus);
  });

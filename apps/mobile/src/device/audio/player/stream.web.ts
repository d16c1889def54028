import type { OpenStream, Stream } from './types';

export const openStream: OpenStream = (file, events) =>
  new Promise((resolve, reject) => {
    const element = new Audio(file.uri());
    element.preservesPitch = false;
    const listening = new AbortController();
    const on = (name: keyof HTMLMediaElementEventMap, run: () => void, once = false): void =>
      element.addEventListener(name, run, { signal: listening.signal, once });
    let loaded = false;

    const stream: Stream = {
      play: () =>
        element.play().catch((error: unknown) => {
          // That is only a pause overtaking the start.
          if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
        }),
      pause: () => element.pause(),
      seek: (seconds) =>
        new Promise((done) => {
          on('seeked', done, true);
          on('error', done, true);
          listening.signal.addEventListener('abort', () => done());
          element.currentTime = seconds;
        }),
      position: () => element.currentTime,
      duration: () => element.duration,
      setRate: (rate) => void (element.playbackRate = rate),
      setVolume: (volume) => void (element.volume = volume),
      close() {
        listening.abort();
        element.removeAttribute('src');
        element.load();
      },
    };

    on('canplay', () => {
      loaded = true;
      resolve(stream);
    });
    on('error', () => {
      if (loaded) return events.onError();
      reject(new Error(`${file.name}: ${element.error?.message}`));
      stream.close();
    });
    on('timeupdate', events.onProgress);
    on('ended', events.onEnd);
    for (const name of ['play', 'pause'] as const) {
      on(name, () => element.ended || events.onToggled(!element.paused));
    }
  });

import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

/** Stands in for react-native-audio-api and expo-audio, whose native halves are C++ and JSI. */
const system = new EventEmitter().setMaxListeners(0);
const listen = (emitter: EventEmitter) => (name, listener) => {
  emitter.on(name, listener);
  return { remove: () => emitter.off(name, listener) };
};

const param = (value: number) => ({
  value,
  setValueAtTime: jest.fn(),
  setTargetAtTime: jest.fn(),
  linearRampToValueAtTime: jest.fn(),
});

function node(own = {}) {
  const made: any = {
    ...own,
    target: null,
    connect: (target) => (made.target = target),
    disconnect: () => (made.target = null),
  };
  return made;
}

export const phoneAudio = {
  oscillators: [] as any[],
  recorders: [] as any[],
  players: [] as any[],
  /** As `getDevicesInfo` lists them. */
  outputs: [] as { id: string; name: string; category: string }[],
  /** Files whose URI this matches fail to load. */
  unplayable: /damaged/,
  /** A system or lock-screen event, by the library's name for it. */
  emit: (name: string, event = {}) => system.emit(name, event),
  ring: () => system.emit('interruption', { type: 'began', shouldResume: false }),
  unplug: () =>
    system.emit('routeChange', Platform.OS === 'ios' ? { reason: 'OldDeviceUnavailable' } : {}),
  /** Gives every running recorder so many seconds of `wave`, a function of time. */
  hear(wave: (t: number) => number, seconds: number) {
    for (const recorder of phoneAudio.recorders.filter((each) => each.running && each.listener)) {
      const { sampleRate, bufferLength: length } = recorder.wanted;
      for (let done = 0; done < seconds * sampleRate; done += length) {
        const samples = Float32Array.from({ length }, () => wave(recorder.heard++ / sampleRate));
        recorder.listener({ buffer: { getChannelData: () => samples }, numFrames: length });
      }
    }
  },
};

class AudioContext {
  sampleRate = 48_000;
  destination = node({ isSpeaker: true });
  private readonly madeAt = Date.now();
  get currentTime() {
    return (Date.now() - this.madeAt) / 1000;
  }
  resume = async () => undefined;
  suspend = async () => undefined;
  createGain = () => node({ gain: param(1) });
  createRecorderAdapter = () => node();
  createBufferSource = () => node({ playbackRate: param(1), start: jest.fn(), stop: jest.fn() });
  createOscillator() {
    const made = node({ frequency: param(440), start: jest.fn(), stop: jest.fn() });
    phoneAudio.oscillators.push(made);
    return made;
  }
}

class AudioRecorder {
  running = false;
  heard = 0;
  wanted;
  listener;
  adapter;
  fail;
  constructor() {
    phoneAudio.recorders.push(this);
  }
  onAudioReady(wanted, listener) {
    Object.assign(this, { wanted, listener });
    return { status: 'success' };
  }
  clearOnAudioReady = () => (this.listener = undefined);
  onError = (fail) => (this.fail = fail);
  clearOnError = () => (this.fail = undefined);
  connect = (adapter) => (this.adapter = adapter);
  disconnect = () => (this.adapter = undefined);
  start = async () => ((this.running = true), { status: 'success' });
  stop = async () => ((this.running = false), { status: 'success' });
}

const notification = () => ({
  show: jest.fn(async () => undefined),
  hide: jest.fn(async () => undefined),
  enableControl: jest.fn(async () => undefined),
  addEventListener: listen(system),
});

/** Android's microphone service runs for as long as this notice shows. */
export const recordingNotice = {
  shown: null as any,
  show: jest.fn(async (options) => void (recordingNotice.shown = options)),
  hide: jest.fn(async () => void (recordingNotice.shown = null)),
  addEventListener: listen(system),
  buttons() {
    const { pauseActionTitle = 'Pause', showStopAction, stopActionTitle } = recordingNotice.shown;
    return [pauseActionTitle, showStopAction && stopActionTitle].filter(Boolean);
  },
  /** With none of the library's recorders running, Pause ends the service and tells nobody. */
  press(button: string) {
    if (button === 'Pause' && phoneAudio.recorders.some(({ running }) => running))
      return void system.emit('recordingNotificationPause');
    recordingNotice.shown = null;
    if (button !== 'Pause') system.emit('recordingNotificationStop');
  },
};

export const audioApi = {
  AudioContext,
  AudioRecorder,
  PlaybackNotificationManager: notification(),
  RecordingNotificationManager: recordingNotice,
  AudioManager: {
    observeAudioInterruptions: jest.fn(),
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => undefined),
    addSystemEventListener: listen(system),
    getDevicesInfo: async () => ({
      availableOutputs: phoneAudio.outputs,
      currentOutputs: Platform.OS === 'ios' ? phoneAudio.outputs : [],
    }),
  },
};

function createAudioPlayer({ uri }) {
  const events = new EventEmitter();
  const player = {
    uri,
    released: false,
    isLoaded: false,
    playing: false,
    currentTime: 0,
    duration: 60,
    addListener: listen(events),
    get currentStatus() {
      const { isLoaded, playing, currentTime, duration } = player;
      const timeControlStatus = playing ? 'playing' : 'paused';
      return { isLoaded, playing, currentTime, duration, timeControlStatus, error: null };
    },
    /** Changes the native state; its event arrives a moment later, as on a phone. */
    update(state, extra = {}) {
      const status = { ...Object.assign(player, state).currentStatus, ...extra };
      void Promise.resolve().then(() => events.emit('playbackStatusUpdate', status));
    },
    finish: () => player.update({ playing: false, currentTime: 60 }, { didJustFinish: true }),
    play: () => player.update({ playing: true }),
    pause: () => player.update({ playing: false }),
    seekTo: async (currentTime) => player.update({ currentTime }),
    setPlaybackRate: jest.fn(),
    remove: jest.fn(),
    release: () => (player.released = true),
  };
  phoneAudio.players.push(player);
  if (phoneAudio.unplayable.test(uri)) player.update({}, { error: 'Source error' });
  else player.update({ isLoaded: true });
  return player;
}

const granted = async () => ({ granted: true });

export const expoAudio = {
  createAudioPlayer,
  setAudioModeAsync: jest.fn(async () => undefined),
  getRecordingPermissionsAsync: granted,
  requestRecordingPermissionsAsync: granted,
};

export interface NowPlaying {
  title: string;
  artist?: string;
  playing: boolean;
  /** Seconds. The system runs the clock on from here. */
  position: number;
  duration: number;
}

/** Only the buttons that have a handler are shown. */
export interface RemoteControls {
  play?: () => void;
  pause?: () => void;
  next?: () => void;
  previous?: () => void;
  seek?: (seconds: number) => void;
}

export interface LockScreen {
  /** Call it when the track, its state or its place jumps, not as it runs. */
  show: (now: NowPlaying) => void;
  close: () => void;
}

/** On Android this is also what keeps sound playing with the screen off. The newest one is shown. */
export type OpenLockScreen = (controls: RemoteControls) => LockScreen;

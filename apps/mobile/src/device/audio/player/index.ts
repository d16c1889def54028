import { UserError } from '@/core/errors';
import { clamp } from '@/core/numbers/format';
import type { LocalFile } from '../../files/types';
import { claimAudio, type AudioLoss } from '../session';
import { openStream } from './stream';
import type { Stream } from './types';

export interface PlayerEvents {
  /** Playing or position changed: a few times a second while playing, with the screen off too. */
  onChange?: () => void;
  /** The session is still held, so that a next file can start behind the lock screen. */
  onEnd?: () => void;
  onError?: (error: unknown) => void;
  /** Paused by a call, another tool or unplugged headphones. After a call it may resume by itself. */
  onLost?: (reason: AudioLoss) => void;
}

const unplayable = (file: LocalFile, cause?: unknown): UserError =>
  new UserError(`“${file.name}” cannot be played. It may be damaged.`, { cause });

/** Plays files of any length from disk, one at a time. Times are in seconds. */
export class FilePlayer {
  playing = false;
  private stream: Stream | undefined;
  private release: (() => void) | undefined;
  private loads = 0;
  private starts = 0;
  private rate = 1;
  private volume = 1;

  constructor(private readonly events: PlayerEvents = {}) {}

  /** Leaves it paused at the start. False if a later `load` or `close` overtook this one. */
  async load(file: LocalFile): Promise<boolean> {
    const load = this.unload();
    const stream = await openStream(file, {
      onProgress: () => this.events.onChange?.(),
      onToggled: (playing) => {
        if (playing === this.playing || load !== this.loads) return;
        if (playing) this.resume();
        else this.pause();
      },
      onEnd: () => {
        this.halt();
        this.events.onEnd?.();
      },
      onError: () => {
        this.pause();
        this.events.onError?.(unplayable(file));
      },
    }).catch((cause: unknown) => {
      if (load === this.loads) throw unplayable(file, cause);
    });
    if (!stream || load !== this.loads) {
      stream?.close();
      return false;
    }
    this.stream = stream;
    stream.setRate(this.rate);
    stream.setVolume(this.volume);
    this.events.onChange?.();
    return true;
  }

  async play(): Promise<void> {
    if (!this.stream || this.playing) return;
    const start = ++this.starts;
    this.playing = true;
    this.events.onChange?.();
    try {
      // The claim held from before may have been interrupted, so a fresh one takes its place.
      this.release?.();
      const release = await claimAudio('playback', this.lose, this.resume);
      if (start !== this.starts) return release();
      this.release = release;
      await this.stream.play();
    } catch (error) {
      if (start !== this.starts) return;
      this.pause();
      throw error;
    }
  }

  /** `briefly` keeps the session, which iOS would not give back to an app behind the lock screen. */
  pause({ briefly = false } = {}): void {
    this.halt();
    if (briefly) return;
    this.release?.();
    this.release = undefined;
  }

  async seek(seconds: number): Promise<void> {
    await this.stream?.seek(clamp(seconds, 0, this.duration()));
    this.events.onChange?.();
  }

  position(): number {
    return this.stream?.position() ?? 0;
  }

  duration(): number {
    return this.stream?.duration() ?? 0;
  }

  /** The pitch follows the rate, which suits small corrections. */
  setRate(rate: number): void {
    this.rate = rate;
    this.stream?.setRate(rate);
  }

  setVolume(volume: number): void {
    this.volume = clamp(volume, 0, 1);
    this.stream?.setVolume(this.volume);
  }

  /** Lets go of the file and the session. `load` may be called again. */
  close(): void {
    this.unload();
    this.pause();
  }

  private unload(): number {
    this.starts++;
    this.playing = false;
    this.stream?.close();
    this.stream = undefined;
    return ++this.loads;
  }

  private halt(): void {
    this.starts++;
    this.playing = false;
    this.stream?.pause();
    this.events.onChange?.();
  }

  private readonly lose = (reason: AudioLoss): void => {
    this.halt();
    this.events.onLost?.(reason);
  };

  private readonly resume = (): void => {
    this.play().catch((error: unknown) => this.events.onError?.(error));
  };
}

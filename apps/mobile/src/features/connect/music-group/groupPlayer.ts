import type { Clock } from '@toolkit/link';
import type { PayloadOf } from '@toolkit/link/events';
import * as v from 'valibot';
import { isDiskFull, messageOf } from '@/core/errors';
import { openLockScreen } from '@/device/audio/lockScreen';
import type { LockScreen } from '@/device/audio/lockScreen/types';
import { FilePlayer } from '@/device/audio/player';
import { LOSS_MESSAGES } from '@/device/audio/session';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { report } from '@/device/report';
import { definePreference } from '@/records/preferences';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { ObservableValue } from '@toolkit/link/observable';
import { copyAtConstantBitrate } from './constantBitrate';
import { Follower, positionAt, type Timeline } from './follower';
import { shareClock } from '@/runtime/connection/meetings/sharedClock';
import type * as events from './events';

export const MUSIC_PURPOSE = 'music';
export const DELAY_RANGE = { min: -200, max: 500 };

export const speakerDelayMs = definePreference('musicGroup.delayMs', v.number(), 0);
export const groupVolume = definePreference('musicGroup.volume', v.number(), 1);
const startUpMs = definePreference('musicGroup.startUpMs', v.number(), 50);

export type TrackState = PayloadOf<typeof events.trackState>['state'];

interface GroupPlayerState {
  title: string | null;
  trackState: TrackState;
  durationMs: number;
  timeline: Timeline;
  /** Why this phone is silent. */
  fault: string | null;
}

/** By then every phone has paused, whatever its speaker's delay. */
const PAUSED_WITHIN_MS = 500;

const UNPLAYABLE = 'This track cannot be played here. It may be damaged.';

const AT_START: Timeline = { ms: 0, at: 0, playing: false };

/** This phone's own sound, the same on host and guest: one track, held to the shared timeline. */
export class GroupPlayer {
  readonly state = new ObservableValue<GroupPlayerState>({
    title: null,
    trackState: 'loading',
    durationMs: 0,
    timeline: AT_START,
    fault: null,
  });
  readonly hostNow: () => number | null;
  private readonly player: FilePlayer;
  private readonly follower: Follower;
  private lockScreen?: LockScreen;
  private dropCopy?: () => void;

  constructor(meeting: Meeting, clock: Clock) {
    this.hostNow = shareClock(meeting, clock, meeting.isHost);
    this.player = new FilePlayer({
      onChange: () => this.overrule(),
      onError: (error) => this.fail('unplayable', messageOf(error)),
      onLost: (reason) => this.fail('silenced', LOSS_MESSAGES[reason]),
    });
    const heardNow = (): number | null => {
      const now = this.hostNow();
      return now === null ? null : now + speakerDelayMs.get();
    };
    this.follower = new Follower(
      this.player,
      clock,
      heardNow,
      (error) => this.fail('silenced', messageOf(error)),
      { get: startUpMs.get, set: (ms) => void startUpMs.set(ms).catch(report) },
    );
    const applyVolume = (): void => this.player.setVolume(groupVolume.get());
    applyVolume();
    meeting.onEnd(groupVolume.subscribe(applyVolume));
    meeting.onEnd(speakerDelayMs.subscribe(() => this.follow()));
    meeting.onEnd(() => this.expect(null));
  }

  positionMs(): number {
    const { timeline, durationMs } = this.state.get();
    return Math.min(durationMs, positionAt(timeline, this.hostNow() ?? timeline.at));
  }

  /** Drops the present track, to wait for the next. */
  expect(title: string | null): void {
    this.follower.stop();
    this.player.close();
    this.lockScreen?.close();
    this.dropCopy?.();
    this.lockScreen = this.dropCopy = undefined;
    this.state.update({
      title,
      trackState: 'loading',
      durationMs: 0,
      timeline: AT_START,
      fault: null,
    });
  }

  /** False if it cannot play, or if another track has overtaken it. */
  async load(file: LocalFile): Promise<boolean> {
    const [path, dropped] = [`tmp/${newId()}.mp3`, new AbortController()];
    const loading = copyAtConstantBitrate(
      file,
      (at, bytes) => files.writeAt(path, at, bytes),
      dropped.signal,
    )
      .then((isCopied) => (isCopied ? files.open(path) : file))
      .then((exact) => !dropped.signal.aborted && this.player.load(exact))
      .catch((error: unknown) => {
        if (!dropped.signal.aborted)
          this.fail('unplayable', isDiskFull(error) ? messageOf(error) : UNPLAYABLE);
      });
    this.dropCopy = () => {
      dropped.abort();
      loading.then(() => files.remove(path)).catch(report);
    };
    if (!(await loading) || dropped.signal.aborted) return false;
    this.state.update({ durationMs: this.player.duration() * 1000 });
    this.rejoin();
    return true;
  }

  setTimeline(timeline: Timeline): void {
    this.state.update({ timeline });
    this.follow();
  }

  rejoin(): void {
    this.state.update({ trackState: 'ready', fault: null });
    this.follow();
  }

  askAgain(): void {
    this.state.update({ trackState: 'loading', fault: null });
  }

  fail(trackState: TrackState, fault: string): void {
    this.follower.stop();
    this.player.pause();
    this.state.update({ trackState, fault });
  }

  /** A headset's button, or iOS after a phone call, starts the player without regard to the group. */
  private overrule(): void {
    if (!this.player.playing) return;
    const { trackState, timeline } = this.state.get();
    if (trackState === 'silenced') this.rejoin();
    else if (!timeline.playing && (this.hostNow() ?? 0) > timeline.at + PAUSED_WITHIN_MS)
      this.follow();
  }

  private follow(): void {
    const { trackState, timeline, title, durationMs } = this.state.get();
    if (trackState !== 'ready') return;
    this.follower.follow(timeline);
    // It is also what lets Android play on with the screen off.
    (this.lockScreen ??= openLockScreen({})).show({
      title: title ?? '',
      playing: timeline.playing,
      position: this.positionMs() / 1000,
      duration: durationMs / 1000,
    });
  }
}

import type { Clock, Peer, Unsubscribe } from '@toolkit/link';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { ObservableValue } from '@toolkit/link/observable';
import { positionAt } from './follower';
import { GroupPlayer, MUSIC_PURPOSE, type TrackState } from './groupPlayer';
import * as events from './events';

/** Time for the word to reach every guest, and for each player to seek. */
const START_LEAD_MS = 500;
const PAUSE_LEAD_MS = 120;
const LONGEST_TITLE = 200;

/** Picks the track and the timeline for the whole group. */
export class MusicHost {
  readonly player: GroupPlayer;
  readonly guests = new ObservableValue<Record<string, TrackState | undefined>>({});
  private track?: {
    file: LocalFile;
    fileName: string;
    title: string;
    /** By guest. */
    transfers: Map<string, string[]>;
  };
  private cancelEnding = (): void => undefined;

  constructor(
    private readonly meeting: Meeting,
    private readonly clock: Clock,
  ) {
    this.player = new GroupPlayer(meeting, clock);
    meeting.onSync((peer) => this.bringUp(peer));
    meeting.onLeave(({ id }) => {
      this.guests.update({ [id]: undefined });
      meeting.link.transfers.cancel(this.track?.transfers.get(id) ?? []);
    });
    meeting.on(events.trackState, ({ fileName, state }, _, peer) => {
      if (fileName !== this.track?.fileName) return;
      this.guests.update({ [peer.id]: state });
      if (state === 'loading') this.sendTrack(peer);
    });
    meeting.onEnd(() => this.dropTrack());
    // Files must not delay the clock's probes, but at that pace the track itself can crawl.
    let holds: Unsubscribe[] = [];
    const pace = (): void => {
      for (const release of holds) release();
      const settled = meeting.members().filter(({ id }) => this.guests.get()[id] !== 'loading');
      holds = settled.map((peer) => peer.holdLive());
    };
    this.guests.subscribe(pace);
    meeting.onJoin(pace);
    meeting.onEnd(pace);
    const tellOwnState = (): void => {
      const state = this.player.state.get().trackState;
      meeting.send(events.trackState, { fileName: this.track?.fileName ?? '', state });
    };
    meeting.onSync(tellOwnState);
    meeting.onEnd(this.player.state.subscribe(tellOwnState));
  }

  async choose(file: LocalFile, fullTitle: string): Promise<void> {
    const title = fullTitle.slice(0, LONGEST_TITLE);
    this.dropTrack();
    this.player.expect(title);
    const extension = /\.\w{1,5}$/.exec(file.name)?.[0] ?? '.mp3';
    this.track = { file, title, fileName: newId() + extension, transfers: new Map() };
    // The guests fetch it while this phone is still loading it.
    for (const peer of this.meeting.members()) {
      this.guests.update({ [peer.id]: 'loading' });
      this.bringUp(peer);
    }
    await this.player.load(file);
  }

  play(): void {
    const { timeline, durationMs } = this.player.state.get();
    this.schedule('play', timeline.ms < durationMs ? timeline.ms : 0, true);
  }

  pause(): void {
    this.schedule(
      'pause',
      positionAt(this.player.state.get().timeline, this.clock.now() + PAUSE_LEAD_MS),
      false,
    );
  }

  seek(ms: number): void {
    this.schedule('seek', ms, this.player.state.get().timeline.playing);
  }

  private schedule(event: 'play' | 'pause' | 'seek', ms: number, playing: boolean): void {
    const lead = playing ? START_LEAD_MS : PAUSE_LEAD_MS;
    const moment = { ms, at: this.clock.now() + lead };
    if (event === 'seek') this.meeting.send(events.seek, { ...moment, playing });
    else this.meeting.send(events[event], moment);
    this.player.setTimeline({ ...moment, playing });
    this.cancelEnding();
    if (!playing) return;
    this.cancelEnding = this.clock.after(lead + this.player.state.get().durationMs - ms, () =>
      this.schedule('pause', 0, false),
    );
  }

  private bringUp(peer: Peer): void {
    if (!this.track) return;
    const { fileName, title } = this.track;
    peer.send(events.track, { fileName, title });
    peer.send(events.seek, this.player.state.get().timeline);
  }

  private sendTrack(peer: Peer): void {
    if (!this.track) return;
    const { file, fileName, transfers: sent } = this.track;
    const { transfers } = this.meeting.link;
    const state = transfers.get(sent.get(peer.id)?.[0] ?? '')?.state;
    if (state && state !== 'done' && state !== 'failed') return;
    const source = { ...file, name: fileName, folders: [] };
    sent.set(peer.id, transfers.send(peer.id, [source], { purpose: MUSIC_PURPOSE }));
  }

  private dropTrack(): void {
    this.cancelEnding();
    this.meeting.link.transfers.cancel([...(this.track?.transfers.values() ?? [])].flat());
    this.track = undefined;
  }
}

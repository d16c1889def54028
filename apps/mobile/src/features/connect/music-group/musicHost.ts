import type { Clock, Peer } from '@toolkit/link';
import type { FileSource } from '@/device/files/types';
import { newId } from '@/device/ids';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { toLinkSource } from '@/runtime/connection/sending';
import { Shown } from '../kit/live/observed';
import { positionAt } from './follower';
import { AT_START, GroupPlayer, MUSIC_PURPOSE, type TrackState } from './groupPlayer';

/** Time for the word to reach every guest, and for each player to seek. */
const START_LEAD_MS = 500;
const PAUSE_LEAD_MS = 120;
const LONGEST_TITLE = 200;

/** Picks the track and the timeline for the whole group. */
export class MusicHost {
  readonly player: GroupPlayer;
  readonly guests = new Shown<Record<string, TrackState>>({});
  private track?: {
    file: FileSource;
    fileName: string;
    title: string;
    transfers: Map<string, string[]>;
  };
  private cancelEnding = (): void => undefined;

  constructor(
    private readonly meeting: Meeting,
    private readonly clock: Clock,
  ) {
    this.player = new GroupPlayer(meeting, clock);
    meeting.onSync((peer) => this.bringUp(peer));
    meeting.on('track-state', ({ fileName, state }, _, peer) => {
      if (fileName === this.track?.fileName) this.guests.set({ [peer.id]: state });
    });
    meeting.onEnd(() => this.dropTrack());
    meeting.onEnd(
      this.player.state.subscribe(() => {
        const state = this.player.state.get().trackState;
        meeting.send('track-state', { fileName: this.track?.fileName ?? '', state });
      }),
    );
    // A guest that leaves and comes back has lost the file with its meeting.
    meeting.onEnd(
      meeting.state.subscribe(() => {
        for (const id of this.track?.transfers.keys() ?? [])
          if (!meeting.isMember(id)) this.track?.transfers.delete(id);
      }),
    );
  }

  async choose(file: FileSource, fullTitle: string): Promise<void> {
    const title = fullTitle.slice(0, LONGEST_TITLE);
    this.dropTrack();
    this.meeting.send('pause', AT_START);
    this.player.expect(title);
    if (!(await this.player.load(file))) return;
    const extension = /\.\w{1,5}$/.exec(file.name)?.[0] ?? '.mp3';
    this.track = { file, title, fileName: newId() + extension, transfers: new Map() };
    for (const peer of this.meeting.members()) this.bringUp(peer);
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
    if (event === 'seek') this.meeting.send('seek', { ...moment, playing });
    else this.meeting.send(event, moment);
    this.player.setTimeline({ ...moment, playing });
    this.cancelEnding();
    if (!playing) return;
    this.cancelEnding = this.clock.after(lead + this.player.state.get().durationMs - ms, () =>
      this.schedule('pause', 0, false),
    );
  }

  private bringUp(peer: Peer): void {
    if (!this.track) return;
    const { file, fileName, title, transfers } = this.track;
    peer.send('track', { fileName, title });
    peer.send('seek', this.player.state.get().timeline);
    if (transfers.has(peer.id)) return;
    this.guests.set({ [peer.id]: 'loading' });
    const source = toLinkSource({ ...file, name: fileName, folders: [] });
    transfers.set(
      peer.id,
      this.meeting.link.transfers.send(peer.id, [source], { purpose: MUSIC_PURPOSE }),
    );
  }

  private dropTrack(): void {
    this.cancelEnding();
    this.meeting.link.transfers.cancel([...(this.track?.transfers.values() ?? [])].flat());
    this.track = undefined;
  }
}

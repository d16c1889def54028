import type { Clock, Link, Transfer } from '@toolkit/link';
import { sentenceFor } from '@toolkit/link/errors';
import { files } from '@/device/files';
import { report } from '@/device/report';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { ObservableValue } from '@toolkit/link/observable';
import { receiveFiles } from '@/runtime/connection/meetings/receiveFiles';
import { GroupPlayer, MUSIC_PURPOSE, type TrackState } from './groupPlayer';
import * as events from './events';

/** Receives the host's track, and follows its timeline. */
export class MusicGuest {
  readonly player: GroupPlayer;
  readonly host = new ObservableValue<{ trackState: TrackState }>({ trackState: 'loading' });
  /** How much of the track has arrived, 0 to 1. */
  readonly arrival = new ObservableValue({ fraction: 0 });
  private stopWatching?: () => void;
  private fileName?: string;
  private path?: string;

  constructor(meeting: Meeting, clock: Clock) {
    const player = (this.player = new GroupPlayer(meeting, clock));
    // The host sends the file to whoever says that it is loading.
    const tellHost = (): void => {
      const state = player.state.get().trackState;
      if (this.fileName && !(state === 'loading' && this.path))
        meeting.send(events.trackState, { fileName: this.fileName, state });
    };

    // So that files which this phone sends do not delay the clock's probes.
    meeting.onJoin((host) => meeting.onEnd(host.holdLive()));
    meeting.on(events.track, ({ fileName, title }) => {
      if (fileName === this.fileName) return tellHost();
      this.fileName = fileName;
      this.discardFile();
      player.expect(title);
    });
    meeting.on(events.trackState, ({ state }) => this.host.update({ trackState: state }));
    meeting.on(events.play, (moment) => player.setTimeline({ ...moment, playing: true }));
    meeting.on(events.pause, (moment) => player.setTimeline({ ...moment, playing: false }));
    meeting.on(events.seek, (timeline) => player.setTimeline(timeline));
    meeting.onEnd(() => this.discardFile());
    meeting.onEnd(player.state.subscribe(tellHost));
    meeting.onEnd(
      receiveFiles(
        meeting.link,
        MUSIC_PURPOSE,
        ({ peerId, transferIds: [id, ...others] }) => {
          if (!id || others.length > 0 || !meeting.isMember(peerId)) return false;
          this.watch(meeting.link.transfers, id);
          return true;
        },
        (transfer) => void this.onArrival(transfer).catch(report),
      ),
    );
  }

  private watch(transfers: Link['transfers'], id: string): void {
    this.stopWatching?.();
    this.stopWatching = transfers.watch(id, () => {
      const { sent = 0, bytes = 0 } = transfers.get(id) ?? {};
      this.arrival.update({ fraction: bytes && sent / bytes });
    });
  }

  private async onArrival({ fileName, location, error }: Transfer): Promise<void> {
    if (fileName !== this.fileName) return location ? files.remove(location) : undefined;
    if (!location)
      return this.player.fail(
        'not-received',
        `The track did not arrive. ${error ? sentenceFor(error) : ''}`,
      );
    this.path = location;
    const file = await files.open(location);
    if (this.path === location) await this.player.load(file);
  }

  private discardFile(): void {
    if (this.path) files.remove(this.path).catch(report);
    this.stopWatching?.();
    this.path = this.stopWatching = undefined;
    this.arrival.update({ fraction: 0 });
  }
}

import type { Clock, Peer } from '@toolkit/link';
import type { LinkEvent, PayloadOf } from '@toolkit/link/events';
import { ObservableValue } from '@toolkit/link/observable';
import type { LivePictureHandle } from '@/device/livePicture/types';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import * as events from './events';
import { photoRequestsOf } from './photoRequests';
import { PHOTO_PURPOSE } from './sharedCamera';

type Frame = PayloadOf<typeof events.frame> & { bytes: Uint8Array; peer: Peer };

const STALE_MS = 2000;

const FAULTS = {
  'no-torch': 'That camera has no torch.',
  'photo-failed': 'The other phone could not take the photo.',
};

interface RemoteState {
  camera: PayloadOf<typeof events.cameraState> | null;
  fault: string | null;
  /** Asked for, and not yet here. */
  photosDue: number;
  /** False once frames stop coming, whatever the cause. */
  isFresh: boolean;
  /** The picture's width over its height. */
  aspect: number;
}

/** The viewer's end of CCTV and Control device. */
export class RemoteCamera {
  readonly state = new ObservableValue<RemoteState>({
    camera: null,
    fault: null,
    photosDue: 0,
    isFresh: false,
    aspect: 4 / 3,
  });
  private picture: LivePictureHandle | null = null;
  private newest?: Frame;
  private showing = false;

  constructor(
    private readonly meeting: Meeting,
    private readonly clock: Clock,
  ) {
    const { link } = meeting;
    meeting.onEnd(
      link.transfers.onSettled(({ purpose }) => purpose === PHOTO_PURPOSE && this.countDue(-1)),
    );
    meeting.on(events.cameraState, (camera) => this.state.update({ camera }));
    meeting.on(events.cameraFault, ({ fault }, _, peer) => {
      this.state.update({ fault: FAULTS[fault] });
      if (fault !== 'photo-failed') return;
      photoRequestsOf(link).close(peer.id);
      this.countDue(-1);
    });
    let cancelAgeing = (): void => undefined;
    meeting.onEnd(() => cancelAgeing());
    meeting.on(events.frame, (frame, bytes, peer) => {
      cancelAgeing();
      cancelAgeing = clock.after(STALE_MS, () => this.state.update({ isFresh: false }));
      const { isFresh, aspect } = this.state.get();
      if (!isFresh || aspect > 1 !== frame.width > frame.height)
        this.state.update({ isFresh: true, aspect: frame.width / frame.height });
      this.newest = { ...frame, bytes, peer };
      if (!this.showing) void this.showNewest();
    });
  }

  readonly showOn = (picture: LivePictureHandle | null): void => {
    this.picture = picture;
  };

  /** Sends the camera an order. */
  ask<P>(event: LinkEvent<P>, payload: NoInfer<P>): void {
    this.state.update({ fault: null });
    this.meeting.send(event, payload);
  }

  /** For an order that a photo answers. The caller has the permission to save it. */
  askForPhoto<P>(event: LinkEvent<P>, payload: NoInfer<P>): void {
    const { meeting, clock } = this;
    for (const { id } of meeting.members()) {
      photoRequestsOf(meeting.link).add(id, meeting, clock);
      this.countDue(1);
    }
    this.ask(event, payload);
  }

  private countDue(change: number): void {
    this.state.update({ photosDue: Math.max(0, this.state.get().photosDue + change) });
  }

  private async showNewest(): Promise<void> {
    this.showing = true;
    for (let frame = this.newest; frame; frame = this.newest) {
      this.newest = undefined;
      const { sequence, width, height, bytes, peer } = frame;
      // A frame that will not decode is skipped: the next is a moment away.
      await this.picture
        ?.show({ bytes: new Uint8Array(bytes), width, height })
        .catch(() => undefined);
      peer.send(events.frameAck, { sequence, seen: this.picture !== null });
    }
    this.showing = false;
  }
}

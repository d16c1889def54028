import type { Clock, Link, Peer, Transfer } from '@toolkit/link';
import type { PayloadOf } from '@toolkit/link/events';
import { sentenceFor } from '@toolkit/link/errors';
import { UserError } from '@/core/errors';
import { files } from '@/device/files';
import type { LivePictureHandle } from '@/device/livePicture/types';
import { sharing } from '@/device/sharing';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { attempt, notify } from '@/ui/notices';
import { ObservableValue } from '@toolkit/link/observable';
import { receiveFiles } from '@/runtime/connection/meetings/receiveFiles';
import { PHOTO_PURPOSE } from './sharedCamera';
import * as events from './events';

type Frame = PayloadOf<typeof events.frame> & { bytes: Uint8Array; peer: Peer };

const STALE_MS = 2000;

const FAULTS = {
  'no-torch': 'That camera has no torch.',
  'photo-failed': 'The other phone could not take the photo.',
};

/** Photos asked of each peer and not yet offered. They are taken even after the meeting has ended. */
const photosOwed = new Map<string, number>();
const routed = new WeakSet<Link>();

function owe(peerId: string, change: number): boolean {
  const owed = (photosOwed.get(peerId) ?? 0) + change;
  if (owed >= 0) photosOwed.set(peerId, owed);
  return owed >= 0;
}

async function keepPhoto({ location, error }: Transfer): Promise<void> {
  if (!location)
    throw new UserError(`The photo did not arrive. ${error ? sentenceFor(error) : ''}`);
  await sharing.saveToGallery(await files.open(location));
  notify('Photo saved');
}

interface RemoteState {
  camera: PayloadOf<typeof events.cameraState> | null;
  fault: string | null;
  /** Asked for, and not yet here. */
  photosDue: number;
  /** False once frames stop coming, whatever the cause. */
  isFresh: boolean;
}

/** The viewer's end of CCTV and Control device. */
export class RemoteCamera {
  readonly state = new ObservableValue<RemoteState>({
    camera: null,
    fault: null,
    photosDue: 0,
    isFresh: false,
  });
  private picture: LivePictureHandle | null = null;
  private newest?: Frame;
  private showing = false;

  constructor(
    private readonly meeting: Meeting,
    clock: Clock,
  ) {
    const { link } = meeting;
    if (!routed.has(link)) {
      routed.add(link);
      receiveFiles(
        link,
        PHOTO_PURPOSE,
        ({ peerId, transferIds }) => owe(peerId, -transferIds.length),
        (transfer) => transfer.error !== 'declined' && attempt(() => keepPhoto(transfer)),
      );
    }
    meeting.onEnd(
      link.transfers.onSettled(({ purpose }) => purpose === PHOTO_PURPOSE && this.countDue(-1)),
    );
    // A request may have gone down with the old connection.
    meeting.onSync(() => this.state.update({ photosDue: 0 }));
    meeting.on(events.cameraState, (camera) => this.state.update({ camera }));
    meeting.on(events.cameraFault, ({ fault }, _, peer) => {
      this.state.update({ fault: FAULTS[fault] });
      if (fault !== 'photo-failed') return;
      owe(peer.id, -1);
      this.countDue(-1);
    });
    let cancelAgeing = (): void => undefined;
    meeting.onEnd(() => cancelAgeing());
    meeting.on(events.frame, (frame, bytes, peer) => {
      cancelAgeing();
      cancelAgeing = clock.after(STALE_MS, () => this.state.update({ isFresh: false }));
      if (!this.state.get().isFresh) this.state.update({ isFresh: true });
      this.newest = { ...frame, bytes, peer };
      if (!this.showing) void this.showNewest();
    });
  }

  readonly showOn = (picture: LivePictureHandle | null): void => {
    this.picture = picture;
  };

  /** The caller has the permission to save it. */
  takePhoto(): void {
    const isControl = this.meeting.mode.id === 'control-device';
    this.state.update({ fault: null });
    for (const peer of this.meeting.members()) {
      const asked = isControl
        ? peer.send(events.control, { action: 'shutter' })
        : peer.send(events.snapshot, {});
      if (!asked) continue;
      owe(peer.id, 1);
      this.countDue(1);
    }
  }

  control(action: 'switch' | 'torch'): void {
    this.state.update({ fault: null });
    this.meeting.send(events.control, { action });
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
      peer.send(events.frameAck, { sequence });
    }
    this.showing = false;
  }
}

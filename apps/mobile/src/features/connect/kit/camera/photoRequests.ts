import type { Clock, Link, Transfer } from '@toolkit/link';
import { sentenceFor } from '@toolkit/link/errors';
import { UserError } from '@/core/errors';
import { files } from '@/device/files';
import { sharing } from '@/device/sharing';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { receiveFiles } from '@/runtime/connection/meetings/receiveFiles';
import { attempt, notify, notifyError } from '@/ui/notices';
import { PHOTO_PURPOSE } from './sharedCamera';

/** A photo that was being taken as the meeting ended is still accepted for this long. */
const GRACE_MS = 5000;

async function keepPhoto({ location, error }: Transfer): Promise<void> {
  if (!location)
    throw new UserError(`The photo did not arrive. ${error ? sentenceFor(error) : ''}`);
  await sharing.saveToGallery(await files.open(location));
  notify('Photo saved');
}

/** The photos asked of other phones and not yet offered. No other photo is accepted. */
class PhotoRequests {
  private readonly open = new Set<{ peerId: string }>();

  constructor(link: Link) {
    receiveFiles(
      link,
      PHOTO_PURPOSE,
      ({ peerId, transferIds }) => transferIds.length === 1 && this.close(peerId),
      (transfer) => transfer.error !== 'declined' && attempt(() => keepPhoto(transfer)),
    );
  }

  add(peerId: string, meeting: Meeting, clock: Clock): void {
    const request = { peerId };
    this.open.add(request);
    meeting.onEnd(() =>
      clock.after(GRACE_MS, () => {
        if (this.open.delete(request))
          notifyError(new UserError('No photo came: the view ended before it was taken.'));
      }),
    );
  }

  /** False if none was asked of this peer. */
  close(peerId: string): boolean {
    const oldest = [...this.open].find((request) => request.peerId === peerId);
    return oldest !== undefined && this.open.delete(oldest);
  }
}

const byLink = new WeakMap<Link, PhotoRequests>();

export function photoRequestsOf(link: Link): PhotoRequests {
  const requests = byLink.get(link) ?? new PhotoRequests(link);
  byLink.set(link, requests);
  return requests;
}

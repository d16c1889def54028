import type { FileSource, Link, LinkError } from '@toolkit/link';
import { ObservableValue } from '@toolkit/link/observable';
import { createPageLink } from '@toolkit/link/pageLink';
import { BlobInbox } from '../files/blobInbox';
import { browserName } from './browserName';
import { cipher } from './cipher';
import { openSocket } from './socket';

export const inbox = new BlobInbox();

/** Offers are taken unasked, since nothing reaches the visitor's storage until Download. */
export const link: Link = createPageLink({
  cipher,
  openSocket,
  inbox,
  acceptAll: true,
  deviceName: () => browserName(link.deviceId),
});

export const joining = new ObservableValue<{ isWaiting: boolean; problem?: string }>({
  isWaiting: false,
});

const UNREACHABLE =
  'The host did not answer. Ask its owner to choose Invite a browser again, on the same Wi-Fi.';

/** Goes on asking for as long as the owner has not answered. */
export async function join(code: string): Promise<void> {
  joining.set({ isWaiting: true });
  try {
    // The socket always goes to the page's own address, so this one is never dialled.
    await link.join({ code, port: Number(location.port), addresses: ['127.0.0.1'] });
    joining.set({ isWaiting: false });
  } catch (caught) {
    const error = caught as LinkError;
    if (error.code === 'waiting') return join(code);
    joining.set({
      isWaiting: false,
      problem: error.code === 'unreachable' ? UNREACHABLE : error.message,
    });
  }
}

export function sendFiles(files: readonly FileSource[]): void {
  const [host] = link.session.get().peers;
  if (!host) joining.update({ problem: 'Connect first, then send the files.' });
  else if (files.length > 0) link.transfers.send(host.id, files);
}

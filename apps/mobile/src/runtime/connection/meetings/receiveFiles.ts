import type { Link, Offer, Transfer } from '@toolkit/link';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import type { SaveTarget } from '@/device/received/types';
import { createInbox } from '../inbox';

/** Each file gets a folder of its own, so its name is always free. The location is its path. */
const temporaryInboxManager: SaveTarget = {
  list: async () => [],
  async place(path, { name }) {
    const target = `tmp/${newId()}/${name}`;
    await files.move(path, target);
    return target;
  },
};

/** Takes a live mode's own files into temporary storage, apart from what users send each other. */
export function receiveFiles(
  { transfers }: Link,
  purpose: string,
  accepts: (offer: Offer) => boolean,
  onSettled: (transfer: Transfer) => void,
): () => void {
  const unroute = transfers.route(purpose, {
    inbox: createInbox(`tmp/${purpose}-parts`, () => temporaryInboxManager),
    accepts,
  });
  const unlisten = transfers.onSettled((transfer) => {
    if (transfer.purpose === purpose && transfer.direction === 'incoming') onSettled(transfer);
  });
  return () => {
    unroute();
    unlisten();
  };
}

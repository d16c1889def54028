import type { Link, Offer } from '@toolkit/link';
import { counted, formatBytes } from '@/core/numbers/format';
import { isGalleryType, mimeTypeOf } from '@/device/files/names';
import { haptic } from '@/device/haptics';
import { receivedFiles } from '@/device/received';
import type { SaveTarget } from '@/device/received/types';
import { askToChoose, askToConfirm } from '@/ui/dialogs';
import { obtainPermission } from '../../permissions';
import { askAboutEach } from '../askAboutEach';
import { receivingFolder } from '../transfers.records';

const NAMES_SHOWN = 3;
let current: { folderUri: string | null; target: SaveTarget } | undefined;

export function receivingTarget(): SaveTarget {
  const folderUri = receivingFolder.get()?.uri ?? null;
  if (current?.folderUri !== folderUri)
    current = { folderUri, target: receivedFiles.target(folderUri) };
  return current.target;
}

/** False if the user cancels. */
export async function chooseReceivingFolder(): Promise<boolean> {
  const chosen = await receivedFiles.chooseFolder?.();
  if (chosen) await receivingFolder.set(chosen);
  return !!chosen;
}

const namesIn = (link: Link, ids: readonly string[]): string[] =>
  ids.map((id) => link.transfers.get(id)?.fileName ?? '');

/** Asks for what saving these files needs. Whatever is refused, they still arrive, inside the app. */
export async function prepareToSave(names: string[], forLaterOffers: boolean): Promise<void> {
  const pictures = names.filter((name) => !name.includes('/') && isGalleryType(mimeTypeOf(name)));
  const toGallery =
    (pictures.length > 0 || forLaterOffers) && (await obtainPermission('addPhotos'));
  const folder = receivingFolder.get();
  if (!receivedFiles.chooseFolder || (folder && receivedFiles.canUseFolder(folder.uri))) return;
  if (folder) await receivingFolder.set(null);
  if (toGallery && pictures.length === names.length && !forLaterOffers) return;
  const choose = await askToConfirm({
    title: 'Where should files go?',
    message:
      'Choose a folder once, and every file that you receive is saved there. Until then they stay in this app’s history.',
    confirm: 'Choose folder',
    cancel: 'Not now',
  });
  if (choose) await chooseReceivingFolder();
}

export function offerTitle({ peerName, transferIds, bytes }: Offer): string {
  return `${peerName} offers ${counted(transferIds.length, 'file')}, ${formatBytes(bytes)}`;
}

export async function acceptOffer(link: Link, offer: Offer, always = false): Promise<void> {
  await prepareToSave(namesIn(link, offer.transferIds), always);
  link.transfers.accept(offer.id, { always });
}

async function askAbout(link: Link, offer: Offer, signal: AbortSignal): Promise<void> {
  const more = offer.transferIds.length - NAMES_SHOWN;
  const names = namesIn(link, offer.transferIds.slice(0, NAMES_SHOWN));
  haptic('warn');
  const answer = await askToChoose({
    signal,
    title: offerTitle(offer),
    message: [...names, ...(more > 0 ? [`and ${more} more`] : [])].join('\n'),
    options: [
      { value: 'once', label: 'Accept', icon: 'download-outline' },
      {
        value: 'always',
        label: 'Accept all from this phone',
        detail: 'Until you disconnect',
        icon: 'checkmark-done-outline',
      },
      { value: 'never', label: 'Decline', icon: 'close-outline', danger: true },
    ],
  });
  if (answer === 'never') link.transfers.decline(offer.id);
  else if (answer) await acceptOffer(link, offer, answer === 'always');
}

/** Asks on whatever screen is showing. An offer whose sheet is closed waits in File transfer. */
export function askAboutOffers(link: Link): void {
  askAboutEach(
    link.transfers.offers,
    // An offer whose words have changed is asked about afresh.
    (offer) => `${offer.id} ${offerTitle(offer)}`,
    (offer, signal) => askAbout(link, offer, signal),
  );
}

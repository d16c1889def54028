import { bytesToHex } from '@noble/hashes/utils.js';
import type { FileSource } from '@toolkit/link';
import { checkpoint } from '@/core/async';
import { linkIn } from '@/core/links';
import { lastPart } from '@/device/files/names';
import { openLink } from '@/device/openLink';
import { receivedFiles } from '@/device/received';
import { sharing } from '@/device/sharing';
import { startSha256 } from '@/device/sources/sha256';
import { transferHistory, type PastTransfer } from '@/runtime/connection/transfers.records';
import { saveAsNote } from '@/runtime/notes/notes.records';
import { shareFile } from '@/runtime/share';
import { askToChoose, showMenu, type MenuItem } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { copyText } from '@/ui/notices/copyText';
import { openersFor } from '../openers';

const READ_STEP = 2 ** 20;
const CHARACTERS_SHOWN = 600;

async function sha256Of({ size, read }: FileSource): Promise<string> {
  const hash = startSha256();
  const job = {
    onProgress: (done: number) => notify(`Reading the file: ${Math.floor(100 * done)}%`),
  };
  for (let offset = 0; offset < size; offset += READ_STEP) {
    hash.update(await read(offset, READ_STEP));
    await checkpoint(job, offset / size);
  }
  return bytesToHex(hash.digest());
}

/** The link verifies a large file by its chunks, so the whole file's SHA-256 is worked out on request. */
function checksumItem(entry: PastTransfer, open?: () => Promise<FileSource>): MenuItem | undefined {
  const item = { label: 'Copy checksum', icon: 'finger-print-outline' } as const;
  const known = entry.sha256;
  if (known) return { ...item, detail: `SHA-256 ${known}`, run: () => copyText(known) };
  if (!open) return undefined;
  const run = async (): Promise<void> => {
    const sha256 = await sha256Of(await open());
    const stored = await transferHistory.get(entry.id);
    if (stored) await transferHistory.putEvenIfFull({ ...stored, sha256 });
    await copyText(sha256);
  };
  return { ...item, detail: 'SHA-256', run };
}

function receivedItems(entry: PastTransfer, location: string): (MenuItem | undefined)[] {
  const name = lastPart(entry.fileName);
  const open = (): ReturnType<typeof receivedFiles.source> => receivedFiles.source(location, name);
  return [
    { label: 'Open', icon: 'open-outline', run: () => receivedFiles.view(location, name) },
    ...openersFor(name).map(({ label, icon, open: take }) => ({
      label,
      icon,
      run: () => open().then(take),
    })),
    {
      label: sharing.hasShareSheet ? 'Share or save' : 'Save or send',
      icon: 'share-outline',
      run: async () => shareFile(await open()),
    },
    checksumItem(entry, open),
  ];
}

/** `source` is what a file was sent from, while that is still at hand. */
export function showFileMenu(
  entry: PastTransfer,
  source?: FileSource | null,
  more?: MenuItem,
): Promise<void> {
  const { location, isFolder, fileName } = entry;
  const items = location
    ? receivedItems(entry, location)
    : [checksumItem(entry, source ? async () => source : undefined)];
  return showMenu(lastPart(fileName), [...(isFolder ? [] : items), more]);
}

export async function showTextMenu(text: string, more?: MenuItem): Promise<void> {
  const link = linkIn(text);
  const saveNote = (): Promise<void> => saveAsNote(text).then(() => notify('Saved in Notes'));
  const items: (MenuItem | undefined)[] = [
    { label: 'Copy', icon: 'copy-outline', run: () => copyText(text) },
    link ? { label: 'Open', icon: 'open-outline', run: () => openLink(link) } : undefined,
    { label: 'Save as note', icon: 'document-text-outline', run: saveNote },
    more,
  ];
  const chosen = await askToChoose({
    title: link ? 'Link' : 'Text',
    message: text.length > CHARACTERS_SHOWN ? `${text.slice(0, CHARACTERS_SHOWN)}…` : text,
    options: items.flatMap((item) => (item ? { ...item, value: item } : [])),
  });
  await chosen?.run();
}

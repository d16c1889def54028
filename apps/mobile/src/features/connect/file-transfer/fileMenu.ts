import { lastPart } from '@/device/files/names';
import { receivedFiles } from '@/device/received';
import { sharing } from '@/device/sharing';
import { shareFile } from '@/runtime/share';
import { copyText } from '@/ui/notices/copyText';
import { showMenu, type MenuItem } from '@/ui/dialogs';

interface Verified {
  fileName: string;
  checksum: string;
  location: string | null;
}

export function showFileMenu(
  { fileName, checksum, location }: Verified,
  more?: MenuItem,
): Promise<void> {
  const name = lastPart(fileName);
  return showMenu(name, [
    location !== null && {
      label: 'Open',
      icon: 'open-outline',
      run: () => receivedFiles.view(location, name),
    },
    location !== null && {
      label: sharing.hasShareSheet ? 'Share or save' : 'Save or send',
      icon: 'share-outline',
      run: async () => shareFile(await receivedFiles.source(location, name)),
    },
    {
      label: 'Copy checksum',
      detail: checksum,
      icon: 'finger-print-outline',
      run: () => copyText(checksum),
    },
    more,
  ]);
}

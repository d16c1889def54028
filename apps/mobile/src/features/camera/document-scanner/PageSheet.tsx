import type { ReactElement } from 'react';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { Across } from '@/ui/layout';
import { Sheet } from '@/ui/dialogs/Sheet';
import { deletePage, movePage } from './editScan';
import { PagePicture } from './PagePicture';
import type { Scan } from './scans.records';

interface Props {
  scan: Scan;
  pageId: string | null;
  onClose: () => void;
}

export function PageSheet({ scan, pageId, onClose }: Props): ReactElement | null {
  const index = scan.pages.findIndex(({ id }) => id === pageId);
  const page = scan.pages[index];
  if (!page) return null;

  async function remove(id: string): Promise<void> {
    onClose();
    await deletePage(scan.id, id);
  }

  function adjust(id: string): void {
    onClose();
    openTool('document-scanner', { view: 'corners', item: `${scan.id}/${id}` });
  }

  return (
    <Sheet open title={`Page ${index + 1} of ${scan.pages.length}`} onClose={onClose}>
      <PagePicture scanId={scan.id} page={page} size={288} />
      <Button kind="primary" icon="crop" label="Adjust corners" onPress={() => adjust(page.id)} />
      <Across>
        <Button
          grow
          repeats
          icon="arrow-up"
          label="Move up"
          disabled={index === 0}
          onPress={() => movePage(scan.id, page.id, -1)}
        />
        <Button
          grow
          repeats
          icon="arrow-down"
          label="Move down"
          disabled={index === scan.pages.length - 1}
          onPress={() => movePage(scan.id, page.id, 1)}
        />
      </Across>
      <Button kind="danger" label="Delete page" onPress={() => remove(page.id)} />
    </Sheet>
  );
}

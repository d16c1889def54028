import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { UserError } from '@/core/errors';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { pick } from '@/device/pickers';
import { useRecord } from '@/records/useRecords';
import { useCapabilities } from '@/runtime/capabilities';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { openTool } from '@/runtime/navigation';
import { shareFile, temporaryPath } from '@/runtime/share';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/display/states';
import { useJob } from '@/ui/hooks/useJob';
import { space } from '@/ui/theme';
import { addPage, rotatePage } from './editScan';
import { PagePicture } from './PagePicture';
import { PageSheet } from './PageSheet';
import { scans, type Scan } from './scans.records';
import { writePdf } from './writePdf';

/** Shows how far the work is, and answers whether to go on. */
type Progress = (fraction: number) => boolean;

/** An unreadable picture is named at the end, and the rest still come in. */
async function importPages(scanId: string, photos: LocalFile[], goOn: Progress): Promise<void> {
  const refused: UserError[] = [];
  for (const [done, photo] of photos.entries()) {
    if (!goOn(done / photos.length)) break;
    await addPage(scanId, photo).catch((error: unknown) => {
      if (!(error instanceof UserError)) throw error;
      refused.push(error);
    });
  }
  const [first, ...more] = refused;
  if (!first) return;
  throw more.length ? new UserError(`${first.message} Nor could ${more.length} more.`) : first;
}

async function exportPdf(scan: Scan, goOn: Progress): Promise<void> {
  const name = `${scan.name}.pdf`;
  const path = temporaryPath(name);
  if (await writePdf(scan, path, goOn)) await shareFile(await files.open(path, name));
  else await files.remove(path);
}

export default function ScanScreen({ item = 'unnamed' }: ToolScreenProps): ReactElement {
  const scan = useRecord(scans, item);
  const { camera } = useCapabilities();
  const [openPage, setOpenPage] = useState<string | null>(null);
  const { running, run, cancel } = useJob();
  const pages = (scan?.pages ?? []).map((page, index) => ({ ...page, number: index + 1 }));

  function withProgress(work: (goOn: Progress) => Promise<void>): Promise<void> {
    return run('Working on the pages', ({ signal, onProgress }) =>
      work((fraction) => {
        onProgress(fraction);
        return !signal.aborted;
      }),
    );
  }

  async function pickPages(): Promise<void> {
    const photos = await pick.photos({ multiple: true });
    if (photos.length > 0) await withProgress((goOn) => importPages(item, photos, goOn));
  }

  return (
    <ToolScreen
      title={scan?.name ?? 'New scan'}
      scroll={false}
      footer={
        running === undefined ? (
          <Across>
            {camera && (
              <Button
                grow

                label="Capture"
                onPress={() => openTool('document-scanner', { view: 'capture', item })}
              />
            )}
            <Button
              grow

              label="Import"
              onPress={pickPages}
            />
            <Button
              grow
              kind="primary"
              label="Export PDF"
              disabled={pages.length === 0}
              onPress={() => scan && withProgress((goOn) => exportPdf(scan, goOn))}
            />
          </Across>
        ) : (
          <View style={{ gap: space.md }}>
            <ProgressBar {...running} />
            <Button label="Cancel" onPress={cancel} />
          </View>
        )
      }
    >
      <List
        records={pages}
        status={scan === undefined ? 'loading' : 'ready'}
        empty={
          <EmptyState
            icon="documents-outline"
            title="No pages yet"
            message="Capture them with the camera, or import pictures."
          />
        }
        row={(page) => (
          <Row
            leading={<PagePicture scanId={item} page={page} size={72} />}
            title={`Page ${page.number}`}
            subtitle="Tap to move or delete"
            onPress={() => setOpenPage(page.id)}
            trailing={
              <IconButton
                look="bare"
                icon="mc:rotate-right"
                label={`Rotate page ${page.number}`}
                onPress={() => rotatePage(item, page.id)}
              />
            }
          />
        )}
      />
      {scan && <PageSheet scan={scan} pageId={openPage} onClose={() => setOpenPage(null)} />}
    </ToolScreen>
  );
}

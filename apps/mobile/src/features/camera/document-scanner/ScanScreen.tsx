import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { checkpoint, unlessCancelled, type Job } from '@/core/async';
import { UserError } from '@/core/errors';
import type { LocalFile } from '@/device/files/types';
import { pick } from '@/device/pickers';
import { definePreference } from '@/records/preferences';
import { useRecord } from '@/records/useRecords';
import { useCapabilities } from '@/runtime/capabilities';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { openTool } from '@/runtime/navigation';
import { exportInPieces } from '@/runtime/share';
import { usePreference } from '@/runtime/usePreference';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Segments } from '@/ui/controls/Segments';
import type { Option } from '@/ui/dialogs';
import { Across, Section } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Row, SwitchRow } from '@/ui/layout/Row';
import { EmptyState, Hint } from '@/ui/display/states';
import { useAwake } from '@/ui/hooks/useActive';
import { useJob } from '@/ui/hooks/useJob';
import { space } from '@/ui/theme';
import { addPage, afterEdits, changeLook, rotatePage } from './editScan';
import { PagePicture } from './PagePicture';
import { PageSheet } from './PageSheet';
import { isWholePhoto } from './pixels/corners';
import { lookOf, scans, type Look, type Scan } from './scans.records';
import { writePdf } from './writePdf';

const searchableText = definePreference('documentScanner.searchable', v.boolean(), true);

const LOOKS: Option<Look>[] = [
  { value: 'color', label: 'Color' },
  { value: 'blackAndWhite', label: 'Black and white' },
];

/** A refused picture is named at the end, and the rest still come in. */
async function importPages(scanId: string, photos: LocalFile[], job: Job): Promise<void> {
  const refused: UserError[] = [];
  for (const [done, photo] of photos.entries()) {
    await checkpoint(job, done / photos.length);
    await addPage(scanId, photo).catch((error: unknown) => {
      if (!(error instanceof UserError)) throw error;
      refused.push(error);
    });
  }
  const [first, ...more] = refused;
  if (!first) return;
  throw more.length ? new UserError(`${first.message} Also refused: ${more.length} more.`) : first;
}

async function exportPdf(scanId: string, job: Job): Promise<void> {
  const scan = await afterEdits(scanId);
  if (!scan) return;
  const options = { ...job, searchable: searchableText.get() };
  await exportInPieces({
    name: `${scan.name}.pdf`,
    write: (append) => writePdf(scan, append, options),
  });
}

function ScanOptions({
  scan,
  onLook,
}: {
  scan: Scan;
  onLook: (look: Look) => unknown;
}): ReactElement {
  const [searchable, setSearchable] = usePreference(searchableText);
  const shared = LOOKS.find(({ value }) => scan.pages.every((page) => lookOf(page) === value));
  return (
    <>
      <Segments
        label="Look"
        options={LOOKS}
        value={shared?.value}
        onChange={(look) => look && onLook(look)}
      />
      <Section>
        <SwitchRow
          title="Searchable text"
          subtitle="Printed English. A few seconds a page"
          value={searchable}
          onChange={setSearchable}
        />
      </Section>
    </>
  );
}

export default function ScanScreen({ item = 'unnamed' }: ToolScreenProps): ReactElement {
  const scan = useRecord(scans, item);
  const { camera } = useCapabilities();
  const [openPage, setOpenPage] = useState<string | null>(null);
  const { running, run, cancel } = useJob();
  useAwake(running !== undefined);
  const pages = (scan?.pages ?? []).map((page, index) => ({ ...page, number: index + 1 }));

  async function withProgress(label: string, work: (job: Job) => Promise<void>): Promise<void> {
    if (running) throw new UserError('Wait for the work on the pages to end, or cancel it.');
    await run(label, (job) => unlessCancelled(job.signal, work(job)));
  }

  async function pickPages(): Promise<void> {
    const photos = await pick.photos({ multiple: true });
    if (photos.length > 0)
      await withProgress('Adding the pages', (job) => importPages(item, photos, job));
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
            <Button grow label="Import" onPress={pickPages} />
            <Button
              grow
              kind="primary"
              label="Export PDF"
              disabled={pages.length === 0}
              onPress={() => withProgress('Making the PDF', (job) => exportPdf(item, job))}
            />
          </Across>
        ) : (
          <View style={{ gap: space.md }}>
            <Hint icon="hourglass-outline">{running.label}</Hint>
            <ProgressBar {...running} />
            <Button label="Cancel" onPress={cancel} />
          </View>
        )
      }
    >
      <List
        records={pages}
        status={scan === undefined ? 'loading' : 'ready'}
        header={
          scan &&
          pages.length > 0 && (
            <ScanOptions
              scan={scan}
              onLook={(look) =>
                withProgress('Changing the look', (job) => changeLook(scan, look, job))
              }
            />
          )
        }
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
            subtitle={`${isWholePhoto(page.crop?.corners) ? 'Whole photo' : 'Straightened'} · tap to adjust`}
            onPress={() => setOpenPage(page.id)}
            trailing={
              <IconButton
                repeats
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

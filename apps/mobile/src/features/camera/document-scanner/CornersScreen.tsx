import { useState, type ReactElement } from 'react';
import { UserError } from '@/core/errors';
import { useRecord } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { backToTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { EmptyState, Hint, Loading } from '@/ui/display/states';
import { Across } from '@/ui/layout';
import { ToolScreen } from '@/widgets/ToolScreen';
import { CornerEditor } from './CornerEditor';
import { changeCrop, findCorners } from './editScan';
import { isWholePhoto, WHOLE_PHOTO } from './pixels/corners';
import { pagePath, scans, type ScanPage } from './scans.records';
import { useStoredFile } from './useStoredFile';

const TITLE = 'Adjust corners';
const GONE = (
  <EmptyState
    icon="documents-outline"
    title="This page is gone"
    message="Go back, and choose another."
  />
);

function PageCorners({ scanId, page }: { scanId: string; page: ScanPage }): ReactElement {
  const photo = useStoredFile(pagePath(scanId, page, 'photo'));
  const [corners, setCorners] = useState(page.crop?.corners ?? WHOLE_PHOTO);
  if (!photo) return <ToolScreen title={TITLE}>{photo === null ? GONE : <Loading />}</ToolScreen>;

  async function find(): Promise<void> {
    const found = await findCorners(scanId, page);
    if (!found) throw new UserError('No page’s edges were found. Drag the corners to them.');
    setCorners(found);
  }

  function save(): Promise<void> {
    backToTool('document-scanner', { view: 'scan', item: scanId });
    return changeCrop(scanId, page.id, { corners });
  }

  return (
    <ToolScreen
      title={TITLE}
      scroll={false}
      footer={
        <>
          <Hint>Drag each ring to a corner of the page</Hint>
          <Across>
            {isWholePhoto(corners) ? (
              <Button grow icon="scan-outline" label="Find page" onPress={find} />
            ) : (
              <Button
                grow
                icon="expand-outline"
                label="Whole photo"
                onPress={() => setCorners(WHOLE_PHOTO)}
              />
            )}
            <Button grow kind="primary" icon="checkmark" label="Save" onPress={save} />
          </Across>
        </>
      }
    >
      <CornerEditor photo={{ ...page, uri: photo.uri() }} corners={corners} onChange={setCorners} />
    </ToolScreen>
  );
}

/** `item` is the scan's id and the page's, with a slash between. */
export default function CornersScreen({ item = '' }: ToolScreenProps): ReactElement {
  const [scanId = '', pageId] = item.split('/');
  const scan = useRecord(scans, scanId);
  const page = scan?.pages.find(({ id }) => id === pageId);
  if (page) return <PageCorners key={item} scanId={scanId} page={page} />;
  return <ToolScreen title={TITLE}>{scan === undefined ? <Loading /> : GONE}</ToolScreen>;
}

import type { ReactElement } from 'react';
import type { LocalFile } from '@/device/files/types';
import { preparePdfReader } from '@/device/pdfReader';
import { pick } from '@/device/pickers';
import { backToTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { Across } from '@/ui/layout';
import { Gallery } from '../kit/gallery/Gallery';
import { openFile } from './import/openFile';
import { startNotebook } from './pages/startNotebook';

async function markUp(picking: Promise<LocalFile[]>): Promise<void> {
  const [file] = await picking;
  if (file && (await openFile(file))) backToTool('scribbler');
}

function markUpFile(): Promise<void> {
  preparePdfReader();
  return markUp(pick.files());
}

export default function GalleryScreen(): ReactElement {
  return (
    <Gallery kind="scribble">
      <Across>
        <Button grow icon="document-outline" label="PDF or file" onPress={markUpFile} />
        <Button grow icon="image-outline" label="Photo" onPress={() => markUp(pick.photos())} />
        <Button
          grow
          icon="book-outline"
          label="Notebook"
          onPress={async () => (await startNotebook()) && backToTool('scribbler')}
        />
      </Across>
    </Gallery>
  );
}

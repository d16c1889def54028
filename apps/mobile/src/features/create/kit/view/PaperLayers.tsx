import { useEffect, useState, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { files } from '@/device/files';
import { useObserved } from '@/ui/hooks/useObserved';
import { attempt } from '@/ui/notices';
import { inView, OVERSCAN, type Camera } from '../editor/camera';
import { common, type Box } from '../ink/geometry';
import type { Page, Setup } from '../sketch/content';
import { pageBox } from '../sketch/layout';
import type { OpenDrawing } from '../sketch/OpenDrawing';
import { rulingOf, rulingPath, type Paper } from '../sketch/paper';
import { needsPassword, pdfPasswords } from '../sketch/pdfFile';
import { Layer, PlacedImage } from './Layer';
import { PdfPicture } from './PdfPicture';

interface Props {
  drawing: OpenDrawing;
  camera: Camera;
}

function Ruled({
  camera,
  paper,
  page,
}: {
  camera: Camera;
  paper: Paper;
  page?: Page;
}): ReactElement | null {
  const view = inView(camera, OVERSCAN);
  const box = page ? common(view, pageBox(page)) : view;
  const ruling = rulingOf(paper, box, camera.zoom);
  if (!ruling) return null;
  return (
    <Layer camera={camera} box={box}>
      <Path
        d={rulingPath(ruling)}
        stroke={ruling.color}
        strokeWidth={ruling.width}
        strokeLinecap="round"
        fill="none"
      />
    </Layer>
  );
}

export function Photo({
  drawing,
  camera,
  file,
  box,
}: Props & { file: string; box: Box }): ReactElement | null {
  const [uri, setUri] = useState<string>();
  const awaited = useObserved(drawing.awaitedFiles).includes(file);
  const path = `${drawing.folder}/${file}`;
  useEffect(() => {
    if (!awaited) attempt(async () => setUri((await files.open(path)).uri()));
  }, [path, awaited]);
  return uri ? <PlacedImage testID="photo" camera={camera} uri={uri} box={box} /> : null;
}

/** What lies beneath the marks: the ruling and photo, or a page of the PDF. */
export function Ground({
  drawing,
  camera,
  setup,
  page,
}: Props & { setup: Setup; page?: Page }): ReactElement | null {
  const { paper, photo, pdf } = setup;
  const locked = needsPassword(pdf, useObserved(pdfPasswords));
  const awaited = useObserved(drawing.awaitedFiles);
  if (!pdf || page?.source === undefined) {
    return (
      <>
        <Ruled camera={camera} paper={paper} page={page} />
        {photo && <Photo key={photo.file} drawing={drawing} camera={camera} {...photo} />}
      </>
    );
  }
  if (locked || awaited.includes(pdf.file)) return null;
  return (
    <PdfPicture
      folder={drawing.folder}
      pdf={pdf}
      source={page.source}
      box={pageBox(page)}
      camera={camera}
    />
  );
}

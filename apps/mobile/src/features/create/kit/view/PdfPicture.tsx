import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { oneAtATime } from '@/core/async';
import type { Size } from '@/core/images/pixels';
import type { Bytes } from '@/device/files/types';
import { drawPdfPage } from '@/device/pdfReader';
import { pixelsFor } from '@/device/raster/limits';
import { attempt } from '@/ui/notices';
import { inView, type Camera } from '../editor/camera';
import { pointsOf } from '../export/scene';
import { common, overlap, type Box } from '../ink/geometry';
import { pdfFileOf, type Pdf } from '../sketch/pdfFile';
import { PlacedJpeg } from './PlacedJpeg';

interface Props {
  folder: string;
  pdf: Pdf;
  /** Which of its pages. */
  source: number;
  box: Box;
  camera: Camera;
}

/** A whole page is drawn with no more pixels than this. A closer view draws only what it shows. */
const WHOLE_PAGE_PIXELS = 3e6;
/** How far a picture may be stretched before it looks soft. */
const STRETCH = 1.1;
const PICTURES_KEPT = 16;

const inTurn = oneAtATime();
const recent = new Map<string, Bytes>();

function remember(key: string, picture: Bytes): void {
  recent.delete(key);
  recent.set(key, picture);
  for (const oldest of [...recent.keys()].slice(0, -PICTURES_KEPT)) recent.delete(oldest);
}

/** The last picture stays until the next is ready. One that is no longer wanted by its turn is not drawn. */
function Part({
  folder,
  pdf,
  source,
  box,
  camera,
  pixels,
}: Props & { pixels: Size }): ReactElement | null {
  const [shown, setShown] = useState<{ bytes: Bytes; box: Box }>();
  const key = JSON.stringify([pdf.file, source, box, pixels]);
  const load = useEffectEvent(async (signal: AbortSignal) => {
    const draw = async (): Promise<Bytes> => {
      const file = await pdfFileOf(folder, pdf);
      return drawPdfPage({ file, page: source, area: pointsOf(box), pixels });
    };
    const picture = recent.get(key) ?? (await inTurn(() => (signal.aborted ? undefined : draw())));
    if (!picture) return;
    remember(key, picture);
    if (!signal.aborted) setShown({ bytes: picture, box });
  });
  useEffect(() => {
    const wanted = new AbortController();
    attempt(() => load(wanted.signal));
    return () => wanted.abort();
  }, [key]);
  return shown ? <PlacedJpeg testID={`pdf-page-${source + 1}`} camera={camera} {...shown} /> : null;
}

/** A page of a PDF, as sharp as the screen at any zoom. */
export function PdfPicture(props: Props): ReactElement {
  const { box, camera } = props;
  const points = pointsOf(box);
  const scale = Math.min(
    (camera.width * PixelRatio.get()) / points.width,
    Math.sqrt(WHOLE_PAGE_PIXELS / (points.width * points.height)),
  );
  const needed = camera.zoom * PixelRatio.get();
  const isClose = needed > scale * STRETCH && overlap(inView(camera, -1), box);
  const seen = common(inView(camera), box);
  return (
    <>
      <Part {...props} pixels={pixelsFor(points, scale)} />
      {isClose && <Part {...props} box={seen} pixels={pixelsFor(pointsOf(seen), needed)} />}
    </>
  );
}

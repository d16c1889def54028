import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { attempt } from '@/ui/notices';
import type { Box } from '../ink/geometry';
import { placed } from './Layer';
import type { JpegProps } from './PlacedJpeg';

/** On a canvas, which can be emptied. A browser keeps hundreds of megabytes of images that have scrolled by. */
export function PlacedJpeg({ bytes, box, camera, testID }: JpegProps): ReactElement {
  const element = useRef<HTMLCanvasElement>(null);
  const [shown, setShown] = useState<{ bitmap: ImageBitmap; box: Box }>();

  useEffect(() => {
    const wanted = new AbortController();
    attempt(async () => {
      const bitmap = await createImageBitmap(new Blob([bytes]));
      if (wanted.signal.aborted) bitmap.close();
      else setShown({ bitmap, box });
    });
    return () => wanted.abort();
  }, [bytes, box]);

  useLayoutEffect(() => {
    const canvas = element.current;
    // A bitmap that has already been handed over has no width.
    if (!canvas || !shown?.bitmap.width) return;
    Object.assign(canvas, { width: shown.bitmap.width, height: shown.bitmap.height });
    canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(shown.bitmap);
  }, [shown]);

  useEffect(() => {
    const context = element.current?.getContext('bitmaprenderer');
    return () => context?.transferFromImageBitmap(null);
  }, []);

  return (
    <canvas
      ref={element}
      hidden={!shown}
      data-testid={shown && testID}
      style={shown && placed(camera, shown.box)}
    />
  );
}

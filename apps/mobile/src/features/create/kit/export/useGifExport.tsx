import { useEffect, useState, type ReactElement } from 'react';
import { svgsToGif } from '@/device/raster';
import type { GifOrder } from '@/device/raster/types';
import { shareFile, temporaryFile } from '@/runtime/share';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';

/** Gives what makes and shares a GIF, and the sheet that shows its progress. */
export function useGifExport(): [(name: string, order: GifOrder) => Promise<void>, ReactElement] {
  const [work, setWork] = useState<AbortController>();
  const [fraction, setFraction] = useState(0);
  useEffect(() => () => work?.abort(), [work]);

  async function exportGif(name: string, order: GifOrder): Promise<void> {
    const started = new AbortController();
    setFraction(0);
    setWork(started);
    const gif = await svgsToGif(order, { signal: started.signal, onProgress: setFraction })
      .catch((error: unknown) => {
        if (!started.signal.aborted) throw error;
      })
      .finally(() => setWork(undefined));
    if (gif) await shareFile(await temporaryFile(`${name}.gif`, gif));
  }

  const cancel = (): void => work?.abort();
  return [
    exportGif,
    <Sheet key="gif" open={work !== undefined} title="Making the GIF" onClose={cancel}>
      <ProgressBar label="Frames made" fraction={fraction} />
      <Button label="Cancel" onPress={cancel} />
    </Sheet>,
  ];
}

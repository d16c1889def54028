import { type ReactElement } from 'react';
import { svgsToGif } from '@/device/raster';
import type { GifOrder } from '@/device/raster/types';
import { exportFile } from '@/runtime/share';
import { Button } from '@/ui/controls/Button';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Sheet } from '@/ui/dialogs/Sheet';
import { useJob } from '@/ui/hooks/useJob';

/** Gives what makes and shares a GIF, and the sheet that shows its progress. */
export function useGifExport(): [(name: string, order: GifOrder) => Promise<void>, ReactElement] {
  const { running, run, cancel } = useJob({ cancelOnLeave: true });

  async function exportGif(name: string, order: GifOrder): Promise<void> {
    const gif = await run('Frames made', (job) =>
      svgsToGif(order, job).catch((error: unknown) => {
        if (!job.signal.aborted) throw error;
      }),
    );
    if (gif) await exportFile(`${name}.gif`, gif);
  }

  return [
    exportGif,
    <Sheet key="gif" open={running !== undefined} title="Making the GIF" onClose={cancel}>
      <ProgressBar label="Frames made" fraction={running?.fraction ?? 1} />
      <Button label="Cancel" onPress={cancel} />
    </Sheet>,
  ];
}

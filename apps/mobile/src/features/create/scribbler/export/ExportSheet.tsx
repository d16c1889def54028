import { fromByteArray } from 'base64-js';
import { setImageAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { unlessCancelled, type Job } from '@/core/async';
import { counted } from '@/core/numbers/format';
import { haptic } from '@/device/haptics';
import { MAX_PIXELS, MAX_SIDE, pixelsFor } from '@/device/raster/limits';
import { definePreference } from '@/records/preferences';
import { exportFile } from '@/runtime/share';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { Across, Section } from '@/ui/layout';
import { notify } from '@/ui/notices';
import { SwitchRow } from '@/ui/layout/Row';
import { Segments } from '@/ui/controls/Segments';
import { Sheet } from '@/ui/dialogs/Sheet';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Hint } from '@/ui/display/states';
import { useJob } from '@/ui/hooks/useJob';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import { sceneOf } from '../../kit/export/pictures';
import { pngOf } from '../../kit/export/png';
import { frameOf, pointsOf, type Scene } from '../../kit/export/scene';
import { svgOf } from '../../kit/export/svg';
import { hidesSomething, type Content } from '../../kit/sketch/content';
import { placeOf } from '../../kit/sketch/layout';
import { cleanCopyOf } from './cleanCopy';
import { DRAWING_ENDING, packDrawing } from './drawingFile';
import { pdfOf } from './pdf';
import { Preview } from './Preview';

const LABELS = { png: 'PNG', svg: 'SVG', pdf: 'PDF', [DRAWING_ENDING]: 'Drawing' };
type Format = keyof typeof LABELS;
const FORMATS = Object.keys(LABELS) as Format[];
const SCALES = [1, 2, 3, 4] as const;

const exportChoices = definePreference(
  'scribbler.export',
  v.object({ format: v.picklist(FORMATS), scale: v.picklist(SCALES), transparent: v.boolean() }),
  { format: 'png', scale: 3, transparent: false },
);

function describe(content: Content, on: number, format: Format, scale: number): string {
  if (format === DRAWING_ENDING) return 'Opens again as strokes, in Toolkit on any device.';
  const { length } = content.pages;
  if (format === 'pdf' && length > 0) {
    const hides = content.setup.pdf && hidesSomething(content);
    return `${counted(length, 'page')}.${hides ? ' Bookmarks and attachments are left out, and any redacted page becomes a picture.' : ''}`;
  }
  const place = placeOf(content.pages, on);
  const part = place && length > 1 ? `Only page ${place.index + 1} of ${length}. ` : '';
  const points = pointsOf(frameOf(content, on));
  if (format !== 'png')
    return `${part}${Math.round(points.width)} × ${Math.round(points.height)} points, sharp at any size`;
  const { width, height, capped } = pixelsFor(points, scale);
  const limit = `. Reduced to the limit of ${MAX_PIXELS / 1e6} megapixels and ${MAX_SIDE} a side; SVG and PDF have none.`;
  return `${part}${width} × ${height} pixels${capped ? limit : ''}`;
}

export function ExportSheet({
  editor,
  onClose,
}: {
  editor: DrawingEditor;
  onClose: () => void;
}): ReactElement {
  const [choices, setChoices] = usePreference(exportChoices);
  // As the sheet opened, so that the preview and the file agree while others draw on.
  const [{ content, on }] = useState(() => ({
    content: editor.sketch.content.get(),
    on: editor.frame.get(),
  }));
  // A notebook starts at the format that holds all its pages.
  const [format, setFormat] = useState<Format>(content.pages.length > 0 ? 'pdf' : choices.format);
  const { running, run } = useJob({ cancelOnLeave: true });
  const drawing = editor.drawing.record();
  const { scale } = choices;
  const hasPaper = !content.setup.pdf && format !== DRAWING_ENDING;
  const transparent = hasPaper && choices.transparent;

  const scene = (pdfScale: number): Promise<Scene> =>
    sceneOf(drawing.id, content, frameOf(content, on), { on, transparent, pdfScale });
  const writers: Record<Format, (job?: Job) => Promise<Uint8Array | string>> = {
    png: async () => pngOf(await scene(scale), scale),
    svg: async () => svgOf(await scene(Math.max(...SCALES))),
    pdf: (job) => pdfOf(drawing, content, { transparent, job }),
    [DRAWING_ENDING]: async (job) => packDrawing(await cleanCopyOf(drawing, content, job)),
  };

  async function share(): Promise<void> {
    const made = await run('Exporting', (job) => unlessCancelled(job.signal, writers[format](job)));
    if (!made) return;
    onClose();
    await exportFile(`${drawing.name}.${format}`, made);
  }

  async function copy(): Promise<void> {
    await setImageAsync(fromByteArray(await pngOf(await scene(scale), scale)));
    onClose();
    haptic('succeed');
    notify('Copied');
  }

  function choose(chosen: Format): void {
    setFormat(chosen);
    if (content.pages.length === 0) setChoices({ ...choices, format: chosen });
  }

  return (
    <Sheet open title="Export" onClose={onClose}>
      <Preview id={drawing.id} content={content} on={on} transparent={transparent} />
      <Segments
        label="Format"
        options={FORMATS.map((value) => ({ value, label: LABELS[value] }))}
        value={format}
        onChange={choose}
      />
      {format === 'png' && (
        <Segments
          label="Scale"
          options={SCALES.map((value) => ({ value, label: `${value}×` }))}
          value={scale}
          onChange={(value) => setChoices({ ...choices, scale: value })}
        />
      )}
      {hasPaper && (
        <Section>
          <SwitchRow
            title="Transparent"
            subtitle="Without the paper"
            value={transparent}
            onChange={(value) => setChoices({ ...choices, transparent: value })}
          />
        </Section>
      )}
      <Hint>{describe(content, on, format, scale)}</Hint>
      {running && running.fraction > 0 && <ProgressBar {...running} />}
      <Across>
        {format === 'png' && <Button grow icon="copy-outline" label="Copy" onPress={copy} />}
        <Button
          grow
          kind="primary"
          icon="share-outline"
          label={`Export ${LABELS[format]}`}
          onPress={share}
        />
      </Across>
    </Sheet>
  );
}

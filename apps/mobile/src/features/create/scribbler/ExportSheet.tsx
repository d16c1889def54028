import { fromByteArray } from 'base64-js';
import { setImageAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { haptic } from '@/device/haptics';
import { MAX_PIXELS, MAX_SIDE, pixelsFor } from '@/device/raster/limits';
import { definePreference } from '@/records/preferences';
import { shareFile, temporaryFile } from '@/runtime/share';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { Across, Section } from '@/ui/layout';
import { notify } from '@/ui/notices';
import { SwitchRow } from '@/ui/layout/Row';
import { Segments } from '@/ui/controls/Segments';
import { Sheet } from '@/ui/dialogs/Sheet';
import { Hint } from '@/ui/display/states';
import { useObserved } from '@/ui/hooks/useObserved';
import { pngOf, sceneOf } from '../kit/export/pictures';
import { frameOf, inkScene, pointsOf, type Scene } from '../kit/export/scene';
import { svgOf } from '../kit/export/svg';
import type { OpenDrawing } from '../kit/sketch/OpenDrawing';
import { pdfOf } from './pdf';

const FORMATS = ['png', 'svg', 'pdf'] as const;
const SCALES = [1, 2, 3, 4] as const;

const exportChoices = definePreference(
  'scribbler.export',
  v.object({ format: v.picklist(FORMATS), scale: v.picklist(SCALES), transparent: v.boolean() }),
  { format: 'png', scale: 3, transparent: false },
);

export function ExportSheet({
  drawing,
  onClose,
}: {
  drawing: OpenDrawing;
  onClose: () => void;
}): ReactElement {
  const [choices, setChoices] = usePreference(exportChoices);
  const content = useObserved(drawing.sketch.content);
  const { format, scale, transparent } = choices;
  const frame = frameOf(content);
  const points = pointsOf(frame);
  const pixels = pixelsFor(points, scale);

  async function scene(): Promise<Scene> {
    return transparent
      ? inkScene(frame, content.marks, content.setup.paper)
      : sceneOf(drawing.record().id, content, frame);
  }

  async function share(): Promise<void> {
    const { name } = drawing.record();
    const writers = {
      png: (drawn: Scene) => pngOf(drawn, scale),
      svg: (drawn: Scene) => svgOf(drawn),
      pdf: (drawn: Scene) => pdfOf(drawn, name),
    };
    const file = await temporaryFile(`${name}.${format}`, await writers[format](await scene()));
    onClose();
    await shareFile(file);
  }

  async function copy(): Promise<void> {
    await setImageAsync(fromByteArray(await pngOf(await scene(), scale)));
    onClose();
    haptic('succeed');
    notify('Copied');
  }

  return (
    <Sheet open title="Export" onClose={onClose}>
      <Segments
        label="Format"
        options={FORMATS.map((value) => ({ value, label: value.toUpperCase() }))}
        value={format}
        onChange={(value) => setChoices({ ...choices, format: value })}
      />
      {format === 'png' && (
        <Segments
          label="Scale"
          options={SCALES.map((value) => ({ value, label: `${value}×` }))}
          value={scale}
          onChange={(value) => setChoices({ ...choices, scale: value })}
        />
      )}
      <Section>
        <SwitchRow
          title="Transparent"
          subtitle="The ink alone, without its paper"
          value={transparent}
          onChange={(value) => setChoices({ ...choices, transparent: value })}
        />
      </Section>
      <Hint>
        {format === 'png'
          ? `${pixels.width} × ${pixels.height} pixels`
          : `${points.width} × ${points.height} points, sharp at any size`}
        {format === 'png' &&
          pixels.capped &&
          `. Reduced to the limit of ${MAX_PIXELS / 1e6} megapixels and ${MAX_SIDE} a side; SVG and PDF have none.`}
      </Hint>
      <Across>
        {format === 'png' && <Button grow icon="copy-outline" label="Copy" onPress={copy} />}
        <Button
          grow
          kind="primary"
          icon="share-outline"
          label={`Export ${format.toUpperCase()}`}
          onPress={share}
        />
      </Across>
    </Sheet>
  );
}

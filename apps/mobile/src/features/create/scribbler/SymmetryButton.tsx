import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Section } from '@/ui/layout';
import { SwitchRow } from '@/ui/layout/Row';
import { Segments } from '@/ui/controls/Segments';
import { Sheet } from '@/ui/dialogs/Sheet';
import { Slider } from '@/ui/controls/Slider';
import { useObserved } from '@/ui/hooks/useObserved';
import { seenFrom } from '../kit/editor/camera';
import type { DrawingEditor } from '../kit/editor/DrawingEditor';
import { makesCopies, MOST_SPOKES } from '../kit/ink/symmetry';
import { placeOf } from '../kit/sketch/layout';

const MODES = {
  Off: { spokes: 1, mirror: false },
  Mirror: { spokes: 1, mirror: true },
  Radial: { spokes: 8, mirror: false },
};
type Mode = keyof typeof MODES;

export function SymmetryButton({ editor }: { editor: DrawingEditor }): ReactElement {
  const symmetry = useObserved(editor.symmetry);
  const [open, setOpen] = useState(false);
  const page = placeOf(useObserved(editor.sketch.content).pages, useObserved(editor.frame));
  const { x, y } = seenFrom(page?.box, useObserved(editor.restingCamera));
  const on = symmetry !== null && makesCopies(symmetry);
  const mode: Mode = !on ? 'Off' : symmetry.spokes > 1 ? 'Radial' : 'Mirror';

  return (
    <>
      <IconButton
        icon={on ? 'flower' : 'flower-outline'}
        label={on ? `Symmetry: ${mode.toLowerCase()}` : 'Symmetry'}
        look="bare"
        tone={on ? 'accent' : undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title="Symmetry" onClose={() => setOpen(false)}>
        <Segments
          label="Symmetry"
          options={(Object.keys(MODES) as Mode[]).map((value) => ({ value, label: value }))}
          value={mode}
          onChange={(chosen) => editor.setSymmetry(MODES[chosen])}
        />
        {symmetry && mode === 'Radial' && (
          <>
            <Slider
              label="Copies"
              valueText={String(symmetry.spokes)}
              value={symmetry.spokes}
              min={2}
              max={MOST_SPOKES}
              step={1}
              onChange={(spokes) => editor.setSymmetry({ ...symmetry, spokes })}
            />
            <Section>
              <SwitchRow
                title="Mirror each copy"
                value={symmetry.mirror}
                onChange={(mirror) => editor.setSymmetry({ ...symmetry, mirror })}
              />
            </Section>
          </>
        )}
        {on && (symmetry.centre.x !== x || symmetry.centre.y !== y) && (
          <Button
            icon="locate-outline"
            label="Centre on the screen"
            onPress={() => editor.setSymmetry({ ...symmetry, centre: { x, y } })}
          />
        )}
      </Sheet>
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Section } from '@/ui/layout';
import { SwitchRow } from '@/ui/Row';
import { Segments } from '@/ui/Segments';
import { Sheet } from '@/ui/Sheet';
import { Slider } from '@/ui/Slider';
import { useObserved } from '@/ui/useObserved';
import type { Easel } from '../kit/easel/Easel';
import { makesCopies, MOST_SPOKES } from '../kit/ink/symmetry';

const MODES = {
  Off: { spokes: 1, mirror: false },
  Mirror: { spokes: 1, mirror: true },
  Radial: { spokes: 8, mirror: false },
};
type Mode = keyof typeof MODES;

export function SymmetryButton({ easel }: { easel: Easel }): ReactElement {
  const symmetry = useObserved(easel.symmetry);
  const [open, setOpen] = useState(false);
  const { x, y } = useObserved(easel.restingCamera);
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
          onChange={(chosen) => easel.setSymmetry(MODES[chosen])}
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
              onChange={(spokes) => easel.setSymmetry({ ...symmetry, spokes })}
            />
            <Section>
              <SwitchRow
                title="Mirror each copy"
                value={symmetry.mirror}
                onChange={(mirror) => easel.setSymmetry({ ...symmetry, mirror })}
              />
            </Section>
          </>
        )}
        {on && (symmetry.centre.x !== x || symmetry.centre.y !== y) && (
          <Button
            icon="locate-outline"
            label="Centre on the screen"
            onPress={() => easel.setSymmetry({ ...symmetry, centre: { x, y } })}
          />
        )}
      </Sheet>
    </>
  );
}

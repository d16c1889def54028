import { useState, type ReactElement } from 'react';
import { IconButton } from '@/ui/IconButton';
import { Section } from '@/ui/layout';
import { SwitchRow } from '@/ui/Row';
import { Segments } from '@/ui/Segments';
import { Sheet } from '@/ui/Sheet';
import { Slider } from '@/ui/Slider';
import { Hint } from '@/ui/states';
import { useObserved } from '@/ui/useObserved';
import type { Easel } from '../kit/easel/Easel';
import { MOST_SPOKES, type Symmetry } from '../kit/ink/symmetry';

const MODES = {
  Off: null,
  Mirror: { spokes: 1, mirror: true },
  Radial: { spokes: 8, mirror: false },
};
type Mode = keyof typeof MODES;

export function SymmetryButton({ easel }: { easel: Easel }): ReactElement {
  const symmetry = useObserved(easel.symmetry);
  const [open, setOpen] = useState(false);
  const mode: Mode = !symmetry ? 'Off' : symmetry.spokes > 1 ? 'Radial' : 'Mirror';

  function change(next: Omit<Symmetry, 'centre'> | null): void {
    const { x, y } = symmetry?.centre ?? easel.camera.get();
    easel.symmetry.set(next && { ...next, centre: { x, y } });
  }

  return (
    <>
      <IconButton
        icon={symmetry ? 'flower' : 'flower-outline'}
        label={symmetry ? `Symmetry: ${mode.toLowerCase()}` : 'Symmetry'}
        look="bare"
        tone={symmetry ? 'accent' : undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title="Symmetry" onClose={() => setOpen(false)}>
        <Segments
          label="Symmetry"
          options={(Object.keys(MODES) as Mode[]).map((value) => ({ value, label: value }))}
          value={mode}
          onChange={(chosen) => change(MODES[chosen])}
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
              onChange={(spokes) => change({ ...symmetry, spokes })}
            />
            <Section>
              <SwitchRow
                title="Mirror each copy"
                value={symmetry.mirror}
                onChange={(mirror) => change({ ...symmetry, mirror })}
              />
            </Section>
          </>
        )}
        <Hint>It centres on the middle of the screen as you turn it on.</Hint>
      </Sheet>
    </>
  );
}

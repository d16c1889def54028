import type { ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { formatSigned } from '@/core/numbers/format';
import { Sheet } from '@/ui/dialogs/Sheet';
import { StatStrip } from '@/ui/display/Reading';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import type { Calibration } from '../../kit/calibration.records';
import { correctionOf } from './correction';

const AXES = ['x', 'y', 'z'] as const;

export function CalibrationSheet({
  stored,
  onClose,
}: {
  stored: Calibration;
  onClose: () => void;
}): ReactElement {
  const { bias, gain } = correctionOf(stored);
  const { residual, at } = stored;
  return (
    <Sheet open title="This calibration" onClose={onClose}>
      <StatStrip
        stats={AXES.map((axis) => ({
          label: `Bias ${axis}`,
          value: `${formatSigned(bias[axis], 3)} g`,
        }))}
      />
      <StatStrip
        stats={AXES.map((axis) => ({ label: `Gain ${axis}`, value: gain[axis].toFixed(3) }))}
      />
      <Section note={`Made ${formatMoment(at)}. Each axis reads (raw − bias) × gain.`}>
        <Row
          title="Residual"
          subtitle="The error left at rest"
          value={residual === undefined ? 'Not kept' : `${residual.toFixed(4)} g`}
        />
      </Section>
    </Sheet>
  );
}

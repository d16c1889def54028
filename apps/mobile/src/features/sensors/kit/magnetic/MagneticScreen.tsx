import { useState, type ReactElement } from 'react';
import type { ScalarSample } from '@/core/signal/source';
import { sensors } from '@/device/sensors';
import { attempt } from '@/ui/notices';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Sheet } from '@/ui/dialogs/Sheet';
import { EmptyState, Hint } from '@/ui/display/states';
import { SensorScreen, type SensorScreenProps } from '../SensorScreen';
import { saveCalibration } from '../useCalibration';
import { useSamples, useTick } from '../useSamples';
import { MAGNETOMETER } from './field';
import { HardIronSweep } from './hardIron';

function SweepSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [sweep] = useState(() => new HardIronSweep());
  const [{ progress, disturbed }, setState] = useState(() => sweep.state());
  const error = useSamples(sensors.rawMagnetometer, (reading) => sweep.add(reading));
  useTick(3, () => {
    const state = sweep.state();
    const { bias } = state;
    setState(state);
    if (!bias) return;
    onClose();
    attempt(() => saveCalibration(MAGNETOMETER, { bias }));
  });
  return (
    <Sheet open title="Calibrate" onClose={onClose}>
      <EmptyState
        icon="infinite-outline"
        title="Turn the phone every way"
        message="Away from metal, wave it in a figure of eight and roll it over, until the bar is full."
      />
      <ProgressBar label="Calibration" fraction={progress} />
      {disturbed && <Hint tone="caution">Something magnetic is near. Move away from it.</Hint>}
      {error ? <Hint tone="danger">{error}</Hint> : null}
    </Sheet>
  );
}

/** The sensor screen for a tool built on `ambientField`, whose Calibrate is a figure of eight. */
export function MagneticScreen<S extends ScalarSample>(
  props: Omit<SensorScreenProps<S>, 'calibration'>,
): ReactElement {
  const [sweeping, setSweeping] = useState(false);
  return (
    <>
      <SensorScreen
        {...props}
        sensor={MAGNETOMETER}
        calibration={() => [
          { label: 'Calibrate again', icon: 'infinite-outline', run: () => setSweeping(true) },
        ]}
      />
      {sweeping && <SweepSheet onClose={() => setSweeping(false)} />}
    </>
  );
}

import * as v from 'valibot';
import type { VectorSample } from '@/core/signal/source';
import { sensors } from '@/device/sensors';
import { usePreferenceValue } from '@/records/preferences';
import { useCapabilities } from '@/runtime/capabilities';
import { VectorSchema } from '../../kit/calibration.records';
import { useMeterSource, type MeterSource } from '../../kit/remote/useMeterSource';
import { useCalibration } from '../../kit/useCalibration';
import { correctionOf } from '../calibration/correction';
import * as settings from '../settings';
import type { MeterSetup } from './useGauges';

const SetupSchema = v.object({
  correction: v.object({ bias: VectorSchema, gain: VectorSchema, skew: v.optional(VectorSchema) }),
  mount: settings.CarMountSchema,
  up: v.nullable(VectorSchema),
});

const flat = ({
  source,
  setup,
}: MeterSource<VectorSample, v.InferOutput<typeof SetupSchema>>): MeterSetup => ({
  source,
  ...setup,
});

/** The accelerometer on screen, and all that can be recorded: this phone's, then those of others. */
export function useAccelerometers(): { shown: MeterSetup; all: MeterSetup[] } {
  const stored = useCalibration(settings.SENSOR);
  const mount = usePreferenceValue(settings.carMount);
  const up = usePreferenceValue(settings.flightUp);
  const isReady = useCapabilities().accelerometer && stored !== undefined;
  const own = {
    source: isReady ? sensors.accelerometer : null,
    setup: { correction: correctionOf(stored), mount, up },
  };
  const { sharing, ...shown } = useMeterSource(own, SetupSchema);
  return { shown: flat(shown), all: [own, ...sharing].map(flat) };
}

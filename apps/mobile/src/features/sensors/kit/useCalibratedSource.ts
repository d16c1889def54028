import { useMemo } from 'react';
import * as v from 'valibot';
import type { SensorSource, Timed } from '@/core/signal/source';
import { CalibrationSchema, type Calibration } from './calibration.records';
import { useMeterSource, type MeterSource } from './remote/useMeterSource';
import { streamOf } from './streamOf';
import { useCalibration } from './useCalibration';

const SetupSchema = v.nullable(CalibrationSchema);

/** A plain meter's source with its calibration as `setup`, both from whichever phone measures. */
export function useCalibratedSource<S extends Timed>(
  own: SensorSource<S> | null,
  sensor: string,
): MeterSource<S, Calibration | null> {
  const stored = useCalibration(sensor);
  const source = useMemo(
    () => (own && stored !== undefined ? streamOf(own, stored) : null),
    [own, stored],
  );
  return useMeterSource({ source, setup: stored ?? null }, SetupSchema);
}

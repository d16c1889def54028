import { haptic } from '@/device/haptics';
import { useRecord } from '@/records/useRecords';
import { showMenu, type MenuItem } from '@/ui/dialogs';
import { notify, offerUndo } from '@/ui/notices';
import { calibrations, type Calibration } from './calibration.records';

export type Correction = Partial<Omit<Calibration, 'id' | 'at'>>;

/** Undefined while loading, and null when the sensor has none. */
export function useCalibration(sensor: string): Calibration | null | undefined {
  return useRecord(calibrations, sensor);
}

/** Call it only once a calibration has succeeded. */
export async function saveCalibration(sensor: string, correction: Correction): Promise<void> {
  await calibrations.put({ id: sensor, offset: 0, ...correction, at: Date.now() });
  haptic('succeed');
  notify('Calibrated');
}

/** Offers the ways to calibrate, and Reset where there is a calibration. A lone way starts at once. */
export async function offerCalibration(sensor: string, ways: readonly MenuItem[]): Promise<void> {
  const stored = await calibrations.get(sensor);
  if (!stored && ways.length === 1) {
    await ways[0]?.run();
    return;
  }
  await showMenu('Calibrate', [
    ...ways,
    stored && {
      label: 'Reset calibration',
      icon: 'refresh',
      danger: true,
      async run() {
        await calibrations.remove(sensor);
        offerUndo('Calibration reset', () => calibrations.put(stored));
      },
    },
  ]);
}

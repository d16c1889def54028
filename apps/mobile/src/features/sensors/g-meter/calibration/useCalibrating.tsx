import { useState, type ReactNode } from 'react';
import type { MenuItem } from '@/ui/dialogs';
import { attempt } from '@/ui/notices';
import { offerCalibration, saveCalibration, useCalibration } from '../../kit/useCalibration';
import { SENSOR } from '../settings';
import { CalibrationSheet } from './CalibrationSheet';
import { RestSheet, SixFaceSheet, type Fitting } from './calibrationSheets';
import { correctionOf } from './correction';
import { residualOf } from './sixFaces';

/** The menu of ways to calibrate, after any of the view's own, and whichever sheet it opens. */
export function useCalibrating(): {
  offer: (first: MenuItem[]) => Promise<void>;
  sheet: ReactNode;
} {
  const stored = useCalibration(SENSOR);
  const [open, setOpen] = useState<'rest' | 'faces' | 'result'>();
  const onClose = (): void => setOpen(undefined);
  const onPoses: Fitting['onPoses'] = (means, fit) => {
    onClose();
    attempt(async () => {
      const correction = fit();
      await saveCalibration(SENSOR, { ...correction, residual: residualOf(means, correction) });
      setOpen('result');
    });
  };

  const ways: MenuItem[] = [
    {
      label: 'At rest',
      detail: 'Two seconds. Makes one pose read 1 g.',
      icon: 'phone-portrait-outline',
      run: () => setOpen('rest'),
    },
    {
      label: 'Six faces',
      detail: 'Half a minute. Corrects every axis, in every pose.',
      icon: 'cube-outline',
      run: () => setOpen('faces'),
    },
  ];
  if (stored) {
    ways.push({
      label: 'This calibration',
      detail: 'Its bias, gain and residual',
      icon: 'list-outline',
      run: () => setOpen('result'),
    });
  }
  const sheets = {
    rest: <RestSheet correction={correctionOf(stored)} onPoses={onPoses} onClose={onClose} />,
    faces: <SixFaceSheet onPoses={onPoses} onClose={onClose} />,
    result: stored && <CalibrationSheet stored={stored} onClose={onClose} />,
  };
  return {
    offer: (first) => offerCalibration(SENSOR, [...first, ...ways]),
    sheet: open && sheets[open],
  };
}

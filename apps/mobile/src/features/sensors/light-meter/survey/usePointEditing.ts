import { useState } from 'react';
import { haptic } from '@/device/haptics';
import { newId } from '@/device/ids';
import { showMenu } from '@/ui/dialogs';
import type { ShownUnit } from '../../kit/shownUnit';
import { formatLevel } from './summary';
import type { Measurement, Place, Survey, SurveyPoint } from './survey.records';
import { addPoint, changePoint, deletePoint, renamePoint } from './surveyActions';

/** A point that waits for its reading: a new one, or one that is measured again. */
interface Wanted {
  id: string;
  place?: Place;
  again?: SurveyPoint;
}

export interface PointEditing {
  wanted?: Wanted;
  /** The point that the next tap on the plan moves. */
  moving?: SurveyPoint;
  want: (place?: Place) => void;
  take: (measured: Measurement) => Promise<void>;
  cancel: () => void;
  /** `near` is the point under the finger, if any. */
  tapPlan: (place: Place, near?: SurveyPoint) => unknown;
  showPoint: (point: SurveyPoint) => Promise<void>;
}

/** What taps on a survey's plan and points do. Only a survey under way takes readings. */
export function usePointEditing(survey: Survey, underWay: boolean, unit: ShownUnit): PointEditing {
  const [{ wanted, moving }, setStep] = useState<Pick<PointEditing, 'wanted' | 'moving'>>({});
  const cancel = (): void => setStep({});

  function want(place?: Place, again?: SurveyPoint): void {
    haptic('choose');
    setStep({ wanted: { id: newId(), place, again } });
  }

  async function take(measured: Measurement): Promise<void> {
    cancel();
    await (wanted?.again
      ? changePoint(survey.id, wanted.again, { ...measured, at: Date.now() })
      : addPoint(survey.id, measured, wanted?.place));
    haptic('succeed');
  }

  const showPoint = (point: SurveyPoint): Promise<void> =>
    showMenu(`${point.name} · ${formatLevel(unit, point, survey.task)}`, [
      underWay && { label: 'Measure again', icon: 'refresh', run: () => want(point.place, point) },
      survey.plan && {
        label: point.place ? 'Move' : 'Place on the plan',
        icon: 'move-outline',
        run: () => setStep({ moving: point }),
      },
      { label: 'Rename', icon: 'pencil-outline', run: () => renamePoint(survey, point) },
      {
        label: 'Delete point',
        icon: 'trash-outline',
        danger: true,
        run() {
          cancel();
          return deletePoint(survey, point);
        },
      },
    ]);

  function tapPlan(place: Place, near?: SurveyPoint): unknown {
    if (!moving) return near ? showPoint(near) : underWay && want(place);
    return changePoint(survey.id, moving, { place }).then(cancel);
  }

  return { wanted, moving, want, take, cancel, tapPlan, showPoint };
}

import { useCallback, useState } from 'react';
import { haptic } from '@/device/haptics';
import { newId } from '@/device/ids';
import { showMenu } from '@/ui/dialogs';
import type { ShownUnit } from '../../kit/shownUnit';
import { formatLevel } from './summary';
import { surveys, type Measurement, type Place, type SurveyPoint } from './survey.records';
import { addPoint, changePoint, deletePoint, renamePoint, retakePoint } from './surveyActions';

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
export function usePointEditing(id: string, underWay: boolean, unit: ShownUnit): PointEditing {
  const [{ wanted, moving }, setStep] = useState<Pick<PointEditing, 'wanted' | 'moving'>>({});
  const cancel = (): void => setStep({});

  const want = useCallback((place?: Place, again?: SurveyPoint): void => {
    haptic('choose');
    setStep({ wanted: { id: newId(), place, again } });
  }, []);

  async function take(measured: Measurement): Promise<void> {
    cancel();
    await (wanted?.again
      ? retakePoint(id, wanted.again, measured)
      : addPoint(id, measured, wanted?.place));
    haptic('succeed');
  }

  // It reads the survey as stored, so that it stays the same function for the list's rows.
  const showPoint = useCallback(
    async (point: SurveyPoint): Promise<void> => {
      const survey = await surveys.get(id);
      if (!survey) return;
      const remove = (): Promise<void> => deletePoint(survey, point).then(() => setStep({}));
      await showMenu(`${point.name} · ${formatLevel(unit, point, survey.task)}`, [
        underWay && {
          label: 'Measure again',
          icon: 'refresh',
          run: () => want(point.place, point),
        },
        survey.plan && {
          label: point.place ? 'Move' : 'Place on the plan',
          icon: 'move-outline',
          run: () => setStep({ moving: point }),
        },
        { label: 'Rename', icon: 'pencil-outline', run: () => renamePoint(survey, point) },
        { label: 'Delete point', icon: 'trash-outline', danger: true, run: remove },
      ]);
    },
    [id, underWay, unit, want],
  );

  function tapPlan(place: Place, near?: SurveyPoint): unknown {
    if (!moving) return near ? showPoint(near) : underWay && want(place);
    return changePoint(id, moving, { place }).then(cancel);
  }

  return { wanted, moving, want, take, cancel, tapPlan, showPoint };
}

import { UserError } from '@/core/errors';
import { haptic } from '@/device/haptics';
import { newId } from '@/device/ids';
import { askForText, askToChoose } from '@/ui/dialogs';
import type { ShownUnit } from '../../kit/shownUnit';
import { askForLight } from '../reading/askForLight';
import { formatLight, type LightReading } from '../reading/lux';
import { chosenTask, openSurveyId } from '../preferences';
import { OWN_TARGET, TASKS } from './room';
import { surveys, type Survey, type Task } from './survey.records';
import { describeTask } from './surveyReport';

/** Changes the survey as it is stored now, which may be newer than the one on screen. */
export async function changeSurvey(
  id: string,
  changes: (survey: Survey) => Partial<Survey>,
): Promise<void> {
  const survey = await surveys.get(id);
  if (survey) await surveys.put({ ...survey, ...changes(survey) });
}

export async function askForTask(unit: ShownUnit, current: Task): Promise<Task | undefined> {
  const label = await askToChoose({
    title: 'Task',
    selected: current.label,
    options: [
      { value: OWN_TARGET, label: OWN_TARGET, detail: 'A level that you type' },
      ...TASKS.map((task) => ({
        value: task.label,
        label: task.label,
        detail: `${task.uniformity ? 'Workplace' : 'Home'} · ${describeTask(unit, task)}`,
      })),
    ],
  });
  if (label !== OWN_TARGET) return TASKS.find((task) => task.label === label);
  const lux = await askForLight(OWN_TARGET, unit, current.lux);
  return lux === undefined ? undefined : { label, lux };
}

/** New points then go to it. */
export async function createSurvey(): Promise<Survey | undefined> {
  const name = await askForText({ title: 'New survey', label: 'Room', confirm: 'Create' });
  if (!name) return undefined;
  const survey = { id: newId(), name, task: chosenTask.get(), points: [], createdAt: Date.now() };
  await surveys.put(survey);
  await openSurveyId.set(survey.id);
  return survey;
}

/** The reading is taken before the name is asked for, since typing shades the sensor. */
export async function addPoint(
  survey: Survey,
  unit: ShownUnit,
  reading: LightReading | null,
  onAdded?: () => void,
): Promise<void> {
  if (!reading) throw new UserError('There is no reading to add yet.');
  const at = Date.now();
  const name = await askForText({
    title: `Add ${formatLight(unit, reading.lux, reading.saturated)}`,
    label: 'Name of this point',
    initial: `Point ${survey.points.length + 1}`,
  });
  if (!name) return;
  await changeSurvey(survey.id, ({ points }) => ({
    points: [...points, { ...reading, id: newId(), name, at }],
  }));
  haptic('succeed');
  onAdded?.();
}

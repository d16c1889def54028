import { UserError } from '@/core/errors';
import { newId } from '@/device/ids';
import { deletePartWithUndo } from '@/runtime/deleteWithUndo';
import { openTool } from '@/runtime/navigation';
import { askForText } from '@/ui/dialogs';
import { changeRecord } from '../parts/changeRecord';
import { unusedNumber } from '../parts/names';
import { chosenTask, openSurveyId } from '../preferences';
import {
  PLAIN_GRID,
  surveys,
  type Measurement,
  type Place,
  type Survey,
  type SurveyPoint,
} from './survey.records';

const MOST_POINTS = 2000;

export const showSurvey = ({ id }: Survey): void =>
  openTool('light-meter', { view: 'survey', item: id });

/** It takes a copy of the Room view's task, and finishes the survey that was under way. */
export async function startSurvey(): Promise<void> {
  const name = await askForText({ title: 'New survey', label: 'Room', confirm: 'Create' });
  if (!name) return;
  const survey: Survey = {
    id: newId(),
    name,
    task: chosenTask.get(),
    points: [],
    pointsTaken: 0,
    plan: PLAIN_GRID,
    createdAt: Date.now(),
  };
  await surveys.put(survey);
  await openSurveyId.set(survey.id);
  showSurvey(survey);
}

export function addPoint(surveyId: string, measured: Measurement, place?: Place): Promise<void> {
  return changeRecord(surveys, surveyId, ({ points, pointsTaken }) => {
    if (points.length >= MOST_POINTS)
      throw new UserError(`A survey holds up to ${MOST_POINTS} points. Start another.`);
    const number = unusedNumber('Point', points, pointsTaken);
    const point = { ...measured, place, id: newId(), name: `Point ${number}`, at: Date.now() };
    return { points: [...points, point], pointsTaken: number };
  });
}

export function changePoint(
  surveyId: string,
  { id }: SurveyPoint,
  changes: Partial<SurveyPoint>,
): Promise<void> {
  return changeRecord(surveys, surveyId, ({ points }) => ({
    points: points.map((point) => (point.id === id ? { ...point, ...changes } : point)),
  }));
}

/** Keeps its name and place, and nothing of the earlier reading. */
export function retakePoint(
  surveyId: string,
  point: SurveyPoint,
  measured: Measurement,
): Promise<void> {
  const { phone, calibration } = measured;
  return changePoint(surveyId, point, { ...measured, phone, calibration, at: Date.now() });
}

export async function renamePoint({ id, points }: Survey, point: SurveyPoint): Promise<void> {
  const name = await askForText({
    title: 'Rename',
    label: 'Name',
    initial: point.name,
    check(text) {
      if (!text.trim()) return 'Enter a name';
      const taken = points.some((other) => other.id !== point.id && other.name === text.trim());
      return taken ? 'Another point has this name' : undefined;
    },
  });
  if (name) await changePoint(id, point, { name });
}

export function deletePoint(survey: Survey, { id, name }: SurveyPoint): Promise<void> {
  const about = { noun: 'Point', name: `${name} of ${survey.name}` };
  return deletePartWithUndo(surveys, survey.id, { list: 'points', id, ...about });
}

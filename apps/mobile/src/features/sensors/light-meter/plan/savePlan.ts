import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { images } from '@/device/images';
import { askToConfirm } from '@/ui/dialogs';
import { changeRecord } from '../parts/changeRecord';
import { picturePath, surveys, type Plan, type Survey } from '../survey/survey.records';

const PICTURE = { side: 1600, quality: 0.8 };

export function kindOf(plan?: Plan): 'None' | 'Picture' | 'Sketch' | 'Plain grid' {
  if (!plan) return 'None';
  if (plan.picture) return 'Picture';
  return plan.walls.length > 0 ? 'Sketch' : 'Plain grid';
}

/** Asks before a sketch or a picture is lost. */
export async function mayDiscard(
  plan: Plan | undefined,
  verb: 'Remove' | 'Replace',
): Promise<boolean> {
  const kind = kindOf(plan);
  if (kind === 'None' || kind === 'Plain grid') return true;
  const question = { title: `${verb} the ${kind.toLowerCase()}?`, message: 'The points stay.' };
  return askToConfirm({ ...question, confirm: verb, danger: true });
}

/** Points keep their places, as shares of the plan's width and height. */
export async function savePlan({ id, plan: old }: Survey, plan: Plan): Promise<void> {
  await changeRecord(surveys, id, () => ({ plan }));
  if (old?.picture) await files.remove(picturePath(id, old.picture));
}

export async function savePlanPicture(survey: Survey, photo: LocalFile): Promise<void> {
  const { bytes, width, height } = await images.uprightJpeg(photo, PICTURE);
  if (!(await mayDiscard(survey.plan, 'Replace'))) return;
  const picture = newId();
  await files.write(picturePath(survey.id, picture), bytes);
  await savePlan(survey, { shape: height / width, picture, walls: [] });
}

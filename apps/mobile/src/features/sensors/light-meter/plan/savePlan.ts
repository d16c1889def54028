import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { newId } from '@/device/ids';
import { images } from '@/device/images';
import { changeRecord } from '../parts/changeRecord';
import { picturePath, surveys, type Plan, type Survey } from '../survey/survey.records';

const PICTURE = { side: 1600, quality: 0.8 };

/** Points keep their places, as shares of the plan's width and height. */
export async function savePlan({ id, plan: old }: Survey, plan: Plan): Promise<void> {
  await changeRecord(surveys, id, () => ({ plan }));
  if (old?.picture) await files.remove(picturePath(id, old.picture));
}

export async function savePlanPicture(survey: Survey, photo: LocalFile): Promise<void> {
  const { bytes, width, height } = await images.uprightJpeg(photo, PICTURE);
  const picture = newId();
  await files.write(picturePath(survey.id, picture), bytes);
  await savePlan(survey, { shape: height / width, picture, walls: [] });
}

import { askToConfirm } from '@/ui/dialogs';
import { DESK_WORK } from '../room/tasks';
import { PLAIN_GRID, surveys } from '../survey/survey.records';
import { kindOf, savePlanPicture } from './savePlan';

jest.mock('@/ui/dialogs', () => ({ askToConfirm: jest.fn() }));
jest.mock('@/device/images', () => ({
  images: { uprightJpeg: async () => ({ bytes: Uint8Array.of(1), width: 4, height: 3 }) },
}));

const wall = [0, 1].map((x) => ({ x, y: 0 }));

test.each([
  [{ shape: 1, walls: [wall] }, false, 'Sketch'],
  [{ shape: 1, walls: [wall] }, true, 'Picture'],
  [PLAIN_GRID, false, 'Picture'],
])('a picture replaces a sketch only if the user agrees (%#)', async (plan: any, agrees, kind) => {
  const survey = {
    id: 'a',
    name: 'Study',
    task: DESK_WORK,
    points: [],
    pointsTaken: 0,
    createdAt: 0,
    plan,
  };
  await surveys.put(survey);
  jest.mocked(askToConfirm).mockResolvedValue(agrees);
  await savePlanPicture(survey, {} as any);
  expect(kindOf((await surveys.get('a')).plan)).toBe(kind);
});

import type { ReactElement } from 'react';
import { pick } from '@/device/pickers';
import { useCapabilities } from '@/runtime/capabilities';
import { openTool } from '@/runtime/navigation';
import { showMenu } from '@/ui/dialogs';
import { Row } from '@/ui/layout/Row';
import { PLAIN_GRID, type Survey } from '../survey/survey.records';
import { kindOf, mayDiscard, savePlan, savePlanPicture } from './savePlan';

export function PlanRow({ survey }: { survey: Survey }): ReactElement {
  const { camera } = useCapabilities();
  const kind = kindOf(survey.plan);
  const open = (view: string): void => openTool('light-meter', { view, item: survey.id });

  async function importPicture(): Promise<void> {
    const [photo] = await pick.photos();
    if (photo) await savePlanPicture(survey, photo);
  }

  async function takeGrid(): Promise<boolean> {
    const agreed = await mayDiscard(survey.plan, 'Remove');
    if (agreed) await savePlan(survey, PLAIN_GRID);
    return agreed;
  }

  async function sketch(): Promise<void> {
    if (kind !== 'Picture' || (await takeGrid())) open('sketch');
  }

  const change = (): Promise<void> =>
    showMenu('Plan', [
      { label: 'Sketch the walls', icon: 'pencil-outline', run: sketch },
      camera && { label: 'Take a photo', icon: 'camera-outline', run: () => open('plan-photo') },
      { label: 'Import a picture', icon: 'image-outline', run: importPicture },
      kind !== 'Plain grid' && { label: 'Plain grid', icon: 'grid-outline', run: takeGrid },
    ]);

  return <Row title="Plan" value={kind} mark="chevron-expand" onPress={change} />;
}

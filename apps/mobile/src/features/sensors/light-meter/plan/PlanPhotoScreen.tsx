import type { ReactElement } from 'react';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { backToTool } from '@/runtime/navigation';
import { CameraView } from '@/ui/camera/CameraView';
import { useCamera } from '@/ui/camera/useCamera';
import { Button } from '@/ui/controls/Button';
import { Hint } from '@/ui/display/states';
import { PermissionGate } from '@/widgets/PermissionGate';
import { ToolScreen } from '@/widgets/ToolScreen';
import { RecordScreen } from '../parts/RecordScreen';
import { surveys, type Survey } from '../survey/survey.records';
import { savePlanPicture } from './savePlan';

const TITLE = 'Photo for the plan';

function PlanCamera({ survey }: { survey: Survey }): ReactElement {
  const state = useCamera({ photos: true });

  async function take(): Promise<void> {
    const photo = await state.camera?.takePhoto();
    if (!photo) return;
    await savePlanPicture(survey, photo).finally(photo.discard);
    backToTool('light-meter', { view: 'survey', item: survey.id });
  }

  return (
    <ToolScreen
      title={TITLE}
      footer={
        <Button
          kind="primary"
          icon="camera"
          label="Take photo"
          disabled={!state.camera}
          onPress={take}
        />
      }
    >
      <CameraView {...state} fit="contain" />
      <Hint>Frame a printed floor plan, or the room itself.</Hint>
    </ToolScreen>
  );
}

export default function PlanPhotoScreen({ item }: ToolScreenProps): ReactElement {
  return (
    <PermissionGate
      kinds={['camera']}
      around={(message) => <ToolScreen title={TITLE}>{message}</ToolScreen>}
    >
      <RecordScreen set={surveys} noun="Survey" id={item}>
        {(survey) => <PlanCamera survey={survey} />}
      </RecordScreen>
    </PermissionGate>
  );
}

import type { ReactElement } from 'react';
import { counted } from '@/core/numbers/format';
import { useRecords } from '@/records/useRecords';
import { backToTool, openTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/display/states';
import { useUnit } from '../../kit/useUnit';
import { LIGHT_UNITS } from '../reading/lux';
import { summarise } from './room';
import { describeSurvey } from './RoomView';
import { surveys } from './survey.records';
import { createSurvey } from './surveyActions';

async function startSurvey(): Promise<void> {
  if (await createSurvey()) backToTool('light-meter');
}

export default function SurveysScreen(): ReactElement {
  const [unit] = useUnit(LIGHT_UNITS);
  const stored = useRecords(surveys);
  const create = <Button kind="primary" icon="add" label="Create a survey" onPress={startSurvey} />;
  return (
    <ToolScreen title="Surveys" scroll={false} footer={stored.records.length > 0 && create}>
      <List
        {...stored}
        empty={
          <EmptyState
            icon="grid-outline"
            title="No surveys yet"
            message="A survey keeps readings from several points of a room, and says whether the light is enough and even."
          >
            {create}
          </EmptyState>
        }
        row={(survey) => {
          const { enough } = summarise(unit, survey).verdict;
          return (
            <Row
              icon={enough ? 'checkmark-circle' : 'grid-outline'}
              iconTone={enough ? 'good' : undefined}
              title={`${survey.name} · ${counted(survey.points.length, 'point')}`}
              subtitle={describeSurvey(unit, survey)}
              onPress={() => openTool('light-meter', { view: 'survey', item: survey.id })}
            />
          );
        }}
      />
    </ToolScreen>
  );
}

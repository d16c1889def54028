import type { ReactElement } from 'react';
import { usePreferenceValue } from '@/records/preferences';
import { useRecords } from '@/records/useRecords';
import { Button } from '@/ui/controls/Button';
import { EmptyState } from '@/ui/display/states';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { ToolScreen } from '@/widgets/ToolScreen';
import { useUnit } from '../../kit/useUnit';
import { openSurveyId } from '../preferences';
import { LIGHT_UNITS } from '../reading/lux';
import { describeSurvey, summarise } from './summary';
import { surveys } from './survey.records';
import { showSurvey, startSurvey } from './surveyActions';

export default function SurveysScreen(): ReactElement {
  const [unit] = useUnit(LIGHT_UNITS);
  const stored = useRecords(surveys);
  const openId = usePreferenceValue(openSurveyId);
  const create = <Button kind="primary" icon="add" label="Create a survey" onPress={startSurvey} />;
  return (
    <ToolScreen title="Surveys" scroll={false} footer={stored.records.length > 0 && create}>
      <List
        {...stored}
        empty={
          <EmptyState
            icon="grid-outline"
            title="No surveys yet"
            message="A survey maps the light on a plan of the room, and shows where it falls short."
          >
            {create}
          </EmptyState>
        }
        row={(survey) => {
          const { enough } = summarise(unit, survey).verdict;
          return (
            <Row
              {...describeSurvey(unit, survey)}
              icon={enough ? 'checkmark-circle' : 'grid-outline'}
              iconTone={enough ? 'good' : undefined}
              value={survey.id === openId ? 'Under way' : undefined}
              onPress={() => showSurvey(survey)}
            />
          );
        }}
      />
    </ToolScreen>
  );
}

import type { ReactElement } from 'react';
import { usePreferenceValue } from '@/records/preferences';
import { useRecord } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { Hint } from '@/ui/display/states';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import type { ShownUnit } from '../../kit/shownUnit';
import { LuxGauge } from '../gauges/LuxGauge';
import { chosenTask, openSurveyId } from '../preferences';
import type { LightReading } from '../reading/lux';
import { describeSurvey } from '../survey/summary';
import { surveys, type Survey } from '../survey/survey.records';
import { showSurvey, startSurvey } from '../survey/surveyActions';
import { TaskRow } from './TaskRow';
import { GUIDANCE, judgeReading } from './tasks';

interface Props {
  unit: ShownUnit;
  reading: LightReading | null;
}

const useOpenSurvey = (): Survey | null | undefined =>
  useRecord(surveys, usePreferenceValue(openSurveyId));

export function RoomVerdict({ unit, reading }: Props): ReactElement | null {
  const task = usePreferenceValue(chosenTask);
  if (!reading) return null;
  const { enough, words } = judgeReading(unit, reading, task);
  return (
    <Hint tone={enough ? 'good' : 'caution'} icon={enough ? undefined : 'arrow-down-circle'}>
      {words}
    </Hint>
  );
}

export function SurveyButton(): ReactElement {
  const survey = useOpenSurvey();
  return (
    <Button
      grow
      kind="primary"
      icon="grid-outline"
      label="Survey"
      onPress={survey ? () => showSurvey(survey) : startSurvey}
    />
  );
}

export function RoomView({ unit, reading }: Props): ReactElement {
  const survey = useOpenSurvey();
  const task = usePreferenceValue(chosenTask);
  return (
    <>
      <LuxGauge unit={unit} lux={reading?.lux} targetLux={task.lux} />
      <Section note={GUIDANCE}>
        <TaskRow unit={unit} task={task} onChange={chosenTask.set} />
        {survey && <Row {...describeSurvey(unit, survey)} onPress={() => showSurvey(survey)} />}
        <Row title="All surveys" onPress={() => openTool('light-meter', { view: 'surveys' })} />
      </Section>
    </>
  );
}

import type { ReactElement } from 'react';
import { counted } from '@/core/numbers/format';
import { usePreferenceValue } from '@/records/preferences';
import { useRecord } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { Hint } from '@/ui/display/states';
import type { ShownUnit } from '../../kit/shownUnit';
import { formatLight, type LightReading } from '../reading/lux';
import { chosenTask, openSurveyId } from '../preferences';
import { GUIDANCE, judgeReading, summarise } from './room';
import { surveys, type Survey, type Task } from './survey.records';
import { addPoint, askForTask, changeSurvey, createSurvey } from './surveyActions';

interface Props {
  unit: ShownUnit;
  reading: LightReading | null;
}

/** While a survey is open, its task is the room's. */
export function useRoom(): { survey?: Survey; task: Task } {
  const survey = useRecord(surveys, usePreferenceValue(openSurveyId)) ?? undefined;
  const chosen = usePreferenceValue(chosenTask);
  return { survey, task: survey?.task ?? chosen };
}

export function describeSurvey(unit: ShownUnit, survey: Survey): string {
  if (survey.points.length === 0) return 'Put the phone on a work surface';
  const { meanLux, saturated, uniformity } = summarise(unit, survey);
  return `Mean ${formatLight(unit, meanLux, saturated)} · uniformity ${uniformity}`;
}

export function RoomVerdict({ unit, reading }: Props): ReactElement | null {
  const { task } = useRoom();
  if (!reading) return null;
  const { enough, words } = judgeReading(unit, reading, task);
  return (
    <Hint tone={enough ? 'good' : 'caution'} icon={enough ? undefined : 'arrow-down-circle'}>
      {words}
    </Hint>
  );
}

export function RoomView({
  unit,
  reading,
  onAdded,
}: Props & { onAdded?: () => void }): ReactElement {
  const { survey, task } = useRoom();

  async function changeTask(): Promise<void> {
    const next = await askForTask(unit, task);
    if (!next) return;
    await chosenTask.set(next);
    if (survey) await changeSurvey(survey.id, () => ({ task: next }));
  }

  return (
    <Section title="Survey" note={GUIDANCE}>
      <Row title="Task" value={task.label} mark="chevron-expand" onPress={changeTask} />
      {survey ? (
        <Row
          title={`${survey.name} · ${counted(survey.points.length, 'point')}`}
          subtitle={describeSurvey(unit, survey)}
          onPress={() => openTool('light-meter', { view: 'survey', item: survey.id })}
          trailing={
            <Button
              small
              label="Add point"
              onPress={() => addPoint(survey, unit, reading, onAdded)}
            />
          }
        />
      ) : (
        <Row
          title="Survey a room"
          subtitle="Several points tell how even it is"
          trailing={<Button small label="Start" onPress={createSurvey} />}
        />
      )}
      <Row title="All surveys" onPress={() => openTool('light-meter', { view: 'surveys' })} />
    </Section>
  );
}

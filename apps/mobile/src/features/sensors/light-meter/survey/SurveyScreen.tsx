import { memo, useState, type ReactElement } from 'react';
import { usePreferenceValue } from '@/records/preferences';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { Button } from '@/ui/controls/Button';
import { StatStrip } from '@/ui/display/Reading';
import { Hint } from '@/ui/display/states';
import { Section, SectionTitle } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { Row, SwitchRow } from '@/ui/layout/Row';
import { ToolScreen } from '@/widgets/ToolScreen';
import type { ShownUnit } from '../../kit/shownUnit';
import { useUnit } from '../../kit/useUnit';
import { BarRow } from '../gauges/BarRow';
import { changeRecord } from '../parts/changeRecord';
import { RecordMenu, RecordScreen } from '../parts/RecordScreen';
import { PlanRow } from '../plan/PlanRow';
import { PlanView } from '../plan/PlanView';
import { openSurveyId } from '../preferences';
import { LIGHT_UNITS } from '../reading/lux';
import { useSource } from '../reading/useSource';
import { TaskRow } from '../room/TaskRow';
import type { Task } from '../room/tasks';
import { ExportButtons } from './ExportButtons';
import { describeCalibration, describeSource, formatLevel, resultOf, summarise } from './summary';
import { surveys, type Survey, type SurveyPoint } from './survey.records';
import { SurveyControls } from './SurveyControls';
import { usePointEditing } from './usePointEditing';

function Findings({ unit, survey }: { unit: ShownUnit; survey: Survey }): ReactElement {
  const { mean, minimum, uniformity, verdict } = summarise(unit, survey);
  return (
    <>
      <Hint tone={verdict.enough ? 'good' : 'caution'}>{verdict.words}</Hint>
      <StatStrip
        stats={[
          { label: 'Mean', value: formatLevel(unit, mean, survey.task) },
          { label: 'Minimum', value: formatLevel(unit, minimum, survey.task) },
          { label: 'Uniformity', value: uniformity },
        ]}
      />
    </>
  );
}

interface PointProps {
  unit: ShownUnit;
  point: SurveyPoint;
  task: Task;
  /** The level that fills the bar. */
  fullLux: number;
  onPress: (point: SurveyPoint) => unknown;
}

/** A new point draws the map again, and none of the other rows. */
const PointRow = memo(function PointRow({
  unit,
  point,
  task,
  fullLux,
  onPress,
}: PointProps): ReactElement {
  const fails = resultOf(point, task) === 'Fail';
  const notes = [
    describeSource(point),
    point.phone && describeCalibration(point),
    fails && 'below target',
  ];
  return (
    <BarRow
      title={point.name}
      subtitle={notes.filter(Boolean).join(' · ')}
      value={formatLevel(unit, point, task)}
      mark="ellipsis-horizontal"
      bar={{
        share: point.lux / fullLux,
        mark: task.lux / fullLux,
        tone: fails ? 'caution' : 'accent',
      }}
      onPress={() => onPress(point)}
    />
  );
});

function OpenSurvey({ survey }: { survey: Survey }): ReactElement {
  const { id, name, task, plan, points } = survey;
  const [unit] = useUnit(LIGHT_UNITS);
  const underWay = usePreferenceValue(openSurveyId) === id;
  const { source } = useSource();
  const [typing, setTyping] = useState(false);
  const editing = usePointEditing(id, underWay, unit);
  const fullLux = Math.max(1.25 * task.lux, ...points.map(({ lux }) => lux));

  function footer(): ReactElement {
    if (editing.moving) {
      return (
        <>
          <Hint icon="move-outline">Tap the plan where {editing.moving.name} belongs</Hint>
          <Button label="Cancel" onPress={editing.cancel} />
        </>
      );
    }
    if (!underWay) return <ExportButtons unit={unit} survey={survey} />;
    return <SurveyControls {...{ unit, survey, editing }} source={typing ? undefined : source} />;
  }

  const header = (
    <>
      {plan && (
        <PlanView
          unit={unit}
          survey={survey}
          plan={plan}
          waiting={editing.wanted?.place}
          onTap={editing.tapPlan}
        />
      )}
      {points.length > 0 && <Findings unit={unit} survey={survey} />}
      {underWay && plan && points.length < 3 && (
        <Hint icon="locate-outline">Tap the plan where you stand. Three points begin the map.</Hint>
      )}
      <Section>
        <TaskRow
          unit={unit}
          task={task}
          onChange={(chosen) => changeRecord(surveys, id, () => ({ task: chosen }))}
        />
        <PlanRow survey={survey} />
        {underWay && source && (
          <SwitchRow
            title="Type the readings"
            subtitle="From another meter"
            value={typing}
            onChange={setTyping}
          />
        )}
        {!underWay && (
          <Row
            title="Add more points"
            tone="accent"
            mark="add"
            onPress={() => openSurveyId.set(id)}
          />
        )}
      </Section>
      {points.length > 0 && <SectionTitle>Points</SectionTitle>}
    </>
  );

  return (
    <ToolScreen
      title={name}
      scroll={false}
      actions={<RecordMenu set={surveys} noun="Survey" record={survey} />}
      footer={footer()}
    >
      <List
        records={points}
        header={header}
        row={(point) => (
          <PointRow {...{ unit, point, task, fullLux }} onPress={editing.showPoint} />
        )}
      />
    </ToolScreen>
  );
}

export default function SurveyScreen({ item }: ToolScreenProps): ReactElement {
  return (
    <RecordScreen set={surveys} noun="Survey" id={item}>
      {(survey) => <OpenSurvey survey={survey} />}
    </RecordScreen>
  );
}

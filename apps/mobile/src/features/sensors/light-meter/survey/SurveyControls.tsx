import type { ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { Hint } from '@/ui/display/states';
import { Across } from '@/ui/layout';
import { PermissionGate } from '@/widgets/PermissionGate';
import type { ShownUnit } from '../../kit/shownUnit';
import { openSurveyId } from '../preferences';
import type { LiveSourceId } from '../reading/lux';
import { LiveTaker, TypedTaker } from './PointTakers';
import type { Survey } from './survey.records';
import type { PointEditing } from './usePointEditing';

interface Props {
  unit: ShownUnit;
  survey: Survey;
  /** Without one, readings are typed. */
  source?: LiveSourceId;
  editing: PointEditing;
}

/** The footer of a survey under way. */
export function SurveyControls({ unit, survey, source, editing }: Props): ReactElement {
  const taking = {
    unit,
    wanted: editing.wanted?.id,
    onTake: editing.take,
    onCancel: editing.cancel,
    children: (
      <Across>
        <Button grow icon="add" label="Add point" onPress={() => editing.want()} />
        <Button
          grow
          kind="primary"
          icon="checkmark"
          label="Finish"
          onPress={() => openSurveyId.set('')}
        />
      </Across>
    ),
  };
  if (!source) return <TypedTaker {...taking} />;
  return (
    <PermissionGate
      key={source}
      kinds={source === 'sensor' ? [] : ['camera']}
      around={() => (
        <>
          <Hint icon="keypad-outline">Without camera access, readings are typed</Hint>
          <TypedTaker {...taking} />
        </>
      )}
    >
      <LiveTaker {...taking} task={survey.task} source={source} />
    </PermissionGate>
  );
}

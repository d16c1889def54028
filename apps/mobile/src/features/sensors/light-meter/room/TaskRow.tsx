import type { ReactElement } from 'react';
import { askToChoose } from '@/ui/dialogs';
import { Row } from '@/ui/layout/Row';
import type { ShownUnit } from '../../kit/shownUnit';
import { askForLight } from '../reading/askForLight';
import { describeTask, OWN_TARGET, TASKS, type Task } from './tasks';

async function askForTask(unit: ShownUnit, current: Task): Promise<Task | undefined> {
  const label = await askToChoose({
    title: 'Task',
    selected: current.label,
    options: [
      { value: OWN_TARGET, label: OWN_TARGET, detail: 'A level that you type' },
      ...TASKS.map((task) => ({
        value: task.label,
        label: task.label,
        detail: `${task.uniformity ? 'Workplace' : 'Home'} · ${describeTask(unit, task)}`,
      })),
    ],
  });
  if (label !== OWN_TARGET) return TASKS.find((task) => task.label === label);
  const lux = await askForLight(OWN_TARGET, unit, current.lux);
  return lux === undefined ? undefined : { label, lux };
}

interface Props {
  unit: ShownUnit;
  task: Task;
  onChange: (task: Task) => Promise<void>;
}

export function TaskRow({ unit, task, onChange }: Props): ReactElement {
  async function change(): Promise<void> {
    const chosen = await askForTask(unit, task);
    if (chosen) await onChange(chosen);
  }
  return (
    <Row
      title="Task"
      subtitle={describeTask(unit, task)}
      value={task.label}
      mark="chevron-expand"
      onPress={change}
    />
  );
}

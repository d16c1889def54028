import type { ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import type { IconName } from '@/ui/display/Icon';
import type { Run } from './useRun';

interface Props {
  run: Run<unknown>;
  label: string;
  icon?: IconName;
  disabled?: boolean;
  /** Runs first, and holds the start back if it gives false. */
  ready?: () => boolean | Promise<boolean>;
}

/** Starts a run, and turns into its Stop button. */
export function RunButton({ run, label, icon = 'play', disabled, ready }: Props): ReactElement {
  const start = async (): Promise<void> => run.setOn((await ready?.()) ?? true);
  return (
    <Button
      grow
      kind="primary"
      icon={run.on ? 'stop' : icon}
      label={run.on ? 'Stop' : label}
      disabled={disabled && !run.on}
      onPress={run.on ? () => run.setOn(false) : start}
    />
  );
}

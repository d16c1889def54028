import type { ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { askToConfirm } from '@/ui/dialogs';
import { startRecording, type RecordingPlan } from '../../kit/recordings/store/running';
import type { LightSample } from '../reading/lux';

const TITLE = 'Measure a day';
const DELAY_S = 5;

interface Props {
  plan: () => RecordingPlan<LightSample>[];
  disabled: boolean;
}

export function MeasureDayButton({ plan, disabled }: Props): ReactElement {
  async function start(): Promise<void> {
    const message =
      'Daylight changes, so a whole day tells more than one reading. Leave the phone on its charger beside the plant, face up, from dawn to dusk. The screen dims and locks.';
    if (await askToConfirm({ title: TITLE, message, confirm: 'Start recording' }))
      startRecording(plan(), { label: 'Light meter is recording', delayS: DELAY_S, locked: true });
  }
  return (
    <Button
      grow
      kind="primary"
      icon="sunny-outline"
      label={TITLE}
      disabled={disabled}
      onPress={start}
    />
  );
}

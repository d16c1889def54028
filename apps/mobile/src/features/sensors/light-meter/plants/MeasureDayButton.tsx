import type { ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { askToConfirm } from '@/ui/dialogs';
import { startRecording, type RecordingPlan } from '../../kit/recordings/store/running';
import type { LightSample, LiveSourceId } from '../reading/lux';
import type { LightSource } from '../reading/useLightSource';

const TITLE = 'Measure a day';
const DELAY_S = 5;
const PLACINGS: Record<LiveSourceId, string> = {
  sensor: 'face up',
  front: 'face up with white paper over its front camera',
  back: 'with its back camera aimed at a grey card',
};

interface Props {
  source: LightSource;
  plan: () => RecordingPlan<LightSample>[];
  disabled: boolean;
}

export function MeasureDayButton({ source, plan, disabled }: Props): ReactElement {
  async function start(): Promise<void> {
    const { id, phone = 'the phone' } = source;
    const message = `Daylight changes, so a whole day tells more than one reading. From dawn to dusk, leave ${phone} on its charger beside the plant, ${PLACINGS[id]}. This screen dims and locks.`;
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

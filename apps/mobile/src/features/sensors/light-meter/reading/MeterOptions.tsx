import type { ReactElement } from 'react';
import { openTool } from '@/runtime/navigation';
import { usePreference } from '@/runtime/usePreference';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { askToChoose } from '@/ui/dialogs';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { useRunningRecording } from '../../kit/recordings/store/running';
import type { ShownUnit } from '../../kit/shownUnit';
import { askForLight } from './askForLight';
import type { AlertLevel } from './levelAlert';
import { formatLight, SOURCE_NAMES } from './lux';
import { chooseSource, useSource } from './useSource';
import { alertLevel, holdDelayS } from '../preferences';

const DELAYS = [0, 3, 5, 10].map((value) => ({ value, label: value ? `${value} s` : 'None' }));
const ALERTS = [
  { value: 'off', label: 'Off' },
  { value: 'above', label: 'Above a level' },
  { value: 'below', label: 'Below a level' },
] as const;

export function describeAlert(unit: ShownUnit, { when, lux }: AlertLevel): string {
  return when === 'off'
    ? 'Off'
    : `${when === 'above' ? 'Above' : 'Below'} ${formatLight(unit, lux)}`;
}

export function MeterOptions({ unit }: { unit: ShownUnit }): ReactElement {
  const [alert, setAlert] = usePreference(alertLevel);
  const [delayS, setDelayS] = usePreference(holdDelayS);
  const { source, sources } = useSource();
  const recording = useRunningRecording('light-meter');

  async function changeAlert(): Promise<void> {
    const message = 'It beeps and vibrates while the meter is on screen.';
    const when = await askToChoose<AlertLevel['when']>({
      title: 'Alert',
      message,
      options: ALERTS,
      selected: alert.when,
    });
    if (!when) return;
    const lux = when === 'off' ? alert.lux : await askForLight(`Alert ${when}`, unit, alert.lux);
    if (lux !== undefined) setAlert({ when, lux });
  }

  return (
    <Section>
      <Row title="Flicker check" onPress={() => openTool('light-meter', { view: 'flicker' })} />
      <Row
        title="Alert"
        value={describeAlert(unit, alert)}
        mark="chevron-expand"
        onPress={changeAlert}
      />
      <ChoiceRow title="Hold delay" options={DELAYS} value={delayS} onChange={setDelayS} />
      {source && sources.length > 1 && !recording && (
        <ChoiceRow
          title="Source"
          options={sources.map((value) => ({ value, label: SOURCE_NAMES[value] }))}
          value={source}
          onChange={chooseSource}
        />
      )}
      <Row title="Type a light level" onPress={() => openTool('light-meter', { view: 'typed' })} />
    </Section>
  );
}

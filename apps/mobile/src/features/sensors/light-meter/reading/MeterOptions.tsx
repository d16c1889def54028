import type { ReactElement } from 'react';
import { openTool } from '@/runtime/navigation';
import { usePreference } from '@/runtime/usePreference';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { AlertRow } from '../../kit/alert/AlertRow';
import type { MeterAlert } from '../../kit/alert/useAlert';
import { useRunningRecording } from '../../kit/recordings/store/running';
import { SourceRow } from '../../kit/remote/sourceControls';
import { lightRules } from './askForLight';
import { SOURCE_NAMES } from './lux';
import { chooseSource, useSource } from './useSource';
import { holdDelayS } from '../preferences';

const DELAYS = [0, 3, 5, 10].map((value) => ({ value, label: value ? `${value} s` : 'None' }));

export function MeterOptions({ alert }: { alert: MeterAlert }): ReactElement {
  const [delayS, setDelayS] = usePreference(holdDelayS);
  const { source, sources } = useSource();
  const recording = useRunningRecording('light-meter');

  return (
    <Section>
      <Row title="Flicker check" onPress={() => openTool('light-meter', { view: 'flicker' })} />
      <AlertRow alert={alert} levels={lightRules(alert.unit)} />
      <ChoiceRow title="Hold delay" options={DELAYS} value={delayS} onChange={setDelayS} />
      {source && sources.length > 1 && !recording && (
        <ChoiceRow
          title="Source"
          options={sources.map((value) => ({ value, label: SOURCE_NAMES[value] }))}
          value={source}
          onChange={chooseSource}
        />
      )}
      <SourceRow />
      <Row title="Type a light level" onPress={() => openTool('light-meter', { view: 'typed' })} />
    </Section>
  );
}

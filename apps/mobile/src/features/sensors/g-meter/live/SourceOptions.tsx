import type { ReactElement } from 'react';
import { magnitude, subtract } from '@/core/signal/vector';
import { definePreference } from '@/records/preferences';
import { Section } from '@/ui/layout';
import { AlertRow } from '../../kit/alert/AlertRow';
import { AlertRuleSchema, NO_ALERT } from '../../kit/alert/alertRule';
import { useAlert } from '../../kit/alert/useAlert';
import { SourceRow } from '../../kit/remote/sourceControls';
import type { ShownUnit } from '../../kit/shownUnit';
import { corrected } from '../calibration/correction';
import type { MeterSetup } from './useGauges';

const preference = definePreference('gMeter.alert', AlertRuleSchema, NO_ALERT);
const NOISE_G = 0.04;

/** Whose sensor it is. Another phone's has an alert too, since the alarm watches only the screen. */
export function SourceOptions({
  source,
  correction,
  unit,
}: MeterSetup & { unit: ShownUnit }): ReactElement {
  const remote = source?.remote ? source : null;
  const alert = useAlert(remote, {
    preference,
    unit,
    restartOn: JSON.stringify(correction),
    scale: {
      read: (raw) => magnitude(corrected(raw, correction)),
      noise: () => NOISE_G,
      movement: (from, to) => magnitude(subtract(to, from)),
    },
  });
  return (
    <Section>
      {remote && <AlertRow alert={alert} levels={{ min: 0 }} />}
      <SourceRow />
    </Section>
  );
}

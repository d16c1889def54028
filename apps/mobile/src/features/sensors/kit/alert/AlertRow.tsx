import type { ReactElement } from 'react';
import type { NumberRules } from '@/core/numbers/parseNumber';
import { decimalMark } from '@/device/locale';
import { askToChoose } from '@/ui/dialogs';
import { askForNumber } from '@/ui/dialogs/askForNumber';
import { Hint } from '@/ui/display/states';
import { Row } from '@/ui/layout/Row';
import { formatIn } from '../shownUnit';
import type { AlertRule } from './alertRule';
import type { MeterAlert } from './useAlert';

const KINDS = [
  { value: 'off', label: 'Off' },
  { value: 'above', label: 'Above a level' },
  { value: 'below', label: 'Below a level' },
  { value: 'still', label: 'Still for some minutes' },
] as const;
const MOST_MINUTES = 24 * 60;

const typed = (value: number): string => String(value).replace('.', decimalMark());

async function askForRule(
  { rule, unit }: MeterAlert,
  levels: NumberRules,
): Promise<AlertRule | undefined> {
  const when = await askToChoose<AlertRule['when']>({
    title: 'Alert',
    message:
      'It watches this phone while the meter is on screen. It watches another phone all the time, and sounds an alarm.',
    options: KINDS,
    selected: rule.when,
  });
  if (when === 'still') {
    const question = { title: 'Alert when still', label: 'Minutes', initial: typed(rule.minutes) };
    const minutes = await askForNumber(question, { above: 0, max: MOST_MINUTES });
    return minutes === undefined ? undefined : { ...rule, when, minutes };
  }
  if (!when || when === 'off') return when && { ...rule, when };
  const initial = rule.level === undefined ? '' : typed(Number(formatIn(unit, rule.level)));
  const level = await askForNumber(
    { title: `Alert ${when}`, label: `Level in ${unit.symbol}`, initial },
    levels,
  );
  return level === undefined ? undefined : { ...rule, when, level: unit.toBase(level) };
}

/** `levels` bounds what may be typed, in the shown unit. */
export function AlertRow({
  alert,
  levels = {},
}: {
  alert: MeterAlert;
  levels?: NumberRules;
}): ReactElement {
  async function change(): Promise<void> {
    const rule = await askForRule(alert, levels);
    if (rule) await alert.preference.set(rule);
  }
  return <Row title="Alert" value={alert.words} mark="chevron-expand" onPress={change} />;
}

/** Beneath the reading, while the rule holds. */
export function AlertHint({ alert }: { alert: MeterAlert }): ReactElement | null {
  return alert.holds ? (
    <Hint tone="danger" icon="notifications">
      {alert.words}
    </Hint>
  ) : null;
}

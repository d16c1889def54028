import { parseISO } from 'date-fns/parseISO';
import { useEffect, type ReactElement } from 'react';
import { dayOf } from '@/core/days';
import { length, mass, type Unit } from '@/core/units';
import { usePreferenceValue } from '@/records/preferences';
import { unitSystem } from '@/runtime/settings';
import { useRecords } from '@/records/useRecords';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Section, SectionTitle } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { notifyError } from '@/ui/notices';
import { Reading, StatStrip } from '@/ui/display/Reading';
import { Row } from '@/ui/layout/Row';
import { EmptyState, EstimateLabel } from '@/ui/display/states';
import { useActive } from '@/ui/hooks/useActive';
import { askForNumber } from '@/ui/dialogs/askForNumber';
import { formatIn, type ShownUnit } from '../kit/shownUnit';
import { usePolled } from '../kit/useSamples';
import { changeStepSettings, followSteps } from './stepLog';
import { stepDays, stepSettings } from './steps.records';
import { totalsFor } from './tally';

const shown = (unit: Unit, digits: number): ShownUnit => ({ ...unit, digits });

const UNITS = {
  metric: { far: shown(length.km, 2), strideM: shown(length.cm, 0), weightKg: shown(mass.kg, 1) },
  imperial: { far: shown(length.mi, 2), strideM: shown(length.in, 1), weightKg: shown(mass.lb, 0) },
};

const SETTINGS = [
  { key: 'strideM', title: 'Stride', message: 'The length of one step.', min: 0.2, max: 2.5 },
  { key: 'weightKg', title: 'Weight', message: 'It sets the calories.', min: 10, max: 300 },
] as const;

type Setting = (typeof SETTINGS)[number];

const dayName = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });
const amount = (unit: ShownUnit, base: number): string => `${formatIn(unit, base)} ${unit.symbol}`;
const todayNow = (): string => dayOf(Date.now());

export default function StepsScreen(): ReactElement {
  const days = useRecords(stepDays);
  const settings = usePreferenceValue(stepSettings);
  const units = UNITS[usePreferenceValue(unitSystem)];
  const date = usePolled(1, todayNow);
  const today = days.records.find(({ id }) => id === date) ?? totalsFor(date, 0, settings);
  const active = useActive();
  useEffect(() => (active ? followSteps(notifyError) : undefined), [active]);

  async function change({ key, title, message, min, max }: Setting): Promise<void> {
    const unit = units[key];
    const limit = (base: number): number => Number(formatIn(unit, base));
    const value = await askForNumber(
      { title, message, label: `${title} in ${unit.symbol}` },
      { min: limit(min), max: limit(max), unit: unit.symbol },
    );
    if (value !== undefined) await changeStepSettings({ ...settings, [key]: unit.toBase(value) });
  }

  return (
    <ToolScreen scroll={false} footer={<EstimateLabel />}>
      <List
        {...days}
        records={days.records.filter(({ id, steps }) => id !== date && steps > 0)}
        header={
          <>
            <Reading value={String(today.steps)} unit="today" />
            <StatStrip
              stats={[
                { label: 'Distance', value: amount(units.far, today.distanceM) },
                { label: 'Calories', value: `${today.kcal.toFixed(0)} kcal` },
              ]}
            />
            <Section>
              {SETTINGS.map((setting) => (
                <Row
                  key={setting.key}
                  title={setting.title}
                  value={amount(units[setting.key], settings[setting.key])}
                  onPress={() => change(setting)}
                />
              ))}
            </Section>
            <SectionTitle>Earlier days</SectionTitle>
          </>
        }
        empty={
          <EmptyState
            icon="footsteps-outline"
            title="No earlier days yet"
            message="Carry the phone, and each day’s total appears here."
          />
        }
        row={({ id, steps, distanceM, kcal }) => (
          <Row
            title={dayName.format(parseISO(id))}
            subtitle={`${amount(units.far, distanceM)} · ${kcal.toFixed(0)} kcal`}
            value={`${steps} steps`}
          />
        )}
      />
    </ToolScreen>
  );
}

import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { formatMoment } from '@/core/dates';
import { newId } from '@/device/ids';
import { definePreference } from '@/records/preferences';
import { unitSystem } from '@/runtime/settings';
import { useRecords } from '@/records/useRecords';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { ToolScreen } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Across, SectionTitle } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { NumberField } from '@/ui/fields/NumberField';
import { Reading } from '@/ui/display/Reading';
import { Row } from '@/ui/layout/Row';
import { Segments } from '@/ui/controls/Segments';
import { EmptyState, EstimateLabel } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { bmiRange, bodyMassIndex, describeBody, formatBmi } from './bmi';
import { bmiEntries } from './bmi.records';
import { useBodyInput } from './useBodyInput';

/** Null follows the app's units. */
const usesImperial = definePreference('bmiImperial', v.nullable(v.boolean()), null);

const SYSTEMS = [
  { value: false, label: 'Metric' },
  { value: true, label: 'Imperial' },
];

function saveEntry(heightCm: number, weightKg: number): Promise<void> {
  const bmi = bodyMassIndex(heightCm, weightKg);
  return bmiEntries.put({ id: newId(), heightCm, weightKg, bmi, at: Date.now() });
}

export default function BmiScreen(): ReactElement {
  const history = useRecords(bmiEntries);
  const [chosen, setImperial] = usePreference(usesImperial);
  const [appUnits] = usePreference(unitSystem);
  const imperial = chosen ?? appUnits === 'imperial';
  const body = useBodyInput(imperial);
  const { heightCm, weightKg } = body;
  const bmi = heightCm && weightKg ? bodyMassIndex(heightCm, weightKg) : null;

  async function save(): Promise<void> {
    body.check();
    if (!heightCm || !weightKg) return;
    await saveEntry(heightCm, weightKg);
    // It covers the history, where the result now shows.
    Keyboard.dismiss();
  }

  function changeSystem(next: boolean): void {
    if (next !== imperial) body.carryOver();
    setImperial(next);
  }

  return (
    <ToolScreen
      scroll={false}
      footer={
        <>
          <Button kind="primary" label="Save result" onPress={save} />
          <EstimateLabel />
        </>
      }
    >
      <List
        {...history}
        header={
          <>
            <Segments label="Units" options={SYSTEMS} value={imperial} onChange={changeSystem} />
            <Reading value={bmi ? formatBmi(bmi) : '–'} unit="kg/m²" />
            <Text variant="strong" tone={bmi ? 'main' : 'faint'} center>
              {bmi ? bmiRange(bmi) : `Healthy for adults: ${formatBmi(18.5)} to ${formatBmi(24.9)}`}
            </Text>
            <Across style={{ alignItems: 'flex-start' }}>
              <NumberField grow label="Height" input={imperial ? body.feet : body.cm} />
              {imperial && <NumberField grow label="Inches" input={body.inches} />}
              <NumberField grow label="Weight" input={imperial ? body.pounds : body.kg} />
            </Across>
            <SectionTitle>History</SectionTitle>
          </>
        }
        empty={
          <EmptyState
            icon="body-outline"
            title="No results yet"
            message="Enter a height and a weight to keep your first."
          >
            <Button icon="add" label="Create entry" onPress={save} />
          </EmptyState>
        }
        row={(entry) => (
          <Row
            title={`${formatBmi(entry.bmi)} · ${bmiRange(entry.bmi)}`}
            subtitle={`${describeBody(entry.heightCm, entry.weightKg, imperial)}\n${formatMoment(entry.at)}`}
            trailing={
              <IconButton
                look="bare"
                icon="trash-outline"
                label="Delete"
                onPress={() =>
                  deleteWithUndo(bmiEntries, entry, 'Result', {
                    name: `BMI of ${formatMoment(entry.at)}`,
                  })
                }
              />
            }
          />
        )}
      />
    </ToolScreen>
  );
}

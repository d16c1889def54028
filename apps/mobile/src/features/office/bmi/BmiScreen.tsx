import type { ReactElement } from 'react';
import { formatMoment } from '@/core/dates';
import { newId } from '@/device/ids';
import { useRecords } from '@/records/useRecords';
import { ToolScreen } from '@/runtime/ToolScreen';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { SectionTitle } from '@/ui/layout';
import { List } from '@/ui/List';
import { offerUndo } from '@/ui/notices';
import { NumberField, useNumberInput } from '@/ui/NumberField';
import { Reading } from '@/ui/Reading';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/states';
import { bmiRange, bodyMassIndex, HEIGHT_CM, WEIGHT_KG } from './bmi';
import { bmiEntries, type BmiEntry } from './bmi.records';

function saveEntry(heightCm: number, weightKg: number): Promise<void> {
  return bmiEntries.put({
    id: newId(),
    heightCm,
    weightKg,
    bmi: bodyMassIndex(heightCm, weightKg),
    at: Date.now(),
  });
}

async function deleteEntry(entry: BmiEntry): Promise<void> {
  await bmiEntries.remove(entry.id);
  offerUndo('Result deleted', () => bmiEntries.put(entry));
}

export default function BmiScreen(): ReactElement {
  const history = useRecords(bmiEntries);
  const height = useNumberInput({ ...HEIGHT_CM, unit: 'cm' });
  const weight = useNumberInput({ ...WEIGHT_KG, unit: 'kg' });
  const bmi = height.value && weight.value ? bodyMassIndex(height.value, weight.value) : null;

  async function save(): Promise<void> {
    const [heightCm, weightKg] = [height.check(), weight.check()];
    if (heightCm !== null && weightKg !== null) await saveEntry(heightCm, weightKg);
  }

  return (
    <ToolScreen
      scroll={false}
      footer={<Button kind="primary" label="Save result" onPress={save} />}
    >
      <List
        {...history}
        header={
          <>
            <Reading value={bmi?.toFixed(1) ?? '–'} unit="kg/m²" />
            <NumberField label="Height" input={height} />
            <NumberField label="Weight" input={weight} />
            <SectionTitle>History</SectionTitle>
          </>
        }
        empty={
          <EmptyState
            icon="body-outline"
            title="No results yet"
            message="Saved results appear here."
          />
        }
        row={(entry) => (
          <Row
            title={`${entry.bmi.toFixed(1)} · ${bmiRange(entry.bmi)}`}
            subtitle={formatMoment(entry.at)}
            trailing={
              <IconButton
                look="bare"
                icon="trash-outline"
                label="Delete"
                onPress={() => deleteEntry(entry)}
              />
            }
          />
        )}
      />
    </ToolScreen>
  );
}

import type { ReactElement } from 'react';
import * as v from 'valibot';
import type { Unit } from '@/core/units';
import { decimalMark } from '@/device/locale';
import { definePreference } from '@/records/preferences';
import { ToolScreen } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { copyText } from '@/ui/notices/copyText';
import { Across, Section } from '@/ui/layout';
import { NumberField, useNumberInput } from '@/ui/fields/NumberField';
import { Reading } from '@/ui/display/Reading';
import { Hint } from '@/ui/display/states';
import { shownNumber } from '../kit/shownNumber';
import { unitOptions } from '../kit/unitOptions';
import { CATEGORIES, convert, inputRules, type Category } from './conversion';

const lastChoice = definePreference(
  'converter',
  v.object({ category: v.string(), from: v.string(), to: v.string() }),
  { category: '', from: '', to: '' },
);

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: value.name }));

export default function ConverterScreen(): ReactElement {
  const [choice, setChoice] = usePreference(lastChoice);
  const category = CATEGORIES.find(({ name }) => name === choice.category) ?? CATEGORIES[0];
  const from = category.units.find(({ symbol }) => symbol === choice.from) ?? category.from;
  const to = category.units.find(({ symbol }) => symbol === choice.to) ?? category.to;
  const input = useNumberInput(inputRules(category, from), 1);
  const result = input.value === null ? undefined : convert(category, input.value, from, to);
  const options = unitOptions(category.units);

  const choose = ({ name }: Category, source: Unit, target: Unit): void =>
    setChoice({ category: name, from: source.symbol, to: target.symbol });

  return (
    <ToolScreen
      footer={
        <Across>
          <Button
            grow
            icon="swap-vertical"
            label="Swap"
            onPress={() => choose(category, to, from)}
          />
          <Button
            grow
            kind="primary"
            icon="copy-outline"
            label="Copy"
            disabled={!result}
            onPress={() => result && copyText(result.replace('.', decimalMark()))}
          />
        </Across>
      }
    >
      <Reading value={result ? shownNumber(result) : '–'} unit={to.symbol} />
      <NumberField label="Value" input={input} selectTextOnFocus />
      {result === null && <Hint tone="danger">The result is too large to show.</Hint>}
      <Section>
        <ChoiceRow
          title="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={(next) => choose(next, next.from, next.to)}
        />
        <ChoiceRow
          title="From"
          options={options}
          value={from}
          onChange={(unit) => choose(category, unit, to)}
        />
        <ChoiceRow
          title="To"
          options={options}
          value={to}
          onChange={(unit) => choose(category, from, unit)}
        />
      </Section>
    </ToolScreen>
  );
}

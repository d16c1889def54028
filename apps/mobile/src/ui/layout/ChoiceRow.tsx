import type { ReactElement } from 'react';
import { askToChoose, type Option } from '../dialogs';
import { Row, type RowProps } from './Row';

interface Props<T> extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => unknown;
}

/** A row that shows one of several options, and opens a sheet to change it. */
export function ChoiceRow<T>({ options, value, onChange, ...row }: Props<T>): ReactElement {
  async function change(): Promise<void> {
    const chosen = await askToChoose({ title: row.title, options, selected: value });
    if (chosen !== undefined) await onChange(chosen);
  }
  return (
    <Row
      {...row}
      value={options.find((option) => option.value === value)?.label}
      mark="chevron-expand"
      onPress={change}
    />
  );
}

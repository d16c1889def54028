import { useState, type ReactElement, type ReactNode } from 'react';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';

interface Props<Item> {
  title: string;
  note?: string;
  items: readonly Item[];
  row: (item: Item, index: number) => ReactElement;
  /** In place of the rows, when there are none. */
  empty: string;
  /** Above the rows. */
  children?: ReactNode;
}

export const PAGE = 20;

export function PagedSection<Item>({
  title,
  note,
  items,
  row,
  empty,
  children,
}: Props<Item>): ReactElement {
  const [listed, setListed] = useState(PAGE);
  return (
    <Section title={`${title} · ${items.length}`} note={note}>
      {children}
      {items.slice(0, listed).map(row)}
      {items.length === 0 && <Row title={empty} tone="faint" />}
      {items.length > listed && (
        <Row
          title="Show more"
          tone="accent"
          mark="chevron-down"
          onPress={() => setListed(2 * listed)}
        />
      )}
    </Section>
  );
}

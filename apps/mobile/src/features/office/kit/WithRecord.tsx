import { Fragment, useEffect, useState, type ReactElement } from 'react';
import { newId } from '@/device/ids';
import type { RecordSet } from '@/records/recordSet';
import { ToolScreen } from '@/widgets/ToolScreen';
import { notifyError } from '@/ui/notices';

interface Props<T extends { id: string }> {
  set: RecordSet<T>;
  id?: string;
  /** `stored` is undefined when nothing has that id yet. */
  children: (id: string, stored: T | undefined) => ReactElement;
}

/** Gives an editor its record as it stood on opening, so that its own saves do not disturb it. */
export function WithRecord<T extends { id: string }>({
  set,
  id,
  children,
}: Props<T>): ReactElement {
  const [opened, setOpened] = useState<{ id: string; stored?: T }>();
  useEffect(() => {
    const wanted = id ?? newId();
    set.get(wanted).then((stored) => setOpened({ id: wanted, stored }), notifyError);
  }, [set, id]);
  if (!opened) return <ToolScreen />;
  return <Fragment key={opened.id}>{children(opened.id, opened.stored)}</Fragment>;
}

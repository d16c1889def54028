import type { ReactElement } from 'react';
import type { ToolScreenProps } from '@/runtime/descriptor';
import ItemForm from './ItemForm';

export default function TimedItemForm({ item }: ToolScreenProps): ReactElement {
  return <ItemForm item={item} timed />;
}

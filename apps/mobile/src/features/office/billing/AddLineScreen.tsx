import type { ReactElement } from 'react';
import { useRecords } from '@/records/useRecords';
import { ToolScreen } from '@/widgets/ToolScreen';
import { goBack } from '@/ui/controls/BackButton';
import { products, type Product } from './billing.records';
import { Catalogue, CreateProduct } from './Catalogue';
import { changeQuantity } from './draft';

function addLine({ id }: Product): Promise<void> {
  goBack();
  return changeQuantity(id, (qty) => qty + 1);
}

export default function AddLineScreen(): ReactElement {
  const anyProducts = useRecords(products).records.length > 0;
  return (
    <ToolScreen title="Add line" scroll={false} footer={anyProducts && <CreateProduct />}>
      <Catalogue mark="add-circle-outline" onPress={addLine} />
    </ToolScreen>
  );
}

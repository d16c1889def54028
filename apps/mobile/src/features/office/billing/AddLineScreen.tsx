import type { ReactElement } from 'react';
import { useRecords } from '@/records/useRecords';
import { ToolScreen } from '@/widgets/ToolScreen';
import { goBack } from '@/ui/controls/BackButton';
import { products, type Product } from './billing.records';
import { Catalogue, CreateProduct } from './Catalogue';
import { addProduct } from './quantity';

function addLine(product: Product): Promise<void> {
  goBack();
  return addProduct(product);
}

export default function AddLineScreen(): ReactElement {
  const anyProducts = useRecords(products).records.length > 0;
  return (
    <ToolScreen title="Add line" scroll={false} footer={anyProducts && <CreateProduct />}>
      <Catalogue mark="add-circle-outline" onPress={addLine} />
    </ToolScreen>
  );
}

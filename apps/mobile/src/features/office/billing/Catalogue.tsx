import { useState, type ReactElement } from 'react';
import { usePreferenceValue } from '@/records/preferences';
import { useRecords } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import type { IconName } from '@/ui/display/Icon';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { EmptyState } from '@/ui/display/states';
import { SearchField } from '@/ui/fields/TextField';
import { searchBy } from '../kit/search';
import { products, sellerDetails, type Product } from './billing.records';
import { formatMoney, formatTax } from './money';

const SEARCH_FROM = 8;
const searchProducts = searchBy<Product>(({ name }) => name);

export const editProduct = (item?: string): void => openTool('billing', { view: 'product', item });

export function CreateProduct(): ReactElement {
  return <Button kind="primary" icon="add" label="Create product" onPress={() => editProduct()} />;
}

interface Props {
  onPress: (product: Product) => unknown;
  mark?: IconName;
}

export function Catalogue({ onPress, mark }: Props): ReactElement {
  const stored = useRecords(products);
  const { currency } = usePreferenceValue(sellerDetails);
  const [query, setQuery] = useState('');
  return (
    <>
      {(stored.records.length >= SEARCH_FROM || query !== '') && (
        <SearchField label="Search products" value={query} onChangeText={setQuery} />
      )}
      <List
        {...stored}
        records={searchProducts(stored.records, query)}
        empty={
          stored.records.length > 0 ? (
            <EmptyState icon="search" title="No product matches" />
          ) : (
            <EmptyState
              icon="pricetag-outline"
              title="No products yet"
              message="A product has a name, a price and a tax rate."
            >
              <CreateProduct />
            </EmptyState>
          )
        }
        row={(product) => (
          <Row
            wholeTitle
            title={product.name}
            subtitle={`Tax ${formatTax(product)}`}
            value={formatMoney(product.price, currency) + (product.unit ? `/${product.unit}` : '')}
            mark={mark}
            onPress={() => onPress(product)}
          />
        )}
      />
    </>
  );
}

import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useRecords } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { IconButton } from '@/ui/controls/IconButton';
import { Segments } from '@/ui/controls/Segments';
import { products } from './billing.records';
import { Catalogue, CreateProduct, editProduct } from './Catalogue';
import { History } from './History';
import { DraftFooter, DraftList } from './NewBill';
import { tabAtom, TABS } from './tabs';

export default function BillingScreen(): ReactElement {
  const [tab, setTab] = useAtom(tabAtom);
  const anyProducts = useRecords(products).records.length > 0;

  return (
    <ToolScreen
      scroll={false}
      actions={
        <IconButton
          icon="storefront-outline"
          label="Seller and currency"
          onPress={() => openTool('billing', { view: 'seller' })}
        />
      }
      footer={
        tab === 'New bill' ? (
          <DraftFooter />
        ) : (
          tab === 'Products' && anyProducts && <CreateProduct />
        )
      }
    >
      <Segments label="Billing" options={TABS} value={tab} onChange={setTab} />
      {tab === 'New bill' && <DraftList />}
      {tab === 'Products' && <Catalogue onPress={({ id }) => editProduct(id)} />}
      {tab === 'History' && <History onCreate={() => setTab('New bill')} />}
    </ToolScreen>
  );
}

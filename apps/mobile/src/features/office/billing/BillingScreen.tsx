import { useEffect, useState, type ReactElement } from 'react';
import { report } from '@/device/report';
import { useRecords } from '@/records/useRecords';
import { openTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { IconButton } from '@/ui/controls/IconButton';
import { Segments } from '@/ui/controls/Segments';
import { bills, products } from './billing.records';
import { Catalogue, CreateProduct, editProduct } from './Catalogue';
import { History } from './History';
import { DraftFooter, DraftList } from './NewBill';

const TABS = (['New bill', 'Products', 'History'] as const).map((label) => ({
  value: label,
  label,
}));

export default function BillingScreen(): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('New bill');
  const { records, status } = useRecords(products);
  const anyProducts = records.length > 0;

  // Read behind the first screen, so that neither History nor the first save waits for it.
  useEffect(() => {
    if (status === 'ready') bills.load().catch(report);
  }, [status]);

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

import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'billing',
  title: 'Billing',
  group: 'Office',
  icon: 'receipt-outline',
  words: ['bill', 'invoice', 'receipt', 'tax', 'vat', 'gst', 'products', 'shop', 'till', 'takings'],
  help: [
    'Makes numbered bills from your products, to print or share as PDF. It takes no payments, and does not know your country’s invoice rules.',
    'Prices are before tax, unless you mark one as including it. A line’s tax is quantity × price × rate ÷ 100. The subtotal and the tax are each rounded half up to 2 places, and the total is their sum.',
    'A saved bill never changes, whatever happens to its products. Void a wrong one: it keeps its number, and leaves the day’s takings, which are under History.',
  ],
  screen: () => import('./BillingScreen'),
  views: {
    add: { screen: () => import('./AddLineScreen') },
    product: { screen: () => import('./ProductForm') },
    bill: { screen: () => import('./BillScreen') },
    takings: { screen: () => import('./takings/TakingsScreen') },
    seller: { screen: () => import('./SellerForm') },
  },
  stores: [
    {
      title: 'Billing',
      owner: 'user',
      records: () => import('./billing.records'),
      rules: () => import('./backupRules'),
    },
  ],
} satisfies ToolDescriptor;

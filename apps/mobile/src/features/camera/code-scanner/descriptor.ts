import type { ToolDescriptor } from '@/runtime/descriptor';
import { storedCodes } from '@/runtime/codes/stores';

export default {
  id: 'code-scanner',
  title: 'Code scanner',
  group: 'Camera',
  icon: 'scan-outline',
  words: ['qr', 'barcode', 'reader', 'scan', 'ean', 'upc', 'vcard'],
  help: [
    'Reads QR codes and barcodes with the camera, or from an image. It does not look products up, since nothing leaves the device.',
    'Where several are in view, hold the one that you mean inside the box. A Wi-Fi or contact code shows its fields. A link is shown in full, and opens only when you tap Open link. Every code that is read goes into the history.',
  ],
  views: { history: { screen: () => import('./HistoryScreen') } },
  screen: () => import('./ScannerScreen'),
  stores: [storedCodes],
} satisfies ToolDescriptor;

import type { ToolDescriptor } from '@/runtime/descriptor';
import { storedCodes } from '@/runtime/codes/stores';

export default {
  id: 'code-generator',
  title: 'QR generator',
  group: 'Create',
  icon: 'qr-code-outline',
  words: [
    'barcode',
    'make code',
    'data matrix',
    'aztec',
    'pdf417',
    'ean',
    'upc',
    'share wifi password',
  ],
  help: [
    'Turns text into a QR code or barcode, and saves it as an image. QR, Data Matrix, Aztec and PDF417 hold any text; the others hold only some characters, and say which.',
    'Wi-Fi makes a code by which guests join your network. For EAN and UPC, leave out the last digit and it is worked out for you. Saved codes go into the history.',
  ],
  views: { history: { screen: () => import('./HistoryScreen') } },
  screen: () => import('./GeneratorScreen'),
  stores: [storedCodes],
} satisfies ToolDescriptor;

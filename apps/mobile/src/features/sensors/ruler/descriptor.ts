import type { ToolDescriptor } from '@/runtime/descriptor';
import { storedCalibrations } from '../kit/stores';

export default {
  id: 'ruler',
  title: 'Ruler',
  group: 'Sensors',
  icon: 'mc:ruler',
  words: ['measure', 'length', 'centimetres', 'inches', 'tape'],
  help: [
    'Measures what you lay on the screen, between two marks that you drag. It is only as true as the size that the screen reports, so check it once against a bank card.',
    'To calibrate, lay a card on the screen, drag the marks to its edges, and tap Calibrate.',
  ],
  screen: () => import('./RulerScreen'),
  ownsEdges: true,
  stores: [storedCalibrations],
} satisfies ToolDescriptor;

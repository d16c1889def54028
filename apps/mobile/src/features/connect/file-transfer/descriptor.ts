import type { ToolDescriptor } from '@/runtime/descriptor';
import { atLaunch, whenRecovered } from './atLaunch';

export default {
  id: 'file-transfer',
  title: 'File transfer',
  group: 'Connect',
  icon: 'swap-horizontal-outline',
  words: [
    'send',
    'receive',
    'share',
    'photos',
    'folder',
    'text',
    'link',
    'clipboard',
    'browser',
    'laptop',
    'airdrop',
    'wifi',
  ],
  help: [
    'Sends files, photos, folders and text to a paired phone, encrypted, over your own Wi-Fi or hotspot. It cannot reach a phone on another network.',
    'If the connection drops or the app restarts, the transfer carries on from where it stopped. A file is marked Verified only once its checksum matches at the other end.',
    'Photos and videos go to the gallery. Other files go to a folder that you choose once on Android, and to Files on an iPhone. In a browser they wait in the history until you download them.',
  ],
  usesLink: true,
  atLaunch,
  screen: () => import('./TransferScreen'),
  views: {
    history: { screen: () => whenRecovered().then(() => import('./HistoryScreen')) },
    browser: { screen: () => import('./browser/BrowserScreen') },
  },
  stores: [
    {
      title: 'Received files',
      owner: 'user',
      records: () => import('@/runtime/connection/transfers.records'),
      folders: ['received'],
      rules: () => import('./backupRules'),
    },
    {
      title: 'Unfinished transfers',
      owner: 'device',
      records: () => import('@/runtime/connection/transfers/journal.records'),
      folders: ['parts', 'outgoing'],
      preferences: ['receivingFolder', 'linkSecrets', 'outboxTexts'],
    },
  ],
} satisfies ToolDescriptor;

import { store } from '@/core/store';
import { sharing } from '@/device/sharing';
import { memorySource } from '@/testing/memory/files';
import { sendToPhoneAtom, shareFile } from './share';

jest.mock('@/device/savePlace', () => ({}));
jest.mock('@/device/sharing', () => ({ sharing: { share: async () => {} } }));
jest.mock('@/ui/dialogs', () => ({ showMenu: (_, ways) => ways.at(-1).run() }));
jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('./permissions', () => ({}));

test.each([
  ['a download', 1, false, null],
  ['a share sheet', 0, true, null],
  ['an offer to another phone', 0, false, { send: async () => {} }],
])('%s is reported %i times', async (_, times, hasShareSheet, phone) => {
  const onDownloaded = jest.fn();
  sharing.hasShareSheet = hasShareSheet;
  store.set(sendToPhoneAtom, phone);
  await shareFile(memorySource('backup.tar', 'data'), { onDownloaded });
  expect(onDownloaded).toHaveBeenCalledTimes(times);
});

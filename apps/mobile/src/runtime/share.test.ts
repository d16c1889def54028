import { store } from '@/core/store';
import { memorySource } from '@/testing/memory/files';
import { sendToPhoneAtom, shareFile } from './share';

jest.mock('@/device/sharing', () => ({ sharing: { hasShareSheet: true } }));
jest.mock('@/ui/dialogs', () => ({ showMenu: (_, ways) => ways.at(-1).run() }));
jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('./permissions', () => ({}));

test.each([true, false])('a file counts as shared only if a phone was chosen: %s', async (was) => {
  const onShared = jest.fn();
  store.set(sendToPhoneAtom, { send: async () => was });
  await shareFile(memorySource('backup.tar', 'data'), { onShared });
  expect(onShared).toHaveBeenCalledTimes(Number(was));
});

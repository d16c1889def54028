import { files } from '@/device/files';
import { transferHistory } from '@/runtime/connection/transfers.records';
import { saveAll } from './saveAll';

jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
// As on iOS: no folder to choose, and a name that is taken is refused.
jest.mock('@/device/received', () => ({ receivedFiles: { chooseFolder: null } }));
jest.mock('@/runtime/connection/transfers/receiving', () => ({
  chooseReceivingFolder: async () => false,
  receivingTarget: () => ({
    place: mockPlace,
    makeFolder: async (names) => ['Files', ...names].join('/'),
  }),
}));

async function mockPlace(path, { folders, name }) {
  const target = ['Files', ...folders, name].join('/');
  if ((await files.size(target)) !== null) return null;
  await files.move(path, target);
  return target;
}

const entry = {
  direction: 'incoming',
  peerName: 'Ana',
  fileName: 'Work/plan.txt',
  bytes: 8,
  checksum: '',
  location: 'store:received/Work/plan.txt',
  at: 1,
} as const;

test('Save all moves restored files once each, beside others of their name', async () => {
  await files.write('Files/Work/plan.txt', 'mine');
  await files.write('received/Work/plan.txt', 'restored');
  await transferHistory.put({ ...entry, id: 'first' }, { ...entry, id: 'again' });

  await saveAll(await transferHistory.all());
  const saved = 'Files/Work/plan (1).txt';
  expect((await transferHistory.all()).map(({ location }) => location)).toEqual([saved, saved]);
  expect(await files.readText(saved)).toBe('restored');
  expect(await files.readText('Files/Work/plan.txt')).toBe('mine');
});

test('an empty folder is saved too, and its entry owns no file that arrives in it later', async () => {
  const folder = {
    ...entry,
    id: 'empty',
    fileName: 'Work/Drafts',
    location: 'store:received/Work/Drafts',
    isFolder: true,
  };
  expect(transferHistory.format.files(folder)).toEqual([]);
  await transferHistory.put(folder);
  await saveAll([folder]);
  expect((await transferHistory.get('empty')).location).toBe('Files/Work/Drafts');
});

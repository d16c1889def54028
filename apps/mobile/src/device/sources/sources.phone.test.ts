import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../files';
import { nativeFile } from '../files/native';
import { sources } from '.';

jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));

const textOf = async (file) => new TextDecoder().decode(await file.read(0, file.size));
const shares = (value, shareType) =>
  jest.mocked(Sharing.getSharedPayloads).mockReturnValue([{ value, shareType }]);

test('a shared link is text, and is never fetched', async () => {
  shares('https://example.org/', 'url');
  expect(await sources.takeShared()).toEqual({ files: [], texts: ['https://example.org/'] });
  expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  expect(Sharing.clearSharedPayloads).toHaveBeenCalled();
});

test('a share that names one of the app’s own files gives no file', async () => {
  await files.write('notes/private.txt', 'mine');
  shares(nativeFile('notes/private.txt').uri, Platform.OS === 'ios' ? 'text' : 'file');
  expect((await sources.takeShared()).files).toEqual([]);
});

test('a shared file that is kept opens again after a launch has swept the temporary files', async () => {
  const copy = new File(Paths.cache, 'expo-sharing', '1F-2A', 'plan.pdf');
  copy.create({ intermediates: true });
  copy.write('pages');
  const value = Platform.OS === 'ios' ? copy.uri : 'content://mail/attachment/7';
  shares(value, 'file');
  jest
    .mocked(Sharing.getResolvedSharedPayloadsAsync)
    .mockResolvedValue([
      { value, contentUri: copy.uri.replace('///', '/'), originalName: 'plan.pdf' } as any,
    ]);
  const [kept] = sources.keep((await sources.takeShared()).files);
  const reference = sources.referenceTo(kept);
  await files.remove('tmp');
  expect([kept.name, reference]).toEqual(['plan.pdf', expect.stringMatching(/^outgoing\//)]);
  expect(await textOf(sources.reopen(reference, { name: 'plan.pdf', size: 5 }))).toBe('pages');
});

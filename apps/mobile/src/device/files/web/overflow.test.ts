import { StorageFull } from '@/core/errors';
import { files } from '@/testing/memory/files';
import { withOverflow } from './overflow';

test('with storage full a temporary file is a blob, unless the browser had no room for that either', async () => {
  const store = withOverflow({ ...files, append: () => Promise.reject(new StorageFull()) });
  for (const piece of ['a,b', '\n1,2']) await store.append('tmp/a.csv', piece);
  expect(await store.open('tmp/a.csv')).toMatchObject({ name: 'a.csv', size: 7 });

  jest
    .spyOn(Blob.prototype, 'arrayBuffer')
    .mockRejectedValue(new DOMException('', 'NotReadableError'));
  await expect(store.open('tmp/a.csv')).rejects.toThrow('Storage is full');
});

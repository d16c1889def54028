import type { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { Cancelled } from '@/core/async';
import { files } from '@/device/files';
import { fillReserve, reservedBytes } from '@/device/files/reserve';
import { sharing } from '@/device/sharing';
import { CARD, leaveFree, willPick } from '@/testing/volumes';
import { askToConfirm } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { exportFile, exportInPieces } from './share';

jest.mock('@/ui/dialogs');
jest.mock('@/ui/notices');

const share = jest.spyOn(sharing, 'share').mockResolvedValue();
const questions = () =>
  jest.mocked(askToConfirm).mock.calls.map(([{ title, message }]) => `${title}. ${message}`);
const listing = (folder: Directory) => folder.list().map(({ name, size }) => [name, size]);

/** Its size is not known beforehand, and its first byte is written last. */
const table = (megabytes: number) => ({
  name: 'Drive.csv',
  async write(append) {
    for (let piece = 0; piece < megabytes / 5; piece++)
      await append(new Uint8Array(5e6).fill(piece));
    return Uint8Array.of(9);
  },
});

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(askToConfirm).mockResolvedValue(true);
  await files.remove('tmp');
  leaveFree(1e9);
  jest.useFakeTimers();
  await Promise.all([fillReserve(), jest.advanceTimersByTimeAsync(20_000)]);
  leaveFree(0);
});

test.each([
  ['known', () => exportFile('Drive.csv', new Uint8Array(10e6))],
  ['unknown', () => exportInPieces(table(10))],
])('with storage full, a small export of %s size is shared as ever', async (_size, run) => {
  await run();
  expect(share.mock.calls).toEqual([[expect.objectContaining({ name: 'Drive.csv', size: 10e6 })]]);
  expect([questions(), reservedBytes()]).toEqual([[], 12 * 2 ** 20]);
});

test('a larger one goes straight to a place with room, and leaves nothing elsewhere', async () => {
  const [small, large] = [willPick(`${CARD}A`, 12e6), willPick(`${CARD}B`, 30e6)];
  await exportInPieces(table(30));
  expect(questions()).toEqual([
    expect.stringMatching(/^Not enough room on this device. “Drive.csv” needs 30 MB/),
    expect.stringMatching(/^Not enough room there. “Drive.csv” needs 30 MB/),
  ]);
  expect([listing(small), listing(large)]).toEqual([[], [['Drive.csv', 30e6]]]);
  const bytes = (large.list()[0] as File).bytesSync();
  expect([bytes[0], bytes[1], bytes[5e6], bytes.at(-1)]).toEqual([9, 0, 1, 5]);
  expect(notify).toHaveBeenCalledWith('Saved in CardB');
  expect([await files.list('tmp'), reservedBytes(), share.mock.calls]).toEqual([
    [],
    24 * 2 ** 20,
    [],
  ]);
});

test('declining the question, or cancelling half-way, leaves no file', async () => {
  jest.mocked(askToConfirm).mockResolvedValueOnce(false);
  await exportInPieces(table(30));
  const card = willPick(`${CARD}C`);
  const write = (append) => append('half').then(() => Promise.reject(new Cancelled()));
  await exportInPieces({ name: 'Film.mp4', size: 1e9, write });
  expect([listing(card), await files.list('tmp'), questions().length]).toEqual([[], [], 2]);
  expect(notify).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('a second export of one name replaces nothing', async () => {
    const [card] = [willPick(`${CARD}D`), willPick(`${CARD}D`)];
    for (const text of ['one', 'three'])
      await exportInPieces({ name: 'a.txt', size: 1e9, write: (append) => append(text) });
    expect(Object.fromEntries(listing(card))).toEqual({ 'a.txt': 3, 'a (1).txt': 5 });
  });
}

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from '../files';
import { reservedBytes } from '../files/reserve';
import { pdf } from './index';

const mockNative = { print: jest.fn(), printToFileAsync: jest.fn() };
jest.mock('expo-print/build/ExponentPrint', () => ({
  __esModule: true,
  default: {
    print: (options) => mockNative.print(options),
    printToFileAsync: (options) => mockNative.printToFileAsync(options),
  },
}));

test('a document becomes a named A4 file with one set of margins, and leaves no copy', async () => {
  const cached = new File(Paths.cache, 'printed.pdf');
  cached.write('%PDF');
  mockNative.printToFileAsync.mockResolvedValue({ uri: cached.uri, numberOfPages: 1 });
  const file = await pdf.make({ title: 'A <b>' }, 'Bill 1.pdf');
  expect(file).toMatchObject({ name: 'Bill 1.pdf', mimeType: 'application/pdf', size: 4 });
  expect(new File(Paths.cache, 'printed.pdf').exists).toBe(false);
  const [{ html, width, height, margins }] = mockNative.printToFileAsync.mock.lastCall;
  expect([width, height, margins?.top]).toEqual([595, 842, Platform.OS === 'ios' ? 48 : undefined]);
  expect(html).toContain(`@page{margin:${Platform.OS === 'ios' ? 0 : 48}pt}`);
});

test('with storage full, the reserve is given up before the system writes the PDF', async () => {
  await files.write('reserve/room', 'zeros');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0);
  mockNative.printToFileAsync.mockImplementationOnce(async () => {
    if (reservedBytes() > 0) throw new Error('No space left on device');
    const cached = new File(Paths.cache, 'printed.pdf');
    cached.write('%PDF');
    return { uri: cached.uri };
  });
  expect(await pdf.make({ title: 'A' }, 'Bill 2.pdf')).toMatchObject({ size: 4 });
});

test('closing the print dialog is no error, and a failed job is', async () => {
  const failure = (code) => Object.assign(new Error(code), { code });
  mockNative.print.mockRejectedValueOnce(failure('ERR_PRINT_INCOMPLETE'));
  await expect(pdf.print({ title: 'A' })).resolves.toBeUndefined();
  mockNative.print.mockRejectedValueOnce(failure('ERR_PRINTING_JOB_FAILED'));
  await expect(pdf.print({ title: 'A' })).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

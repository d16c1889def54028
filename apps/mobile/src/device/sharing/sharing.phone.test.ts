import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../files';
import { sharing } from './index';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const COPY = expect.stringMatching(/\/tmp\/.*\/Talk\.wav$/);
const android = Platform.OS === 'android';

test.each([
  ['a stored file', 'sounds/a.wav', android],
  ['a file stored without its ending', 'sounds/b', false],
])('%s is shared under its name, and copied only if it must be', async (_, path, inPlace) => {
  await files.write(path, 'RIFF');
  const file = await files.open(path, 'Talk.wav');
  const copyIn = jest.spyOn(files, 'copyIn').mockClear();
  await sharing.share(file);
  expect(copyIn).toHaveBeenCalledTimes(inPlace ? 0 : 1);
  expect(shareAsync).toHaveBeenLastCalledWith(inPlace ? file.uri() : COPY, {
    mimeType: 'audio/wav',
    dialogTitle: 'Talk.wav',
  });
});

if (android) {
  test('a received document is passed on as it is', async () => {
    await files.write('sounds/c.wav', 'RIFF');
    await sharing.share({ ...(await files.open('sounds/c.wav')), uri: () => 'content://card/7' });
    expect(shareAsync).toHaveBeenLastCalledWith('content://card/7', expect.anything());
  });
}

test('with no room for a copy, a stored file is shared as it is', async () => {
  await files.write('sounds/d.bin', 'RIFF');
  const file = await files.open('sounds/d.bin', 'Lecture.wav');
  jest.spyOn(files, 'copyIn').mockRejectedValueOnce(new Error('No space left on device'));
  await sharing.share(file);
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri(), expect.anything());
});

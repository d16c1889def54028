import { angle, speed } from '@/core/units';
import { askForText } from '@/ui/dialogs';
import { calibrateAgainst } from './calibrateAgainst';

jest.mock('@/ui/dialogs', () => ({ askForText: jest.fn(), askToConfirm: async () => true }));

const KMH = { ...speed.kmh, digits: 0 };
const BY_FACTOR = { by: 'factor', largest: 1.25, leastReading: 5 } as const;

test('a factor needs a strong reading, and a true value near it', async () => {
  await expect(calibrateAgainst(BY_FACTOR, KMH, () => 0.2)).rejects.toThrow('above 18 km/h');

  jest.mocked(askForText).mockResolvedValue('39.6');
  expect(await calibrateAgainst(BY_FACTOR, KMH, () => 10)).toEqual({ factor: expect.closeTo(1.1) });
  const [{ check }] = jest.mocked(askForText).mock.lastCall;
  expect(['28', '30', '44', '50'].map(check)).toEqual([
    'The sensor reads 36 km/h, too far from 28 km/h to calibrate.',
    undefined,
    undefined,
    expect.stringContaining('too far'),
  ]);
});

test('a reading that changes while the question is open is checked again', async () => {
  jest.mocked(askForText).mockResolvedValue('36');
  const readings = [10, 6];
  await expect(calibrateAgainst(BY_FACTOR, KMH, () => readings.shift())).rejects.toThrow('too far');
});

test('a zero is refused far from zero', async () => {
  const zeroAt = (degrees) =>
    calibrateAgainst({ by: 'zero', largest: 5 }, { ...angle.degree, digits: 1 }, () => degrees);
  expect(await zeroAt(-1.5)).toEqual({ offset: 1.5 });
  await expect(zeroAt(35)).rejects.toThrow('too far');
});

import { fireEvent, screen } from '@testing-library/react-native';
import { bmiEntries } from '@/features/office/bmi/bmi.records';
import { keyValue } from '@/device/keyValue';
import { renderApp } from '@/testing/renderApp';

test('a tile opens its tool, and what it saves reaches storage', async () => {
  await renderApp('/');
  fireEvent.press(await screen.findByRole('button', { name: 'BMI' }));
  fireEvent.changeText(await screen.findByLabelText('Height'), '180');
  fireEvent.changeText(screen.getByLabelText('Weight'), '81');
  fireEvent.press(screen.getByRole('button', { name: 'Save result' }));
  await screen.findByText(/25\.0 · Overweight/);
  expect(await keyValue.entries(bmiEntries.format.kind)).toEqual([
    [expect.any(String), expect.stringContaining('"heightCm":180')],
  ]);
});

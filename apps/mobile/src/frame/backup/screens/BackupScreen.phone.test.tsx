import { act, fireEvent, screen } from '@testing-library/react-native';
import { sharing } from '@/device/sharing';
import { notes } from '@/runtime/notes/notes.records';
import { renderApp } from '@/testing/renderApp';
import { backupDates } from '../reminder';

jest.mock('../backUp', () => ({
  backUp: async () => ({ name: 'Toolkit.tar', size: 9, mimeType: 'application/x-tar' }),
}));

test('a shared backup counts only once the user says that it was saved', async () => {
  const share = jest.spyOn(sharing, 'share').mockResolvedValue();
  await notes.put({ id: 'n', title: 'A', body: '', extension: 'txt', createdAt: 1, updatedAt: 1 });
  await renderApp('/settings');
  fireEvent.press(await screen.findByText('No backup yet'));
  fireEvent(await screen.findByLabelText('Encrypt with a password'), 'valueChange', false);
  fireEvent.press(screen.getByRole('button', { name: 'Back up' }));
  const saved = await screen.findByText('I saved it');
  expect([share.mock.calls.length, backupDates.get().lastBackup]).toEqual([1, undefined]);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  fireEvent.press(saved);
  expect(await screen.findByText(/^Last backup: /)).toBeTruthy();
}, 60_000);

import { act, fireEvent, screen } from '@testing-library/react-native';

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass(50);
}

/** Types into the open question, and saves it. */
export async function answer(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await press('Save');
}

export const shown = (id = 'reading') => [screen.getByTestId(id).props.children].flat().join('');

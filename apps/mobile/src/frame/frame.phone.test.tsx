import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { bmiEntries } from '@/features/office/bmi/bmi.records';
import { keyValue } from '@/device/keyValue';
import { renderApp } from '@/testing/renderApp';
import { notify } from '@/ui/notices';

test('a tile opens its tool, and what it saves reaches storage', async () => {
  await renderApp('/');
  fireEvent.press(await screen.findByRole('button', { name: 'BMI' }));
  fireEvent.press(await screen.findByText('Metric'));
  fireEvent.changeText(await screen.findByLabelText('Height'), '180');
  fireEvent.changeText(screen.getByLabelText('Weight'), '81');
  fireEvent.press(screen.getByRole('button', { name: 'Save result' }));
  await screen.findByText(/25\.0 · Overweight/);
  expect(await keyValue.entries(bmiEntries.format.kind)).toEqual([
    [expect.any(String), expect.stringContaining('"heightCm":180')],
  ]);
});

test('only the edge swipes back, so that a slider can be dragged', async () => {
  await renderApp('/tool/bmi');
  const [stackScreen] = screen.UNSAFE_getAllByProps({ fullScreenSwipeEnabled: false });
  expect(stackScreen).toBeDefined();
});

test('a sheet clears the home bar by the insets where it is drawn', async () => {
  const atRoot = { top: 47, left: 0, right: 0, bottom: 34 };
  const portal = jest.spyOn(BottomSheetModal.prototype, 'render').mockImplementation(function () {
    return <SafeAreaInsetsContext value={atRoot}>{this.props.children}</SafeAreaInsetsContext>;
  });
  await renderApp('/tool/bmi');
  fireEvent.press(await screen.findByRole('button', { name: 'About BMI' }));
  const { style } = screen.UNSAFE_getByProps({ role: 'dialog' }).props;
  expect(style.at(-1).paddingBottom).toBeGreaterThan(atRoot.bottom);
  portal.mockRestore();
});

test('a screen reader hears the names of native controls, and notices', async () => {
  await renderApp('/tool/tone-generator');
  const sliders = await screen.findAllByLabelText('Volume');
  expect(sliders[0].props).toMatchObject({
    accessibilityLabel: 'Volume',
    accessibilityValue: { text: expect.stringContaining('%') },
  });
  fireEvent.press(screen.getByRole('button', { name: 'About Tone generator' }));
  expect(screen.getByLabelText('Pin to Home').props.accessibilityLabel).toBe('Pin to Home');
  act(() => notify('Saved'));
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Saved']] : [],
  );
});

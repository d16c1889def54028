import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { files } from '@/device/files';
import { sharing } from '@/device/sharing';
import { codeItems } from '@/runtime/codes/codes.records';
import { nativeCamera } from '@/testing/camera';
import { renderApp } from '@/testing/renderApp';
import { TARGET } from '@/ui/theme';
import { scans } from '../document-scanner/scans.records';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

let clock = 0;

async function film(seconds: number, colorAt = (_time: number) => nativeCamera.color) {
  await act(async () => {
    for (const end = clock + seconds; clock < end; clock += 1 / 15) {
      nativeCamera.color = colorAt(clock);
      nativeCamera.sendFrame(clock);
      await jest.advanceTimersByTimeAsync(1000 / 15);
    }
  });
}

async function press(name: string) {
  await film(0.1);
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await film(0.1);
}

test('the color detector reads frames, and lets the camera go when it is left', async () => {
  await renderApp('/tool/color-detector');
  await screen.findByLabelText('Camera picture');
  await film(0.5, () => [200, 100, 50]);
  expect(screen.getByText('#C86432')).toBeTruthy();
  act(() => router.push('/'));
  await film(0.2);
  expect(nativeCamera.session).toBeUndefined();
  expect(nativeCamera.undisposed.size).toBe(0);
});

test('heart rate lights the torch, measures by the frames’ own times, and turns it off', async () => {
  await renderApp('/tool/heart-rate');
  await press('Start');
  expect(nativeCamera.session.controller.torchMode).toBe('on');
  await film(17, (time) => [200 + 5 * Math.sin(2 * Math.PI * 1.5 * time), 30, 30]);
  expect(screen.getByTestId('reading')).toHaveTextContent('90');
  expect(nativeCamera.session).toBeUndefined();
});

test('the magnifier zooms with the camera', async () => {
  await renderApp('/tool/magnifier');
  await press('Turn torch on');
  expect(nativeCamera.session.controller).toMatchObject({ zoom: 2, torchMode: 'on' });
});

test('the front flash is at full brightness only until the photo is taken', async () => {
  const saved = jest.spyOn(sharing, 'saveToGallery').mockResolvedValue();
  await renderApp('/tool/front-flash-cam');
  await press('Take photo');
  expect(nativeCamera.session.controller.device.position).toBe('front');
  expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1);
  expect(saved).not.toHaveBeenCalled();
  await film(1.5);
  expect(saved.mock.calls).toMatchObject([[{ mimeType: 'image/jpeg', size: 3 }]]);
  expect(screen.queryByTestId('screen-flash')).toBeNull();
  if (Platform.OS === 'ios') expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
  else expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
});

test('the scanner sends frames to a hidden page, which goes when the work does', async () => {
  const pages = () => screen.UNSAFE_root.findAll(({ props }) => props.take && props.dom);
  await renderApp('/tool/code-scanner');
  await screen.findByLabelText('Camera picture');
  await film(0.3);
  const { take, dom } = pages()[0].props;
  const answer = async (result) => {
    const job = JSON.parse(await take());
    const data = JSON.stringify({
      type: 'job-event',
      data: JSON.stringify({ kind: 'done', result }),
    });
    await act(async () => dom.onMessage({ nativeEvent: { data } }));
    return job;
  };
  expect(await answer([{ text: 'hello', format: 'QR', offset: { x: 0, y: 0 } }])).toEqual({
    name: 'read',
    input: { image: { $bytes: '/9hV' } },
  });
  expect(await screen.findByText('hello')).toBeTruthy();
  expect(await codeItems.all()).toMatchObject([{ content: 'hello', source: 'scan' }]);

  act(() => router.push('/'));
  await film(6);
  expect(pages()).toEqual([]);
});

test('the camera cannot be switched while a night shot gathers its frames', async () => {
  await renderApp('/tool/night-cam');
  await press('Take photo');
  expect(screen.getByRole('button', { name: 'Switch camera', disabled: true })).toBeTruthy();
});

test('a page’s corner moves by a drag, and by a screen reader’s action', async () => {
  await files.write('scans/s/p.jpg', 'photo');
  await scans.put({
    id: 's',
    name: 'Lease',
    pages: [{ id: 'p', width: 9, height: 9, turns: 0 }],
    updatedAt: 0,
  });
  await renderApp('/tool/document-scanner/corners?item=s%2Fp');
  const corner = await screen.findByLabelText('Top left corner');
  fireEvent(corner, 'layout', { nativeEvent: { layout: { width: 200 + TARGET, height: 900 } } });
  fireEvent(corner, 'responderGrant', { nativeEvent: { pageX: 5, pageY: 5 } });
  fireEvent(corner, 'responderMove', { nativeEvent: { pageX: 45, pageY: 25 } });
  fireEvent(corner, 'accessibilityAction', { nativeEvent: { actionName: 'Down' } });
  expect(corner).toHaveAccessibilityValue({ text: '20% across, 11% down' });
});

test.each([
  ['text-recognition', 'Pick image'],
  ['document-scanner', 'Create scan'],
  ['motion-cam', 'Start'],
  ['blank-cam', 'Take photo'],
  ['height', 'Mark base'],
  ['code-generator', 'Save image'],
])('%s opens', async (id, name) => {
  await renderApp(`/tool/${id}`);
  expect(await screen.findByRole('button', { name })).toBeTruthy();
});

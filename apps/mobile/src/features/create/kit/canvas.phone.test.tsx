import { readFileSync } from 'node:fs';
import path from 'node:path';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, View } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { watchKeys } from '@/device/keys';
import { fakeHardware } from '@/testing/hardware';
import { renderApp } from '@/testing/renderApp';
import { makeBlock } from './ink/mark';
import { currentDrawing, startDrawing } from './sketch/library';

jest.mock('@/device/files', () => require('@/testing/memory/files'));

// The first test also compiles the whole app.
jest.setTimeout(120_000);

const manager = { fail: jest.fn() };
const settle = () => act(() => jest.advanceTimersByTimeAsync(20));
const layOut = (id) =>
  fireEvent(screen.getByTestId(id), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 800 } },
  });
const drawnPaths = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === 'RNSVGPath' && props.d.endsWith('z'));

/** One touch event, as the patched library's Kotlin and Objective-C send it. */
async function send(phase, touch, numberOfTouches = 1) {
  const changedTouches = [
    { id: 0, y: 300, absoluteX: touch.x, stylus: false, pressure: 1, ...touch },
  ];
  getByGestureTestId('paper').handlers[`onTouches${phase}`](
    { changedTouches, numberOfTouches },
    manager,
  );
  await settle();
}

test('a stylus draws by its pressure past a resting palm, from the very edge', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const app = await renderApp('/tool/scribbler');
  await screen.findByTestId('canvas');
  layOut('canvas');
  await send('Down', { x: 300, y: 600, time: 0 });
  const pen = { id: 1, stylus: true };
  await send('Down', { ...pen, x: 1, pressure: 0.01, time: 20 }, 2);
  await send('Move', { ...pen, x: 100, pressure: 0.9, time: 60 }, 2);
  await send('Move', { x: 320, y: 640, time: 70 }, 2);
  await send('Up', { ...pen, x: 200, pressure: 0, time: 90 });
  expect(manager.fail).not.toHaveBeenCalled();
  await send('Up', { x: 320, y: 640, time: 100 }, 0);
  expect(manager.fail).toHaveBeenCalledTimes(1);

  const [{ spine }, ...others] = currentDrawing.scribble.get().sketch.content.get().marks.get(0);
  expect([others, drawnPaths().length]).toEqual([[], 1]);
  expect(spine.at(-1).r).toBeGreaterThan(spine[0].r * 3);

  if (Platform.OS === 'android') {
    const wentBack = () => !listening.mock.calls.some(([, handler]) => handler(undefined));
    expect(fakeHardware.claimEdges).toHaveBeenLastCalledWith(true);
    expect(wentBack()).toBe(false);
    await act(() => jest.advanceTimersByTimeAsync(2000));
    expect(wentBack()).toBe(true);
  } else {
    const screens = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen');
    expect(screens.at(-1).props.gestureEnabled).toBe(false);
  }

  fireEvent.press(screen.getByLabelText('Undo'));
  expect(drawnPaths()).toEqual([]);
  app.unmount();
  expect(fakeHardware.claimEdges.mock.lastCall).toEqual(
    Platform.OS === 'android' ? [false] : undefined,
  );
});

test('an ordinary touch of the stylus gives the set width; keys undo it, and the wheel zooms', async () => {
  const app = await renderApp('/tool/scribbler');
  await screen.findByTestId('canvas');
  layOut('canvas');
  const pen = { stylus: true, pressure: Platform.OS === 'ios' ? 0.25 : 0.5 };
  await send('Down', { ...pen, x: 100, time: 0 });
  await send('Up', { ...pen, x: 200, time: 50 }, 0);
  const drawing = currentDrawing.scribble.get();
  expect(drawing.sketch.content.get().marks.get(0)[0].spine[0].r).toBe(150);

  const { lastCall, results } = jest.mocked(watchKeys).mock;
  const [press, turn] = lastCall;
  act(() => press('undo'));
  expect(drawnPaths()).toEqual([]);
  jest.spyOn(View.prototype, 'measure').mockImplementation((give) => give(0, 0, 390, 800, 0, 44));
  act(() => turn({ x: 195, y: 444, dx: 0, dy: -350, shift: false }));
  app.unmount();
  expect(drawing.record().camera).toEqual({ x: 0, y: 0, zoom: 2 });
  expect(results.at(-1).value).toHaveBeenCalled();
});

test("a notebook shows its text, takes every sample of an event, and a pen's other end erases", async () => {
  const box = { left: 1000, top: 1000, right: 9000, bottom: 3000 };
  const add = [
    makeBlock({ kind: 'text', text: 'Agenda', lines: ['Agenda'] }, box, {
      order: 0,
      frame: 7,
      color: '#16171b',
    }),
  ];
  const { sketch } = await startDrawing('scribble', {
    pages: [{ id: 7, order: 0, width: 60_000, height: 80_000 }],
    add,
  });
  await renderApp('/tool/scribbler');
  await screen.findByTestId('canvas');
  layOut('canvas');
  expect(screen.getByText('Agenda', { includeHiddenElements: true })).toBeTruthy();

  const pen = { id: 0, stylus: true, pressure: 0.5 };
  const changedTouches = [
    { ...pen, x: 150, y: 400, time: 4 },
    { ...pen, x: 200, y: 300, time: 8 },
  ];
  await send('Down', { ...pen, x: 100, time: 0 });
  getByGestureTestId('paper').handlers.onTouchesMove({ changedTouches });
  await send('Up', { ...pen, x: 200, time: 9 }, 0);
  await send('Down', { ...pen, eraser: true, x: 150, y: 400, time: 900 });
  await send('Up', { ...pen, eraser: true, x: 150, y: 400, time: 950 }, 0);
  expect(sketch.content.get().marks.get(7)).toHaveLength(3);
});

test.each([
  ['paint', 1],
  ['stop-motion', 2],
])('a finger draws in %s', async (tool, copies) => {
  await renderApp(`/tool/${tool}`);
  await screen.findByTestId('canvas');
  layOut('page');
  layOut('canvas');
  await send('Down', { x: 100, time: 0 });
  await send('Up', { x: 200, time: 50 }, 0);
  expect(drawnPaths()).toHaveLength(copies);
});

test("the installed library sends each touch's own fields", () => {
  const library = path.dirname(require.resolve('react-native-gesture-handler/package.json'));
  const source = Platform.select({
    android: 'android/src/main/java/com/swmansion/gesturehandler/core/GestureHandler.kt',
    ios: 'apple/RNGestureHandlerPointerTracker.m',
  });
  expect(readFileSync(path.join(library, source), 'utf8')).toMatch(
    /"stylus".*\n.*"pressure".*\n.*"time"/,
  );
  expect(readFileSync(path.join(library, source), 'utf8')).toMatch(
    /getHistoricalX|coalescedTouchesForTouch/,
  );
});

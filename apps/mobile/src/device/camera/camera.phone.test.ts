import { Platform } from 'react-native';
import { nativeCamera, visionCamera } from '@/testing/camera';
import { holdCamera } from './hold';
import { openCamera } from './index';

const SETUP = { facing: 'back', preview: true, photos: true, frameSide: 640 } as const;
const settle = () => new Promise((resolve) => setTimeout(resolve));

test('frames come as RGBA or JPEG, timed in seconds, and all are freed', async () => {
  const camera = await openCamera(SETUP, jest.fn());
  nativeCamera.color = [200, 100, 50];
  nativeCamera.sendFrame(1);
  const grabs = Promise.all([
    camera.grabPixels({ side: 32 }),
    camera.grabPixels({ side: 8, middle: 0.05 }),
    camera.grabJpeg({ side: 320, quality: 0.6 }),
  ]);
  nativeCamera.sendFrame(12.5);
  const [whole, middle, jpeg] = await grabs;
  expect(whole).toMatchObject({ width: 24, height: 32, time: expect.closeTo(12.5) });
  expect([...whole.data.slice(-4)]).toEqual([200, 100, 50, 255]);
  expect(middle).toMatchObject({ width: 8, height: 8 });
  expect(jpeg).toMatchObject({ width: 240, height: 320 });
  expect(jpeg.bytes[2]).toBe(60);
  await settle();
  expect(nativeCamera.undisposed.size).toBe(0);

  const late = camera.grabPixels({ side: 8 }).catch((error) => error.message);
  await camera.close();
  expect(await late).toBe('The camera was closed.');
  expect(nativeCamera.session).toBeUndefined();
});

test('a frame that cannot be converted fails its grab, and is freed', async () => {
  const camera = await openCamera(SETUP, jest.fn());
  jest
    .spyOn(visionCamera.HybridFrameConverter, 'convertFrameToImage')
    .mockImplementationOnce(() => {
      throw new Error('Failed to copy CIImage into CGImage!');
    });
  const grab = camera.grabPixels({ side: 8 });
  nativeCamera.sendFrame(1);
  await expect(grab).rejects.toThrow(/CIImage/);
  expect(nativeCamera.undisposed.size).toBe(0);
  await camera.close();
});

test('it asks the camera only for what it can do', async () => {
  const camera = await openCamera({ ...SETUP, facing: 'front', preview: false }, jest.fn());
  await camera.setTorch(true);
  await camera.setZoom(50);
  expect(nativeCamera.session.controller).toMatchObject({ torchMode: 'off', zoom: 8 });
  expect(nativeCamera.session.outputs.map(({ output }) => output.kind)).not.toContain('preview');
  await camera.close();
});

test('the exposure comes live on iOS, and from a still that is not kept on Android', async () => {
  const camera = await openCamera({ ...SETUP, photos: false, metering: true }, jest.fn());
  function metered() {
    const result = camera.meterPixels({ side: 8 });
    nativeCamera.sendFrame(1);
    return result;
  }
  expect(await metered()).toMatchObject({
    height: 8,
    exposure: { iso: 100, seconds: 0.01, aperture: 1.8, onTarget: Platform.OS === 'ios' },
  });
  nativeCamera.exposure.iso = 3200;
  nativeCamera.tagsStills = false;
  expect((await metered()).exposure).toEqual(
    Platform.OS === 'ios' ? { iso: 3200, seconds: 0.01, aperture: 1.8, onTarget: false } : null,
  );
  await settle();
  expect(nativeCamera.undisposed.size).toBe(0);
  await camera.close();
});

test('holders take turns, and a fault or an early release frees the camera', async () => {
  const [first, second, third] = [0, 1, 2].map(() => ({ onOpen: jest.fn(), onFault: jest.fn() }));
  const releaseFirst = holdCamera(SETUP, first);
  await Promise.resolve();
  releaseFirst();
  holdCamera(SETUP, second);
  const releaseThird = holdCamera(SETUP, third);
  await settle();
  expect([first, second, third].map(({ onOpen }) => onOpen.mock.calls.length)).toEqual([0, 1, 0]);

  nativeCamera.session.fail(new Error('CAMERA_IN_USE'));
  await settle();
  expect(second.onFault.mock.calls[0][0].message).toMatch(/Close other apps/);
  expect(third.onOpen).toHaveBeenCalled();
  releaseThird();
  await settle();
  expect(nativeCamera.session).toBeUndefined();
});

test('a setting waits until the camera is really open', async () => {
  nativeCamera.opensLate = true;
  const camera = await openCamera(SETUP, jest.fn());
  const session = nativeCamera.sessions.at(-1);
  const lit = camera.setTorch(true);
  await settle();
  expect(session.controller.torchMode).toBe('off');
  session.open();
  await lit;
  expect(session.controller.torchMode).toBe('on');
  await camera.close();
});

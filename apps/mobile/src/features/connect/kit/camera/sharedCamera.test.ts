import { memorySource } from '@/testing/memory/files';
import { pairDevices } from '@/testing/meetings';
import { cctv } from '../../cctv/mode';
import { control, controlledCamera } from '../../control-device/controls';
import { controlDevice } from '../../control-device/mode';
import { FramePacer } from './framePacer';
import { RemoteCamera } from './remoteCamera';
import { SharedCamera } from './sharedCamera';
import * as events from './events';

jest.mock('@/ui/dialogs', () => ({}));
jest.mock('@/ui/notices', () => ({}));
jest.mock('@/device/sharing', () => ({}));

async function sharing(mode, torch = true) {
  const {
    host,
    guests: [guest],
    clock,
    settle,
  } = await pairDevices('Ann');
  const camera = {
    facing: 'back',
    abilities: { torch, otherFacing: true },
    setTorch: jest.fn(async () => {}),
    takePhoto: jest.fn(async () => ({
      ...memorySource('photo.jpg', 'jpeg'),
      discard: async () => {},
    })),
  };
  const viewer = host.open(mode, 'viewer');
  const told = [];
  viewer.on(events.cameraState, (state) => told.push(state));
  viewer.on(events.cameraFault, (fault) => told.push(fault));
  const shared = guest.open(mode, 'camera', (meeting) =>
    mode === cctv ? new SharedCamera(meeting, clock) : controlledCamera(meeting, clock),
  );
  await settle();
  shared.setCamera(camera);
  const press = async (action) => (viewer.send(control, { action }), settle());
  return { camera, shared, told, press, viewer, settle, clock };
}

test('the controller is told the real state of the torch', async () => {
  const { camera, shared, told, press } = await sharing(controlDevice);
  await press('torch');
  expect([camera.setTorch.mock.calls, told.at(-1).torch]).toEqual([[[true]], true]);
  await press('switch');
  expect(shared.state.get().facing).toBe('front');
});

test('a missing torch is explained on both phones', async () => {
  const { shared, told, press } = await sharing(controlDevice, false);
  await press('torch');
  expect([told.at(-1), shared.state.get().fault]).toEqual([
    { fault: 'no-torch' },
    expect.stringContaining('torch'),
  ]);
});

test('a picture that has stood still for 2 s is no longer shown as live', async () => {
  const { camera, shared, viewer, settle, clock } = await sharing(cctv);
  const remote = new RemoteCamera(viewer, clock);
  const grabJpeg = async () => ({ bytes: new Uint8Array(9), width: 4, height: 3 });
  await shared.sendFrame({ ...camera, grabJpeg }, new AbortController().signal);
  await settle();
  expect(remote.state.get().isFresh).toBe(true);
  await clock.pass(2000);
  expect(remote.state.get().isFresh).toBe(false);
});

test('a camera that fails ends the view', async () => {
  const { camera, shared, viewer, settle } = await sharing(cctv);
  const broken = { ...camera, grabJpeg: () => Promise.reject(new Error('Out of memory')) };
  await shared.sendFrame(broken, new AbortController().signal);
  await settle();
  expect(viewer.state.get().note).toBe('The camera on Ann stopped working.');
});

test('frames wait for the viewer, shrink on a slow link and grow on a quick one', () => {
  const pacer = new FramePacer();
  const first = pacer.order();
  pacer.sent(0);
  pacer.sent(0);
  expect([pacer.hasRoom(100), pacer.hasRoom(4000)]).toEqual([false, true]);
  const run = (frames, ms) => Array.from({ length: frames }, () => pacer.shown(pacer.sent(0), ms));
  run(30, 300);
  expect(pacer.order().side).toBeLessThan(first.side);
  run(400, 30);
  expect(pacer.order().quality).toBeGreaterThanOrEqual(first.quality);
});

test('Wi-Fi that hiccups each second costs no quality', () => {
  const pacer = new FramePacer();
  for (let frame = 0; frame < 300; frame++) pacer.shown(pacer.sent(0), frame % 25 < 2 ? 250 : 40);
  expect(pacer.order()).toEqual({ side: 640, quality: 0.75 });
});

test('a link that is slow for most frames, though not for three in a row, gets smaller ones', () => {
  const pacer = new FramePacer();
  const { quality } = pacer.order();
  for (let frame = 0; frame < 12; frame++) pacer.shown(pacer.sent(0), frame % 3 ? 160 : 100);
  expect(pacer.order().quality).toBeLessThan(quality);
});

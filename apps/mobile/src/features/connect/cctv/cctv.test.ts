import { readBattery } from '@/device/battery';
import { chime, soundAlarm } from '@/runtime/alarm';
import { pairDevices } from '@/testing/meetings';
import { memorySource } from '@/testing/memory/files';
import { frameOf, room } from '@/testing/scenes';
import { notify, notifyError } from '@/ui/notices';
import { control } from '../control-device/controls';
import { fakeLine } from '../kit/testing/fakeLine';
import { alertLog } from './alertLog';
import { NO_ALERTS, snapshot } from './events';
import { cctv } from './mode';
import { Monitor } from './monitor';
import { NoiseDetector } from './noise';
import { wantedAlerts, Watcher } from './watcher';

jest.mock('@/device/audio/system', () => ({}));
jest.mock('@/device/battery', () => ({ readBattery: jest.fn(async () => null) }));
jest.mock('@/device/sharing', () => ({ sharing: { saveToGallery: async () => {} } }));
jest.mock('@/ui/dialogs', () => ({}));
jest.mock('@/ui/notices', () => ({
  notify: jest.fn(),
  notifyError: jest.fn(),
  attempt: (work) => work(),
}));
jest.mock('@/runtime/alarm', () => ({
  chime: jest.fn(),
  soundAlarm: jest.fn(() => jest.fn()),
  keepAlarmReady: () => () => {},
}));

beforeEach(async () => {
  jest.clearAllMocks();
  alertLog.set([]);
  await wantedAlerts.set(NO_ALERTS);
});

async function watching() {
  const {
    world,
    host,
    guests: [nursery],
    clock,
    settle,
  } = await pairDevices('Nursery');
  const [here, there] = [fakeLine(), fakeLine()];
  const camera = {
    scene: room,
    works: true,
    facing: 'back',
    abilities: { torch: true, otherFacing: true },
    setTorch: jest.fn(),
    grabJpeg: async () => ({ bytes: new Uint8Array(9), width: 4, height: 3 }),
    grabPixels: async () => ({
      ...frameOf((x, y) => camera.scene(x, y)),
      time: clock.now() / 1000,
    }),
    takePhoto: async () => ({ ...memorySource('photo.jpg', 'jpeg'), discard: async () => {} }),
  };
  const watch = () =>
    host.open(cctv, 'viewer', (meeting) => ({
      viewing: meeting,
      watcher: new Watcher(meeting, clock, here.open),
    }));
  const { watcher, viewing } = watch();
  const [monitor, sharing] = nursery.open(cctv, 'camera', (meeting) => [
    new Monitor(meeting, clock, there.open),
    meeting,
  ]);
  monitor.shared.setCamera(camera);
  const run = async () => {
    if (camera.works) await monitor.lookForMovement(camera);
    if (camera.works) await monitor.shared.sendFrame(camera, new AbortController().signal);
    clock.after(500, run);
  };
  await settle();
  void run();
  const outage = async (ms, meanwhile = () => {}) => {
    world.wifi.switchOff();
    meanwhile();
    await clock.pass(ms);
    world.wifi.switchOn();
  };
  return { clock, settle, camera, monitor, sharing, watcher, viewing, watch, here, there, outage };
}

test('there is sound only once the owner allows it, and talk-back only while the button is held', async () => {
  const { monitor, watcher, here, there, settle } = await watching();
  watcher.own.update({ talking: true });
  await settle();
  expect([there.microphoneOn, here.microphoneOn]).toEqual([false, false]);
  await monitor.shareSound(true);
  await settle();
  there.say(1);
  here.say(2);
  watcher.own.update({ talking: false });
  here.say(3);
  await settle();
  expect([here.heard, there.heard, here.microphoneOn]).toEqual([[1], [2], false]);
  void monitor.shareSound(false);
  there.say(4);
  await settle();
  expect([there.closed, here.closed, here.heard]).toEqual([true, true, [1]]);
});

test('a phone call at the camera stops only its sound, which is said, and comes back', async () => {
  const { monitor, watcher, there, clock, settle } = await watching();
  await monitor.shareSound(true);
  there.interrupt();
  await settle();
  expect(notify).toHaveBeenCalledWith('The sound from Nursery has stopped');
  await clock.pass(3100);
  expect(watcher.status.get().sound).toBe('on');
});

test('a watcher cannot work the torch or the other camera', async () => {
  const { camera, monitor, viewing, settle } = await watching();
  for (const action of ['torch', 'switch']) viewing.send(control, { action });
  await settle();
  expect([camera.setTorch.mock.calls, monitor.shared.state.get().facing]).toEqual([[], 'back']);
});

test.each([
  ['the Wi-Fi goes', ({ outage }) => outage(11_500)],
  ['the camera hangs', ({ camera, clock }) => ((camera.works = false), clock.pass(11_500))],
  ['it is stopped while nobody looks', ({ sharing, settle }) => (sharing.end(), settle())],
])('one alarm sounds within 12 s when %s', async (_how, lose) => {
  const scene = await watching();
  await scene.clock.pass(30_000);
  await scene.outage(3000);
  await scene.clock.pass(12_000);
  expect(soundAlarm).not.toHaveBeenCalled();
  await lose(scene);
  expect(soundAlarm).toHaveBeenCalledTimes(1);
  expect(jest.mocked(soundAlarm).mock.results[0].value).not.toHaveBeenCalled();
});

test('a watcher who may come and go is back after a long outage, or a Stop of its own', async () => {
  const { monitor, sharing, watcher, viewing, watch, outage, clock, settle } = await watching();
  monitor.letWatcherReturn(true);
  await settle();
  await outage(200_000, () => watcher.remote.askForPhoto(snapshot, {}));
  await clock.pass(15_000);
  expect(watcher.remote.state.get()).toMatchObject({ isFresh: true, photosDue: 0 });
  expect(notify).toHaveBeenCalledWith('Photo saved');
  expect(jest.mocked(soundAlarm).mock.results[0].value).toHaveBeenCalled();

  viewing.end();
  await clock.pass(20_000);
  expect(sharing.state.get()).toMatchObject({ members: [], returning: 'Host', ended: false });
  const again = watch();
  await clock.pass(5000);
  expect([
    again.watcher.remote.state.get().isFresh,
    jest.mocked(soundAlarm).mock.calls.length,
  ]).toEqual([true, 1]);

  sharing.end();
  await settle();
  const unasked = watch().viewing;
  await settle();
  expect(unasked.state.get()).toMatchObject({ members: [], awaited: ['Nursery'] });
});

test('a snapshot asked for in an outage arrives, or the watcher is told why not', async () => {
  const { watcher, outage, clock } = await watching();
  const ask = () => watcher.remote.askForPhoto(snapshot, {});
  await outage(3000, ask);
  await clock.pass(8000);
  expect(notify).toHaveBeenCalledWith('Photo saved');
  await outage(20_000, ask);
  expect(jest.mocked(notifyError).mock.calls).toMatchObject([
    [{ message: expect.stringMatching('No photo came') }],
  ]);
});

test('movement alerts once it is wanted, with a snapshot, and not again at once', async () => {
  const { camera, clock } = await watching();
  const walkBy = async () => {
    camera.scene = (x, y) => (x < 24 && y < 24 ? 250 : room(x, y));
    await clock.pass(3000);
    camera.scene = room;
    await clock.pass(3000);
  };
  await walkBy();
  await wantedAlerts.set({ ...NO_ALERTS, movement: true });
  await clock.pass(8000);
  expect(chime).not.toHaveBeenCalled();
  await walkBy();
  expect(alertLog.get()).toMatchObject([{ cause: 'movement', picture: { size: 9 } }]);
  expect(chime).toHaveBeenCalledTimes(1);
});

test('a low battery is shown, and said once', async () => {
  const { watcher, clock } = await watching();
  jest.mocked(readBattery).mockResolvedValue({ percent: 12, pluggedIn: false });
  await clock.pass(35_000);
  expect([watcher.status.get().battery.percent, jest.mocked(notify).mock.calls]).toEqual([
    12,
    [['The battery of Nursery is low']],
  ]);
});

test.each([
  ['a cry', 3000, 1, 0.6, true],
  ['a murmur', 100, 1, 0.6, false],
  ['a murmur', 100, 1, 1, true],
  ['a loud click', 30_000, 0.04, 1, false],
])(
  '%s of amplitude %i for %f s, at a sensitivity of %f: %s',
  (_sound, amplitude, seconds, sensitivity, isNoise) => {
    const detector = new NoiseDetector();
    const heard = Array.from({ length: 150 }, (_, frame) => {
      const level = frame >= 10 && frame < 10 + seconds * 50 ? amplitude : 5;
      return detector.hears(
        Int16Array.from({ length: 320 }, (_, at) => level * Math.sin((at * Math.PI) / 16)),
        sensitivity,
      );
    });
    expect(heard.includes(true)).toBe(isNoise);
  },
);

import { files } from '@/device/files';
import { frameOf, room } from '@/testing/scenes';
import { createWatcher } from './watcher';

const thingAt = (left) =>
  frameOf((x, y) => (x >= left && x < left + 16 && y < 16 ? 250 : room(x, y)));

test('the watcher lets the phone settle, pauses between shots, and stops on low storage', async () => {
  let time = 0;
  const camera = {
    grabPixels: async () => ({ ...thingAt((time * 40) % 40), time: (time += 0.25) }),
    takePhoto: async () => time,
  };
  const look = createWatcher();
  const shots = [];
  while (time < 9) shots.push(await look(camera, 0.6));
  expect(shots.filter(Boolean)).toEqual([2.25, 5.25, 8.25]);

  jest.spyOn(files, 'freeBytes').mockResolvedValue(50e6);
  time += 3;
  await expect(look(camera, 0.6)).rejects.toThrow(/storage is low/);
});

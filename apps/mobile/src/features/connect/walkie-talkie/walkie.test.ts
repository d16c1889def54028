import { pairDevices } from '@/testing/meetings';
import { fakeLine } from '../kit/testing/fakeLine';
import { walkieTalkie } from './mode';
import { Walkie } from './walkie';

jest.mock('@/device/audio/system', () => ({}));

async function onAir() {
  const { host, guests, clock, settle } = await pairDevices('Ann', 'Ben');
  const phones = [host, ...guests].map((phone) => {
    const line = fakeLine();
    return {
      line,
      walkie: phone.open(
        walkieTalkie,
        'member',
        (meeting) => new Walkie(meeting, line.open, clock, 'Host'),
      ),
    };
  });
  await settle();
  return { phones, settle, clock };
}

test('a guest is heard by everyone, from just before the press until just after the release', async () => {
  const {
    phones: [host, ann, ben],
    settle,
  } = await onAir();
  ann.line.say(1, 2, 3);
  ann.walkie.press();
  ann.line.say(4);
  await settle();
  expect([host, ben].map(({ walkie }) => walkie.state.get().talker)).toEqual(['Ann', 'Ann']);
  ann.walkie.release();
  ann.line.say(...Array(12).fill(5), 6);
  await settle();
  for (const { line } of [host, ben]) expect(line.heard).toEqual([2, 3, 4, ...Array(12).fill(5)]);
  expect([ann.line.heard, ben.walkie.state.get().talker]).toEqual([[], null]);
});

test('of two who press together one talks, and a talker who falls silent frees the channel', async () => {
  const {
    phones: [host, ann, ben],
    settle,
    clock,
  } = await onAir();
  for (const [index, { walkie, line }] of [ann, ben].entries()) {
    walkie.press();
    line.say(index + 1);
  }
  await settle();
  expect(host.line.heard).toEqual([1]);
  expect(ben.walkie.state.get()).toMatchObject({ talking: false, talker: 'Ann' });
  await clock.pass(1100);
  expect(host.walkie.state.get().talker).toBeNull();
});

test('a reply begun while the last talker trails off is heard once the channel is free', async () => {
  const {
    phones: [host, ann, ben],
    settle,
  } = await onAir();
  ann.walkie.press();
  ann.line.say(1);
  ann.walkie.release();
  await settle();
  ben.walkie.press();
  ben.line.say(2, 3, 4, 5);
  ann.line.say(...Array(12).fill(1));
  await settle();
  ben.line.say(6);
  await settle();
  expect([ann.line.heard, host.walkie.state.get().talker]).toEqual([[2, 3, 4, 5, 6], 'Ben']);
});

test('out of view the microphone is off and the turn is given up, but others are still heard', async () => {
  const {
    phones: [host, ann],
    settle,
  } = await onAir();
  host.walkie.press();
  host.line.say(1);
  host.walkie.setInView(false);
  await settle();
  expect([host.line.microphoneOn, ann.walkie.state.get().talker]).toEqual([false, null]);
  ann.walkie.press();
  ann.line.say(2);
  host.walkie.setInView(true);
  await settle();
  expect([host.line.microphoneOn, host.line.heard]).toEqual([true, [2]]);
});

import { pairDevices } from '@/testing/meetings';
import { fakeLine } from '../kit/testing/fakeLine';
import { Call } from './call';
import { wifiCall } from './mode';

jest.mock('@/device/audio/system', () => ({}));

async function calling() {
  const {
    world,
    host,
    guests: [guest],
    settle,
  } = await pairDevices('Ann');
  const join = (phone) => {
    const line = fakeLine();
    return phone.open(wifiCall, 'member', (meeting) => ({
      line,
      meeting,
      call: new Call(meeting, line.open),
    }));
  };
  const caller = join(host);
  await settle();
  expect(caller.line.microphoneOn).toBe(false);
  const callee = join(guest);
  await settle();
  return { world, caller, callee, settle };
}

test('sound goes both ways, and mute sends none at all', async () => {
  const { world, caller, callee, settle } = await calling();
  caller.line.say(1, 2);
  callee.line.say(3);
  await caller.call.setMuted(true);
  await settle();
  const carried = world.wifi.bytesCarried;
  caller.line.say(4, 5);
  await settle();
  expect([callee.line.heard, caller.line.heard]).toEqual([[1, 2], [3]]);
  expect([caller.line.microphoneOn, callee.call.state.get().otherMuted]).toEqual([false, true]);
  expect(world.wifi.bytesCarried - carried).toBeLessThan(640);
});

test('a phone call ends it with a message at both ends, and frees both microphones', async () => {
  const { caller, callee, settle } = await calling();
  callee.line.interrupt();
  await settle();
  expect(callee.meeting.state.get().note).toBe('A call or another app took over the sound.');
  expect(caller.meeting.state.get().note).toBe('A call or another app took over the sound on Ann.');
  expect([caller.line.closed, callee.line.closed]).toEqual([true, true]);
});

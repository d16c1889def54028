import { World } from '@toolkit/link/testing/world';
import { store } from '@/core/store';
import { linkAtom } from '../state';
import { unsentTexts } from './journal.records';
import { noteConnectedPeers, send } from './sending';
import { listedTransfersAtom, outboxAtom } from './state';
import { resumeTexts } from './texts';

jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('@/ui/dialogs', () => ({}));
jest.mock('@/device/haptics', () => ({}));
jest.mock('@/device/received', () => ({}));
jest.mock('../../share', () => ({}));
jest.mock('../../navigation', () => ({}));

let world, sender, receiver, heard;
const rows = () => store.get(listedTransfersAtom);
const type = (text) => send({ files: [], texts: [text] });

async function launch(device) {
  sender = device;
  store.set(listedTransfersAtom, []);
  store.set(linkAtom, device.link);
  noteConnectedPeers(device.link);
  await resumeTexts(device.link);
}

beforeEach(async () => {
  [world, heard] = [new World(), []];
  await unsentTexts.removeAll((await unsentTexts.all()).map(({ id }) => id));
  await launch(world.device('Ann'));
  receiver = world.device('Ben');
  await world.connect(receiver, sender);
  receiver.kill();
  await world.clock.pass(20_000);
});

async function receiverReturns() {
  receiver = world.restart(receiver);
  receiver.link.texts.onReceived(({ text }) => heard.push(text));
  await world.clock.pass(30_000);
}

test('texts typed in an outage outlast a restart and arrive in order, unless cancelled', async () => {
  for (const text of ['one', 'oops', 'two']) await type(text);
  await world.clock.pass(10);
  await launch(world.restart(sender));
  expect(sender.link.texts.withdraw(receiver.link.deviceId, rows()[1].id)).toBe(true);
  await receiverReturns();
  expect(heard).toEqual(['one', 'two']);
  expect(rows()).toMatchObject([{ state: 'done' }, { state: 'done' }]);
  expect(await unsentTexts.all()).toEqual([]);
});

test('a text that failed is kept, and does not go unasked in a later session', async () => {
  await type('late');
  await world.clock.settle(sender.link.leave());
  await receiverReturns();
  await world.connect(receiver, sender);
  await launch(world.restart(sender));
  await world.clock.pass(5000);
  expect([heard, rows()]).toMatchObject([[], [{ text: 'late', state: 'failed' }]]);
});

test('a new text is not meant for a peer of the last launch that has not come back', async () => {
  await launch(world.restart(sender));
  await world.clock.pass(20_000);
  await type('for someone else');
  await receiverReturns();
  expect([heard, store.get(outboxAtom).texts]).toEqual([[], ['for someone else']]);
});

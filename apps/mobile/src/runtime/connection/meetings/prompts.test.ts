import { store } from '@/core/store';
import { musicGroup } from '@/features/connect/music-group/mode';
import { wifiCall } from '@/features/connect/wifi-call/mode';
import { pairDevices } from '@/testing/meetings';
import { askToConfirm, questionsAtom } from '@/ui/dialogs';
import { urgentAtom } from '@/ui/dialogs/urgent';
import { activitiesAtom } from '../../activities';
import { askAboutInvites } from './prompts';
import { acceptedInviteAtom, liveModeWarning } from './state';

jest.mock('react-native', () => ({ Vibration: { vibrate: () => {} } }));
jest.mock('expo-router', () => ({ router: { push: () => {} } }));
jest.mock('@/device/audio/output', () => ({}));
jest.mock('@/device/audio/tones', () => ({ beep: () => {} }));
jest.mock('@/device/haptics', () => ({ haptic: () => {} }));
jest.mock('@/ui/notices', () => ({ attempt: (work) => work() }));
jest.mock('./hardware', () => ({
  missingHardware: () => undefined,
  ensureHardware: async () => true,
}));

test('a call rings past an open question, names the music that it would end, and is shown if missed', async () => {
  const {
    host,
    guests: [ann],
    clock,
    settle,
  } = await pairDevices('Ann');
  askAboutInvites(host.coordinator);
  const music = host.open(musicGroup, 'member', undefined, []);
  void askToConfirm({ title: 'Delete?', confirm: 'Delete' });
  expect(liveModeWarning()).toBe('Music group will end.');

  ann.open(wifiCall);
  await settle();
  expect(store.get(urgentAtom)).toMatchObject([
    {
      title: 'Ann is calling',
      message: expect.stringContaining('Music group will end.'),
      confirm: 'End and accept',
    },
  ]);
  await clock.pass(46_000);
  expect([store.get(urgentAtom), music.state.get().ended]).toEqual([[], false]);
  expect(store.get(activitiesAtom)).toMatchObject([
    { label: expect.stringMatching(/^Missed call from Ann/) },
  ]);

  ann.open(wifiCall);
  await settle();
  store.get(urgentAtom)[0].answer(true);
  await settle();
  expect([store.get(acceptedInviteAtom).peerName, store.get(questionsAtom).length]).toEqual([
    'Ann',
    1,
  ]);
});

import { Platform } from 'react-native';
import { permissions } from '@/device/permissions';
import { recordingNotice } from '@/testing/audio';
import { holdMicrophoneService } from './service';

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const settle = () => jest.advanceTimersByTimeAsync(0);

beforeAll(() => {
  jest.useFakeTimers();
  permissions.isGranted = async () => false;
  permissions.request = jest.fn(async () => true);
});

test('Android is asked once to show the notice, which is then posted again', async () => {
  for (let call = 0; call < 2; call++) {
    const release = holdMicrophoneService({ title: 'Call', button: 'End', onPress: jest.fn() });
    await settle();
    release();
    await settle();
  }
  const android = Platform.OS === 'android';
  expect(jest.mocked(permissions.request).mock.calls).toEqual(android ? [['notifications']] : []);
  expect(recordingNotice.show).toHaveBeenCalledTimes(android ? 3 : 0);
  expect(recordingNotice.shown).toBeNull();
});

onAndroid(
  'a call keeps the service when a recording ends, and its one button ends it',
  async () => {
    const hangUp = jest.fn();
    const stopRecording = holdMicrophoneService({ title: 'Memo', button: 'Pause', onPress() {} });
    holdMicrophoneService({ title: 'Call', button: 'End', onPress: hangUp });
    stopRecording();
    await settle();
    expect([recordingNotice.shown.title, recordingNotice.buttons()]).toEqual(['Call', ['End']]);
    recordingNotice.press('End');
    expect(hangUp).toHaveBeenCalledTimes(1);
  },
);

import { Platform } from 'react-native';
import { screenRecorder } from '@/testing/screenRecorder';
import { screenCapture } from '.';

test('an unfinished video is cleared on Android, and left to the broadcast on iOS', async () => {
  screenRecorder.unplayable = true;
  expect(await screenCapture.recover('tmp/video.mp4')).toBeNull();
  expect(screenRecorder.unplayable).toBe(Platform.OS === 'ios');
});

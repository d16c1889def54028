import { Platform } from 'react-native';
import { RecordingNotificationManager as notification } from 'react-native-audio-api';
import { oneAtATime } from '@/core/async';
import { askToShowServiceNotices } from '@/device/permissions/serviceNotices';
import { report } from '@/device/report';
import type { HoldMicrophoneService, MicrophoneNotice } from './types';

/** Android has one such notice, which shows the newest. */
let notices: MicrophoneNotice[] = [];
const inTurn = oneAtATime();

function showNewest(): Promise<void> {
  const notice = notices.at(-1);
  if (!notice) return notification.hide();
  // The library's Pause acts on its own recorder. With none running, it would only end the service.
  const pauses = notice.button === 'Pause';
  return notification.show({
    title: notice.title,
    contentText: 'The microphone works with the screen off.',
    paused: false,
    // Our patch leaves out a button with no title.
    pauseActionTitle: pauses ? notice.button : '',
    showStopAction: !pauses,
    stopActionTitle: notice.button,
  });
}

const update = (): void => void inTurn(showNewest).catch(report);

export const holdMicrophoneService: HoldMicrophoneService = (notice) => {
  if (Platform.OS !== 'android') return () => undefined;
  const pressing = notification.addEventListener(
    notice.button === 'Pause' ? 'recordingNotificationPause' : 'recordingNotificationStop',
    () => notice.onPress(),
  );
  notices = [...notices, notice];
  update();
  askToShowServiceNotices().then((granted) => granted && update(), report);
  return () => {
    pressing.remove();
    notices = notices.filter((other) => other !== notice);
    update();
  };
};

import type { Clock } from '@toolkit/link';
import { ObservableValue } from '@toolkit/link/observable';
import type { OpenVoice } from '@/device/audio/voice/types';
import { report } from '@/device/report';
import { definePreference } from '@/records/preferences';
import { chime, keepAlarmReady, soundAlarm } from '@/runtime/alarm';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { notify } from '@/ui/notices';
import { RemoteCamera } from '../kit/camera/remoteCamera';
import { frame } from '../kit/camera/events';
import { CAUSE_NAMES, logAlert } from './alertLog';
import * as events from './events';
import { Intercom } from './intercom';

export const wantedAlerts = definePreference(
  'cctv.alerts',
  events.alertSettings.schema,
  events.NO_ALERTS,
);

/** Longer than a Wi-Fi hiccup with its redial. */
const LOST_AFTER_MS = 10_000;
const LOW_PERCENT = 15;

export const isBatteryLow = ({ battery }: events.CameraStatus): boolean =>
  battery !== null && !battery.pluggedIn && battery.percent <= LOW_PERCENT;

/** The watcher's end of CCTV. It runs on while its screen is closed, or the display is off. */
export class Watcher {
  readonly remote: RemoteCamera;
  readonly intercom: Intercom;
  readonly status = new ObservableValue(events.FIRST_STATUS);
  readonly own = new ObservableValue({ listening: true, talking: false });
  private inView = false;
  private cancelWatchdog?: () => void;
  private silenceAlarm?: () => void;

  constructor(
    private readonly meeting: Meeting,
    private readonly clock: Clock,
    open: OpenVoice,
  ) {
    this.remote = new RemoteCamera(meeting, clock);
    this.intercom = new Intercom(meeting, clock, open, {
      onPaused: () => this.own.set({ listening: false, talking: false }),
      mayRetry: () => this.inView,
    });
    this.own.subscribe(() => this.applySound());
    this.intercom.fault.subscribe(() => {
      if (this.intercom.fault.get() && !this.inView)
        this.alert('Open CCTV to hear the camera again');
    });

    const tellSettings = (): void => meeting.send(events.alertSettings, wantedAlerts.get());
    meeting.onEnd(wantedAlerts.subscribe(tellSettings));
    meeting.onJoin((peer) => {
      tellSettings();
      this.expectFrame(peer.status.get().name);
      meeting.onEnd(keepAlarmReady());
    });
    meeting.on(frame, (_frame, _bytes, peer) => this.expectFrame(peer.status.get().name));
    meeting.on(events.status, (status, _, peer) => this.onStatus(status, peer.status.get().name));
    meeting.on(events.alert, ({ cause, at }, jpeg, peer) => {
      this.alert(`${CAUSE_NAMES[cause]} at ${peer.status.get().name}`);
      logAlert(cause, at, jpeg).catch(report);
    });
    meeting.onLeave((_, reason) => {
      // Someone who has the picture in front of them needs no siren for a Stop.
      if (reason === 'left' && this.inView) chime();
      else this.raiseAlarm(meeting.state.get().note ?? '');
    });
    meeting.onEnd(() => this.cancelWatchdog?.());
  }

  /** Out of view nobody holds the button. */
  setInView(inView: boolean): void {
    this.inView = inView;
    if (!inView) this.own.update({ talking: false });
  }

  /** Frames are the proof of life, since the link also stays up for an app that has lost its camera. */
  private expectFrame(name: string): void {
    this.silenceAlarm?.();
    this.silenceAlarm = undefined;
    this.cancelWatchdog?.();
    this.cancelWatchdog = this.clock.after(LOST_AFTER_MS, () =>
      this.raiseAlarm(`No picture is coming from ${name}.`),
    );
  }

  /** Once for each loss. It outlasts the meeting. */
  private raiseAlarm(message: string): void {
    this.silenceAlarm ??= soundAlarm({
      icon: 'videocam-off',
      title: 'The camera is lost',
      message,
    });
  }

  private alert(words: string): void {
    chime();
    notify(words);
  }

  private onStatus(status: events.CameraStatus, name: string): void {
    const before = this.status.get();
    this.status.set(status);
    this.meeting.outlastsOutage = status.mayReturn;
    if (status.sound !== before.sound) this.applySound();
    if (before.sound === 'on' && status.sound !== 'on')
      this.alert(`The sound from ${name} has stopped`);
    if (isBatteryLow(status) && !isBatteryLow(before)) this.alert(`The battery of ${name} is low`);
  }

  private applySound(): void {
    const { listening, talking } = this.own.get();
    const use = talking ? 'both' : listening ? 'speaker' : 'off';
    void this.intercom.set(this.status.get().sound === 'on' ? use : 'off');
  }
}

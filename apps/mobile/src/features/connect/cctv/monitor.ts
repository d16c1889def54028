import type { Clock } from '@toolkit/link';
import { ObservableValue } from '@toolkit/link/observable';
import { MOTION_FRAME_SIDE, MotionDetector } from '@/core/images/motion';
import type { OpenVoice } from '@/device/audio/voice/types';
import { readBattery } from '@/device/battery';
import type { Camera } from '@/device/camera/types';
import { report } from '@/device/report';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { FRAME_SIDE } from '../kit/camera/framePacer';
import { SharedCamera } from '../kit/camera/sharedCamera';
import * as events from './events';
import { Intercom } from './intercom';
import { NoiseDetector } from './noise';

const BATTERY_EVERY_MS = 10_000;
/** For each cause. */
const BETWEEN_ALERTS_MS = 15_000;
/** For the watcher's own voice to die away in the room. */
const ECHO_MS = 1000;
const ALERT_PICTURE = { side: FRAME_SIDE, quality: 0.7 };

/** The camera's end of CCTV: its picture, sound and battery, and the search for noise and movement. */
export class Monitor {
  readonly shared: SharedCamera;
  readonly intercom: Intercom;
  readonly status = new ObservableValue(events.FIRST_STATUS);
  private settings = events.NO_ALERTS;
  private readonly noise = new NoiseDetector();
  private motion?: { camera: Camera; detector: MotionDetector };
  private readonly quietUntil = { noise: 0, movement: 0 };
  private cancelBattery?: () => void;

  constructor(
    private readonly meeting: Meeting,
    private readonly clock: Clock,
    open: OpenVoice,
  ) {
    this.shared = new SharedCamera(meeting, clock);
    this.intercom = new Intercom(meeting, clock, open, {
      onSound: (samples) => this.listenForNoise(samples),
      pictureBytes: () => this.shared.bytesInFlight,
      onPaused: () => void this.shareSound(false),
      mayRetry: () => this.shared.camera !== null,
    });
    this.intercom.fault.subscribe(() => {
      if (this.status.get().sound !== 'off')
        this.status.update({ sound: this.intercom.fault.get() ? 'failed' : 'on' });
    });
    const tellStatus = (): void => meeting.send(events.status, this.status.get());
    this.status.subscribe(tellStatus);
    meeting.onJoin(tellStatus);
    meeting.onLeave(() => (this.settings = events.NO_ALERTS));
    meeting.on(events.snapshot, () => this.shared.queuePhoto());
    meeting.on(events.alertSettings, (settings) => (this.settings = settings));
    meeting.on(events.sound, () => {
      this.quietUntil.noise = Math.max(this.quietUntil.noise, clock.now() + ECHO_MS);
    });
    meeting.onEnd(() => this.cancelBattery?.());
    this.followBattery();
  }

  /** The caller has the microphone permission. */
  shareSound(on: boolean): Promise<void> {
    this.status.update({ sound: on ? 'on' : 'off' });
    return this.intercom.set(on ? 'both' : 'off');
  }

  letWatcherReturn(mayReturn: boolean): void {
    this.meeting.letReturn((mayReturn && this.meeting.members()[0]) || null);
    this.status.update({ mayReturn });
  }

  /** Call it a few times a second. */
  async lookForMovement(camera: Camera): Promise<void> {
    if (!this.settings.movement) return (this.motion = undefined);
    if (this.motion?.camera !== camera) this.motion = { camera, detector: new MotionDetector() };
    const { detector } = this.motion;
    const frame = await camera.grabPixels({ side: MOTION_FRAME_SIDE });
    if (detector.sees(frame, this.settings.sensitivity / 100)) await this.alert('movement');
  }

  private listenForNoise(samples: Int16Array): void {
    const { noise, sensitivity } = this.settings;
    if (noise && this.noise.hears(samples, sensitivity / 100)) void this.alert('noise');
  }

  private async alert(cause: events.AlertCause): Promise<void> {
    if (this.clock.now() < this.quietUntil[cause]) return;
    this.quietUntil[cause] = this.clock.now() + BETWEEN_ALERTS_MS;
    const at = Date.now();
    // The alert matters more than its picture.
    const picture = await this.shared.camera?.grabJpeg(ALERT_PICTURE).catch(() => undefined);
    this.meeting.send(events.alert, { cause, at }, picture?.bytes);
  }

  private followBattery(): void {
    this.cancelBattery = this.clock.after(BATTERY_EVERY_MS, () => this.followBattery());
    readBattery().then((battery) => this.status.update({ battery }), report);
  }
}

import type { Clock } from '@toolkit/link';
import { pause } from '@toolkit/link/clock';
import type { Camera, Facing } from '@/device/camera/types';
import { report } from '@/device/report';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { fileStamp } from '@/core/dates';
import { ObservableValue } from '@toolkit/link/observable';
import { FramePacer, MOST_IN_FLIGHT } from './framePacer';
import * as events from './events';

export const PHOTO_PURPOSE = 'photo';
const ROOM_CHECK_MS = 500;
/** While nobody looks, frames only show that the camera is alive. */
const UNSEEN_PAUSE_MS = 1000;

/** The camera's end of CCTV and Control device. Its screen holds the camera, and passes it here. */
export class SharedCamera {
  readonly state = new ObservableValue<{ facing: Facing; torch: boolean; fault: string | null }>({
    facing: 'back',
    torch: false,
    fault: null,
  });
  camera: Camera | null = null;
  private readonly pacer = new FramePacer();
  private isSeen = true;
  private frameBytes = 0;
  private onRoom?: () => void;
  private photos = Promise.resolve();

  constructor(
    private readonly meeting: Meeting,
    private readonly clock: Clock,
  ) {
    meeting.onJoin(() => this.tellState());
    meeting.on(events.frameAck, ({ sequence, seen }) => {
      this.isSeen = seen;
      this.pacer.shown(sequence, clock.now());
      this.onRoom?.();
    });
  }

  /** The most that its frames add to the viewer's backlog. */
  get bytesInFlight(): number {
    return MOST_IN_FLIGHT * this.frameBytes;
  }

  /** Null while the camera is closed, which also puts out its torch. */
  setCamera(camera: Camera | null): void {
    this.camera = camera;
    this.state.update({ torch: false });
    this.tellState();
  }

  switchFacing(): void {
    if (this.camera?.abilities.otherFacing)
      this.state.update({ facing: this.camera.facing === 'back' ? 'front' : 'back' });
  }

  /** Waits for room before it grabs, so that what is sent is always the newest frame. */
  async sendFrame(camera: Camera, signal: AbortSignal): Promise<void> {
    if (!this.isSeen) await pause(this.clock, UNSEEN_PAUSE_MS);
    while (!this.pacer.hasRoom(this.clock.now()) && !signal.aborted) {
      await new Promise<void>((resolve) => {
        const cancel = this.clock.after(ROOM_CHECK_MS, resolve);
        this.onRoom = () => resolve(cancel());
      });
    }
    if (signal.aborted) return;
    const frame = await camera.grabJpeg(this.pacer.order()).catch((error: unknown) => {
      if (signal.aborted) return;
      report(error);
      this.meeting.end('failed', 'The camera stopped working.');
    });
    if (!frame) return;
    const { bytes, width, height } = frame;
    const sequence = this.pacer.sent(this.clock.now());
    this.frameBytes = bytes.length;
    this.meeting.send(events.frame, { sequence, width, height }, bytes);
  }

  private tellState(): void {
    const { camera } = this;
    const { facing, torch } = this.state.get();
    this.meeting.send(events.cameraState, {
      ready: camera !== null,
      facing: camera?.facing ?? facing,
      torch,
      hasTorch: camera?.abilities.torch ?? false,
      canSwitch: camera?.abilities.otherFacing ?? false,
    });
  }

  async toggleTorch(): Promise<void> {
    const { camera } = this;
    const torch = !this.state.get().torch;
    const lit =
      camera?.abilities.torch &&
      (await camera.setTorch(torch).then(
        () => true,
        () => false,
      ));
    if (!lit) {
      this.state.update({
        fault: 'The other phone asked for the torch, but this camera has none that works.',
      });
      return this.meeting.send(events.cameraFault, { fault: 'no-torch' });
    }
    if (camera === this.camera) this.state.update({ torch, fault: null });
    this.tellState();
  }

  queuePhoto(): void {
    this.photos = this.photos
      .then(() => this.sendPhoto())
      .catch((error: unknown) => {
        report(error);
        this.state.update({ fault: 'The photo could not be taken.' });
        this.meeting.send(events.cameraFault, { fault: 'photo-failed' });
      });
  }

  private async sendPhoto(): Promise<void> {
    const [viewer] = this.meeting.members();
    if (!viewer) return;
    if (!this.camera) throw new Error('The camera is closed.');
    const photo = await this.camera.takePhoto();
    const { transfers } = this.meeting.link;
    const source = { ...photo, name: `Photo ${fileStamp(Date.now())}.jpg` };
    const ids = transfers.send(viewer.id, [source], { purpose: PHOTO_PURPOSE });
    this.state.update({ fault: null });
    const stop = transfers.onSettled(({ id }) => {
      if (!ids.includes(id)) return;
      stop();
      photo.discard().catch(report);
    });
  }
}

import type { Clock } from '@toolkit/link';
import type { Camera, Facing } from '@/device/camera/types';
import { report } from '@/device/report';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { fileStamp } from '@/core/dates';
import { ObservableValue } from '@toolkit/link/observable';
import { FramePacer } from './framePacer';
import * as events from './events';

export const PHOTO_PURPOSE = 'photo';
const ROOM_CHECK_MS = 500;

/** The camera's end of CCTV and Control device. Its screen holds the camera, and passes it here. */
export class SharedCamera {
  readonly state = new ObservableValue<{ facing: Facing; torch: boolean; fault: string | null }>({
    facing: 'back',
    torch: false,
    fault: null,
  });
  private readonly pacer = new FramePacer();
  private camera: Camera | null = null;
  private onRoom?: () => void;
  private photos = Promise.resolve();

  constructor(
    private readonly meeting: Meeting,
    private readonly clock: Clock,
  ) {
    meeting.onSync(() => this.tellState());
    meeting.on(events.snapshot, () => this.queuePhoto());
    meeting.on(events.frameAck, ({ sequence }) => {
      this.pacer.shown(sequence, clock.now());
      this.onRoom?.();
    });
    // Accepting CCTV shares the picture only, not the other camera or the torch.
    if (meeting.mode.id !== 'control-device') return;
    meeting.on(events.control, ({ action }) => {
      if (action === 'shutter') this.queuePhoto();
      else if (action === 'switch') this.switchFacing();
      else void this.toggleTorch();
    });
  }

  /** Null while the camera is closed, which also puts out its torch. */
  serveRequest(camera: Camera | null): void {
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
    for (const peer of this.meeting.members())
      peer.send(events.frame, { sequence, width, height }, bytes);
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

  private async toggleTorch(): Promise<void> {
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

  private queuePhoto(): void {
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

import type { JpegOrder } from '@/device/images/types';

export const FRAME_SIDE = 640;

/** Best first. Quality goes before size, and each step is about a quarter fewer bytes. */
const STEPS: JpegOrder[] = [
  { side: FRAME_SIDE, quality: 0.75 },
  { side: FRAME_SIDE, quality: 0.6 },
  { side: FRAME_SIDE, quality: 0.42 },
  { side: FRAME_SIDE, quality: 0.28 },
  { side: FRAME_SIDE, quality: 0.18 },
  { side: 480, quality: 0.25 },
  { side: 400, quality: 0.22 },
  { side: 320, quality: 0.22 },
  { side: 240, quality: 0.2 },
];

const MOST_IN_FLIGHT = 2;
const SLOW_MS = 115;
const QUICK_MS = 75;
const QUICK_FRAMES_TO_RISE = 30;
/** A frame that is unanswered for this long was lost with its connection. */
const LOST_MS = 3000;

/** Lets a frame go only when the viewer has shown the earlier ones, and fits its size to the link. */
export class FramePacer {
  private readonly sentAt = new Map<number, number>();
  private sequence = 0;
  private step = 1;
  private firstOfStep = 0;
  private quickFrames = 0;

  order(): JpegOrder {
    return STEPS[this.step] ?? { side: FRAME_SIDE, quality: 0.5 };
  }

  hasRoom(now: number): boolean {
    for (const [sequence, at] of this.sentAt) if (now - at > LOST_MS) this.sentAt.delete(sequence);
    return this.sentAt.size < MOST_IN_FLIGHT;
  }

  /** Returns the frame's sequence number. */
  sent(now: number): number {
    this.sentAt.set(this.sequence, now);
    return this.sequence++;
  }

  shown(sequence: number, now: number): void {
    const took = now - (this.sentAt.get(sequence) ?? now);
    for (const earlier of this.sentAt.keys()) if (earlier <= sequence) this.sentAt.delete(earlier);
    // Frames from before the last change say nothing of the present step.
    if (sequence < this.firstOfStep) return;
    this.quickFrames = took < QUICK_MS ? this.quickFrames + 1 : 0;
    const change = took > SLOW_MS ? 1 : this.quickFrames >= QUICK_FRAMES_TO_RISE ? -1 : 0;
    if (change === 0 || !STEPS[this.step + change]) return;
    this.step += change;
    this.firstOfStep = this.sequence + 1;
    this.quickFrames = 0;
  }
}

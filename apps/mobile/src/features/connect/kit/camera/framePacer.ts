import { clamp } from '@/core/numbers/format';
import { median } from '@/core/signal/stats';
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

export const MOST_IN_FLIGHT = 2;
const SLOW_MS = 115;
/** With two frames in flight, a usual trip much longer gives under 15 a second. */
const USUALLY_SLOW_MS = 105;
const QUICK_MS = 75;
/** A hiccup of the Wi-Fi delays only the frames in flight, and smaller ones would not help. */
const FRAMES_TO_FALL = MOST_IN_FLIGHT + 1;
const FRAMES_TO_JUDGE = 9;
const FRAMES_TO_RISE = 30;
/** A frame that is unanswered for this long was lost with its connection. */
const LOST_MS = 3000;

function stepsDown(tripsMs: number[]): number {
  if (tripsMs.length < FRAMES_TO_FALL) return 0;
  const latelyMs = Math.min(...tripsMs.slice(-FRAMES_TO_FALL));
  if (latelyMs > SLOW_MS) return Math.ceil(Math.log(SLOW_MS / latelyMs) / Math.log(0.75));
  if (
    tripsMs.length >= FRAMES_TO_JUDGE &&
    median(tripsMs.slice(-FRAMES_TO_JUDGE)) > USUALLY_SLOW_MS
  )
    return 1;
  return tripsMs.filter((ms) => ms < QUICK_MS).length >= FRAMES_TO_RISE * 0.8 ? -1 : 0;
}

/** Lets a frame go only when the viewer has shown the earlier ones, and fits its size to the link. */
export class FramePacer {
  private readonly sentAt = new Map<number, number>();
  private sequence = 0;
  private step = 1;
  private firstOfStep = 0;
  private tripsMs: number[] = [];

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
    this.tripsMs = [...this.tripsMs.slice(1 - FRAMES_TO_RISE), took];
    const step = clamp(this.step + stepsDown(this.tripsMs), 0, STEPS.length - 1);
    if (step === this.step) return;
    this.step = step;
    this.firstOfStep = this.sequence + 1;
    this.tripsMs = [];
  }
}

import { between, distance, type Point } from '../ink/geometry';
import type { Sample } from '../ink/StrokeBuilder';

/** A pointer on the screen, in points from the canvas's corner. */
export interface Contact extends Sample {
  id: number;
  /** A `grip` is a mouse button that drags the paper. */
  kind: 'finger' | 'stylus' | 'mouse' | 'grip';
  /** The stylus is turned over. */
  eraser?: boolean;
}

export type Phase = 'down' | 'move' | 'up' | 'cancel';

/** One use of a tool, from landing to lifting. */
export interface Action {
  move: (sample: Sample) => void;
  finish: () => void;
  /** Leaves the drawing as it was. */
  withdraw: () => void;
}

export interface TouchTarget {
  begin: (contact: Contact) => Action;
  /** The paper under `from` goes to `to`, and is magnified by `factor`. */
  drag: (from: Point, to: Point, factor: number) => void;
  /** `speed` is downwards, in points a millisecond, if the pointers lifted in motion. */
  release: (speed?: number) => void;
  tap: (fingers: number) => void;
  /** A finger seems to have meant a stroke, which it may not draw while a stylus is in use. */
  refuse: () => void;
}

interface Track {
  first: Contact;
  last: Contact;
  /** The farthest that it has been from where it landed. */
  reach: number;
  /** Downwards, in points a millisecond, over its last moments. */
  speed: number;
}

/** Pointers that move the paper, or tap it. */
interface Movement {
  tracks: Track[];
  began: number;
  /** The most that have been down at once. */
  most: number;
  moved: boolean;
}

const SLOP = 12;
/** A finger that has drawn for longer or farther than this is not the start of a pinch. */
const YOUNG = { ms: 200, reach: 32 };
/** Two fingers that land within this time and then both travel are a pan, however far the first has drawn. */
const LATE_FINGER_MS = 300;
/** Fingers that part or close by this much are a pinch, though neither has gone far. */
const PINCH_SLOP = 8;
/** A touch that has gone this far, or has drawn for this long, was no palm. */
const DELIBERATE = { reach: 80, ms: 400 };
const SPEED_MS = 30;
const TAP_MS = 350;
/** A finger that lands this shortly before the drawing one lifts is the next stroke. */
const OVERLAP_MS = 150;
/** For this long after the stylus lifts, a touch is surely the hand that holds it. */
const PALM_MS = 2000;

function isDeliberate({ first, last, reach }: Track): boolean {
  const lasted = last.time - first.time > DELIBERATE.ms;
  return first.kind !== 'finger' || reach > (lasted ? YOUNG.reach : DELIBERATE.reach);
}

/** Decides what each pointer is doing: drawing, moving the paper, tapping, or only resting. */
export class Touches {
  private readonly tracks = new Map<number, Track>();
  private drawing?: { track: Track; action: Action };
  private moving?: Movement;
  /** A finger that landed during a stroke, and where the stroke was then. */
  private waiting?: { track: Track; samples: Contact[]; strokeAt: Contact };
  /** A touch while a stylus is in use: it can join a pinch, but does not draw. */
  private resting?: Track;
  /** When a stylus last lifted, if one is in use. */
  private stylusAt = -Infinity;

  constructor(private readonly target: TouchTarget) {}

  handle(phase: Phase, contact: Contact): void {
    const track = this.tracks.get(contact.id);
    if (phase === 'down') {
      if (track) this.lift(track, 'up');
      return this.land(contact);
    }
    if (!track) return;
    // A lifting stylus reports no pressure, which is not how hard the stroke ended.
    if (phase === 'up') this.move(track, { ...contact, pressure: track.last.pressure });
    if (phase === 'move') this.move(track, contact);
    else this.lift(track, phase);
  }

  /** Keeps a stroke in progress, and forgets every pointer. */
  interrupt(): void {
    this.drawing?.action.finish();
    if (this.moving) this.target.release();
    this.drawing = this.moving = this.waiting = this.resting = undefined;
    this.tracks.clear();
  }

  isDrawing(): boolean {
    return this.drawing !== undefined;
  }

  letFingersDraw(): void {
    this.stylusAt = -Infinity;
  }

  private land(contact: Contact): void {
    const track = { first: contact, last: contact, reach: 0, speed: 0 };
    const { drawing, moving, resting } = this;
    if (contact.kind !== 'finger') {
      if (drawing?.track.first.kind === 'finger') this.withdraw();
      this.interrupt();
      if (contact.kind === 'grip') this.startMoving([track]);
      else this.startDrawing(track);
    } else if (moving) {
      moving.most = Math.max(moving.most, moving.tracks.push(track));
    } else if (resting) {
      this.startMoving([resting, track]);
    } else if (!drawing) {
      if (this.stylusAt > -Infinity) this.resting = track;
      else this.startDrawing(track);
    } else if (drawing.track.first.kind === 'finger') {
      this.landDuringStroke(drawing.track, track);
    }
    this.tracks.set(contact.id, track);
  }

  private landDuringStroke(stroke: Track, track: Track): void {
    const { first, last, reach } = stroke;
    if (reach < SLOP || (reach < YOUNG.reach && track.first.time - first.time < YOUNG.ms)) {
      this.withdraw();
      this.startMoving([stroke, track]);
    } else {
      this.waiting = { track, samples: [], strokeAt: last };
    }
  }

  /** The paper then catches up with all that the first finger has travelled. */
  private panIfBothTravel(
    stroke: Track,
    { track, strokeAt }: NonNullable<typeof this.waiting>,
  ): void {
    if (track.first.time - stroke.first.time > LATE_FINGER_MS) return;
    if (track.reach <= SLOP || distance(strokeAt, stroke.last) <= SLOP) return;
    this.withdraw();
    this.waiting = undefined;
    this.startMoving([stroke, track], true);
    this.target.drag(stroke.first, stroke.last, 1);
  }

  private startDrawing(track: Track): void {
    this.drawing = { track, action: this.target.begin(track.first) };
  }

  private startMoving(tracks: Track[], moved = false): void {
    this.resting = undefined;
    this.moving = { tracks, began: tracks[0]!.first.time, most: tracks.length, moved };
  }

  private withdraw(): void {
    this.drawing?.action.withdraw();
    this.drawing = undefined;
  }

  private move(track: Track, contact: Contact): void {
    const { drawing, moving, waiting } = this;
    const before = moving?.tracks.map(({ first, last }) => (moving.moved ? last : first));
    const ms = Math.max(0, contact.time - track.last.time);
    track.speed = (track.speed * SPEED_MS + contact.y - track.last.y) / (SPEED_MS + ms);
    track.last = contact;
    track.reach = Math.max(track.reach, distance(track.first, contact));
    if (drawing?.track === track) drawing.action.move(contact);
    if (waiting?.track === track) waiting.samples.push(contact);
    if (drawing && waiting) this.panIfBothTravel(drawing.track, waiting);
    if (before && moving?.tracks.includes(track)) this.movePaper(moving, before, track);
  }

  private movePaper(moving: Movement, before: Contact[], { reach }: Track): void {
    const [a, b = a] = before as [Contact, Contact?];
    const [c, d = c] = moving.tracks.map(({ last }) => last) as [Contact, Contact?];
    const [was, is] = [distance(a, b), distance(c, d)];
    moving.moved ||= reach > SLOP || Math.abs(is - was) > PINCH_SLOP;
    if (!moving.moved) return;
    const factor = Math.max(SLOP, is) / Math.max(SLOP, was);
    this.target.drag(between(a, b, 0.5), between(c, d, 0.5), factor);
  }

  private lift(track: Track, phase: 'up' | 'cancel'): void {
    const { drawing, moving, waiting } = this;
    const { id, kind, time } = track.last;
    this.tracks.delete(id);
    if (kind === 'stylus') this.stylusAt = time;
    if (this.resting === track) {
      this.resting = undefined;
      const meant = track.reach > SLOP && track.first.time - this.stylusAt > PALM_MS;
      if (meant && phase === 'up') this.target.refuse();
    }
    if (waiting?.track === track) this.waiting = undefined;
    if (drawing?.track === track) this.endStroke(drawing, phase);
    else if (moving?.tracks.includes(track)) this.leaveMovement(moving, track, phase);
  }

  private endStroke({ track, action }: NonNullable<typeof this.drawing>, phase: Phase): void {
    const { waiting } = this;
    // The system cancels a touch that it takes for a palm, and any touch when a call comes.
    if (phase === 'cancel' && !isDeliberate(track)) action.withdraw();
    else action.finish();
    this.drawing = this.waiting = undefined;
    if (waiting && track.last.time - waiting.track.first.time < OVERLAP_MS) {
      this.startDrawing(waiting.track);
      for (const sample of waiting.samples) this.move(waiting.track, sample);
    }
  }

  private leaveMovement(moving: Movement, track: Track, phase: Phase): void {
    moving.tracks = moving.tracks.filter((other) => other !== track);
    moving.moved ||= phase === 'cancel';
    if (moving.tracks.length > 0) return;
    this.moving = undefined;
    this.target.release(moving.moved ? track.speed : 0);
    const handSettled = moving.began - this.stylusAt > TAP_MS;
    if (!moving.moved && handSettled && track.last.time - moving.began < TAP_MS)
      this.target.tap(moving.most);
  }
}

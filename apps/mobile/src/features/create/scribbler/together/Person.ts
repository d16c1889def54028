import type { PayloadOf } from '@toolkit/link/events';
import { Paced } from '../../kit/editor/Paced';
import { wetOutliner, type WetInk } from '../../kit/editor/wetInk';
import type { Point } from '../../kit/ink/geometry';
import type { InkPoint } from '../../kit/ink/mark';
import { unpackSpine } from '../../kit/sketch/packing';
import type * as events from './events';

export type PenStroke = PayloadOf<typeof events.pen>['stroke'];

/** How long a name stays after its last ink, and a stroke after its device has fallen silent. */
const LINGER_MS = 2000;
const MOST_POINTS = 100_000;
/** Wi-Fi bunches what was sent a frame apart, and it is already late. */
const JITTER_MS = 50;

/** Someone else on the drawing: where they look, and the stroke that they are making. */
export class Person {
  readonly wet = new Paced<WetInk | null>(null, JITTER_MS);
  /** Where their name shows. */
  readonly pen = new Paced<(Point & { frame: number }) | null>(null);
  frame = 0;
  view?: Point & { width: number };
  private spine: InkPoint[] = [];
  private readonly outlined = wetOutliner();
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly id: string,
    readonly name: string,
  ) {}

  /** A stroke whose start was missed is not shown until it is whole. */
  draw(stroke: PenStroke): void {
    if (!stroke) return this.wet.set(null);
    if (stroke.from === 0) this.spine = [];
    const { spine } = this;
    if (stroke.from !== spine.length || spine.length > MOST_POINTS) return;
    for (const point of unpackSpine(stroke.spine)) spine.push(point);
    const ahead = unpackSpine(stroke.ahead);
    this.frame = stroke.frame;
    this.wet.follow(() => this.outlined(stroke, { spine, ahead, symmetry: stroke.symmetry }));
    this.pen.follow(() => ({ ...ahead[ahead.length - 1]!, frame: stroke.frame }));
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.hide(), LINGER_MS);
  }

  hide(): void {
    clearTimeout(this.timer);
    this.wet.set(null);
    this.pen.set(null);
  }
}

import type { Size } from '@/core/images/pixels';
import type { GifFrame, GifOrder } from '@/device/raster/types';
import { inkScene, pointsOf, type Scene } from '../kit/export/scene';
import { svgOf } from '../kit/export/svg';
import { byDepth } from '../kit/ink/batches';
import { between, boxOf, mix } from '../kit/ink/geometry';
import type { InkPoint, Mark } from '../kit/ink/mark';
import type { Paper } from '../kit/sketch/paper';

const BETWEEN_STROKES_MS = 150;
const LONGEST_MS = 15_000;

/** The part of a mark that had been drawn `t` ms into its stroke. Erased ink is never in it. */
function soFar(mark: Mark, t: number): Mark[] {
  const next = mark.spine.findIndex((point) => point.t > t);
  if (next < 0) return [mark];
  if (next === 0) return [];
  const [from, to] = [mark.spine[next - 1]!, mark.spine[next]!];
  const share = (t - from.t) / (to.t - from.t);
  const tip: InkPoint = { ...between(from, to, share), r: mix(from.r, to.r, share), t };
  const spine = [...mark.spine.slice(0, next), tip];
  return [{ ...mark, spine, box: boxOf(spine), rings: undefined, within: mark.rings && mark }];
}

/** A drawing's strokes in turn, each at its own pace. A long drawing is sped up. */
export class Replay {
  readonly durationMs: number;
  private readonly strokes: { first: number; startMs: number }[] = [];
  private readonly speed: number;

  constructor(private readonly marks: readonly Mark[]) {
    let [startMs, endMs] = [0, 0];
    for (const [index, { order, spine }] of marks.entries()) {
      if (order !== marks[index - 1]?.order) {
        startMs = endMs + BETWEEN_STROKES_MS;
        this.strokes.push({ first: index, startMs });
      }
      endMs = Math.max(endMs, startMs + (spine[spine.length - 1]?.t ?? 0));
    }
    this.durationMs = Math.min(endMs, LONGEST_MS);
    this.speed = endMs / (this.durationMs || 1);
  }

  /** The marks that are whole at a moment, and the stroke under way. */
  at(ms: number): { done: readonly Mark[]; underWay: Mark[] } {
    const { marks, strokes } = this;
    if (ms >= this.durationMs) return { done: marks, underWay: [] };
    const now = ms * this.speed;
    const next = strokes.findIndex(({ startMs }) => startMs > now);
    const stroke = strokes[(next < 0 ? strokes.length : next) - 1];
    if (!stroke) return { done: [], underWay: [] };
    const current = marks.slice(stroke.first, strokes[next]?.first);
    return {
      done: marks.slice(0, stroke.first),
      underWay: current.flatMap((mark) => soFar(mark, now - stroke.startMs)),
    };
  }
}

const GIF_SIDE = 640;
const FRAME_MS = 80;
const LAST_FRAME_MS = 2000;

/** `sheet` is the drawing's paper, with no ink on it. */
export function replayGif(replay: Replay, sheet: Scene, paper: Paper): GifOrder {
  const points = pointsOf(sheet.frame);
  const scale = Math.min(2, GIF_SIDE / Math.max(points.width, points.height));
  const side = (length: number): number => Math.max(1, Math.round(length * scale));
  const size: Size = { width: side(points.width), height: side(points.height) };
  const svgsOf = (marks: readonly Mark[]): (string | undefined)[] =>
    byDepth(marks).map((some) =>
      some.length > 0 ? svgOf(inkScene(sheet.frame, some, paper), size) : undefined,
    );

  const count = Math.ceil(replay.durationMs / FRAME_MS) + 1;
  let drawn = 0;
  const frames = Array.from({ length: count }, (_, index): GifFrame => {
    const { done, underWay } = replay.at(index * FRAME_MS);
    const [kept, shown] = [svgsOf(done.slice(drawn)), svgsOf(underWay)];
    drawn = done.length;
    return {
      durationMs: index === count - 1 ? LAST_FRAME_MS : FRAME_MS,
      layers: [
        { keep: index === 0 ? svgOf(sheet, size) : undefined },
        ...kept.map((keep, depth) => ({ keep, show: shown[depth] })),
      ],
    };
  });
  return { ...size, frames };
}

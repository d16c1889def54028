import { pixelsFor } from '@/device/raster/limits';
import type { GifFrame, GifOrder } from '@/device/raster/types';
import { sceneOf } from '../../kit/export/pictures';
import { withoutCoveredInk } from '../../kit/export/redaction';
import { frameOf, inkScene, pointsOf } from '../../kit/export/scene';
import { svgOf } from '../../kit/export/svg';
import { byDepth } from '../../kit/ink/batches';
import { between, boxOf, mix } from '../../kit/ink/geometry';
import type { InkPoint, Mark } from '../../kit/ink/mark';
import { groundsAmong, marksOn, type Content } from '../../kit/sketch/content';
import { placeOf } from '../../kit/sketch/layout';
import { paperOf } from '../../kit/sketch/paper';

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
  /** Pictures, text and redactions, which are there from the start. */
  readonly blocks: readonly Mark[];
  private readonly marks: readonly Mark[];
  private readonly strokes: { first: number; startMs: number }[] = [];
  private readonly speed: number;

  constructor(marks: readonly Mark[]) {
    this.blocks = marks.filter(({ block }) => block);
    this.marks = marks.filter(({ block }) => !block);
    let [startMs, endMs] = [0, 0];
    for (const [index, { order, spine }] of this.marks.entries()) {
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

/** The strokes of one page in turn. */
export async function replayGif(id: string, content: Content, on: number): Promise<GifOrder> {
  const frame = frameOf(content, on);
  const points = pointsOf(frame);
  const scale = Math.min(2, GIF_SIDE / Math.max(points.width, points.height));
  const { width, height } = pixelsFor(points, scale);
  const size = { width, height };
  const marks = withoutCoveredInk(marksOn(content, on));
  const replay = new Replay(marks);
  const blocks = new Map([[on, replay.blocks]]);
  const sheet = await sceneOf(id, { ...content, marks: blocks }, frame, { on, pdfScale: scale });
  const paper = paperOf(content.setup, placeOf(content.pages, on)?.page);
  const grounds = groundsAmong(content.setup.photo, marks);

  function svgsOf(some: readonly Mark[]): (string | undefined)[] {
    const { highlight, ink } = byDepth(some);
    return [highlight, ink].map((layer) =>
      layer.length > 0 ? svgOf(inkScene(frame, layer, paper, grounds), size) : undefined,
    );
  }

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

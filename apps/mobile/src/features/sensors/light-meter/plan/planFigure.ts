import type { Figure, FigureLabel, FigurePath } from '@/core/images/figure';
import { clamp } from '@/core/numbers/format';
import type { Palette } from '@/ui/theme/palette';
import { formatIn, type ShownUnit } from '../../kit/shownUnit';
import { figureOf, resultOf } from '../survey/summary';
import type { Place, Plan, Survey, SurveyPoint, Wall } from '../survey/survey.records';
import { cutAtLevel, hatching, patchesBetween, type Corner, type Patch } from './heatMap';

const PLAN_WIDTH = 360;
export const GRID_CELLS = 12;
const KEY_HEIGHT = 30;
const HATCH_SPACING = 10;
const LABEL_SIZE = 11;
/** In label sizes. */
const LETTER_WIDTH = 0.58;
const LONGEST_NAME = 14;
/** More would hide the map. */
const MOST_LABELS_ON_SCREEN = 40;

/** Each runs up to a share of the target. Hatching tells those that fall short without colour. */
const SHADES = [
  { upTo: 0.5, fill: '#E5484D', opacity: 0.4, slopes: [1, -1] },
  { upTo: 1, fill: '#F5A623', opacity: 0.4, slopes: [1] },
  { upTo: 1.5, fill: '#30A46C', opacity: 0.22, slopes: [] },
  { upTo: Infinity, fill: '#30A46C', opacity: 0.5, slopes: [] },
];

export interface PlanStyle {
  unit: ShownUnit;
  colors: Palette;
  /** For print: labels are smaller, and give each point's name before its reading. */
  named?: boolean;
}

type Mapped = Pick<Survey, 'points' | 'task'> & { plan: Plan };
type Marker = Corner & { point: SurveyPoint; result: ReturnType<typeof resultOf> };

const tenths = (value: number): number => Math.round(value * 10) / 10;

function pathOf(shapes: Place[][], end = ''): string {
  let path = '';
  for (const shape of shapes) {
    for (let at = 0; at < shape.length; at++)
      path += `${at ? 'L' : 'M'}${tenths(shape[at]!.x)} ${tenths(shape[at]!.y)}`;
    path += end;
  }
  return path;
}

const box = (x: number, y: number, width: number, height: number): Patch => [
  { x, y, lux: 0 },
  { x: x + width, y, lux: 0 },
  { x: x + width, y: y + height, lux: 0 },
  { x, y: y + height, lux: 0 },
];

const scaled = ({ x, y }: Place, { shape }: Plan): Place => ({
  x: x * PLAN_WIDTH,
  y: y * PLAN_WIDTH * shape,
});

const wallsOf = (plan: Plan): Wall[] =>
  plan.walls.map(([from, to]) => [scaled(from, plan), scaled(to, plan)]);

const wallPath = (plan: Plan, colors: Palette): FigurePath => ({
  d: pathOf(wallsOf(plan)),
  stroke: colors.soft,
  strokeWidth: 3,
});

/** A grid, or a pale layer that keeps the labels readable on any picture. */
function ground({ shape, picture }: Plan, colors: Palette): FigurePath {
  const [height, cell] = [PLAN_WIDTH * shape, PLAN_WIDTH / GRID_CELLS];
  if (picture)
    return { d: pathOf([box(0, 0, PLAN_WIDTH, height)], 'Z'), fill: colors.card, opacity: 0.55 };
  const lines = Array.from(
    { length: GRID_CELLS + 1 },
    (_, line) => `M${line * cell} 0V${height}M0 ${line * cell * shape}H${PLAN_WIDTH}`,
  );
  return { d: lines.join(''), stroke: colors.faint, strokeWidth: 0.5, opacity: 0.35 };
}

/** The heat map, with a swatch of each shade for the key at `keyTop`. */
function shading(patches: Patch[], targetLux: number, keyTop: number, ink: string): FigurePath[] {
  let brighter = patches;
  const contours: Corner[][] = [];
  const fills = SHADES.flatMap(({ upTo, fill, opacity, slopes }, index) => {
    const cut = cutAtLevel(brighter, upTo * (targetLux || Number.MIN_VALUE));
    brighter = cut.above;
    if (upTo === 1) contours.push(...cut.contour);
    const area = [...cut.below, box(keyLeft(index), keyTop + 8, 14, 14)];
    const lines = slopes.flatMap((slope) => hatching(area, HATCH_SPACING, slope));
    return [
      { d: pathOf(area, 'Z'), fill, opacity },
      { d: pathOf(lines), stroke: ink, strokeWidth: 0.6, opacity: 0.4 },
    ];
  });
  return [...fills, { d: pathOf(contours), stroke: ink, strokeWidth: 1.2 }];
}

const keyLeft = (index: number): number => 10 + (index * (PLAN_WIDTH - 8)) / SHADES.length;
const halfWidth = (text: string, size: number): number => (text.length * size * LETTER_WIDTH) / 2;

function keyLabels(unit: ShownUnit, targetLux: number, keyTop: number): FigureLabel[] {
  const [half, target, high] = SHADES.map(({ upTo }) => formatIn(unit, upTo * targetLux));
  return [`< ${half}`, `${half}–${target}`, `${target}–${high}`, `> ${high} ${unit.symbol}`].map(
    (text, index) => ({
      text,
      x: keyLeft(index) + 20 + halfWidth(text, LABEL_SIZE),
      y: keyTop + 19,
      size: LABEL_SIZE,
    }),
  );
}

/** Above each marker, within the plan. One that would cover an earlier label is left out. */
function markerLabels(
  markers: Marker[],
  size: number,
  textOf: (point: SurveyPoint) => string,
): FigureLabel[] {
  const rows: (FigureLabel & { half: number })[][] = [];
  for (const marker of markers) {
    const text = textOf(marker.point);
    const half = halfWidth(text, size);
    const x = clamp(marker.x, half, PLAN_WIDTH - half);
    const y = marker.y > size + 8 ? marker.y - 8 : marker.y + size + 6;
    const row = Math.floor(y / size);
    const covers = [row - 1, row, row + 1].some((near) =>
      rows[near]?.some(
        (other) => Math.abs(other.y - y) < size && Math.abs(other.x - x) < half + other.half,
      ),
    );
    if (!covers) (rows[row] ??= []).push({ text, x, y, size, half });
  }
  return rows.flat();
}

function markerPaths(markers: Marker[], colors: Palette): FigurePath[] {
  const shapes = (result: Marker['result'], outline: string): string =>
    pathOf(
      markers.filter((marker) => marker.result === result).map((marker) => [marker]),
      outline,
    );
  return [
    { d: shapes('Pass', 'm-4 0a4 4 0 1 0 8 0a4 4 0 1 0 -8 0Z'), fill: colors.good },
    { d: shapes('Fail', 'm-5.5 -4h11l-5.5 10Z'), fill: colors.danger },
    { d: shapes('Unknown', 'm-4 -4h8v8h-8Z'), fill: colors.faint },
  ].map((path) => ({ ...path, stroke: colors.card }));
}

/** The plan with its points and heat map, over a key. */
export function planFigure(
  { plan, points, task }: Mapped,
  { unit, colors, named }: PlanStyle,
): Figure {
  const height = PLAN_WIDTH * plan.shape;
  const markers = points.flatMap((point): Marker[] => {
    const result = resultOf(point, task);
    const lux = result === 'Pass' ? Math.max(point.lux, task.lux) : point.lux;
    return point.place ? [{ ...scaled(point.place, plan), lux, point, result }] : [];
  });
  const known = markers.filter(({ result }) => result !== 'Unknown');
  const nameOf = ({ name }: SurveyPoint): string =>
    [...name.replace(/^Point (?=\d+$)/, '')].slice(0, LONGEST_NAME).join('');
  const textOf = (point: SurveyPoint): string =>
    (named ? `${nameOf(point)}: ` : '') + figureOf(unit, point, task);
  const labelled = named || markers.length <= MOST_LABELS_ON_SCREEN ? markers : [];
  const size = named ? clamp(60 / Math.sqrt(markers.length), 4, 8) : LABEL_SIZE;
  const paths = [
    ground(plan, colors),
    ...shading(patchesBetween(known, wallsOf(plan)), task.lux, height, colors.main),
    wallPath(plan, colors),
    ...markerPaths(markers, colors),
  ];
  return {
    width: PLAN_WIDTH,
    height: height + KEY_HEIGHT,
    paths: paths.filter(({ d }) => d),
    labels: [...markerLabels(labelled, size, textOf), ...keyLabels(unit, task.lux, height)],
  };
}

/** The grid and its walls alone, for sketching. */
export function sketchFigure(plan: Plan, colors: Palette): Figure {
  const paths = [ground(plan, colors), wallPath(plan, colors)].filter(({ d }) => d);
  return { width: PLAN_WIDTH, height: PLAN_WIDTH * plan.shape, paths, labels: [] };
}
